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
import { lockRefusal } from './lock';
import { breaksLock, replaceEntries, type SheetUpdate, type Timesheet } from './timesheet';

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

function correct(sheet: Timesheet, entries: Entry[], corrector: Corrector, reason: string | null) {
  const update = replaceEntries(sheet, entries, {
    ...corrector,
    cause: 'typed',
    reason,
  });
  if (breaksLock(sheet, update)) throw lockRefusal(sheet.company, 'start');
  return update;
}

function takeOut(sheet: Timesheet, id: string) {
  const stored = found(sheet.entries.find((entry) => entry.id === id));
  return { stored, others: sheet.entries.filter((entry) => entry !== stored) };
}

export function typeEntries(
  sheet: Timesheet,
  typed: Entry[],
  corrector: Corrector,
  reason: string | null,
): SheetUpdate {
  const entries: Entry[] = [...sheet.entries];
  for (const given of typed) {
    const entry = { ...given, ...checkedTimes(given) };
    checkFits(entry, entries, sheet.company.timeZone, corrector.at);
    entries.push(entry);
  }
  return correct(sheet, entries, corrector, reason);
}

export const typeEntry = (
  sheet: Timesheet,
  id: string,
  input: NewEntry,
  corrector: Corrector,
): SheetUpdate =>
  typeEntries(
    sheet,
    [typedEntry(id, sheet.staffId, readTimes(input))],
    corrector,
    input.editReason ?? null,
  );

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
  checkFits(entry, others, sheet.company.timeZone, corrector.at);
  const update = correct(sheet, [...others, entry], corrector, edit.editReason);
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
    ...correct(sheet, others, corrector, reason),
    spentTapIds: tapIdsOf(stored),
  };
}
