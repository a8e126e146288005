import {
  buildPlannedReport,
  found,
  groupByPerson,
  planShift,
  shiftPlanner,
  workedSeconds,
  type Company,
  type IsoDate,
  type PlannedShift,
} from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import type { Selection } from '../database/selection';
import { cellsIn, readCells } from '../schedule/cells';
import { readShiftTypes } from '../schedule/types';

const IS_SHIFT = sql`c.off_type_id is null`;

/** Gives each person's shifts by date. There are none while Schedule is switched off. */
export async function readShifts(
  db: Db,
  company: Company,
  selection: Selection,
  condition = IS_SHIFT,
) {
  const cells = groupByPerson(
    company.modules.schedule ? await readCells(db, selection, condition) : [],
  );
  const plan = shiftPlanner(await readShiftTypes(db, company.id), company);
  return (staffId: string): PlannedShift[] => plan(cells.get(staffId) ?? []);
}

/** Core gives the length of each shift on each date, and SQL only adds them up by person. */
export async function readPlanned(snapshot: Db, company: Company, selection: Selection) {
  if (!company.modules.schedule) return buildPlannedReport([]);
  const shifts = sql`${cellsIn(selection)} and ${IS_SHIFT}`;
  const types = await readShiftTypes(snapshot, company.id);
  const used = await sql<{ shift_type_id: string; date: IsoDate }>`
    select distinct c.shift_type_id, c.date from schedule_cells c where ${shifts}`.execute(
    snapshot,
  );
  const lengths = used.rows.map((row) => ({
    ...row,
    seconds: workedSeconds(planShift(found(types.get(row.shift_type_id)), row.date, company)),
  }));
  const { rows } = await sql<{ staffId: string; name: string; seconds: number }>`
    select s.id as "staffId", s.name, sums.seconds from (
      select c.staff_id, sum(seconds) as seconds from schedule_cells c
      join json_to_recordset(${JSON.stringify(lengths)}) as length (shift_type_id uuid, date date, seconds int)
        using (shift_type_id, date)
      where ${shifts} group by 1
    ) sums join staff s on s.company_id = ${company.id} and s.id = sums.staff_id
    order by s.name, s.id`.execute(snapshot);
  return buildPlannedReport(rows);
}
