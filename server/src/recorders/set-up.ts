import { randomUUID } from 'node:crypto';
import { Refusal, toInstant, type Endpoints } from '@tallyshift/core';
import { sql } from 'kysely';
import { deriveToken, hashSecret, hashToken, matchesSecret } from '../accounts/secrets';
import { endSignIn } from '../accounts/sign-ins';
import type { Call } from '../http/routes';

type SetUpCall = Call<Endpoints['createRecorder']>;

/** The first PIN that a company is given becomes its PIN. */
async function checkPin({ db, rateLimits, caller, body: { pin } }: SetUpCall) {
  const guesser = caller.kind === 'user' ? caller.user.id : caller.recorderId;
  const isRight = await rateLimits.guess('PINs', guesser, async () => {
    const { hash } = await db
      .updateTable('companies')
      .set({ recorder_pin_hash: sql`coalesce(recorder_pin_hash, ${await hashSecret(pin)})` })
      .where('id', '=', caller.company.id)
      .returning(sql<string>`recorder_pin_hash`.as('hash'))
      .executeTakeFirstOrThrow();
    return matchesSecret(hash, pin);
  });
  if (!isRight) throw new Refusal('wrong_pin', { field: 'pin' });
}

export async function createRecorder(call: SetUpCall) {
  const { db, caller, bearer, now } = call;
  const { id = randomUUID(), name } = call.body;
  if (caller.kind === 'traded' && caller.recorderId !== id) throw new Refusal('signed_out');
  await checkPin(call);

  // Only hashes are stored, so a retry can get the same token only if it is derived.
  const token = deriveToken(bearer, id);
  if (caller.kind === 'traded') return { id, token };

  const holder = {
    token_hash: hashToken(token),
    traded_token_hash: hashToken(bearer),
    created_by: caller.person.id,
    last_heard_at: toInstant(now),
  };
  await db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('recorders')
      .values({ company_id: caller.company.id, id, name, created_at: toInstant(now), ...holder })
      .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(holder))
      .execute();
    await endSignIn(transaction, caller.signInId, now);
  });
  return { id, token };
}
