import {
  DAY,
  HOUR,
  isCorrected,
  MINUTE,
  RUNNING_LIMIT,
  wallClock,
  wholeMinute,
  type Entry,
  type Seconds,
} from '@tallyshift/core';

/** What is known of how one person works. */
export interface WorkHabits {
  /** Their entries of the weeks around, by start. */
  entries: Entry[];
  norm: Seconds;
  zone: string;
}

const SAME_TIME_OF_DAY = 2 * HOUR;
const ROUNDING = 5 * MINUTE;

/** How far from this tap the other end lay, on days when the person started, or ended, at about its time. */
function usualReach(tap: Seconds, { entries, norm, zone }: WorkHabits) {
  const forward: number[] = [];
  const back: number[] = [];
  const offBy = (at: Seconds) => {
    const gap = wallClock(at, zone) - wallClock(tap, zone);
    return gap - Math.round(gap / DAY) * DAY;
  };
  for (const { start, end } of entries) {
    if (end === null || start === tap || end - start > 1.5 * norm) continue;
    if (Math.abs(offBy(start)) <= SAME_TIME_OF_DAY) forward.push(offBy(start) + end - start);
    if (Math.abs(offBy(end)) <= SAME_TIME_OF_DAY) back.push(offBy(end) + start - end);
  }
  return { forward, back };
}

const median = (values: number[]) =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

const rounded = (at: Seconds) => Math.round(at / ROUNDING) * ROUNDING;

/** If this entry began with what was really a clock-out: the clock-in that turned the pairs around. */
function forgottenClockIn(entry: Entry, habits: WorkHabits): Seconds | undefined {
  const { forward, back } = usualReach(entry.start, habits);
  const reach = median(back);
  if (isCorrected(entry) || reach === undefined || back.length <= forward.length) return undefined;
  const before = habits.entries.findLast((other) => other.start < entry.start);
  const lastTap = before ? (before.end ?? before.start) : -Infinity;
  const earlier =
    before?.end && entry.start - lastTap <= RUNNING_LIMIT
      ? forgottenClockIn(before, habits)
      : undefined;
  const usual = rounded(entry.start + reach);
  return earlier ?? (lastTap < usual && usual < entry.start ? usual : undefined);
}

function forgottenClockOut(entry: Entry, habits: WorkHabits, plannedEnd?: Seconds): Seconds {
  const reach = median(usualReach(entry.start, habits).forward.filter((gap) => gap > ROUNDING));
  const usual = reach === undefined ? entry.start + habits.norm : rounded(entry.start + reach);
  const nextTap =
    entry.end ?? habits.entries.find((other) => other.start > entry.start)?.start ?? Infinity;
  return wholeMinute(
    Math.min(plannedEnd ?? usual, entry.start + RUNNING_LIMIT, nextTap - ROUNDING),
  );
}

/** The likeliest time of the tap whose absence left this entry open, or far too long. */
export function suggestTap(entry: Entry, habits: WorkHabits, plannedEnd?: Seconds): Seconds {
  // A tap near the end of the planned shift is no sign that the shift was begun by it.
  if (plannedEnd && plannedEnd - entry.start > SAME_TIME_OF_DAY)
    return forgottenClockOut(entry, habits, plannedEnd);
  return forgottenClockIn(entry, habits) ?? forgottenClockOut(entry, habits);
}
