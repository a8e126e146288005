import {
  RUNNING_LIMIT,
  toHours,
  toInstant,
  type PersonSums,
  type ReportDay,
  type Seconds,
} from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import { entriesIn, type Selection } from '../time/selection';

/** The condition on `time_entries as e`. */
export const missingClockOut = (now: Seconds) =>
  sql`e.ends_at is null and e.starts_at < ${toInstant(now - RUNNING_LIMIT)}`;

export type CountedSums = PersonSums & { entryCount: number };

/** By name. */
export async function sumByPerson(
  db: Db,
  selection: Selection,
  now: Seconds,
): Promise<CountedSums[]> {
  const { rows } = await sql<Omit<CountedSums, 'pay'> & { pay: string }>`
    select s.name, sums.* from (
      select e.staff_id as "staffId", count(*) as "entryCount", sum(e.exact_pay) as pay,
        sum(e.worked_seconds) as "workedSeconds", sum(e.overtime_seconds) as "overtimeSeconds",
        sum(e.unpaid_break_seconds) as "unpaidBreakSeconds",
        count(*) filter (where ${missingClockOut(now)}) as "missingClockOuts"
      from time_entries e where ${entriesIn(selection)} group by e.staff_id
    ) sums join staff s on s.company_id = ${selection.companyId} and s.id = sums."staffId"
    order by s.name, s.id`.execute(db);
  return rows.map((row) => ({ ...row, pay: BigInt(row.pay) }));
}

export async function sumByDate(db: Db, selection: Selection): Promise<ReportDay[]> {
  const { rows } = await sql<{ date: string; worked: number; overtime: number }>`
    select e.work_date as date, sum(e.worked_seconds) as worked, sum(e.overtime_seconds) as overtime
    from time_entries e where ${entriesIn(selection)} group by 1 order by 1`.execute(db);
  return rows.map(({ date, worked, overtime }) => ({
    date,
    workedHours: toHours(worked),
    overtimeHours: toHours(overtime),
  }));
}
