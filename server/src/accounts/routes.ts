import { randomUUID } from 'node:crypto';
import { Refusal, showMe, toInstant, type accountEndpoints } from '@tallyshift/core';
import type { Routes } from '../http/routes';
import { revokeRecorder } from '../recorders/queries';
import { redeemInvite } from './joining';
import { withPassword } from './passwords';
import { hashSecret } from './secrets';
import { endSignIn, startSignIn } from './sign-ins';

export const accountRoutes: Routes<typeof accountEndpoints> = {
  async register({ db, rateLimits, ip, body, now }) {
    await rateLimits.countSignIn(ip);
    const passwordHash = await hashSecret(body.password);
    const user = await db
      .insertInto('users')
      .values({
        id: randomUUID(),
        email: body.email,
        name: body.name,
        password_hash: passwordHash,
        created_at: toInstant(now),
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('email_in_use', { field: 'email' }));
    return startSignIn(db, user.id, now);
  },

  async login(call) {
    await call.rateLimits.countSignIn(call.ip);
    const claim = { ...call.body, ifWrong: new Refusal('wrong_password') };
    return withPassword(call, claim, (transaction, { id }) =>
      startSignIn(transaction, id, call.now),
    );
  },

  logout: ({ db, caller, now }) =>
    caller.kind === 'recorder'
      ? revokeRecorder(db, caller.company.id, caller.recorderId)
      : db.transaction().execute((transaction) => endSignIn(transaction, caller.signInId, now)),

  getMe: async ({ caller, now }) => showMe(caller.user, caller.member, now),

  redeemInvite,
};
