import { toInstant, type Seconds } from '@tallyshift/core';
import type { Db } from '../database/connect';
import { retireKeys } from '../taps/keys';
import { hashToken, newToken } from './secrets';

export async function startSignIn(db: Db, userId: string, now: Seconds) {
  const token = newToken();
  await db
    .insertInto('sign_ins')
    .values({ token_hash: hashToken(token), user_id: userId, created_at: toInstant(now) })
    .execute();
  return { token };
}

export async function endSignIn(transaction: Db, signInId: string, now: Seconds) {
  await retireKeys(transaction, { sign_in_id: signInId }, now);
  await transaction.deleteFrom('sign_ins').where('id', '=', signInId).execute();
}

/** A user's sign-ins, less the one that is to stay. */
export type SignIns = { userId: string; except?: string };

export async function endSignIns(transaction: Db, { userId, except }: SignIns, now: Seconds) {
  const signIns = await transaction
    .selectFrom('sign_ins')
    .select('id')
    .where('user_id', '=', userId)
    .orderBy('id')
    .execute();
  for (const { id } of signIns) if (id !== except) await endSignIn(transaction, id, now);
}
