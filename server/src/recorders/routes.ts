import { randomUUID } from 'node:crypto';
import { cutPage, Refusal, toInstant, type recorderEndpoints } from '@tallyshift/core';
import { sql } from 'kysely';
import { hashSecret, hashToken, matchesSecret, newToken } from '../accounts/secrets';
import { endSignIn } from '../accounts/sign-ins';
import type { Db } from '../database/connect';
import type { Routes } from '../http/routes';
import { listRecorders, listSigners, revokeRecorder } from './queries';

/** The first PIN that a company is given becomes its PIN. */
async function isCompanyPin(db: Db, companyId: string, pin: string) {
  const { hash } = await db
    .updateTable('companies')
    .set({ recorder_pin_hash: sql`coalesce(recorder_pin_hash, ${await hashSecret(pin)})` })
    .where('id', '=', companyId)
    .returning(sql<string>`recorder_pin_hash`.as('hash'))
    .executeTakeFirstOrThrow();
  return matchesSecret(hash, pin);
}

export const recorderRoutes: Routes<typeof recorderEndpoints> = {
  async createRecorder({ db, rateLimits, caller, body, now }) {
    const companyId = caller.company.id;
    const pinIsRight = await rateLimits.guess('PINs', caller.user.id, () =>
      isCompanyPin(db, companyId, body.pin),
    );
    if (!pinIsRight) throw new Refusal('wrong_pin', { field: 'pin' });

    const id = body.id ?? randomUUID();
    const token = newToken();
    // Only a token's hash is kept, so the same recorder sent again gets a new token.
    const credential = {
      token_hash: hashToken(token),
      created_by: caller.person.id,
      last_heard_at: toInstant(now),
    };
    await db.transaction().execute(async (transaction) => {
      await transaction
        .insertInto('recorders')
        .values({
          company_id: companyId,
          id,
          name: body.name,
          created_at: toInstant(now),
          ...credential,
        })
        .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(credential))
        .execute();
      await endSignIn(transaction, caller.signInId, now);
    });
    return { id, token };
  },

  async listRecorders({ db, caller, query }) {
    return cutPage(
      await listRecorders(db, caller.company.id, query),
      query.limit,
      (last) => last.id,
    );
  },

  revokeRecorder: ({ db, caller, params }) => revokeRecorder(db, caller.company.id, params.id),

  async resetRecorderPin({ db, caller, body }) {
    await db
      .updateTable('companies')
      .set({ recorder_pin_hash: await hashSecret(body.pin) })
      .where('id', '=', caller.company.id)
      .execute();
  },

  async getRoster({ db, caller }) {
    const { id, name, timeZone } = caller.company;
    return { company: { id, name, timeZone }, people: await listSigners(db, id) };
  },
};
