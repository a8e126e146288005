import type { IsoDate, Notification } from '@tallyshift/core';
import type { Href } from 'expo-router';

/** A schedule row refers to its first changed cell, whose id ends with the date. */
export const firstChangedDate = ({ refId }: Notification): IsoDate => refId.slice(-10);

/** The screen that a row is about. */
export function subjectOf(row: Notification): Href {
  switch (row.kind) {
    case 'schedule':
      return `/planner/${row.staffId}?date=${firstChangedDate(row)}`;
    case 'leaveNew':
    case 'leaveDecision':
      return `/leave-request/${row.refId}`;
    case 'correctionDecision':
      return `/correction/${row.refId}`;
  }
}
