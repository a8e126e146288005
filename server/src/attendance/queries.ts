import {
  addDays,
  buildPlannedReport,
  found,
  groupByPerson,
  isShiftOver,
  localDate,
  planShift,
  shiftPlanner,
  workedSeconds,
  type Company,
  type Period,
  type PlannedShift,
  type Seconds,
} from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import type { Selection } from '../database/selection';
import { cellsIn, readCells } from '../schedule/cells';
import { readShiftTypes } from '../schedule/types';
import { readEntry } from '../time/entry-rows';
import { selectEntries } from '../time/queries';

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

interface PlannedRow {
  staffId: string;
  name: string;
  /** By shift type, the days that have it, counted from the period's first. */
  days: Record<string, number[]>;
}

/** A large company's year has a million cells, so each shift on each date is worked out once. */
export async function readPlanned(
  snapshot: Db,
  company: Company,
  selection: Selection & Period,
  now: Seconds,
) {
  if (!company.modules.schedule) return buildPlannedReport([]);
  const types = await readShiftTypes(snapshot, company.id);
  const { rows } = await sql<PlannedRow>`
    select s.id as "staffId", s.name, json_object_agg(shift_type_id, days) as days from (
      select c.staff_id, c.shift_type_id, array_agg(c.date - ${selection.from}::date) as days
      from schedule_cells c where ${cellsIn(selection)} and ${IS_SHIFT} group by 1, 2
    ) planned join staff s on s.company_id = ${company.id} and s.id = planned.staff_id
    group by s.name, s.id order by s.name, s.id`.execute(snapshot);

  // Earlier shifts are over, whatever their entries.
  const recent = { ...selection, from: addDays(localDate(now, company.timeZone), -1) };
  const entries = await selectEntries(snapshot, recent).orderBy('e.starts_at').execute();
  const entriesOf = groupByPerson(entries.map(readEntry));

  const shifts = new Map([...types.keys()].map((id): [string, PlannedShift[]] => [id, []]));
  const shiftOn = (typeId: string, day: number) =>
    (found(shifts.get(typeId))[day] ??= planShift(
      found(types.get(typeId)),
      addDays(selection.from, day),
      company,
    ));
  return buildPlannedReport(
    rows.map(({ staffId, name, days }) => {
      const sums = { staffId, name, seconds: 0, dueSeconds: 0 };
      const worked = entriesOf.get(staffId) ?? [];
      for (const [typeId, own] of Object.entries(days))
        for (const day of own) {
          const shift = shiftOn(typeId, day);
          const length = workedSeconds(shift);
          sums.seconds += length;
          if (isShiftOver(shift, worked, now)) sums.dueSeconds += length;
        }
      return sums;
    }),
  );
}
