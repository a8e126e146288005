import { cellId, indexById, monthAround, type ScheduleCell } from '@tallyshift/core';
import type { Api } from '../api/client';
import type { Unsaved } from './draft';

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
