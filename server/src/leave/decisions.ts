import {
  decideRequest,
  decisionNotices,
  endRequests,
  found,
  type LeaveDecision,
  type LeaveRequest,
} from '@tallyshift/core';
import { withCompany, type CompanyWork, type MemberCall } from '../accounts/company-work';
import { settleRequestNotices } from '../notifications/queries';
import { storeCells } from '../schedule/cells';
import { readAbsentee } from './absentee';
import { findRequest, readRequests, saveRequest } from './queries';

async function storeDecision({ transaction, company, notify }: CompanyWork, request: LeaveRequest) {
  await settleRequestNotices(transaction, company.id, request.id);
  notify(decisionNotices(request));
  return saveRequest(transaction, company.id, request);
}

export const decide = (call: MemberCall, id: string, decision: LeaveDecision) =>
  withCompany(call, async (work) => {
    const { transaction, company, actor } = work;
    const stored = found(await findRequest(transaction, company.id, id));
    const absentee = await readAbsentee(transaction, company, actor, stored);
    const { request, cells } = decideRequest(stored, decision, actor, absentee);
    await storeCells(work, cells);
    return storeDecision(work, request);
  });

/** Ends the leave that a person who is being archived has asked for or not yet taken. */
export async function endLeaveOf(work: CompanyWork, staffId: string) {
  const { transaction, company, actor, today } = work;
  const requests = await readRequests(transaction, { companyId: company.id, staffId });
  for (const request of endRequests(requests, actor, today)) {
    if (request.status === 'cancelled') await storeDecision(work, request);
    else await saveRequest(transaction, company.id, request);
  }
}
