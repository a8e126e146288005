import type { IsoDate, TimeListQuery } from '@tallyshift/core';
import { sql, type RawBuilder } from 'kysely';

/** Which of a company's records a read covers. */
export interface Selection {
  companyId: string;
  staffId?: string;
  from?: IsoDate;
  to?: IsoDate;
}

export const allOf = (...conditions: (RawBuilder<unknown> | '' | undefined)[]) =>
  sql<boolean>`${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)}`;

/** The condition for the rows after a cursor, in a list that runs from the latest back. */
export const pastCursor = (time: string, id: string, cursor: TimeListQuery['cursor']) =>
  allOf(cursor && sql`(${sql.ref(time)}, ${sql.ref(id)}) < (${cursor.at}, ${cursor.id})`);

/** The condition on a table that has `staff_id` and `work_date`. */
export const workdaysIn = ({ staffId, from, to }: Selection) =>
  allOf(
    staffId && sql`staff_id = ${staffId}`,
    from && sql`work_date >= ${from}`,
    to && sql`work_date <= ${to}`,
  );
