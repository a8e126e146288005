import type { Period } from '@tallyshift/core';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from './api/client';

export const presenceQuery = (api: Api) =>
  queryOptions({
    queryKey: ['presence'],
    queryFn: () => api.getToday(),
    // Yesterday's list must not greet the owner in the morning.
    meta: { transient: true },
  });

export type PersonPeriod = Period & { staffId: string };

export const fillPreviewQuery = (api: Api, selection: PersonPeriod) =>
  queryOptions({
    queryKey: ['fill-preview', selection],
    queryFn: async () =>
      (await api.fillFromSchedule({ body: { ...selection, dryRun: true } })).items,
    gcTime: 0,
    meta: { transient: true },
  });
