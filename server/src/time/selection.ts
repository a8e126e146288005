import {
  addDays,
  found,
  timeScope,
  type IsoDate,
  type Member,
  type TimeListQuery,
} from '@tallyshift/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/connect';
import { findInCompany } from '../team/queries';

/** Which of a company's time a read covers. Dates are workday dates. */
export interface Selection {
  companyId: string;
  staffId?: string;
  from?: IsoDate;
  to?: IsoDate;
}

/** Narrows a query to what the caller may see. */
export async function selectFor<Query extends { staffId?: string }>(
  db: Db,
  { company, person }: Member,
  query: Query,
) {
  if (query.staffId && query.staffId !== person.id)
    found(await findInCompany(db, company.id, query.staffId));
  return { ...query, companyId: company.id, staffId: timeScope(person, query.staffId) };
}

export const allOf = (...conditions: (RawBuilder<unknown> | '' | undefined)[]) =>
  sql<boolean>`${sql.join(conditions.filter(Boolean), sql` and `)}`;

/**
 * The condition on `time_entries as e`. The indexes are on the start, so that is bounded too: in
 * any zone, it lies between a day before its workday's date and three days after.
 */
export const entriesIn = ({ companyId, staffId, from, to }: Selection) =>
  allOf(
    sql`e.company_id = ${companyId}`,
    staffId && sql`e.staff_id = ${staffId}`,
    from && sql`e.work_date >= ${from} and e.starts_at >= ${`${addDays(from, -1)}T00:00Z`}`,
    to && sql`e.work_date <= ${to} and e.starts_at < ${`${addDays(to, 3)}T00:00Z`}`,
  );

/** The condition for the rows after a cursor, in a list that runs from the latest back. */
export const pastCursor = (time: string, id: string, cursor: TimeListQuery['cursor']) =>
  cursor
    ? sql<boolean>`(${sql.ref(time)}, ${sql.ref(id)}) < (${cursor.at}, ${cursor.id})`
    : sql<boolean>`true`;
