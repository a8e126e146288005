import type { Member } from '../accounts/access';
import { toInstant, type Seconds } from '../calendar/instants';
import { localDate } from '../calendar/zones';
import type { ClockStatus, EntryChange, TimeEntry } from './api';
import { isMissingClockOut, isRunning, type CountedEntry } from './entry';
import { showTimes } from './entry-times';
import type { HistoryLine } from './timesheet';

export const showEntry = (entry: CountedEntry, staffName: string, now: Seconds): TimeEntry => ({
  id: entry.id,
  staffId: entry.staffId,
  staffName,
  ...showTimes(entry),
  source: entry.source,
  startVia: entry.startTap?.via ?? null,
  endVia: entry.endTap?.via ?? null,
  editedBy: entry.editedBy,
  editReason: entry.editReason,
  state: entry.end === null ? 'open' : 'closed',
  missingClockOut: isMissingClockOut(entry, now),
  workDate: entry.workDate,
  workedSeconds: entry.workedSeconds,
  overtimeSeconds: entry.overtimeSeconds,
  unpaidBreakSeconds: entry.unpaidBreakSeconds,
});

export const showChange = (
  line: HistoryLine & Pick<EntryChange, 'id' | 'staffName' | 'byName'>,
): EntryChange => ({
  ...line,
  at: toInstant(line.at),
  before: line.before && showTimes(line.before),
  after: line.after && showTimes(line.after),
});

/** `entries` are the member's own, from yesterday's workday on. */
export function showClock(
  entries: CountedEntry[],
  { company, person }: Member,
  now: Seconds,
): ClockStatus {
  const date = localDate(now, company.timeZone);
  const running = entries.find((entry) => isRunning(entry, now));
  const today = entries.filter((entry) => entry.workDate === date);
  return {
    date,
    workedSeconds: today.reduce((sum, entry) => sum + entry.workedSeconds, 0),
    running: running ? showEntry(running, person.name, now) : null,
  };
}
