import type { Refusal, Seconds } from '@tallyshift/core';
import type { Db } from '../database/connect';
import type { Services } from '../http/routes';
import { hashSecret, matchesSecret } from './secrets';
import { endSignIns, type SignIns } from './sign-ins';
import { findAccount, lockAccount, updateAccount, voidCodes, type AccountRow } from './users';

export type PasswordCall = Services & { ip: string };

interface Claim {
  /** Of a caller who is signed in. */
  id?: string;
  email: string;
  password: string;
  ifWrong: Refusal;
}

export async function checkPassword(
  { db, rateLimits, ip }: PasswordCall,
  { id, email, password, ifWrong }: Claim,
) {
  const proven = await rateLimits.guess('passwords', `${email} ${ip}`, async () => {
    const account = await findAccount(db, { id, email });
    return account && (await matchesSecret(account.password_hash, password)) && account;
  });
  if (!proven) throw ifWrong;
  return proven;
}

/** Does work under the account's lock, so that it cannot outlive a change of the password. */
export async function withPassword<Result>(
  call: PasswordCall,
  claim: Claim,
  work: (transaction: Db, account: AccountRow) => Promise<Result>,
) {
  const proven = await checkPassword(call, claim);
  return call.db.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, { id: proven.id });
    if (account?.password_hash !== proven.password_hash) throw claim.ifWrong;
    return work(transaction, account);
  });
}

/** Also closes every other way in that was open under the old password. */
export async function storePassword(
  transaction: Db,
  signIns: SignIns,
  password: string,
  now: Seconds,
) {
  await updateAccount(transaction, signIns.userId, { password_hash: await hashSecret(password) });
  await voidCodes(transaction, signIns.userId);
  await endSignIns(transaction, signIns, now);
}
