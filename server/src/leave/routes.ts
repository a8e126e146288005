import { randomUUID } from 'node:crypto';
import {
  cutPage,
  decideRequest,
  decisionNotices,
  fileRequest,
  found,
  leaveScope,
  localDate,
  manages,
  previewOf,
  requestNotices,
  type Company,
  type LeaveDecision,
  type leaveEndpoints,
  type LeaveRequest,
  type Period,
  type Person,
} from '@tallyshift/core';
import { withCompany, type MemberCall } from '../accounts/company-work';
import { inSnapshot, type Db } from '../database/connect';
import type { Routes } from '../http/routes';
import { settleRequestNotices } from '../notifications/queries';
import { readCells, storeCells } from '../schedule/cells';
import { readOffTypes, readTypes } from '../schedule/types';
import { findInCompany, readApprovers, readPeople } from '../team/queries';
import { selectFor } from '../team/select-for';
import { listBalances, setAllowance } from './allowances';
import {
  countByStatus,
  findRequest,
  listRequests,
  readDaysAway,
  readRequests,
  saveRequest,
} from './queries';

/** The person that a span is about, who is the viewer unless it names someone. */
async function readAbsentee(
  db: Db,
  company: Company,
  viewer: Person,
  span: Period & { staffId?: string },
) {
  const person = found(await findInCompany(db, company.id, span.staffId ?? viewer.id));
  const selection = {
    companyId: company.id,
    staffId: leaveScope(viewer, person.id),
    from: span.from,
    to: span.to,
  };
  return { company, person, selection, cells: await readCells(db, selection) };
}

function shownTo(viewer: Person, request: LeaveRequest) {
  leaveScope(viewer, request.staffId);
  return request;
}

const decide = (call: MemberCall, id: string, decision: LeaveDecision) =>
  withCompany(call, async (work) => {
    const { transaction, company, actor } = work;
    const stored = found(await findRequest(transaction, company.id, id));
    const { request, cells } = decideRequest(
      stored,
      decision,
      actor,
      await readAbsentee(transaction, company, actor, stored),
    );
    await storeCells(work, cells);
    await settleRequestNotices(transaction, company.id, [request.id]);
    work.notify(decisionNotices(request));
    return saveRequest(transaction, company.id, request);
  });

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
