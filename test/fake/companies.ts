import {
  changeCompany,
  checkFreeToJoin,
  checkNoneRunning,
  isRunning,
  newCompany,
  newOwner,
  ownCompany,
  Refusal,
  type companyEndpoints,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { leaveCompany } from './accounts';
import type { Handlers } from './handlers';
import { all, emptyBooks } from './memory';
import { namedEntry, recountTime } from './timesheets';

export const companyHandlers: Handlers<typeof companyEndpoints> = {
  createCompany({ memory, caller, body: { id = randomUUID(), ...settings }, now }) {
    const stored = memory.companies.get(id)?.company;
    if (stored?.ownerId === caller.user.id) return stored;
    checkFreeToJoin(caller);
    if (stored) throw new Refusal('not_found');
    leaveCompany(memory, caller, now);
    const books = emptyBooks(newCompany(id, settings, caller.user.id, now));
    const owner = newOwner({ id: randomUUID(), companyId: id }, caller.user);
    books.people.set(owner.id, owner);
    memory.companies.set(id, books);
    return books.company;
  },

  getCompany: ({ books, params }) => ownCompany(books.company, params.id),

  changeCompany({ books, params, body, now }) {
    const company = changeCompany(ownCompany(books.company, params.id), body, now);
    const running = all(books.entries).filter((entry) => isRunning(entry, now));
    checkNoneRunning(
      company,
      running.map((entry) => namedEntry(books, entry, now)),
    );
    books.company = company;
    for (const staffId of books.people.keys()) recountTime(books, staffId);
    return books.company;
  },
};
