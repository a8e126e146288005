import { randomInt } from 'node:crypto';
import {
  codeExpiry,
  codeQuota,
  codeRefusal,
  drawMailedCode,
  MAILED_CODE,
  toInstant,
  type CodePurpose,
  type Seconds,
} from '@tallyshift/core';
import { sql } from 'kysely';
import { hashSecret, matchesSecret } from '../accounts/secrets';
import { lockAccount, updateAccount, type AccountRow } from '../accounts/users';
import type { Db } from '../database/connect';
import { codeLetter } from './letters';
import { queueMail, spendQuota, type MailJobs } from './queue';

type CodeKey = { email: string; purpose: CodePurpose };

/** An address without an account is counted too, so that the limit gives nothing away. */
export const orderCode = (db: Db, { email, purpose }: CodeKey, now: Seconds) =>
  db.transaction().execute(async (transaction) => {
    await spendQuota(transaction, codeQuota(email), now);
    const account = await lockAccount(transaction, { email });
    if (!account) return;
    const order = await transaction
      .insertInto('mailed_codes')
      .values({ user_id: account.id, email, purpose, expires_at: toInstant(codeExpiry(now)) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await queueMail(transaction, 'sendCode', order);
  });

const updateLive = (db: Db, now: Seconds) =>
  db
    .updateTable('mailed_codes')
    .where('expires_at', '>', toInstant(now))
    .where('tries', '<', MAILED_CODE.tries);

/** The code is drawn as it is sent, so only its slow hash is ever stored. A retry draws afresh. */
export async function writeCodeLetter(db: Db, { id }: MailJobs['sendCode'], now: Seconds) {
  const code = drawMailedCode(randomInt);
  const order = await updateLive(db, now)
    .set({ code_hash: await hashSecret(code) })
    .where('id', '=', id)
    .returning(['email', 'purpose'])
    .executeTakeFirst();
  return order && codeLetter(order.email, order.purpose, code);
}

/** A try is counted before it is judged, and on every live code, so no code ever gets more. */
async function tryCode(db: Db, key: CodeKey, code: string, now: Seconds) {
  const live = await updateLive(db, now)
    .set({ tries: sql`tries + 1` })
    .where((where) => where.and(key))
    .where('code_hash', 'is not', null)
    .returning(['id', 'user_id', sql<string>`code_hash`.as('hash')])
    .execute();
  for (const row of live) if (await matchesSecret(row.hash, code)) return row;
  throw codeRefusal(key.purpose);
}

/** Uses a code up, which confirms its address, and does `work` in the same transaction. */
export async function spendCode<Result>(
  db: Db,
  { code, ...key }: CodeKey & { code: string },
  now: Seconds,
  work: (transaction: Db, account: AccountRow) => Promise<Result>,
) {
  const match = await tryCode(db, key, code, now);
  return db.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, { id: match.user_id, email: key.email });
    if (!account) throw codeRefusal(key.purpose);
    const spent = await transaction
      .deleteFrom('mailed_codes')
      .where((where) => where.and(key))
      .returning('id')
      .execute();
    if (!spent.some(({ id }) => id === match.id)) throw codeRefusal(key.purpose);
    await updateAccount(transaction, account.id, { email_confirmed: true });
    return work(transaction, account);
  });
}
