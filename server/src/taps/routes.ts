import { randomUUID } from 'node:crypto';
import {
  addMissedTap,
  answerTap,
  found,
  readArrival,
  Refusal,
  toSeconds,
  type tapEndpoints,
} from '@tallyshift/core';
import { retryOnDuplicate } from '../database/connect';
import type { Routes } from '../http/routes';
import { withPerson } from '../team/queries';
import { correcting } from '../time/correcting';
import { enrolKey } from './keys';
import { takeTap } from './take-tap';
import { loadAround, storeTap } from './tap-log';

export const tapRoutes: Routes<typeof tapEndpoints> = {
  enrolKey: ({ db, caller, body, now }) =>
    withPerson(db, caller.company.id, caller.person.id, async (transaction, person) => {
      // The owner may have unlinked the account while this waited for the lock.
      if (person.account?.id !== caller.user.id) throw new Refusal('no_company');
      await enrolKey(transaction, person, caller.signInId, body.publicKey, now);
      return body;
    }),

  sendTap({ db, doorTurns, caller, body, now }) {
    const arrival = readArrival(body, caller, now, randomUUID);
    return doorTurns(caller.company.id, () => retryOnDuplicate(() => takeTap(db, arrival)));
  },

  addMissedTap: (call) =>
    correcting(call, call.body.staffId, async (transaction, { companyId }, corrector) => {
      const missed = { ...call.body, id: call.body.id ?? randomUUID() };
      const { answered, person } = await loadAround(
        transaction,
        { companyId, staffId: missed.staffId },
        { id: missed.id, seenAt: toSeconds(missed.at) },
      );
      if (answered) return answerTap(answered, answered.name);
      const { scene, revision, name } = found(person);
      const effect = addMissedTap(scene, missed, corrector, randomUUID);
      await storeTap(transaction, call.caller, effect, revision);
      return answerTap(effect.record, name);
    }),
};
