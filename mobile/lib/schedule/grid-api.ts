import type { Period } from '@tallyshift/core';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from '../api/client';
import type { Rows, SavedCell } from './draft';
import { periodReadFor } from './grid-month';

export const GRID_KEY = 'schedule-grid';

export const savedRowsQuery = (api: Api, month: Period) =>
  queryOptions({
    queryKey: [GRID_KEY, month.from],
    async queryFn() {
      const { items } = await api.listCellGroups({ query: periodReadFor(month) });
      const rows: Rows<SavedCell> = {};
      for (const { staffId, typeId, leaveRequestId, dates } of items) {
        const row = rows[staffId] ?? {};
        const cell = leaveRequestId ? { typeId, leaveRequestId } : { typeId };
        for (const date of dates) row[date] = cell;
        rows[staffId] = row;
      }
      return rows;
    },
  });

export const unseenQuery = (api: Api) =>
  queryOptions({
    queryKey: ['schedule-unseen'],
    queryFn: async () => (await api.listUnseen()).staffIds,
  });
