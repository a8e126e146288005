import { randomUUID } from 'node:crypto';
import { answerTap, found, receiveTap, type Arrival } from '@tallyshift/core';
import type { Db } from '../database/connect';
import { withPerson } from '../team/queries';
import { verifierFor } from './keys';
import { loadAround, sendToReview, storeTap } from './tap-log';

/** Gives no answer, and stores nothing, if another write to the person overtakes it. */
async function attempt(db: Db, staffId: string | null, arrival: Arrival) {
  const { sender, token } = arrival;
  const companyId = sender.company.id;
  const { answered, nonceUsed, person } = await loadAround(
    db,
    { companyId, staffId },
    arrival,
    token?.nonce,
  );
  // The refusal never reached the recorder, which has since told the person "Saved".
  if (answered?.result === 'refused' && arrival.queued)
    await sendToReview(db, companyId, arrival.id);
  if (answered) return answerTap(answered, answered.name);

  const verify = await verifierFor(token, person?.keys[0]);
  const known = { nonceUsed, signer: person, scene: person?.scene, verify };
  const effect = receiveTap(arrival, known, randomUUID);
  const stored = await storeTap(db, sender, effect, person?.revision);
  return stored ? answerTap(effect.record, person?.name) : undefined;
}

/** One read and one write. Only a tap that was overtaken pays for a transaction and a lock. */
export async function takeTap(db: Db, arrival: Arrival) {
  const { sender, token } = arrival;
  const staffId = token?.companyId === sender.company.id ? token.staffId : null;
  const underLock = async (transaction: Db) => found(await attempt(transaction, staffId, arrival));
  return (
    (await attempt(db, staffId, arrival)) ??
    withPerson(db, sender.company.id, found(staffId), underLock)
  );
}
