import {
  cutPage,
  found,
  toInstant,
  type InboxQuery,
  type Notice,
  type Notification,
  type Person,
  type Seconds,
} from '@tallyshift/core';
import { sql, type Selectable } from 'kysely';
import { prepared, type Db } from '../database/connect';
import type { Tables } from '../database/tables';
import { asInstant } from '../database/timestamps';
import { CHANNEL } from './doorbell';

type NotificationRow = Selectable<Tables['notifications']>;

export const readNotification = (row: NotificationRow): Notification => ({
  id: row.id,
  staffId: row.staff_id,
  kind: row.kind,
  refId: row.ref_id,
  title: row.title,
  text: row.text,
  parts: row.parts,
  sentAt: asInstant(row.sent_at),
  read: row.read,
});

/** Call it under the company's lock: that makes positions commit in order, so `after` skips none. */
export async function storeNotices(
  transaction: Db,
  companyId: string,
  notices: Notice[],
  now: Seconds,
) {
  if (notices.length === 0) return;
  await sql`
    with stored as (
      insert into notifications (company_id, sent_at, staff_id, kind, ref_id, title, text, parts)
      select ${companyId}, ${toInstant(now)}, * from json_to_recordset(${JSON.stringify(notices)})
        as notice ("staffId" uuid, kind text, "refId" text, title text, text text, parts jsonb)
      returning staff_id
    )
    select pg_notify(${CHANNEL}, staff_id::text) from stored`.execute(transaction);
}

/** A request that no longer waits for a decision is no news to any approver. */
export async function settleRequestNotices(db: Db, companyId: string, requestId: string) {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('company_id', '=', companyId)
    .where(sql<boolean>`not read and kind = 'leaveNew' and ref_id = ${requestId}`)
    .execute();
}

/** One statement, so that `latest` is never ahead of the items. */
export async function readInbox(db: Db, person: Person, { after, cursor, limit }: InboxQuery) {
  const own = sql`from notifications where company_id = ${person.companyId} and staff_id = ${person.id}`;
  const { rows } = await prepared(sql<{
    unread: number;
    latest: string;
    page: NotificationRow[] | null;
  }>`
    select (select count(*) ${own} and not read) as unread,
      (select coalesce(max(position), 0)::text ${own}) as latest,
      (select json_agg(page) from (
        select * ${own} and position > ${after ?? 0} and position < ${cursor ?? Number.MAX_SAFE_INTEGER}
        order by position desc limit ${limit + 1}
      ) page) as page`).execute(db);
  const { unread, latest, page } = found(rows[0]);
  const { items, nextCursor } = cutPage(page ?? [], limit, (last) => String(last.position));
  return { items: items.map(readNotification), nextCursor, unread, latest };
}

export async function listUnseenBy(db: Db, companyId: string) {
  const rows = await db
    .selectFrom('notifications')
    .select('staff_id')
    .distinct()
    .where('company_id', '=', companyId)
    .where(sql<boolean>`not read and kind = 'schedule'`)
    .execute();
  return rows.map((row) => row.staff_id);
}
