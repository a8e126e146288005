export const indexById = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map((item) => [item.id, item]));

/** `Map.groupBy`, which neither Node 20 nor Hermes has. */
export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

export const groupByPerson = <Item extends { staffId: string }>(items: Item[]) =>
  groupBy(items, (item) => item.staffId);
