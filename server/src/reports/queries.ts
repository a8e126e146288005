import {
  payForDaysOff,
  toHours,
  type CountedEntry,
  type DatedTerms,
  type IsoDate,
  type PersonSums,
  type ReportDay,
  type Seconds,
} from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import type { Selection } from '../database/selection';
import { cellsIn } from '../schedule/cells';
import { entriesIn, missingClockOut } from '../time/queries';

type CountedSums = PersonSums & { entryCount: number };

const paidCells = (selection: Selection) => sql`schedule_cells c where ${cellsIn(selection)}
  and c.off_type_id = any(array(select id from off_types where company_id = ${selection.companyId} and paid))`;

type SumsRow = Omit<CountedSums, 'pay'> & {
  pay: string;
  paidDates: IsoDate[] | null;
  terms: DatedTerms[] | null;
};

/** Of each person with an entry or a paid day off, by name. */
export async function sumByPerson(
  db: Db,
  selection: Selection,
  now: Seconds,
): Promise<CountedSums[]> {
  const { rows } = await sql<SumsRow>`
    select s.id as "staffId", s.name, days_off.dates as "paidDates",
      case when days_off.dates is not null then s.terms end as terms, coalesce(days, 0) as "paidOffDays",
      coalesce(entries, 0) as "entryCount", coalesce(pay, 0) as pay,
      coalesce(worked, 0) as "workedSeconds", coalesce(overtime, 0) as "overtimeSeconds",
      coalesce(breaks, 0) as "unpaidBreakSeconds", coalesce(missing, 0) as "missingClockOuts"
    from (
      select e.staff_id, count(*) as entries, sum(e.exact_pay) as pay, sum(e.worked_seconds) as worked,
        sum(e.overtime_seconds) as overtime, sum(e.unpaid_break_seconds) as breaks,
        count(*) filter (where ${missingClockOut(now)}) as missing
      from time_entries e where ${entriesIn(selection)} group by 1
    ) work
    full join (
      select c.staff_id, count(*) as days, json_agg(c.date) as dates from ${paidCells(selection)} group by 1
    ) days_off using (staff_id)
    join staff s on s.company_id = ${selection.companyId} and s.id = staff_id
    order by s.name, s.id`.execute(db);
  return rows.map((row) => ({
    ...row,
    pay: BigInt(row.pay) + payForDaysOff(row.paidDates ?? [], row.terms ?? []),
  }));
}

/** What a workbook shows of an entry. */
export type EntryLine = Omit<
  CountedEntry,
  'id' | 'breaks' | 'source' | 'editedBy' | 'startTap' | 'endTap' | 'overlong'
>;

/** By start. As one JSON value, which is read in half the time of as many rows. */
export async function readEntryLines(db: Db, selection: Selection, staffIds: string[]) {
  const { rows } = await sql<{ lines: (Omit<EntryLine, 'pay'> & { pay: string })[] | null }>`
    select json_agg(line order by start) as lines from (
      select staff_id as "staffId", work_date as "workDate", edit_reason as "editReason",
        date_part('epoch', starts_at)::bigint as start, date_part('epoch', ends_at)::bigint as "end",
        worked_seconds as "workedSeconds", overtime_seconds as "overtimeSeconds",
        unpaid_break_seconds as "unpaidBreakSeconds", exact_pay::text as pay
      from time_entries e where ${entriesIn(selection)} and e.staff_id = any(${staffIds})
    ) line`.execute(db);
  return (rows[0]?.lines ?? []).map((line): EntryLine => ({ ...line, pay: BigInt(line.pay) }));
}

export interface PaidDays {
  staffId: string;
  name: string;
  terms: DatedTerms[];
  days: [date: IsoDate, typeName: string][];
}

/** By name, and each person's days by date. */
export async function readPaidDays(db: Db, selection: Selection) {
  const { rows } = await sql<PaidDays>`
    select s.id as "staffId", s.name, s.terms, json_agg(json_build_array(c.date, t.name) order by c.date) as days
    from (select c.* from ${paidCells(selection)}) c
    join staff s on s.company_id = c.company_id and s.id = c.staff_id
    join off_types t on t.company_id = c.company_id and t.id = c.off_type_id
    group by s.company_id, s.id order by s.name, s.id`.execute(db);
  return rows;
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
