import {
  checkFreeToGo,
  Refusal,
  type ownAccountEndpoints,
  type UserCaller,
} from '@tallyshift/core';
import { storePassword } from '../accounts/passwords';
import { endSignIns } from '../accounts/sign-ins';
import { updateAccount, voidCodes } from '../accounts/users';
import { isDuplicate } from '../database/connect';
import type { Routes } from '../http/routes';
import { addressChangedLetter, passwordChangedLetter } from '../mail/letters';
import { queueMail } from '../mail/queue';
import { findLinked, lockIfPresent } from '../team/queries';
import { unlink } from '../team/unlink';
import { withOwnPassword } from './own-password';
import { readOwnAccount } from './queries';

const othersOf = ({ user, signInId }: UserCaller) => ({ userId: user.id, except: signInId });

export const ownAccountRoutes: Routes<typeof ownAccountEndpoints> = {
  async getOwnAccount({ db, caller, sendsMail }) {
    return { ...(await readOwnAccount(db, caller)), serverSendsMail: sendsMail };
  },

  setMailCopies: ({ db, caller, body }) =>
    updateAccount(db, caller.user.id, { mail_copies: body.mailCopies }),

  replacePassword: (call) =>
    withOwnPassword(call, async (transaction, account) => {
      await storePassword(transaction, othersOf(call.caller), call.body.newPassword, call.now);
      if (account.email_confirmed)
        await queueMail(transaction, 'sendLetter', passwordChangedLetter(account.email));
    }),

  async replaceAddress(call) {
    // Like registering, it tells whether an address has an account.
    await call.rateLimits.countSignIn(call.ip);
    await withOwnPassword(call, async (transaction, account) => {
      const { email } = call.body;
      if (email === account.email) return;
      await updateAccount(transaction, account.id, { email, email_confirmed: false }).catch(
        (error: unknown) => {
          throw isDuplicate(error) ? new Refusal('address_taken', { field: 'email' }) : error;
        },
      );
      await voidCodes(transaction, account.id);
      if (account.email_confirmed)
        await queueMail(transaction, 'sendLetter', addressChangedLetter(account.email, email));
    });
  },

  endOtherSignIns: ({ db, caller, now }) =>
    db.transaction().execute((transaction) => endSignIns(transaction, othersOf(caller), now)),

  eraseAccount: (call) =>
    withOwnPassword(call, async (transaction, { id }) => {
      const linked = await findLinked(transaction, id);
      const person = linked && (await lockIfPresent(transaction, linked.companyId, linked.id));
      if (person?.account?.id === id) {
        checkFreeToGo(person);
        await unlink(transaction, person.companyId, person.id, call.now);
      }
      await transaction.deleteFrom('users').where('id', '=', id).execute();
    }),
};
