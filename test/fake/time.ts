import {
  deleteEntry,
  editEntry,
  found,
  Refusal,
  showClock,
  timeScope,
  typeEntry,
  type Member,
  type Seconds,
  type timeEndpoints,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { plannedEndOf } from './attendance';
import type { Handlers } from './handlers';
import { pageLatestFirst, selector } from './lists';
import { all, type Books } from './memory';
import { applyUpdate, namedChange, namedEntry, sheetOf } from './timesheets';

const entryIn = (books: Books, id: string) => found(books.entries.get(id));
const sheetWith = (books: Books, id: string) => sheetOf(books, entryIn(books, id).staffId);
const changesTo = (books: Books, id: string) => books.changes.filter((line) => line.entryId === id);
const by = ({ person }: Member, at: Seconds) => ({ byId: person.id, at });

export const timeHandlers: Handlers<typeof timeEndpoints> = {
  listEntries({ books, caller, query, now }) {
    const entries = all(books.entries)
      .filter(selector(books, caller, query))
      .map((entry) => namedEntry(books, entry, now));
    return pageLatestFirst(entries, (entry) => entry.start, query);
  },

  getEntry({ books, caller, params, now }) {
    const entry = entryIn(books, params.id);
    timeScope(caller.person, entry.staffId);
    return { ...namedEntry(books, entry, now), plannedEnd: plannedEndOf(books, entry) };
  },

  createEntry({ books, caller, body, now }) {
    const sheet = sheetOf(books, body.staffId);
    const id = body.id ?? randomUUID();
    const isNew = changesTo(books, id).length === 0;
    if (isNew) applyUpdate(books, typeEntry(sheet, id, body, by(caller, now)));
    if (!books.entries.has(id)) throw new Refusal('entry_deleted');
    return namedEntry(books, entryIn(books, id), now);
  },

  editEntry({ books, caller, params: { id }, body, now }) {
    applyUpdate(books, editEntry(sheetWith(books, id), id, body, by(caller, now)));
    return namedEntry(books, entryIn(books, id), now);
  },

  deleteEntry({ books, caller, params: { id }, query, now }) {
    applyUpdate(books, deleteEntry(sheetWith(books, id), id, query.editReason, by(caller, now)));
  },

  getEntryHistory({ books, caller, params }) {
    const changes = changesTo(books, params.id);
    timeScope(caller.person, found(changes[0]).staffId);
    return { items: changes.map((change) => namedChange(books, change)) };
  },

  listDeletions({ books, caller, query }) {
    const deletions = books.changes
      .filter(selector(books, caller, query))
      .filter((change) => change.action === 'deleted')
      .map((change) => namedChange(books, change));
    return pageLatestFirst(deletions, (change) => change.at, query);
  },

  getClock: ({ books, caller, now }) =>
    showClock(sheetOf(books, caller.person.id).entries, caller, now),
};
