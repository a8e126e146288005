import {
  earliestStartTapsReach,
  firstDateToLoad,
  found,
  recount,
  sheetAround,
  toSeconds,
  type Company,
  type IsoDate,
  type Seconds,
} from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import { lockEveryone, readPeople } from '../team/queries';
import { figuresRow, readEntry } from './entry-rows';
import { withEntries } from './in-batches';
import { entriesIn, selectEntries } from './queries';

const MOST_PASSES_UNLOCKED = 4;
const FEW_PEOPLE = 30;

type Figures = ReturnType<typeof figuresRow>;

/** Each person in turn, with the entries whose stored figures are not what they now count. */
async function* countAfresh(transaction: Db, company: Company, at: Seconds, staffIds: string[]) {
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

  for await (const { staffId, entries } of withEntries(workers, read)) {
    const { terms } = found(people.get(staffId));
    yield {
      staffId,
      outdated: recount(sheetAround(at, { staffId, company, terms, entries })).saved,
    };
  }
}

async function storeFigures(transaction: Db, companyId: string, figures: Figures[]) {
  if (figures.length === 0) return;
  await sql`
    update time_entries e set
      work_date = fresh.work_date, worked_seconds = fresh.worked_seconds,
      overtime_seconds = fresh.overtime_seconds, exact_pay = fresh.exact_pay,
      unpaid_break_seconds = fresh.unpaid_break_seconds, overlong = fresh.overlong
    from json_populate_recordset(null::time_entries, ${JSON.stringify(figures)}) as fresh
    where e.company_id = ${companyId} and e.id = fresh.id`.execute(transaction);
}

async function readRevisions(db: Db, companyId: string) {
  const rows = await db
    .selectFrom('staff')
    .select(['id', 'revision'])
    .where('company_id', '=', companyId)
    .execute();
  return new Map(rows.map((row) => [row.id, row.revision]));
}

/**
 * Call it under the company's lock, which only taps pass. Entries that are too old for a tap to
 * change are stored as they are counted. Taps wait only at the end, while those who tapped
 * meanwhile are counted again and the recent entries are stored.
 */
export async function recountCompany(
  transaction: Db,
  company: Company,
  from: IsoDate,
  now: Seconds,
) {
  const reach = earliestStartTapsReach(now);
  const recent = new Map<string, Figures[]>();
  let revisions = new Map<string, number>();

  async function countChangedPeople(at: Seconds) {
    const before = revisions;
    revisions = await readRevisions(transaction, company.id);
    const changed = [...revisions.keys()].filter((id) => revisions.get(id) !== before.get(id));
    changed.forEach((staffId) => recent.delete(staffId));
    for await (const { staffId, outdated } of countAfresh(transaction, company, at, changed)) {
      const old = outdated.filter((entry) => entry.start < reach);
      await storeFigures(transaction, company.id, old.map(figuresRow));
      recent.set(staffId, outdated.filter((entry) => entry.start >= reach).map(figuresRow));
    }
    return changed.length;
  }
  const catchUp = () => countChangedPeople(Math.max(toSeconds(from), reach));

  await countChangedPeople(toSeconds(from));
  for (let pass = 0; pass < MOST_PASSES_UNLOCKED; pass++) if ((await catchUp()) < FEW_PEOPLE) break;
  await lockEveryone(transaction, company.id);
  // The lock itself is a revision.
  revisions.forEach((revision, staffId) => revisions.set(staffId, revision + 1));
  await catchUp();
  await storeFigures(transaction, company.id, [...recent.values()].flat());
}
