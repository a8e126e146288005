import { localDate, toSeconds, type Company, type IsoDate } from '@tallyshift/core';
import { queryOptions } from '@tanstack/react-query';
import { allPages } from './api/all-pages';
import type { Api } from './api/client';

/** A lock covers every earlier day too, so these reach back without limit. */
async function readLooseEnds(api: Api, { modules, timeZone }: Company, to: IsoDate) {
  const [review, leave, lastDay, recorders] = await Promise.all([
    api.listReviewItems({ query: { to, limit: 1 } }),
    modules.leave
      ? allPages((page) => api.listLeave({ query: { to, status: 'pending', ...page } }))
      : [],
    // An entry runs for less than a day, so only the last day can have one.
    allPages((page) => api.listEntries({ query: { from: to, to, ...page } })),
    allPages((page) => api.listRecorders({ query: page })),
  ]);
  const running = lastDay.filter(({ end, missingClockOut }) => !end && !missingClockOut);
  const silent = recorders.filter(
    ({ lastHeardAt }) => localDate(toSeconds(lastHeardAt), timeZone) <= to,
  );
  const count = review.total + leave.length + running.length + silent.length;
  return { toReview: review.total, leave, running, silent, count };
}

/** What could still change the hours or pay up to a date. */
export type LooseEnds = Awaited<ReturnType<typeof readLooseEnds>>;

export const looseEndsQuery = (api: Api, company: Company, to: IsoDate) =>
  queryOptions({
    queryKey: ['loose-ends', to],
    queryFn: () => readLooseEnds(api, company, to),
    // "All clear" is never said from what was read earlier.
    gcTime: 0,
    meta: { transient: true },
  });
