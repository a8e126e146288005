import { cellId, indexById, monthAround, type Period, type ScheduleCell } from '@tallyshift/core';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from '../api/client';
import { withCells, type SavedCell, type Unsaved } from './draft';
import { periodReadFor } from './grid-month';

export const GRID_KEY = 'schedule-grid';

export const savedRowsQuery = (api: Api, month: Period) =>
  queryOptions({
    queryKey: [GRID_KEY, month.from],
    async queryFn() {
      const { items } = await api.listCells({ query: periodReadFor(month) });
      return withCells<SavedCell, ScheduleCell>({}, items, ({ typeId, leaveRequestId }) =>
        leaveRequestId ? { typeId, leave: true } : { typeId },
      );
    },
  });

export const unseenQuery = (api: Api) =>
  queryOptions({
    queryKey: ['schedule-unseen'],
    queryFn: async () => (await api.listUnseen()).staffIds,
  });

/** A change of the draft, and the cell that someone else has saved in its place or emptied. */
export interface Clash {
  mine: Unsaved;
  theirs: ScheduleCell | undefined;
}

export async function readClashes(api: Api, refused: Unsaved[]): Promise<Clash[]> {
  const months = [...new Set(refused.map(({ date }) => monthAround(date).from))];
  const replies = await Promise.all(
    months.map((first) => api.listCells({ query: monthAround(first) })),
  );
  const stored = indexById(replies.flatMap(({ items }) => items));
  return refused.map((mine) => ({ mine, theirs: stored.get(cellId(mine)) }));
}

/** The changes to send once the manager has chosen whose cells stand. Approved leave always does. */
export function settleClashes(changes: Unsaved[], clashes: Clash[], keep: 'mine' | 'theirs') {
  const byCell = new Map(clashes.map((clash) => [cellId(clash.mine), clash]));
  return changes.flatMap((change) => {
    const clash = byCell.get(cellId(change));
    if (!clash) return change;
    if (keep === 'theirs' || clash.theirs?.leaveRequestId) return [];
    return { ...change, previousTypeId: clash.theirs?.typeId ?? null };
  });
}
