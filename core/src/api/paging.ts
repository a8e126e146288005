import * as z from '@tallyshift/core/zod';
import { LIMITS } from '../limits';
import { checkPeriod, dateField, idField, instantField } from './fields';

const PAGE_SIZE = `A page holds 1 to ${LIMITS.pageSize.max} items.`;

export const limitField = z.coerce
  .number<number | string>(PAGE_SIZE)
  .int(PAGE_SIZE)
  .min(1, PAGE_SIZE)
  .max(LIMITS.pageSize.max, PAGE_SIZE)
  .default(LIMITS.pageSize.usual);

/** The query of a list whose cursor is the last item's id. */
export const idListQuery = z.object({ limit: limitField, cursor: idField.optional() });

export const positionField = z.string().regex(/^\d{1,15}$/, 'Pass a value that this list gave.');

export const timeCursor = (at: string, id: string) => `${at}_${id}`;

const timeCursorField = z
  .string()
  .transform((cursor) => ({ at: cursor.slice(0, 20), id: cursor.slice(21) }))
  .refine(
    ({ at, id }) => instantField.safeParse(at).data === at && idField.safeParse(id).success,
    'Pass a nextCursor from this list.',
  );

/** The query of a list that runs from the latest item back. */
export const timeListQuery = z
  .object({
    from: dateField.optional(),
    to: dateField.optional(),
    staffId: idField.optional(),
    limit: limitField,
    cursor: timeCursorField.optional(),
  })
  .superRefine(checkPeriod);
export type TimeListQuery = z.output<typeof timeListQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Cuts a page from rows that were read with at least one to spare. */
export function cutPage<Item>(rows: Item[], limit: number, cursorOf: (last: Item) => string) {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items[limit - 1] : undefined;
  return { items, nextCursor: last ? cursorOf(last) : null };
}

/** One page of a short list that is at hand whole. */
export function pageAfter<Item extends { id: string }>(
  all: Item[],
  { limit, cursor }: z.output<typeof idListQuery>,
) {
  return cutPage(
    all.slice(all.findIndex((item) => item.id === cursor) + 1),
    limit,
    (last) => last.id,
  );
}
