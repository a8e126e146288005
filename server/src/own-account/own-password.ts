import { Refusal, type UserCaller } from '@tallyshift/core';
import { matchesSecret } from '../accounts/secrets';
import type { Db } from '../database/connect';
import type { Services } from '../http/routes';
import { lockAccount, type AccountRow } from './queries';

export type GraveCall = Services & {
  caller: UserCaller;
  address: string;
  body: { password: string };
};

const wrongPassword = () => new Refusal('wrong_own_password', { field: 'password' });

/** Gives the hash that the password matched. Wrong ones count together with those at sign-in. */
export async function checkOwnPassword({ db, rateLimits, caller, address, body }: GraveCall) {
  const matched = await rateLimits.guess(
    'passwords',
    `${caller.user.email} ${address}`,
    async () => {
      const { hash } = await db
        .selectFrom('users')
        .select('password_hash as hash')
        .where('id', '=', caller.user.id)
        .executeTakeFirstOrThrow(() => new Refusal('signed_out'));
      return (await matchesSecret(hash, body.password)) && hash;
    },
  );
  if (!matched) throw wrongPassword();
  return matched;
}

/** Does work under the account's lock, if the password is right and nobody changed it meanwhile. */
export async function withOwnPassword(
  call: GraveCall,
  work: (transaction: Db, account: AccountRow) => Promise<void>,
) {
  const matched = await checkOwnPassword(call);
  await call.db.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, { id: call.caller.user.id });
    if (account?.password_hash !== matched) throw wrongPassword();
    await work(transaction, account);
  });
}
