import type { Seconds } from '../calendar/instants';
import { localDate, localTime } from '../calendar/zones';
import { found, invalidInput, Refusal } from '../refusal';
import type { EntryEdit, NewEntry } from './api';
import {
  byStart,
  isMissingClockOut,
  isRunning,
  overlap,
  RUNNING_LIMIT,
  tapIdsOf,
  typedEntry,
  type Entry,
  type EntryTimes,
} from './entry';
import { readTimes, showTimes, timesProblems } from './entry-times';
import { replaceEntries, type Author, type SheetUpdate, type Timesheet } from './timesheet';

/** The manager who makes a correction, and when. */
export interface Corrector {
  byId: string;
  at: Seconds;
}

function checkedTimes(times: EntryTimes): EntryTimes {
  const problems = timesProblems(times);
  if (problems.length > 0) throw invalidInput(problems);
  return { ...times, breaks: [...times.breaks].sort(byStart) };
}

/** Whether `open` runs over the other entry so far, or would go on to run at the same time as it. */
function runsInto(open: EntryTimes, other: EntryTimes, now: Seconds): boolean {
  if (open.end !== null || isMissingClockOut(open, now) || other.start < open.start) return false;
  if (other.end === null) return other.start - open.start <= RUNNING_LIMIT;
  return isRunning(open, now) && other.start < now;
}

function checkFits(entry: Entry, others: Entry[], zone: string, now: Seconds) {
  for (const other of others) {
    const began = () => `${localTime(other.start, zone)} on ${localDate(other.start, zone)}`;
    if (overlap(entry, other)) {
      const message = `This overlaps the entry that starts at ${began()}.`;
      throw new Refusal('entry_overlap', {
        message,
        field: other.start > entry.start ? 'end' : 'start',
      });
    }
    if (runsInto(other, entry, now)) {
      const message = `This person is clocked in from ${began()}. End that entry first.`;
      throw new Refusal('entry_running', { message, field: 'start' });
    }
    if (runsInto(entry, other, now)) {
      const message = `Give this entry an end, because another starts at ${began()}.`;
      throw new Refusal('entry_running', { message, field: 'end' });
    }
  }
}

const typedBy = (corrector: Corrector, reason?: string): Author => ({
  ...corrector,
  cause: 'typed',
  reason: reason ?? null,
});

function takeOut(sheet: Timesheet, id: string) {
  const stored = found(sheet.entries.find((entry) => entry.id === id));
  return { stored, others: sheet.entries.filter((entry) => entry !== stored) };
}

export function typeEntry(
  sheet: Timesheet,
  id: string,
  input: NewEntry,
  corrector: Corrector,
): SheetUpdate {
  const entry = typedEntry(id, sheet.staffId, checkedTimes(readTimes(input)));
  checkFits(entry, sheet.entries, sheet.zone, corrector.at);
  return replaceEntries(sheet, [...sheet.entries, entry], typedBy(corrector, input.editReason));
}

export function editEntry(
  sheet: Timesheet,
  id: string,
  edit: EntryEdit,
  corrector: Corrector,
): SheetUpdate {
  const { stored, others } = takeOut(sheet, id);
  const entry: Entry = {
    ...stored,
    ...checkedTimes(readTimes({ ...showTimes(stored), ...edit })),
    editedBy: corrector.byId,
    editReason: edit.editReason,
  };
  checkFits(entry, others, sheet.zone, corrector.at);
  const update = replaceEntries(sheet, [...others, entry], typedBy(corrector, edit.editReason));
  return { ...update, spentTapIds: tapIdsOf(stored) };
}

export function deleteEntry(
  sheet: Timesheet,
  id: string,
  reason: string,
  corrector: Corrector,
): SheetUpdate {
  const { stored, others } = takeOut(sheet, id);
  return {
    ...replaceEntries(sheet, others, typedBy(corrector, reason)),
    spentTapIds: tapIdsOf(stored),
  };
}
