import {
  addDays,
  HOUR,
  toInstant,
  USUAL_TERMS,
  wholeMinute,
  type IsoDate,
  type Seconds,
  type TapAnswer,
  type TimeEntry,
} from '@tallyshift/core';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { allPages } from './api/all-pages';
import type { Api } from './api/client';
import { BY_CURSOR } from './api/cursor-paging';
import { lacksReason } from './time-api';
import type { TimeSelection } from './time/period-choice';

export const reviewItemsQuery = (api: Api, selection: Partial<TimeSelection>) =>
  infiniteQueryOptions({
    queryKey: ['review-items', selection],
    queryFn: ({ pageParam }) =>
      api.listReviewItems({ query: { ...selection, cursor: pageParam ?? undefined } }),
    ...BY_CURSOR,
  });

export const reviewCountQuery = (api: Api, selection: Partial<TimeSelection>) =>
  queryOptions({
    queryKey: ['review-count', selection],
    queryFn: async () => (await api.listReviewItems({ query: { ...selection, limit: 1 } })).total,
  });

/** A person's daily norm, and their entries of the weeks around a date, earliest first. */
export interface WorkAround {
  entries: TimeEntry[];
  norm: Seconds;
}

export const workAroundQuery = (api: Api, staffId: string, date: IsoDate) =>
  queryOptions({
    queryKey: ['work-around', staffId, date],
    async queryFn(): Promise<WorkAround> {
      const weeks = { staffId, from: addDays(date, -28), to: addDays(date, 14) };
      const [entries, { dailyNormHours = USUAL_TERMS.dailyNormHours }] = await Promise.all([
        allPages((page) => api.listEntries({ query: { ...weeks, ...page } })),
        api.getStaff({ params: { id: staffId } }),
      ]);
      return { entries: entries.reverse(), norm: dailyNormHours * HOUR };
    },
    // A fix is never proposed from what was read earlier.
    gcTime: 0,
    meta: { transient: true },
  });

/** A tap cannot be taken back. If an earlier try gave it another time or reason, its entry is edited. */
export async function amendAddedTap(
  api: Api,
  { entryId, result }: TapAnswer,
  at: Seconds,
  editReason: string,
) {
  if (!entryId) return;
  const params = { id: entryId };
  const side = result === 'started' ? 'start' : 'end';
  const wanted = toInstant(wholeMinute(at));
  const moved = (await api.getEntry({ params }))[side] !== wanted;
  if (moved || (await lacksReason(api, entryId, editReason)))
    await api.editEntry({ params, body: { [side]: wanted, editReason } });
}
