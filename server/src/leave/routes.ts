import { randomUUID } from 'node:crypto';
import {
  cutPage,
  fileRequest,
  found,
  leaveScope,
  localDate,
  manages,
  previewOf,
  requestNotices,
  type leaveEndpoints,
  type LeaveRequest,
  type Person,
} from '@tallyshift/core';
import { withCompany } from '../accounts/company-work';
import { inSnapshot } from '../database/connect';
import type { Routes } from '../http/routes';
import { readOffTypes, readTypes } from '../schedule/types';
import { readApprovers, readPeople } from '../team/queries';
import { selectFor } from '../team/select-for';
import { readAbsentee } from './absentee';
import { listBalances, setAllowance } from './allowances';
import { decide } from './decisions';
import {
  countByStatus,
  findRequest,
  listRequests,
  readDaysAway,
  readRequests,
  saveRequest,
} from './queries';

function shownTo(viewer: Person, request: LeaveRequest) {
  leaveScope(viewer, request.staffId);
  return request;
}

export const leaveRoutes: Routes<typeof leaveEndpoints> = {
  async listLeave({ db, caller, query }) {
    const selection = await selectFor(db, caller, query, leaveScope);
    const page = cutPage(await listRequests(db, selection), query.limit, (last) => last.id);
    return { ...page, counts: await countByStatus(db, selection) };
  },

  getLeave: async ({ db, caller, params }) =>
    shownTo(caller.person, found(await findRequest(db, caller.company.id, params.id))),

  previewLeave: ({ db, caller: { company, person }, query, now }) =>
    inSnapshot(db, async (snapshot) => {
      const absentee = await readAbsentee(snapshot, company, person, query);
      const everyone = { ...absentee.selection, staffId: undefined };
      const days = manages(person, 'leave')
        ? await readDaysAway(snapshot, everyone, localDate(now, company.timeZone))
        : [];
      return previewOf(
        query,
        absentee,
        await readTypes(snapshot, company.id),
        days,
        await readPeople(snapshot, company.id, days),
      );
    }),

  fileLeave: (call) =>
    withCompany(call, async ({ transaction, company, actor, now, notify }) => {
      const input = { ...call.body, id: call.body.id ?? randomUUID() };
      const stored = await findRequest(transaction, company.id, input.id);
      if (stored) return shownTo(actor, stored);
      const absentee = await readAbsentee(transaction, company, actor, input);
      const type = found((await readOffTypes(transaction, company.id)).get(input.offTypeId));
      const request = fileRequest(
        input,
        absentee,
        type,
        await readRequests(transaction, absentee.selection),
        now,
      );
      notify(requestNotices(request, await readApprovers(transaction, company.id)));
      return saveRequest(transaction, company.id, request);
    }),

  decideLeave: (call) => decide(call, call.params.id, call.body),

  cancelLeave: async (call) => void (await decide(call, call.params.id, { status: 'cancelled' })),

  getLeaveCalendar: ({ db, caller, query, now }) =>
    inSnapshot(db, async (snapshot) => {
      const selection = await selectFor(snapshot, caller, query, leaveScope);
      return {
        items: await readDaysAway(snapshot, selection, localDate(now, caller.company.timeZone)),
      };
    }),

  listBalances,
  setAllowance,
};
