import { randomUUID } from 'node:crypto';
import {
  changeCompany,
  checkNoneRunning,
  firstDateOutdated,
  Refusal,
  showMe,
  toInstant,
  type accountEndpoints,
  type Company,
} from '@tallyshift/core';
import type { Routes } from '../http/routes';
import { lockAccount } from '../own-account/queries';
import { revokeRecorder } from '../recorders/queries';
import { lockEveryone } from '../team/queries';
import { listRunning } from '../time/queries';
import { recountCompany } from '../time/recount-company';
import { companyRow } from './companies';
import { withCompany } from './company-work';
import { createCompany, redeemInvite } from './joining';
import { hashSecret, matchesSecret } from './secrets';
import { endSignIn, startSignIn } from './sign-ins';

function ownCompany(company: Company, id: string) {
  if (company.id !== id) throw new Refusal('not_found');
  return company;
}

export const accountRoutes: Routes<typeof accountEndpoints> = {
  async register({ db, rateLimits, address, body, now }) {
    await rateLimits.countSignIn(address);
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

  async login({ db, rateLimits, address, body, now }) {
    await rateLimits.countSignIn(address);
    const proven = await rateLimits.guess('passwords', `${body.email} ${address}`, async () => {
      const user = await db
        .selectFrom('users')
        .selectAll()
        .where('email', '=', body.email)
        .executeTakeFirst();
      return user && (await matchesSecret(user.password_hash, body.password)) && user;
    });
    if (!proven) throw new Refusal('wrong_password');
    return db.transaction().execute(async (transaction) => {
      // Or a sign-in that is under way would outlive the change of password that was to end it.
      const account = await lockAccount(transaction, { id: proven.id });
      if (account?.password_hash !== proven.password_hash) throw new Refusal('wrong_password');
      return startSignIn(transaction, proven.id, now);
    });
  },

  logout: ({ db, caller, now }) =>
    caller.kind === 'recorder'
      ? revokeRecorder(db, caller.company.id, caller.recorderId)
      : db.transaction().execute((transaction) => endSignIn(transaction, caller.signInId, now)),

  getMe: async ({ caller, now }) => showMe(caller.user, caller.member, now),

  createCompany,
  redeemInvite,

  getCompany: async ({ caller, params }) => ownCompany(caller.company, params.id),

  changeCompany: (call) =>
    withCompany(call, async ({ transaction, company: before }) => {
      const company = changeCompany(ownCompany(before, call.params.id), call.body, call.now);
      await transaction
        .updateTable('companies')
        .set(companyRow(company))
        .where('id', '=', company.id)
        .execute();
      const outdatedFrom = firstDateOutdated(before, company);
      if (outdatedFrom) await recountCompany(transaction, company, outdatedFrom);
      if (company.lockedThrough !== before.lockedThrough) {
        // Taps and edits under way finish first, and later ones see the lock.
        await lockEveryone(transaction, company.id);
        checkNoneRunning(company, await listRunning(transaction, company.id, call.now));
      }
      return company;
    }),
};
