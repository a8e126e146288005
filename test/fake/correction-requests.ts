import {
  askCorrection,
  correctionNotices,
  decideCorrection,
  found,
  Refusal,
  timeScope,
  type correctionEndpoints,
  type Member,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import type { Handlers } from './handlers';
import { pageLatestFirst, selector } from './lists';
import { all, keep, type Books } from './memory';
import { notify } from './notifications';
import { applyUpdate, sheetOf } from './timesheets';

function correctionFor(books: Books, viewer: Member, id: string) {
  timeScope(viewer.person, books.corrections.get(id)?.staffId);
  return books.corrections.get(id);
}

export const correctionHandlers: Handlers<typeof correctionEndpoints> = {
  listCorrections: ({ books, caller, query }) =>
    pageLatestFirst(
      all(books.corrections).filter(selector(books, caller, query)),
      (request) => request.createdAt,
      query,
    ),

  getCorrection: ({ books, caller, params }) => found(correctionFor(books, caller, params.id)),

  askCorrection({ books, caller, body: { id = randomUUID(), ...input }, now }) {
    const stored = correctionFor(books, caller, id);
    if (stored) return stored;
    const staffId = caller.person.id;
    if (input.entryId && found(books.entries.get(input.entryId)).staffId !== staffId)
      throw new Refusal('no_access');
    return keep(books.corrections, askCorrection(sheetOf(books, staffId), id, input, now));
  },

  decideCorrection({ books, caller, params, body, now }) {
    const stored = found(correctionFor(books, caller, params.id));
    const deciding = { decider: caller.person, now, newId: randomUUID };
    const { request, update } = decideCorrection(
      sheetOf(books, stored.staffId),
      stored,
      body,
      deciding,
    );
    applyUpdate(books, update);
    notify(books, correctionNotices(request), now);
    return keep(books.corrections, request);
  },
};
