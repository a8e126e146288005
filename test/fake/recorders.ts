import { found, pageAfter, Refusal, toInstant, type recorderEndpoints } from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { dropSignIn } from './accounts';
import type { Handlers } from './handlers';
import { byName } from './lists';
import { all, type Books } from './memory';
import { currentKeysOf } from './taps';
import { nameIn } from './timesheets';

function setPin(books: Books, pin: string) {
  books.pin = pin;
  books.company.hasRecorderPin = true;
}

export const recorderHandlers: Handlers<typeof recorderEndpoints> = {
  createRecorder({ memory, books, caller, body: { id = randomUUID(), name, pin }, now }) {
    if (caller.kind === 'traded' && caller.recorderId !== id) throw new Refusal('signed_out');
    if (books.pin && books.pin !== pin) throw new Refusal('wrong_pin', { field: 'pin' });
    if (caller.kind === 'traded') return { id, token: found(books.recorders.get(id)?.token) };
    setPin(books, pin);
    const token = randomUUID();
    const recorder = books.recorders.get(id) ?? {
      id,
      name,
      createdAt: now,
    };
    books.recorders.set(id, {
      ...recorder,
      token,
      tradedToken: caller.signInId,
      createdBy: caller.person.id,
      lastHeardAt: now,
    });
    dropSignIn(memory, caller, now);
    return { id, token };
  },

  listRecorders({ books, query }) {
    const inUse = all(books.recorders)
      .filter((recorder) => recorder.token)
      .map(({ id, name, createdAt, createdBy, lastHeardAt }) => ({
        id,
        name,
        createdAt: toInstant(createdAt),
        createdByName: nameIn(books, createdBy),
        lastHeardAt: toInstant(lastHeardAt),
      }));
    return pageAfter(inUse, query);
  },

  revokeRecorder({ books, params }) {
    found(books.recorders.get(params.id)).token = null;
  },

  resetRecorderPin: ({ books, body }) => setPin(books, body.pin),

  getRoster: ({ books }) => ({
    company: books.company,
    people: all(books.people)
      .sort(byName)
      .map(({ id, name, archivedAt }) => ({
        staffId: id,
        name,
        archivedAt,
        keys: currentKeysOf(books, id).map(({ publicKey }) => ({ publicKey, retiredAt: null })),
      })),
  }),
};
