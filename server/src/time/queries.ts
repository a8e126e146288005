import {
  addDays,
  RUNNING_LIMIT,
  showChange,
  showEntry,
  toInstant,
  toSeconds,
  type Seconds,
} from '@tallyshift/core';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../database/connect';
import { allOf, type Selection } from '../database/selection';
import type { Tables } from '../database/tables';
import { nameOf } from '../team/queries';
import { readEntry, type EntryRow } from './entry-rows';

/**
 * The condition on `time_entries as e`. The indexes are on the start, so that is bounded too: in
 * any zone, it lies between a day before its workday's date and three days after.
 */
export const entriesIn = ({ companyId, staffId, from, to }: Selection) =>
  allOf(
    sql`e.company_id = ${companyId}`,
    staffId && sql`e.staff_id = ${staffId}`,
    from && sql`e.starts_at >= ${`${addDays(from, -1)}T00:00Z`}`,
    to && sql`e.starts_at < ${`${addDays(to, 3)}T00:00Z`}`,
    // Wrapped, or the planner takes the two ranges for unrelated, and expects far too few rows.
    sql`coalesce(${allOf(from && sql`e.work_date >= ${from}`, to && sql`e.work_date <= ${to}`)})`,
  );

/** The condition on `time_entries as e`. */
export const missingClockOut = (now: Seconds) =>
  sql`e.ends_at is null and e.starts_at < ${toInstant(now - RUNNING_LIMIT)}`;

export const selectEntries = (db: Db, selection: Selection) =>
  db.selectFrom('time_entries as e').selectAll('e').where(entriesIn(selection));

export const selectNamedEntries = (db: Db, selection: Selection) =>
  selectEntries(db, selection).select(nameOf(selection.companyId, 'e.staff_id').as('staff_name'));

export const showEntryRow = (row: EntryRow & { staff_name: string }, now: Seconds) =>
  showEntry(readEntry(row), row.staff_name, now);

export async function findEntry(db: Db, companyId: string, id: string, now: Seconds) {
  const row = await selectNamedEntries(db, { companyId }).where('e.id', '=', id).executeTakeFirst();
  return row && showEntryRow(row, now);
}

export async function listRunning(db: Db, companyId: string, now: Seconds) {
  const open = await selectNamedEntries(db, { companyId }).where('e.ends_at', 'is', null).execute();
  return open.map((row) => showEntryRow(row, now)).filter((entry) => !entry.missingClockOut);
}

export const selectChanges = (db: Db, companyId: string) =>
  db
    .selectFrom('entry_changes as c')
    .selectAll('c')
    .select([
      nameOf(companyId, 'c.staff_id').as('staff_name'),
      nameOf<string | null>(companyId, 'c.by_id').as('by_name'),
    ])
    .where('c.company_id', '=', companyId);

type ChangeRow = Selectable<Tables['entry_changes']> & {
  staff_name: string;
  by_name: string | null;
};

export const showChangeRow = (row: ChangeRow) =>
  showChange({
    id: row.id,
    entryId: row.entry_id,
    staffId: row.staff_id,
    staffName: row.staff_name,
    workDate: row.work_date,
    at: toSeconds(row.changed_at),
    action: row.action,
    cause: row.cause,
    byId: row.by_id,
    byName: row.by_name,
    reason: row.reason,
    before: row.before,
    after: row.after,
  });

export async function historyOf(db: Db, companyId: string, entryId: string) {
  const rows = await selectChanges(db, companyId)
    .where('c.entry_id', '=', entryId)
    .orderBy('c.position')
    .execute();
  return rows.map(showChangeRow);
}
