import type { Presence } from '@tallyshift/core';
import { showDuration, showTimeAt } from '../display';

/** Those who need a phone call come first. */
export const PRESENCE_LOOKS = {
  late: { label: 'Late', tone: 'warning' },
  absent: { label: 'Absent', tone: 'danger' },
  in: { label: 'In', tone: 'success' },
  due: { label: 'Due later', tone: 'info' },
  left: { label: 'Gone', tone: 'neutral' },
  leave: { label: 'On leave', tone: 'accent' },
} as const;

export const byPresence = (people: Presence[]) =>
  (Object.keys(PRESENCE_LOOKS) as Presence['status'][])
    .map((status) => ({
      status,
      label: PRESENCE_LOOKS[status].label,
      people: people.filter((person) => person.status === status),
    }))
    .filter((group) => group.people.length > 0);

export const showLateness = (seconds: number) => `${showDuration(seconds)} late`;

export function presenceHeadline({ status, at, shift, lateSeconds }: Presence, zone: string) {
  if (status === 'in' && at) return `Since ${showTimeAt(at, zone)}`;
  if (status === 'late') return showLateness(lateSeconds);
  if (status === 'due' && shift) return `Due ${showTimeAt(shift.start, zone)}`;
  if (status === 'left') return at ? `Left ${showTimeAt(at, zone)}` : 'Missing clock-out';
  return PRESENCE_LOOKS[status].label;
}
