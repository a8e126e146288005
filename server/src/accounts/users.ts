import type { Selectable } from 'kysely';
import type { Db } from '../database/connect';
import type { Tables } from '../database/tables';

export type AccountRow = Selectable<Tables['users']>;

type Match = { id: string } | { email: string };

const selectAccount = (db: Db, match: Match) =>
  db
    .selectFrom('users')
    .selectAll()
    .where((where) => where.and(match));

export const findAccount = (db: Db, match: Match) => selectAccount(db, match).executeTakeFirst();

/** Taken before the company's lock or a person's. */
export const lockAccount = (transaction: Db, match: Match) =>
  selectAccount(transaction, match).forNoKeyUpdate().executeTakeFirst();

export async function updateAccount(db: Db, id: string, values: Partial<AccountRow>) {
  await db.updateTable('users').set(values).where('id', '=', id).execute();
}

export async function voidCodes(transaction: Db, userId: string) {
  await transaction.deleteFrom('mailed_codes').where('user_id', '=', userId).execute();
}
