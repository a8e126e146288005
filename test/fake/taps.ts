import {
  addMissedTap,
  answerTap,
  LIMITS,
  readArrival,
  receiveTap,
  toSeconds,
  type Seconds,
  type TapEffect,
  type tapEndpoints,
  type TapKey,
  type TapRecord,
  type TapScene,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { verifyText } from '../../mobile/lib/tap-signature';
import type { Handlers } from './handlers';
import { all, type Books } from './memory';
import { applyUpdate, nameIn, sheetOf } from './timesheets';

export const keysOf = (books: Books, staffId: string) =>
  books.keys.filter((key) => key.staffId === staffId);

export const currentKeysOf = (books: Books, staffId: string) =>
  keysOf(books, staffId).filter((key) => key.retiredAt === null);

export function retireKeys(keys: TapKey[], now: Seconds) {
  for (const key of keys) key.retiredAt ??= now;
}

const sceneOf = (books: Books, staffId: string, seenAt: Seconds): TapScene => ({
  sheet: sheetOf(books, staffId),
  log: all(books.taps).filter((tap) => tap.staffId === staffId && tap.result !== 'refused'),
  correctedMeanwhile: books.changes
    .filter((change) => change.staffId === staffId && change.cause !== 'tap' && change.at >= seenAt)
    .flatMap(({ before, after }) => [before, after].filter((times) => times !== null)),
});

function log(books: Books, { record, update }: TapEffect, recorderId: string | null = null) {
  books.taps.set(record.id, { ...record, recorderId });
  applyUpdate(books, update);
  return record;
}

const answer = (books: Books, tap: TapRecord) =>
  answerTap(tap, tap.staffId && nameIn(books, tap.staffId));

export const tapHandlers: Handlers<typeof tapEndpoints> = {
  enrolKey({ books, caller: { person, signInId }, body: { publicKey }, now }) {
    const known = keysOf(books, person.id).find((key) => key.publicKey === publicKey);
    books.keys = [
      { publicKey, staffId: person.id, signInId, retiredAt: null },
      ...books.keys.filter((key) => key !== known),
    ];
    retireKeys(currentKeysOf(books, person.id).slice(LIMITS.keysPerPerson), now);
    return { publicKey };
  },

  sendTap({ books, caller, body, now }) {
    const arrival = readArrival(body, caller, now, randomUUID);
    const earlier = books.taps.get(arrival.id);
    if (earlier) {
      earlier.needsReview ||= arrival.queued && earlier.result === 'refused';
      return answer(books, earlier);
    }
    const { token, seenAt } = arrival;
    const person =
      token?.companyId === books.company.id ? books.people.get(token.staffId) : undefined;
    const known = {
      verify: verifyText,
      nonceUsed: all(books.taps).some((tap) => tap.nonce === token?.nonce),
      signer: person && { archivedAt: person.archivedAt, keys: keysOf(books, person.id) },
      scene: person && sceneOf(books, person.id, seenAt),
    };
    const recorderId = caller.kind === 'recorder' ? caller.recorderId : null;
    return answer(books, log(books, receiveTap(arrival, known, randomUUID), recorderId));
  },

  addMissedTap({ books, caller, body: { id = randomUUID(), ...missed }, now }) {
    const scene = sceneOf(books, missed.staffId, toSeconds(missed.at));
    const corrector = { byId: caller.person.id, at: now };
    const add = () => log(books, addMissedTap(scene, { id, ...missed }, corrector, randomUUID));
    return answer(books, books.taps.get(id) ?? add());
  },
};
