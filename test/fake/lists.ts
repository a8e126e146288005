import {
  cutPage,
  found,
  timeCursor,
  timeScope,
  type Member,
  type Scope,
  type TimeListQuery,
} from '@tallyshift/core';
import type { Books } from './memory';

export type Filter = Pick<TimeListQuery, 'from' | 'to' | 'staffId'>;

/** Narrows a query to what the viewer may see. */
export function scoped<Query extends Filter>(
  books: Books,
  viewer: Member,
  query: Query,
  scope: Scope,
) {
  if (query.staffId) found(books.people.get(query.staffId));
  return { ...query, staffId: scope(viewer.person, query.staffId) };
}

export const matches = (
  { staffId: only, from, to }: Filter,
  staffId: string | null,
  date: string,
) => (!only || staffId === only) && (!from || date >= from) && (!to || date <= to);

/** Whether a row of time is one that the query asks for and the viewer may see. */
export function selector(books: Books, viewer: Member, query: Filter) {
  const filter = scoped(books, viewer, query, timeScope);
  return (row: { staffId: string | null; workDate: string }) =>
    matches(filter, row.staffId, row.workDate);
}

export const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);

export function pageLatestFirst<Row extends { id: string }>(
  rows: Row[],
  timeOf: (row: Row) => string,
  { limit, cursor }: TimeListQuery,
) {
  const place = (row: Row) => timeCursor(timeOf(row), row.id);
  const rest = rows
    .filter((row) => !cursor || place(row) < timeCursor(cursor.at, cursor.id))
    .sort((a, b) => (place(a) < place(b) ? 1 : -1));
  return cutPage(rest, limit, place);
}
