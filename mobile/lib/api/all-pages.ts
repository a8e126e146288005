import { LIMITS } from '@tallyshift/core';

type ReadPage<Item> = (page: {
  limit: number;
  cursor?: string;
}) => Promise<{ items: Item[]; nextCursor: string | null }>;

/** Follows a list's cursor to its end. */
export async function allPages<Item>(read: ReadPage<Item>, cursor?: string): Promise<Item[]> {
  const { items, nextCursor } = await read({ limit: LIMITS.pageSize.max, cursor });
  return nextCursor ? [...items, ...(await allPages(read, nextCursor))] : items;
}
