import {
  firstDateToLoad,
  found,
  recount,
  sheetAround,
  toSeconds,
  type Company,
  type IsoDate,
} from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import { lockEveryone, readPeople } from '../team/queries';
import { figuresRow, readEntry } from './entry-rows';
import { withEntries } from './in-batches';
import { entriesIn, selectEntries } from './queries';

const MOST_PASSES_UNLOCKED = 4;
const FEW_PEOPLE = 30;

/** By person, the JSON of the figures that are stored otherwise than they now count. */
async function countAfresh(transaction: Db, company: Company, from: IsoDate, staffIds: string[]) {
  const at = toSeconds(from);
  const selection = { companyId: company.id, from: firstDateToLoad(at) };
  const isOf = (ids: string[]) => sql<boolean>`e.staff_id = any(${ids})`;
  const workers = await transaction
    .selectFrom('time_entries as e')
    .select(['e.staff_id as staffId', transaction.fn.countAll<number>().as('entryCount')])
    .where(entriesIn(selection))
    .where(isOf(staffIds))
    .groupBy('e.staff_id')
    .execute();
  const people = await readPeople(transaction, company.id, workers);
  const read = async (ids: string[]) =>
    (await selectEntries(transaction, selection).where(isOf(ids)).execute()).map(readEntry);

  const outdated = new Map(staffIds.map((staffId) => [staffId, '[]']));
  for await (const { staffId, entries } of withEntries(workers, read)) {
    const { terms } = found(people.get(staffId));
    const { saved } = recount(sheetAround(at, { staffId, company, terms, entries }));
    outdated.set(staffId, JSON.stringify(saved.map(figuresRow)));
  }
  return outdated;
}

/** By person. Every change to someone's times makes their history longer. */
async function measureHistories(db: Db, companyId: string) {
  const rows = await db
    .selectFrom('entry_changes')
    .select(['staff_id', db.fn.countAll<number>().as('lines')])
    .where('company_id', '=', companyId)
    .groupBy('staff_id')
    .execute();
  return new Map(rows.map((row) => [row.staff_id, row.lines]));
}

/**
 * Call it under the company's lock. Taps go on while it counts, and wait only while it counts
 * those people again whose times changed meanwhile, and stores the figures.
 */
export async function recountCompany(transaction: Db, company: Company, from: IsoDate) {
  const outdated = new Map<string, string>();
  let histories = new Map<string, number>();
  async function catchUp() {
    const before = histories;
    histories = await measureHistories(transaction, company.id);
    const changed = [...histories.keys()].filter((id) => histories.get(id) !== before.get(id));
    for (const [staffId, figures] of await countAfresh(transaction, company, from, changed))
      outdated.set(staffId, figures);
    return changed.length;
  }

  for (let pass = 0; pass < MOST_PASSES_UNLOCKED; pass++) if ((await catchUp()) < FEW_PEOPLE) break;
  await lockEveryone(transaction, company.id);
  await catchUp();

  await sql`
    update time_entries e set
      work_date = fresh.work_date, worked_seconds = fresh.worked_seconds,
      overtime_seconds = fresh.overtime_seconds, exact_pay = fresh.exact_pay,
      unpaid_break_seconds = fresh.unpaid_break_seconds, overlong = fresh.overlong
    from json_array_elements(${`[${[...outdated.values()]}]`}) as person,
      json_populate_recordset(null::time_entries, person) as fresh
    where e.company_id = ${company.id} and e.id = fresh.id`.execute(transaction);
}
