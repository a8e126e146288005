import {
  toInstant,
  type Cell,
  type CellGroup,
  type CellPlace,
  type IsoDate,
  type Seconds,
} from '@tallyshift/core';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyWork } from '../accounts/company-work';
import type { Db } from '../database/connect';
import { allOf, type Selection } from '../database/selection';

/** The condition on `schedule_cells as c`. */
export const cellsIn = ({ companyId, staffId, from, to }: Selection) =>
  allOf(
    sql`c.company_id = ${companyId}`,
    staffId && sql`c.staff_id = ${staffId}`,
    from && sql`c.date >= ${from}`,
    to && sql`c.date <= ${to}`,
  );

export const cellsAt = (places: CellPlace[]) => sql`(c.staff_id, c.date) in (select * from unnest(
  ${places.map((place) => place.staffId)}::uuid[], ${places.map((place) => place.date)}::date[]))`;

/** By date. */
export async function readCells(db: Db, selection: Selection, condition?: RawBuilder<unknown>) {
  const { rows } = await sql<Cell & { updatedAt: Seconds; updatedBy: string }>`
    select c.staff_id as "staffId", c.date, c.shift_type_id as "shiftTypeId",
      c.off_type_id as "offTypeId", c.leave_request_id as "leaveRequestId",
      date_part('epoch', c.updated_at) as "updatedAt", c.updated_by as "updatedBy"
    from schedule_cells c where ${allOf(cellsIn(selection), condition)} order by c.date`.execute(
    db,
  );
  return rows;
}

export async function readCellGroups(db: Db, selection: Selection) {
  const { rows } = await sql<CellGroup>`
    select c.staff_id as "staffId", coalesce(c.off_type_id, c.shift_type_id) as "typeId",
      c.leave_request_id as "leaveRequestId", json_agg(c.date order by c.date) as dates
    from schedule_cells c where ${cellsIn(selection)} group by 1, 2, 3`.execute(db);
  return rows;
}

/** Writes these cells, and removes those of them that are empty. */
export async function storeCells({ transaction, company, actor, now }: CompanyWork, cells: Cell[]) {
  await sql`
    with given as (
      select *, num_nonnulls("shiftTypeId", "offTypeId") = 0 as empty
      from json_to_recordset(${JSON.stringify(cells)})
        as cell ("staffId" uuid, date date, "shiftTypeId" uuid, "offTypeId" uuid, "leaveRequestId" uuid)
    ), cleared as (
      delete from schedule_cells c using given
      where empty and c.company_id = ${company.id} and c.staff_id = "staffId" and c.date = given.date
    )
    insert into schedule_cells
      (company_id, staff_id, date, shift_type_id, off_type_id, leave_request_id, updated_at, updated_by)
    select ${company.id}, "staffId", date, "shiftTypeId", "offTypeId", "leaveRequestId", ${toInstant(now)}, ${actor.id}
    from given where not empty
    on conflict (company_id, staff_id, date) do update set
      shift_type_id = excluded.shift_type_id, off_type_id = excluded.off_type_id,
      leave_request_id = excluded.leave_request_id,
      updated_at = excluded.updated_at, updated_by = excluded.updated_by`.execute(transaction);
}

export async function clearCellsAfterToday(
  { transaction, company, today }: CompanyWork,
  staffId: string,
) {
  await transaction
    .deleteFrom('schedule_cells as c')
    .where(cellsIn({ companyId: company.id, staffId }))
    .where('c.date', '>', today)
    .execute();
}

/** Puts a delegate's change to their own paid days off before the owner. */
export async function flagOwnPaidDays(
  { transaction, company, actor, now }: CompanyWork,
  dates: IsoDate[],
) {
  if (actor.isOwner || dates.length === 0) return;
  await transaction
    .insertInto('own_paid_days')
    .values({
      company_id: company.id,
      staff_id: actor.id,
      dates: dates.toSorted(),
      changed_at: toInstant(now),
    })
    .execute();
}
