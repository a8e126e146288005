import {
  leftAfter,
  yearOf,
  type LeaveListQuery,
  type LeaveRequest,
  type NewLeave,
  type Period,
} from '@tallyshift/core';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { Api } from './api/client';
import { BY_CURSOR } from './api/cursor-paging';
import { changedFields } from './changed-fields';
import { idAfter } from './new-id';

export type LeaveFilter = Pick<LeaveListQuery, 'status' | 'staffId'>;

/** Leave that is about to be asked for, or that is pending, with the `dates` that it counts. */
export type LeavePlan = Pick<LeaveRequest, 'staffId' | 'offTypeId' | 'from' | 'to'> &
  Partial<Pick<LeaveRequest, 'dates'>>;

export const leaveListQuery = (api: Api, filter: LeaveFilter) =>
  infiniteQueryOptions({
    queryKey: ['leave-requests', filter],
    queryFn: ({ pageParam }) =>
      api.listLeave({ query: { ...filter, cursor: pageParam ?? undefined } }),
    ...BY_CURSOR,
  });

export const leaveCountsQuery = (api: Api) =>
  queryOptions({
    queryKey: ['leave-counts'],
    queryFn: async () => (await api.listLeave({ query: { limit: 1 } })).counts,
  });

export const leaveRequestQuery = (api: Api, id: string) =>
  queryOptions({
    queryKey: ['leave-request', id],
    queryFn: () => api.getLeave({ params: { id } }),
  });

export const daysAwayQuery = (api: Api, { from, to }: Period) =>
  queryOptions({
    queryKey: ['leave-calendar', from, to],
    queryFn: async () => (await api.getLeaveCalendar({ query: { from, to } })).items,
  });

const readBalances = async (api: Api, year: number, staffId?: string) =>
  (await api.listBalances({ query: { year, staffId } })).items;

export const balancesQuery = (api: Api, year: number, staffId?: string) =>
  queryOptions({
    queryKey: ['leave-balances', { year, staffId }],
    queryFn: () => readBalances(api, year, staffId),
  });

async function readOutlook(api: Api, { offTypeId, dates = [], ...span }: LeavePlan) {
  const years = [...new Set([span.from, span.to].map(yearOf))];
  const [preview, ...balances] = await Promise.all([
    api.previewLeave({ query: span }),
    ...years.map((year) => readBalances(api, year, span.staffId)),
  ]);
  const allowances = years.flatMap((year, index) => {
    const { left = null, pending = 0 } =
      balances[index]?.find((balance) => balance.offTypeId === offTypeId) ?? {};
    if (left === null) return [];
    return {
      year,
      left: leftAfter(left, preview.dates, year),
      alsoPending: leftAfter(pending, dates, year),
    };
  });
  return { ...preview, allowances };
}

/** What approving would do now: the days, the shifts, who else is away, and what is left afterwards. */
export type LeaveOutlook = Awaited<ReturnType<typeof readOutlook>>;

export const outlookQuery = (api: Api, { staffId, offTypeId, from, to, dates }: LeavePlan) =>
  queryOptions({
    queryKey: ['leave-outlook', staffId, offTypeId, from, to, dates],
    queryFn: () => readOutlook(api, { staffId, offTypeId, from, to, dates }),
    meta: { transient: true },
  });

/** A second try is answered with what the first one stored. If the form has changed since, that is replaced. */
export async function sendLeaveRequest(api: Api, values: NewLeave, id: string): Promise<void> {
  const stored = await api.fileLeave({ body: { ...values, id } });
  const same = Object.keys(changedFields(stored, values)).length === 0;
  if (same && stored.status !== 'cancelled') return;
  if (stored.status === 'pending') await api.cancelLeave({ params: { id } });
  await sendLeaveRequest(api, values, idAfter(id));
}
