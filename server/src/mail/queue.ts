import {
  checkQuota,
  Refusal,
  toInstant,
  toSeconds,
  type MailQuota,
  type Seconds,
} from '@tallyshift/core';
import { sql } from 'kysely';
import { hashToken } from '../accounts/secrets';
import type { Db } from '../database/connect';
import type { Services } from '../http/routes';
import type { Letter } from './letters';

/** What each kind of job is told. It looks up the rest when it runs, so nothing stale is sent. */
export interface MailJobs {
  sendCode: { id: string };
  sendInvite: { to: string; sender: string; inviteCode: string };
  sendUnread: { companyId: string; ids: string[] };
  sendLetter: Letter;
}

// The waits between them grow from 3 seconds to 6 hours, and add up to about a day.
const ATTEMPTS = 13;

/** The job is stored with the rest of the transaction, or not at all. */
export async function queueMail<Name extends keyof MailJobs>(
  transaction: Db,
  name: Name,
  payload: MailJobs[Name],
) {
  // Someone is waiting for a code, so it goes ahead of a whole team's copies.
  const priority = name === 'sendCode' ? 0 : 1;
  await sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}, max_attempts => ${ATTEMPTS}, priority => ${priority}
    )`.execute(transaction);
}

export function checkSendsMail({ sendsMail }: Services) {
  if (!sendsMail) throw new Refusal('no_mail');
}

/** Counts one mail, or refuses it. Requests under one key take turns, in every process. */
export async function spendQuota(transaction: Db, quota: MailQuota, now: Seconds) {
  const keyHash = hashToken(quota.key);
  await sql`select pg_advisory_xact_lock(${keyHash.readBigInt64BE()})`.execute(transaction);
  const earlier = await transaction
    .selectFrom('mail_counts')
    .select('expires_at')
    .where('key_hash', '=', keyHash)
    .execute();
  const expiries = earlier.map((row) => toSeconds(row.expires_at));
  checkQuota(quota, expiries, now);
  await transaction
    .insertInto('mail_counts')
    .values({ key_hash: keyHash, expires_at: toInstant(now + quota.window) })
    .execute();
}
