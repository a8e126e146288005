import { randomUUID } from 'node:crypto';
import {
  addMissedTap,
  answerTap,
  readArrival,
  receiveTap,
  Refusal,
  toSeconds,
  type Arrival,
  type tapEndpoints,
} from '@tallyshift/core';
import { retryOnDuplicate, type Db } from '../database/connect';
import type { Routes } from '../http/routes';
import { lockIfPresent, withPerson } from '../team/queries';
import { correcting } from '../time/correcting';
import { enrolKey, verifySignature } from './keys';
import { findAnswered, loadAround, sendToReview, storeTap } from './tap-log';

async function takeTap(transaction: Db, arrival: Arrival) {
  const { sender, token } = arrival;
  const companyId = sender.company.id;
  const person =
    token?.companyId === companyId
      ? await lockIfPresent(transaction, companyId, token.staffId)
      : undefined;
  const { answered, ...known } =
    token && person
      ? await loadAround(transaction, person, arrival, token.nonce)
      : {
          answered: await findAnswered(transaction, companyId, arrival.id),
          nonceUsed: false,
          signer: undefined,
          scene: undefined,
        };
  // The refusal never reached the recorder, which has since told the person "Saved".
  if (answered?.result === 'refused' && arrival.queued)
    await sendToReview(transaction, companyId, arrival.id);
  if (answered) return answerTap(answered, answered.name);

  const effect = receiveTap(arrival, { ...known, verify: verifySignature }, randomUUID);
  await storeTap(transaction, sender, effect);
  return answerTap(effect.record, person?.name);
}

export const tapRoutes: Routes<typeof tapEndpoints> = {
  enrolKey: ({ db, caller, body, now }) =>
    withPerson(db, caller.company.id, caller.person.id, async (transaction, person) => {
      // The owner may have unlinked the account while this waited for the lock.
      if (person.account?.id !== caller.user.id) throw new Refusal('no_company');
      await enrolKey(transaction, person, caller.signInId, body.publicKey, now);
      return body;
    }),

  sendTap({ db, caller, body, now }) {
    const arrival = readArrival(body, caller, now, randomUUID);
    return retryOnDuplicate(() =>
      db.transaction().execute((transaction) => takeTap(transaction, arrival)),
    );
  },

  addMissedTap: (call) =>
    correcting(call, call.body.staffId, async (transaction, person, corrector) => {
      const { caller, body } = call;
      const id = body.id ?? randomUUID();
      const { answered, scene } = await loadAround(
        transaction,
        person,
        { id, seenAt: toSeconds(body.at) },
        null,
      );
      if (answered) return answerTap(answered, answered.name);
      const effect = addMissedTap(scene, { ...body, id }, corrector, randomUUID);
      await storeTap(transaction, caller, effect);
      return answerTap(effect.record, person.name);
    }),
};
