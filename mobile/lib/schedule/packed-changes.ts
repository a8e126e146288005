import { groupBy, type IsoDate } from '@tallyshift/core';
import type { Unsaved } from './draft';

/** Changes that differ only in their date share an item, so that a large team's month fits the device. */
export type PackedChanges = (Omit<Unsaved, 'date'> & { dates: IsoDate[] })[];

export function packChanges(changes: Unsaved[]): PackedChanges {
  const groups = groupBy(
    changes,
    (cell) => `${cell.staffId} ${cell.typeId} ${cell.previousTypeId}`,
  );
  return [...groups.values()].flatMap((alike) => {
    if (!alike[0]) return [];
    const { staffId, typeId, previousTypeId } = alike[0];
    return { staffId, typeId, previousTypeId, dates: alike.map(({ date }) => date) };
  });
}

export const unpackChanges = (packed: PackedChanges): Unsaved[] =>
  packed.flatMap(({ dates, ...change }) => dates.map((date) => ({ ...change, date })));
