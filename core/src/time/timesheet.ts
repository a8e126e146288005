import { dequal } from 'dequal/lite';
import { addDays, utcDate, type IsoDate } from '../calendar/dates';
import { DAY, type Seconds } from '../calendar/instants';
import { indexById } from '../collections';
import type { DatedTerms } from '../team/terms';
import type { EntryChange } from './api';
import { countEntries } from './count-entries';
import type { CountedEntry, Entry, EntryTimes } from './entry';
import { isLocked, type Lock } from './lock';
import { firstDateCounted, type CountingRules } from './pay-rules';

/** One person's stored entries from some workday date on, with all that counting them needs. */
export interface Timesheet {
  staffId: string;
  company: CountingRules & Lock;
  terms: DatedTerms[];
  entries: CountedEntry[];
}

/**
 * The first workday date whose figures a change at this instant can alter. A stretch can take in
 * work up to 74 h after its date ends (24 h, a last entry of 48 h, a gap of 2 h), in any zone.
 */
const firstDateAffected = (at: Seconds): IsoDate => utcDate(at - 4 * DAY);

/** From which workday date to read entries for a change, before the company's rules are known. */
export const firstDateToLoad = (at: Seconds): IsoDate => addDays(firstDateAffected(at), -6);

/** Drops the entries of a week that was read only in part, since they would be recounted wrongly. */
export function sheetAround(at: Seconds, loaded: Timesheet): Timesheet {
  const first = firstDateCounted(loaded.company.payRules, firstDateAffected(at));
  return { ...loaded, entries: loaded.entries.filter((entry) => entry.workDate >= first) };
}

/** Who changes a timesheet, when and why. */
export interface Author extends Pick<EntryChange, 'cause' | 'byId' | 'reason'> {
  at: Seconds;
}

export interface HistoryLine
  extends Author, Pick<EntryChange, 'entryId' | 'staffId' | 'workDate' | 'action'> {
  before: EntryTimes | null;
  after: EntryTimes | null;
}

/** What to store, all or nothing. */
export interface SheetUpdate {
  saved: CountedEntry[];
  removedIds: string[];
  history: HistoryLine[];
  /** Taps that must never pair again. */
  spentTapIds: string[];
}

export const NO_UPDATE: SheetUpdate = { saved: [], removedIds: [], history: [], spentTapIds: [] };

const timesOf = ({ start, end, breaks }: EntryTimes): EntryTimes => ({ start, end, breaks });

const toldOf = (entry: Entry) => [timesOf(entry), entry.editedBy, entry.editReason];

function historyLine(
  author: Author,
  entry: CountedEntry,
  before?: Entry,
  after?: Entry,
): HistoryLine {
  return {
    entryId: entry.id,
    staffId: entry.staffId,
    workDate: entry.workDate,
    action: before ? (after ? 'edited' : 'deleted') : 'created',
    before: before ? timesOf(before) : null,
    after: after ? timesOf(after) : null,
    ...author,
  };
}

function countChanged(sheet: Timesheet, entries: Entry[]): CountedEntry[] {
  const stored = indexById(sheet.entries);
  return countEntries(entries, sheet.terms, sheet.company).filter(
    (entry) => !dequal(entry, stored.get(entry.id)),
  );
}

/** Brings the stored figures in line with the sheet's terms and zone. */
export const recount = (sheet: Timesheet): SheetUpdate => ({
  ...NO_UPDATE,
  saved: countChanged(sheet, sheet.entries),
});

/** The update that leaves the sheet with these entries, neighbours recounted and history written. */
export function replaceEntries(sheet: Timesheet, entries: Entry[], author: Author): SheetUpdate {
  const stored = indexById(sheet.entries);
  const keptIds = new Set(entries.map((entry) => entry.id));
  const removed = sheet.entries.filter((entry) => !keptIds.has(entry.id));
  const saved = countChanged(sheet, entries);
  const history = removed.map((entry) => historyLine(author, entry, entry));
  for (const entry of saved) {
    const before = stored.get(entry.id);
    const onlyRecounted = before && dequal(toldOf(before), toldOf(entry));
    if (!onlyRecounted) history.push(historyLine(author, entry, before, entry));
  }
  return { saved, removedIds: removed.map((entry) => entry.id), history, spentTapIds: [] };
}

/** Whether an update writes to a locked date, or moves an entry or its figures off one. */
export function breaksLock(
  { company, entries }: Timesheet,
  { saved, removedIds }: SheetUpdate,
): boolean {
  const touched = new Set([...removedIds, ...saved.map((entry) => entry.id)]);
  return [...saved, ...entries].some(
    (entry) => touched.has(entry.id) && isLocked(company, entry.workDate),
  );
}
