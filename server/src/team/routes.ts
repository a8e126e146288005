import { randomInt, randomUUID } from 'node:crypto';
import {
  archivePerson,
  changePerson,
  checkTeamSize,
  checkTermsUnlocked,
  cutPage,
  drawInviteCode,
  found,
  invitePerson,
  managesAnything,
  markOnTeam,
  newPerson,
  restorePerson,
  showStaff,
  toInstant,
  type teamEndpoints,
} from '@tallyshift/core';
import { withCompany } from '../accounts/company-work';
import { retryOnDuplicate } from '../database/connect';
import type { Routes } from '../http/routes';
import { endLeaveOf } from '../leave/decisions';
import { clearCellsAfterToday } from '../schedule/cells';
import { recountPerson } from '../time/timesheets';
import {
  addPeople,
  countPeople,
  findInCompany,
  listPeople,
  lockPerson,
  readPeople,
  savePerson,
  withPerson,
} from './queries';
import { unlink } from './unlink';

/** Few enough that taps get their turn during a large import. */
const PEOPLE_PER_INSERT = 200;

export const teamRoutes: Routes<typeof teamEndpoints> = {
  async listStaff({ db, caller, query, now }) {
    const onlyId = managesAnything(caller.person) ? undefined : caller.person.id;
    const people = await listPeople(db, caller.company.id, query, onlyId);
    const staff = people.map((person) => showStaff(person, caller, now));
    return cutPage(staff, query.limit, (last) => last.id);
  },

  async getStaff({ db, caller, params, now }) {
    return showStaff(found(await findInCompany(db, caller.company.id, params.id)), caller, now);
  },

  createStaff: (call) =>
    withCompany(call, async ({ transaction, company: { id: companyId } }) => {
      const { caller, body, now } = call;
      const id = body.id ?? randomUUID();
      const stored = await findInCompany(transaction, companyId, id);
      if (stored) return showStaff(stored, caller, now);
      checkTeamSize((await countPeople(transaction, companyId)) + 1);
      return showStaff(
        await savePerson(transaction, newPerson({ id, companyId }, body)),
        caller,
        now,
      );
    }),

  async importStaff(call) {
    const listed = await call.fileThread.run('readImport', call.body);
    return withCompany(call, async ({ transaction, company: { id: companyId } }) => {
      const items = markOnTeam(listed, [...(await readPeople(transaction, companyId)).values()]);
      const newcomers = call.query.dryRun ? [] : items.filter((person) => !person.onTeam);
      for (let first = 0; first < newcomers.length; first += PEOPLE_PER_INSERT) {
        const some = newcomers.slice(first, first + PEOPLE_PER_INSERT);
        await addPeople(
          transaction,
          some.map((input) => newPerson({ id: randomUUID(), companyId }, input)),
        );
      }
      return { items };
    });
  },

  changeStaff: (call) =>
    withCompany(call, async ({ transaction, company, today, now }) => {
      const before = await lockPerson(transaction, company.id, call.params.id);
      checkTermsUnlocked(company, call.body);
      const person = await savePerson(transaction, changePerson(before, call.body, today));
      await recountPerson(transaction, person, call.body.termsFrom ?? today);
      return showStaff(person, call.caller, now);
    }),

  archiveStaff: (call) =>
    withCompany(call, async (work) => {
      const { transaction, company, now } = work;
      const person = await lockPerson(transaction, company.id, call.params.id);
      await savePerson(transaction, archivePerson(person, now));
      await clearCellsAfterToday(work, person.id);
      await endLeaveOf(work, person.id);
    }),

  restoreStaff: ({ db, caller, params, now }) =>
    withPerson(db, caller.company.id, params.id, async (transaction, person) =>
      showStaff(await savePerson(transaction, restorePerson(person)), caller, now),
    ),

  async inviteStaff({ db, caller, params, now }) {
    const { invite } = await retryOnDuplicate(() =>
      withPerson(db, caller.company.id, params.id, (transaction, person) =>
        savePerson(transaction, invitePerson(person, drawInviteCode(randomInt), now)),
      ),
    );
    return { inviteCode: invite.code, inviteExpiresAt: toInstant(invite.expiresAt) };
  },

  unlinkStaff: ({ db, caller, params, now }) =>
    db
      .transaction()
      .execute(async (transaction) =>
        showStaff(await unlink(transaction, caller.company.id, params.id, now), caller, now),
      ),
};
