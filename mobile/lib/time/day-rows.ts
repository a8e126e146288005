import type { IsoDate } from '@tallyshift/core';

/** Latest workday first, each after its date. A night's later entries arrive among the next day's. */
export function underDayCaptions<Item extends { workDate: IsoDate }>(
  items: Item[],
): (IsoDate | Item)[] {
  const days = new Map<IsoDate, Item[]>(items.map((item) => [item.workDate, []]));
  for (const item of items) days.get(item.workDate)?.push(item);
  return [...days].sort(([a], [b]) => (a < b ? 1 : -1)).flatMap(([date, own]) => [date, ...own]);
}
