import { Refusal, type Seconds, type UserCaller } from '@tallyshift/core';
import { sql, type Selectable } from 'kysely';
import { hashSecret } from '../accounts/secrets';
import { endSignIn } from '../accounts/sign-ins';
import type { Db } from '../database/connect';
import type { Tables } from '../database/tables';

export type AccountRow = Selectable<Tables['users']>;

/** Taken before the company's lock or a person's. */
export const lockAccount = (transaction: Db, match: { id: string } | { email: string }) =>
  transaction
    .selectFrom('users')
    .selectAll()
    .where((where) => where.and(match))
    .forNoKeyUpdate()
    .executeTakeFirst();

export const readOwnAccount = (db: Db, { user, signInId }: UserCaller) =>
  db
    .selectFrom('users')
    .select(['email', 'email_confirmed as emailConfirmed', 'mail_copies as mailCopies'])
    .select(
      sql<number>`(select count(*) from sign_ins where user_id = users.id and id <> ${signInId})`.as(
        'otherSignIns',
      ),
    )
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow(() => new Refusal('signed_out'));

/** A user's sign-ins, less the one that is to stay. */
type SignIns = { userId: string; except?: string };

export async function endSignIns(transaction: Db, { userId, except }: SignIns, now: Seconds) {
  const signIns = await transaction
    .selectFrom('sign_ins')
    .select('id')
    .where('user_id', '=', userId)
    .orderBy('id')
    .execute();
  for (const { id } of signIns) if (id !== except) await endSignIn(transaction, id, now);
}

export async function voidCodes(transaction: Db, userId: string) {
  await transaction.deleteFrom('mailed_codes').where('user_id', '=', userId).execute();
}

/** Also closes every other way in that was open under the old password. */
export async function storePassword(
  transaction: Db,
  signIns: SignIns,
  password: string,
  now: Seconds,
) {
  await transaction
    .updateTable('users')
    .set({ password_hash: await hashSecret(password) })
    .where('id', '=', signIns.userId)
    .execute();
  await voidCodes(transaction, signIns.userId);
  await endSignIns(transaction, signIns, now);
}
