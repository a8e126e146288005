import {
  found,
  isMissingClockOut,
  localDate,
  toInstant,
  toSeconds,
  type Person,
  type reviewEndpoints,
  type ReviewItem,
  type Seconds,
} from '@tallyshift/core';
import { plannedEndOf } from './attendance';
import type { Handlers } from './handlers';
import { pageLatestFirst, selector } from './lists';
import { all, type Books } from './memory';
import { namedChange, namedEntry, nameIn } from './timesheets';

function reviewable(books: Books, viewer: Person, now: Seconds): ReviewItem[] {
  const about = (
    { id, staffId }: Pick<ReviewItem, 'id' | 'staffId'>,
    at: Seconds,
    date: string,
  ) => ({
    id,
    staffId,
    staffName: staffId && nameIn(books, staffId),
    at: toInstant(at),
    date,
  });
  const entries = all(books.entries)
    .filter((entry) => entry.overlong || isMissingClockOut(entry, now))
    .map((entry): ReviewItem => ({
      ...about(entry, entry.end ?? entry.start, entry.workDate),
      kind: entry.overlong ? 'long_workday' : 'missing_clock_out',
      entry: namedEntry(books, entry, now),
      plannedEnd: plannedEndOf(books, entry),
    }));
  const taps = all(books.taps)
    .filter((tap) => tap.needsReview)
    .map((tap): ReviewItem => ({
      ...about(tap, tap.seenAt, localDate(tap.seenAt, books.company.timeZone)),
      kind: tap.result === 'refused' ? 'refused_tap' : 'held_tap',
      tap: {
        reason: found(tap.reason),
        recorderName: tap.recorderId && found(books.recorders.get(tap.recorderId)).name,
      },
    }));
  const ownChanges = books.changes
    .filter(({ byId, staffId }) => viewer.isOwner && byId === staffId && byId !== viewer.id)
    .map((change): ReviewItem => ({
      ...about(change, change.at, change.workDate),
      kind: 'own_change',
      change: namedChange(books, change),
    }));
  const paidDays = (viewer.isOwner ? books.ownPaidDays : []).map((row): ReviewItem => ({
    ...about(row, row.at, found(row.dates[0])),
    kind: 'own_paid_days',
    dates: row.dates,
  }));
  const corrections = all(books.corrections)
    .filter((correction) => correction.status === 'pending')
    .map((correction): ReviewItem => ({
      ...about(correction, toSeconds(correction.createdAt), correction.workDate),
      kind: 'correction_request',
      correction,
    }));
  return [...entries, ...taps, ...ownChanges, ...paidDays, ...corrections];
}

/** With its time, so that an entry comes back when it goes wrong in a new way. */
const dismissal = ({ id, at }: ReviewItem) => `${id} ${at}`;

export const reviewHandlers: Handlers<typeof reviewEndpoints> = {
  listReviewItems({ books, caller, query, now }) {
    const isSelected = selector(books, caller, query);
    const open = reviewable(books, caller.person, now)
      .filter((item) => !books.dismissed.has(dismissal(item)))
      .filter(({ staffId, date }) => isSelected({ staffId, workDate: date }));
    return { ...pageLatestFirst(open, (item) => item.at, query), total: open.length };
  },

  dismissReviewItem({ books, caller, params, now }) {
    const item = reviewable(books, caller.person, now).find(({ id }) => id === params.id);
    books.dismissed.add(dismissal(found(item)));
  },
};
