import {
  toInstant,
  type Member,
  type ReviewItem,
  type Seconds,
  type TapReason,
  type TimeListQuery,
} from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import { allOf, pastCursor } from '../database/selection';
import { missingClockOut } from '../time/queries';
import { nameOf } from '../team/queries';

/** All that the member could review, dismissed or not. Nothing is stored: a fixed item is simply gone. */
const candidates = ({ company, person }: Member, now: Seconds) => sql`(
  select e.id, case when e.overlong then 'long_workday' else 'missing_clock_out' end as kind,
    e.staff_id, coalesce(e.ends_at, e.starts_at) as at, e.work_date as date,
    e.id as entry_id, null as reason, null::uuid as recorder_id, null::text[] as dates
  from time_entries e
  where e.company_id = ${company.id} and (e.overlong or ${missingClockOut(now)})
  union all
  select id, case when result = 'refused' then 'refused_tap' else 'held_tap' end,
    staff_id, seen_at, seen_on, null, reason, recorder_id, null
  from taps where company_id = ${company.id} and needs_review
  union all
  select id, 'own_change', staff_id, changed_at, work_date, entry_id, null, null, null
  from entry_changes
  where ${person.isOwner} and company_id = ${company.id} and by_id = staff_id and by_id <> ${person.id}
  union all
  select id, 'own_paid_days', staff_id, changed_at, dates[1]::date, null, null, null, dates
  from own_paid_days where ${person.isOwner} and company_id = ${company.id}
  union all
  select id, 'correction_request', staff_id, created_at, work_date, null, null, null, null
  from correction_requests where company_id = ${company.id} and status = 'pending'
) item`;

interface ItemRow {
  id: string;
  kind: ReviewItem['kind'];
  staff_id: string | null;
  staff_name: string | null;
  at: string;
  date: string;
  entry_id: string | null;
  reason: TapReason | null;
  recorder_name: string | null;
  dates: string[] | null;
}

/** The number of open items, and one page of them with a row to spare. */
export async function listOpenItems(db: Db, member: Member, query: TimeListQuery, now: Seconds) {
  const companyId = member.company.id;
  const { staffId, from, to, cursor, limit } = query;
  const wanted = allOf(
    sql`not exists (select from review_dismissals d
      where d.company_id = ${companyId} and d.item_id = item.id and d.item_at = item.at)`,
    staffId && sql`item.staff_id = ${staffId}`,
    from && sql`coalesce(item.dates[cardinality(item.dates)]::date, item.date) >= ${from}`,
    to && sql`item.date <= ${to}`,
  );
  const { rows } = await sql<{ total: number; page: ItemRow[] | null }>`
    with open as (select * from ${candidates(member, now)} where ${wanted})
    select (select count(*) from open) as total, (select json_agg(page) from (
      select open.*, ${nameOf(companyId, 'open.staff_id')} as staff_name,
        (select name from recorders
         where company_id = ${companyId} and id = open.recorder_id) as recorder_name
      from open where ${pastCursor('open.at', 'open.id', cursor)}
      order by at desc, id desc limit ${limit + 1}
    ) page) as page`.execute(db);
  return { total: rows[0]?.total ?? 0, rows: rows[0]?.page ?? [] };
}

/** Whether there is such an item. */
export async function dismissItem(db: Db, member: Member, id: string, now: Seconds) {
  const { rows } = await sql`
    with chosen as (select id, at from ${candidates(member, now)} 
      where id = ${id} and kind <> 'correction_request'),
    dismissed as (
      insert into review_dismissals (company_id, item_id, item_at, dismissed_by, dismissed_at)
      select ${member.company.id}, id, at, ${member.person.id}, ${toInstant(now)} from chosen
      on conflict do nothing
    )
    select id from chosen`.execute(db);
  return rows.length > 0;
}
