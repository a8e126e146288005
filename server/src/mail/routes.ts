import type { mailEndpoints } from '@tallyshift/core';
import { storePassword } from '../accounts/passwords';
import { startSignIn } from '../accounts/sign-ins';
import type { Routes } from '../http/routes';
import { orderCode, spendCode } from './codes';
import { mailInvite } from './invites';
import { checkSendsMail } from './queue';

export const mailRoutes: Routes<typeof mailEndpoints> = {
  async mailSignInCode(call) {
    checkSendsMail(call);
    await call.rateLimits.countSignIn(call.ip);
    await orderCode(call.db, { email: call.body.email, purpose: 'sign-in' }, call.now);
  },

  async redeemSignInCode({ db, rateLimits, ip, body: { newPassword, ...given }, now }) {
    await rateLimits.countSignIn(ip);
    return spendCode(db, { ...given, purpose: 'sign-in' }, now, async (transaction, { id }) => {
      if (newPassword) await storePassword(transaction, { userId: id }, newPassword, now);
      return startSignIn(transaction, id, now);
    });
  },

  async mailConfirmationCode(call) {
    checkSendsMail(call);
    await call.rateLimits.countSignIn(call.ip);
    await orderCode(call.db, { email: call.caller.user.email, purpose: 'confirmation' }, call.now);
  },

  confirmAddress: ({ db, caller: { user }, body: { code }, now }) =>
    spendCode(db, { email: user.email, code, purpose: 'confirmation' }, now, async () => {}),

  mailInvite,
};
