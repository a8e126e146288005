import {
  countEach,
  daysAway,
  type DayCount,
  type IsoDate,
  type LeaveListQuery,
  type LeaveRequest,
  type Period,
} from '@tallyshift/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/connect';
import { allOf, type Selection } from '../database/selection';
import { asInstant } from '../database/timestamps';
import { cellsIn, readCells } from '../schedule/cells';
import { nameOf } from '../team/queries';

/** The condition on `leave_requests as r`: those that share a day with the period. */
const requestsIn = ({ companyId, staffId, from, to }: Selection) =>
  allOf(
    sql`r.company_id = ${companyId}`,
    staffId && sql`r.staff_id = ${staffId}`,
    from && sql`r.last_date >= ${from}`,
    to && sql`r.first_date <= ${to}`,
  );

/** Newest first. */
export async function readRequests(
  db: Db,
  selection: Selection,
  condition?: RawBuilder<unknown>,
  limit?: number,
) {
  const { companyId } = selection;
  const { rows } = await sql<LeaveRequest>`
    select r.id, r.staff_id as "staffId", ${nameOf(companyId, 'r.staff_id')} as "staffName",
      r.off_type_id as "offTypeId", t.name as "typeName", r.first_date as "from", r.last_date as "to",
      r.dates, cardinality(r.dates) as days, r.note, r.status, r.decided_by as "decidedBy",
      ${nameOf(companyId, 'r.decided_by')} as "decidedByName", r.decision_note as "decisionNote",
      r.created_at as "createdAt"
    from leave_requests r join off_types t on t.company_id = r.company_id and t.id = r.off_type_id
    where ${allOf(requestsIn(selection), condition)}
    order by r.position desc limit ${limit ?? null}`.execute(db);
  return rows.map((row) => ({ ...row, createdAt: asInstant(row.createdAt) }));
}

export const findRequest = async (db: Db, companyId: string, id: string) =>
  (await readRequests(db, { companyId }, sql`r.id = ${id}`))[0];

/** One page and a row to spare. */
export function listRequests(db: Db, query: Selection & LeaveListQuery) {
  const { companyId, status, cursor, limit } = query;
  const wanted = allOf(
    status && sql`r.status = ${status}`,
    cursor &&
      sql`r.position < (select position from leave_requests where company_id = ${companyId} and id = ${cursor})`,
  );
  return readRequests(db, query, wanted, limit + 1);
}

export async function countByStatus(db: Db, selection: Selection) {
  const rows = await db
    .selectFrom('leave_requests as r')
    .select(['status', db.fn.countAll<number>().as('count')])
    .where(requestsIn(selection))
    .groupBy('status')
    .execute();
  const counts = { pending: 0, approved: 0, rejected: 0, cancelled: 0 };
  for (const { status, count } of rows) counts[status] = count;
  return counts;
}

export async function saveRequest(db: Db, companyId: string, request: LeaveRequest) {
  const decided = {
    last_date: request.to,
    dates: request.dates,
    status: request.status,
    decided_by: request.decidedBy,
    decision_note: request.decisionNote,
  };
  await db
    .insertInto('leave_requests')
    .values({
      company_id: companyId,
      id: request.id,
      staff_id: request.staffId,
      off_type_id: request.offTypeId,
      first_date: request.from,
      note: request.note,
      created_at: request.createdAt,
      ...decided,
    })
    .onConflict((conflict) => conflict.constraint('leave_requests_pkey').doUpdateSet(decided))
    .execute();
  return request;
}

const readPending = (db: Db, selection: Selection) =>
  readRequests(db, selection, sql`r.status = 'pending'`);

export async function readDaysAway(snapshot: Db, selection: Selection & Period, today: IsoDate) {
  const cells = await readCells(snapshot, selection, sql`c.off_type_id is not null`);
  return daysAway(selection, cells, await readPending(snapshot, selection), today);
}

/** The same days, counted by the database: a large company's year has tens of thousands. */
export async function countDaysAway(snapshot: Db, selection: Selection & Period, today: IsoDate) {
  const { rows } = await sql<DayCount>`
    select c.staff_id as "staffId", c.off_type_id as "offTypeId",
      case when c.date <= ${today} then 'taken' else 'planned' end as state, count(*)
    from schedule_cells c where ${cellsIn(selection)} and c.off_type_id is not null
    group by 1, 2, 3`.execute(snapshot);
  const pending = daysAway(selection, [], await readPending(snapshot, selection), today);
  return [...rows, ...countEach(pending)];
}
