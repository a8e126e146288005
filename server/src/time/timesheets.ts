import {
  firstDateToLoad,
  found,
  recount,
  sheetAround,
  toInstant,
  toSeconds,
  type HistoryLine,
  type IsoDate,
  type Person,
  type Seconds,
  type SheetUpdate,
  type Timesheet,
} from '@tallyshift/core';
import { sql, type Insertable } from 'kysely';
import { prepared, type Db } from '../database/connect';
import type { Tables } from '../database/tables';
import { entryRow, readEntry, type EntryRow } from './entry-rows';
import { entriesIn } from './queries';

export interface SheetRow {
  company: Timesheet['company'];
  entries: EntryRow[] | null;
}

/**
 * The columns that load what a change at this instant can touch. The company's rules are among
 * them, since a change to those takes the person's lock and may have been holding it.
 */
export const sheetColumns = (
  { companyId, id }: Pick<Person, 'companyId' | 'id'>,
  changeAt: Seconds,
) => sql`
  (select json_build_object('timeZone', time_zone, 'payRules', pay_rules, 'lockedThrough', locked_through)
   from companies where id = ${companyId}) as company,
  (select json_agg(to_jsonb(e) || jsonb_build_object('exact_pay', e.exact_pay::text) order by e.starts_at)
   from time_entries e
   where ${entriesIn({ companyId, staffId: id, from: firstDateToLoad(changeAt) })}) as entries`;

export const readSheet = (
  { id, terms }: Pick<Person, 'id' | 'terms'>,
  changeAt: Seconds,
  { company, entries }: SheetRow,
) => sheetAround(changeAt, { staffId: id, company, terms, entries: entries?.map(readEntry) ?? [] });

export async function loadSheet(transaction: Db, person: Person, changeAt: Seconds) {
  const { rows } = await prepared(sql<SheetRow>`select ${sheetColumns(person, changeAt)}`).execute(
    transaction,
  );
  return readSheet(person, changeAt, found(rows[0]));
}

const historyRow = (companyId: string, line: HistoryLine): Insertable<Tables['entry_changes']> => ({
  company_id: companyId,
  entry_id: line.entryId,
  staff_id: line.staffId,
  work_date: line.workDate,
  changed_at: toInstant(line.at),
  action: line.action,
  cause: line.cause,
  by_id: line.byId,
  reason: line.reason,
  before: line.before,
  after: line.after,
});

/** The parts of a `with` clause that store an update. */
export function storing(companyId: string, update: SheetUpdate, onlyIf = sql`true`) {
  const entries = JSON.stringify(update.saved.map((entry) => entryRow(companyId, entry)));
  const history = JSON.stringify(update.history.map((line) => historyRow(companyId, line)));
  return sql`
    removed as (
      delete from time_entries using unnest(${update.removedIds}::uuid[]) as gone (entry_id)
      where company_id = ${companyId} and id = gone.entry_id and ${onlyIf}
    ), spent as (
      update taps set spent = true from unnest(${update.spentTapIds}::uuid[]) as used (tap_id)
      where company_id = ${companyId} and id = used.tap_id and ${onlyIf}
    ), saved as (
      insert into time_entries
      select * from json_populate_recordset(null::time_entries, ${entries}) where ${onlyIf}
      on conflict (company_id, id) do update set
        starts_at = excluded.starts_at, ends_at = excluded.ends_at, breaks = excluded.breaks,
        edited_by = excluded.edited_by, edit_reason = excluded.edit_reason,
        start_tap_id = excluded.start_tap_id, start_via = excluded.start_via,
        end_tap_id = excluded.end_tap_id, end_via = excluded.end_via,
        work_date = excluded.work_date, worked_seconds = excluded.worked_seconds,
        overtime_seconds = excluded.overtime_seconds, exact_pay = excluded.exact_pay,
        unpaid_break_seconds = excluded.unpaid_break_seconds, overlong = excluded.overlong
    ), told as (
      insert into entry_changes (company_id, entry_id, staff_id, work_date, changed_at,
        action, cause, by_id, reason, before, after)
      select company_id, entry_id, staff_id, work_date, changed_at,
        action, cause, by_id, reason, before, after
      from json_populate_recordset(null::entry_changes, ${history}) where ${onlyIf}
    )`;
}

export async function storeUpdate(transaction: Db, companyId: string, update: SheetUpdate) {
  if (update.saved.length + update.removedIds.length === 0) return;
  await prepared(sql`with ${storing(companyId, update)} select`).execute(transaction);
}

export async function recountPerson(transaction: Db, person: Person, from: IsoDate) {
  const sheet = await loadSheet(transaction, person, toSeconds(from));
  await storeUpdate(transaction, person.companyId, recount(sheet));
}
