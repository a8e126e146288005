import type { Period, ScheduleCell } from '@tallyshift/core';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from '../api/client';
import { withCells, type SavedCell } from './draft';
import { periodReadFor } from './grid-month';

export const GRID_KEY = 'schedule-grid';

export const savedRowsQuery = (api: Api, month: Period) =>
  queryOptions({
    queryKey: [GRID_KEY, month.from],
    async queryFn() {
      const { items } = await api.listCells({ query: periodReadFor(month) });
      return withCells<SavedCell, ScheduleCell>({}, items, ({ typeId, leaveRequestId }) =>
        leaveRequestId ? { typeId, leaveRequestId } : { typeId },
      );
    },
  });

export const unseenQuery = (api: Api) =>
  queryOptions({
    queryKey: ['schedule-unseen'],
    queryFn: async () => (await api.listUnseen()).staffIds,
  });
