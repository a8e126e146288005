import { MINUTE, toInstant, type Seconds } from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import { unreadLetter } from './letters';
import { queueMail, type MailJobs } from './queue';

const UNREAD_FOR = 15 * MINUTE;

/** Narrows notifications `n` to those that should be mailed, and gives each its user `u`. */
const worthMailing = sql`
  join staff s on s.company_id = n.company_id and s.id = n.staff_id and s.archived_at is null
  join users u on u.id = s.user_id and u.email_confirmed and u.mail_copies
  where not n.read`;

/** Looks at each notification once, when it is due, and queues one mail for each person. */
export const queueUnreadCopies = (db: Db, now: Seconds) =>
  db.transaction().execute(async (transaction) => {
    const { rows } = await sql<MailJobs['sendUnread']>`
      with n as (
        update notifications set awaits_mail_copy = false
        where (company_id, id) in (
          select company_id, id from notifications
          where awaits_mail_copy and sent_at <= ${toInstant(now - UNREAD_FOR)}
          for no key update skip locked
        )
        returning company_id, staff_id, id, read
      )
      select n.company_id as "companyId", json_agg(n.id) as ids
      from n ${worthMailing} group by n.company_id, n.staff_id`.execute(transaction);
    for (const job of rows) await queueMail(transaction, 'sendUnread', job);
  });

export async function writeUnreadLetter(db: Db, { companyId, ids }: MailJobs['sendUnread']) {
  const { rows } = await sql<Record<'email' | 'company' | 'title' | 'text', string>>`
    select u.email, c.name as company, n.title, n.text
    from notifications n join companies c on c.id = n.company_id
    ${worthMailing} and n.company_id = ${companyId} and n.id = any(${ids})
    order by n.position desc`.execute(db);
  return rows[0] && unreadLetter(rows[0].email, rows[0].company, rows);
}
