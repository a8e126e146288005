import {
  groupBy,
  type IsoDate,
  type LeaveBalance,
  type LeavePreview,
  type LeaveRequest,
  type LeaveStatus,
  type Period,
} from '@tallyshift/core';
import type { Tone } from '@/constants/theme';
import { showCount, showDate, unbroken } from '../display';
import { runsOf } from './runs';

export const LEAVE_STATUSES: Record<LeaveStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'accent' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const DAY_STATES = [
  { state: 'taken', label: 'Taken' },
  { state: 'planned', label: 'Planned' },
  { state: 'pending', label: 'Pending' },
] as const;

/** Mar 9 – Mar 13 */
export const showRun = ({ from, to }: Period) =>
  [...new Set([from, to])].map((date) => showDate(date, 'short')).join(' – ');

/** Mar 9 – Mar 13, Mar 16 */
export const showDays = (dates: IsoDate[]) => runsOf(dates).map(showRun).join(', ');

/** 2 taken · 1 pending */
export const describeTally = (tally: Pick<LeaveBalance, 'taken' | 'planned' | 'pending'>) =>
  DAY_STATES.filter(({ state }) => tally[state] > 0)
    .map(({ state }) => unbroken(`${tally[state]} ${state}`))
    .join(' · ');

export function describeShifts(shifts: LeavePreview['shifts']) {
  if (shifts.length === 0) return 'Replaces no shifts';
  const named = [...groupBy(shifts, ({ name }) => name)].map(
    ([name, own]) => `${name} (${showDays(own.map(({ date }) => date))})`,
  );
  return `Replaces ${showCount(shifts.length, 'shift')}: ${named.join(', ')}`;
}

export function describeOthersAway(away: LeavePreview['away'], mostNamed: number) {
  if (away.length === 0) return 'Nobody else is away';
  const named = away
    .slice(0, mostNamed)
    .map(
      ({ name, days, pending }) =>
        `${name} (${unbroken(showCount(days, 'day'))}${pending ? ', pending' : ''})`,
    );
  const rest = away.length - named.length;
  return `Also away: ${named.join(', ')}${rest > 0 ? ` and ${rest} more` : ''}`;
}

export const describeDecision = ({ status, decidedByName, decisionNote }: LeaveRequest) =>
  `${LEAVE_STATUSES[status].label} by ${decidedByName}${decisionNote ? `: ${decisionNote}` : ''}`;
