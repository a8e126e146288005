import {
  byStart,
  found,
  recount,
  showChange,
  showEntry,
  type CountedEntry,
  type Seconds,
  type SheetUpdate,
  type Timesheet,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { all, type Books, type StoredChange } from './memory';

export const nameIn = (books: Books, staffId: string) => found(books.people.get(staffId)).name;

export const sheetOf = (books: Books, staffId: string): Timesheet => ({
  staffId,
  company: books.company,
  terms: found(books.people.get(staffId)).terms,
  entries: all(books.entries)
    .filter((entry) => entry.staffId === staffId)
    .sort(byStart),
});

export function applyUpdate(books: Books, update: SheetUpdate) {
  for (const id of update.removedIds) books.entries.delete(id);
  for (const entry of update.saved) books.entries.set(entry.id, entry);
  for (const line of update.history) books.changes.push({ ...line, id: randomUUID() });
  for (const id of update.spentTapIds) found(books.taps.get(id)).spent = true;
}

export const recountTime = (books: Books, staffId: string) =>
  applyUpdate(books, recount(sheetOf(books, staffId)));

export const namedEntry = (books: Books, entry: CountedEntry, now: Seconds) =>
  showEntry(entry, nameIn(books, entry.staffId), now);

export const namedChange = (books: Books, change: StoredChange) =>
  showChange({
    ...change,
    staffName: nameIn(books, change.staffId),
    byName: change.byId && nameIn(books, change.byId),
  });
