import type { Period } from '@tallyshift/core';
import { queryOptions } from '@tanstack/react-query';
import { allPages } from './api/all-pages';
import type { Api } from './api/client';

/** With Schedule switched off there are no shift types to read, and Leave still needs the others. */
export const scheduleTypesQuery = (api: Api, withShifts: boolean) =>
  queryOptions({
    queryKey: ['schedule-types', withShifts],
    async queryFn() {
      const [shifts, offs] = await Promise.all([
        withShifts ? allPages((query) => api.listShiftTypes({ query })) : [],
        allPages((query) => api.listOffTypes({ query })),
      ]);
      return { shifts, offs };
    },
  });

export const periodCellsQuery = (api: Api, { from, to }: Period, staffId?: string) =>
  queryOptions({
    queryKey: ['schedule-cells', { from, to, staffId }],
    queryFn: async () => (await api.listCells({ query: { from, to, staffId } })).items,
  });
