import {
  balancesOf,
  countEach,
  daysAway,
  decideRequest,
  decisionNotices,
  endRequests,
  fileRequest,
  found,
  leaveScope,
  manages,
  pageAfter,
  previewOf,
  requestNotices,
  yearPeriod,
  type LeaveDecision,
  type leaveEndpoints,
  type LeaveRequest,
  type LeaveStatus,
  type Member,
  type Period,
  type Person,
  type Seconds,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import type { Handlers } from './handlers';
import { byName, scoped, type Filter } from './lists';
import { all, keep, todayIn, type Books } from './memory';
import { notify, settleRequestNotices } from './notifications';
import { cellsOf, storeCells } from './schedule';

const requestsOf = (books: Books, { staffId, from, to }: Filter) =>
  all(books.leave)
    .filter(
      (request) =>
        (!staffId || request.staffId === staffId) &&
        (!from || request.to >= from) &&
        (!to || request.from <= to),
    )
    .reverse();

export function awayIn(books: Books, filter: Filter & Period, now: Seconds) {
  const pending = requestsOf(books, filter).filter((request) => request.status === 'pending');
  return daysAway(filter, cellsOf(books, filter), pending, todayIn(books, now));
}

function absenteeOf(
  books: Books,
  viewer: Member,
  { from, to, staffId = viewer.person.id }: Filter,
) {
  const span = scoped(books, viewer, { from, to, staffId }, leaveScope);
  return {
    company: books.company,
    person: found(books.people.get(staffId)),
    cells: cellsOf(books, span),
    span,
  };
}

function requestFor(books: Books, viewer: Member, id: string) {
  const request = books.leave.get(id);
  leaveScope(viewer.person, request?.staffId);
  return request;
}

function storeDecision(books: Books, request: LeaveRequest, now: Seconds) {
  settleRequestNotices(books, request.id);
  notify(books, decisionNotices(request), now);
  return keep(books.leave, request);
}

function decide(books: Books, caller: Member, id: string, decision: LeaveDecision, now: Seconds) {
  const stored = found(books.leave.get(id));
  const { request, cells } = decideRequest(
    stored,
    decision,
    caller.person,
    absenteeOf(books, caller, stored),
  );
  storeCells(books, cells, caller.person, now);
  return storeDecision(books, request, now);
}

export function endLeaveOf(books: Books, staffId: string, archiver: Person, now: Seconds) {
  for (const request of endRequests(
    requestsOf(books, { staffId }),
    archiver,
    todayIn(books, now),
  )) {
    if (request.status === 'cancelled') storeDecision(books, request, now);
    else keep(books.leave, request);
  }
}

export const leaveHandlers: Handlers<typeof leaveEndpoints> = {
  listLeave({ books, caller, query }) {
    const requests = requestsOf(books, scoped(books, caller, query, leaveScope));
    const having = (status?: LeaveStatus) =>
      requests.filter((request) => !status || request.status === status);
    const count = (status: LeaveStatus) => having(status).length;
    const counts = {
      pending: count('pending'),
      approved: count('approved'),
      rejected: count('rejected'),
      cancelled: count('cancelled'),
    };
    return { ...pageAfter(having(query.status), query), counts };
  },

  getLeave: ({ books, caller, params }) => found(requestFor(books, caller, params.id)),

  previewLeave({ books, caller, query, now }) {
    const days = manages(caller.person, 'leave')
      ? awayIn(books, { ...query, staffId: undefined }, now)
      : [];
    return previewOf(query, absenteeOf(books, caller, query), books.types, days, books.people);
  },

  fileLeave({ books, caller, body: { id = randomUUID(), ...input }, now }) {
    const stored = requestFor(books, caller, id);
    if (stored) return stored;
    const absentee = absenteeOf(books, caller, input);
    const type = found(books.types.off.get(input.offTypeId));
    const request = fileRequest(
      { ...input, id },
      absentee,
      type,
      requestsOf(books, absentee.span),
      now,
    );
    notify(books, requestNotices(request, all(books.people)), now);
    return keep(books.leave, request);
  },

  decideLeave: ({ books, caller, params, body, now }) =>
    decide(books, caller, params.id, body, now),

  cancelLeave: ({ books, caller, params, now }) =>
    void decide(books, caller, params.id, { status: 'cancelled' }, now),

  getLeaveCalendar: ({ books, caller, query, now }) => ({
    items: awayIn(books, scoped(books, caller, query, leaveScope), now),
  }),

  listBalances({ books, caller, query, now }) {
    const { staffId, year } = scoped(books, caller, query, leaveScope);
    const people = all(books.people).filter(({ id }) => !staffId || id === staffId);
    const days = countEach(awayIn(books, { staffId, ...yearPeriod(year) }, now));
    const allowances = all(books.allowances).filter((allowance) => allowance.year === year);
    return { items: balancesOf(people.sort(byName), all(books.types.off), days, allowances) };
  },

  setAllowance({ books, body: { days, ...key } }) {
    const id = [
      found(books.people.get(key.staffId)).id,
      found(books.types.off.get(key.offTypeId)).id,
      key.year,
    ].join();
    if (days === null) books.allowances.delete(id);
    else books.allowances.set(id, { ...key, days });
  },
};
