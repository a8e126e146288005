import { Refusal, type UserCaller } from '@tallyshift/core';
import { checkPassword, withPassword, type PasswordCall } from '../accounts/passwords';
import type { AccountRow } from '../accounts/users';
import type { Db } from '../database/connect';

/** A step that asks a signed-in caller for their password. Wrong ones count with those at sign-in. */
export type GraveCall = PasswordCall & { caller: UserCaller; body: { password: string } };

const claimOf = ({ caller, body }: GraveCall) => ({
  ...caller.user,
  password: body.password,
  ifWrong: new Refusal('wrong_own_password', { field: 'password' }),
});

export const checkOwnPassword = (call: GraveCall) => checkPassword(call, claimOf(call));

export const withOwnPassword = (
  call: GraveCall,
  work: (transaction: Db, account: AccountRow) => Promise<void>,
) => withPassword(call, claimOf(call), work);
