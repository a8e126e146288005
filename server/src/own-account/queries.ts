import { Refusal, type UserCaller } from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';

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
