import { readTimes, showTimes } from '@tallyshift/core';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { Api } from './api/client';
import { BY_CURSOR } from './api/cursor-paging';
import { idAfter } from './new-id';
import { changedTimes, type TypedEntry } from './time/entry-form';

export const correctionsQuery = (api: Api, staffId: string) =>
  infiniteQueryOptions({
    queryKey: ['corrections', staffId],
    queryFn: ({ pageParam }) =>
      api.listCorrections({ query: { staffId, cursor: pageParam ?? undefined } }),
    ...BY_CURSOR,
  });

export const correctionQuery = (api: Api, id: string) =>
  queryOptions({
    queryKey: ['correction', id],
    queryFn: () => api.getCorrection({ params: { id } }),
  });

export const withdrawCorrection = (api: Api, id: string) =>
  api.decideCorrection({ params: { id }, body: { status: 'withdrawn' } });

/** A try whose answer was lost may have been stored. If the form has changed since, that one is withdrawn. */
export async function sendCorrection(
  api: Api,
  id: string,
  typed: TypedEntry,
  entryId?: string,
): Promise<void> {
  const { end, ...times } = showTimes(typed.times);
  const body = { ...times, entryId, end: end ?? '', note: typed.editReason ?? '' };
  const stored = await api.askCorrection({ body: { ...body, id } });
  const changes = Object.keys(changedTimes(readTimes(stored.wanted), typed.times));
  if (changes.length === 0 && stored.note === body.note && stored.status !== 'withdrawn') return;
  if (stored.status === 'pending') await withdrawCorrection(api, id);
  await sendCorrection(api, idAfter(id), typed, entryId);
}
