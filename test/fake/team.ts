import {
  addDays,
  archivePerson,
  changePerson,
  checkTeamSize,
  checkTermsUnlocked,
  drawInviteCode,
  emptyCell,
  found,
  invitePerson,
  managesAnything,
  markOnTeam,
  newPerson,
  pageAfter,
  readStaffTable,
  restorePerson,
  showStaff,
  statusOf,
  toInstant,
  unlinkPerson,
  type Person,
  type Seconds,
  type teamEndpoints,
} from '@tallyshift/core';
import { randomInt, randomUUID } from 'node:crypto';
import type { Handlers } from './handlers';
import { endLeaveOf } from './leave';
import { byName } from './lists';
import { all, keep, todayIn, type Books } from './memory';
import { cellsOf, storeCells } from './schedule';
import { keysOf, retireKeys } from './taps';
import { recountTime } from './timesheets';

function update<Next extends Person>(books: Books, id: string, change: (person: Person) => Next) {
  const person = change(found(books.people.get(id)));
  books.people.set(id, person);
  return person;
}

export function unlink(books: Books, staffId: string, now: Seconds) {
  const person = update(books, staffId, unlinkPerson);
  retireKeys(keysOf(books, staffId), now);
  return person;
}

export const teamHandlers: Handlers<typeof teamEndpoints> = {
  listStaff({ books, caller, query, now }) {
    const visible = managesAnything(caller.person) ? all(books.people) : [caller.person];
    const statuses = query.status ? [query.status] : ['invited', 'linked'];
    const staff = visible
      .filter((person) => statuses.includes(statusOf(person)))
      .map((person) => showStaff(person, caller, now));
    return pageAfter(staff.sort(byName), query);
  },

  getStaff: ({ books, caller, params, now }) =>
    showStaff(found(books.people.get(params.id)), caller, now),

  createStaff({ books, caller, body, now }) {
    const id = body.id ?? randomUUID();
    if (!books.people.has(id)) checkTeamSize(books.people.size + 1);
    const person = books.people.get(id) ?? newPerson({ id, companyId: books.company.id }, body);
    books.people.set(id, person);
    return showStaff(person, caller, now);
  },

  importStaff({ books, query, body }) {
    // Only plain CSV: the ways that people save files are the server's own tests.
    const table = Buffer.from(body)
      .toString()
      .split('\n')
      .map((line) => line.split(','));
    const items = markOnTeam(readStaffTable(table), all(books.people));
    for (const input of query.dryRun ? [] : items.filter((person) => !person.onTeam)) {
      keep(books.people, newPerson({ id: randomUUID(), companyId: books.company.id }, input));
    }
    return { items };
  },

  changeStaff({ books, caller, params, body, now }) {
    const today = todayIn(books, now);
    checkTermsUnlocked(books.company, body);
    const changed = update(books, params.id, (person) => changePerson(person, body, today));
    recountTime(books, changed.id);
    return showStaff(changed, caller, now);
  },

  archiveStaff({ books, caller, params: { id: staffId }, now }) {
    update(books, staffId, (person) => archivePerson(person, now));
    const upcoming = cellsOf(books, { staffId, from: addDays(todayIn(books, now), 1) });
    storeCells(books, upcoming.map(emptyCell), caller.person, now);
    endLeaveOf(books, staffId, caller.person, now);
  },

  restoreStaff: ({ books, caller, params, now }) =>
    showStaff(update(books, params.id, restorePerson), caller, now),

  inviteStaff({ books, params, now }) {
    const code = drawInviteCode(randomInt);
    const { invite } = update(books, params.id, (person) => invitePerson(person, code, now));
    return { inviteCode: code, inviteExpiresAt: toInstant(invite.expiresAt) };
  },

  unlinkStaff: ({ books, caller, params, now }) =>
    showStaff(unlink(books, params.id, now), caller, now),
};
