import {
  countDays,
  localDate,
  type EntryChange,
  type EntryTimes,
  type Seconds,
  type TimeEntry,
} from '@tallyshift/core';
import { showDateAt, showTimeAt } from '../display';

/** 10:00 PM – 6:00 AM next day */
export function showSpan({ start, end }: { start: Seconds; end: Seconds | null }, zone: string) {
  if (end === null) return `From ${showTimeAt(start, zone)}`;
  const nights = countDays({ from: localDate(start, zone), to: localDate(end, zone) }) - 1;
  const later = ['', ' next day'][nights] ?? ` ${nights} days later`;
  return `${showTimeAt(start, zone)} – ${showTimeAt(end, zone)}${later}`;
}

/** A line for the entry, then one for each break. */
export const showWholeEntry = (times: EntryTimes, zone: string) =>
  [
    `${showDateAt(times.start, zone, 'day')} · ${showSpan(times, zone)}`,
    ...times.breaks.map((pause) => `${breakName(pause)} ${showSpan(pause, zone)}`),
  ].join('\n');

export const breakName = ({ paid }: { paid: boolean }) => (paid ? 'Paid break' : 'Unpaid break');

export const FORGOT_TO_CLOCK_OUT = 'Forgot to clock out';

const VIA_WORDS = {
  nfc: 'Tapped by NFC',
  qr: 'Tapped by QR code',
  added: 'Missed tap, added later',
};

/** Where an entry's start or end comes from. A time that someone moved is no longer the tap's. */
export function sourceOf(edge: 'start' | 'end', entry: TimeEntry, history: EntryChange[]) {
  const via = entry[`${edge}Via`];
  if (!via) return 'Typed';
  const lastSet = history.findLast(({ before, after }) => before?.[edge] !== after?.[edge]);
  return lastSet?.cause === 'typed' ? `${VIA_WORDS[via]}, then edited` : VIA_WORDS[via];
}

/** Whether a change did no more than end a running entry. */
export const onlyEnds = ({ cause, before, after }: EntryChange) =>
  cause !== 'typed' && before?.end === null && before.start === after?.start;

const TYPED_ACTIONS = { created: 'Added', edited: 'Edited', deleted: 'Deleted' };

/** What a line of history did, and who did it. */
export function changeHeadline(change: EntryChange) {
  const { cause, action, byName, before, after } = change;
  if (cause === 'typed') return `${TYPED_ACTIONS[action]} by ${byName}`;
  if (cause === 'missed_tap')
    return `${after ? 'Missed tap' : 'Replaced after a missed tap'} added by ${byName}`;
  if (!after) return 'Replaced after a late tap';
  if (!before && after.end === null) return 'Clocked in';
  if (onlyEnds(change)) return 'Clocked out';
  return 'Paired again after a late tap';
}
