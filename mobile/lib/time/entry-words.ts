import {
  countDays,
  localDate,
  type EntryChange,
  type EntryTimes,
  type Seconds,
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

export const VIA_WORDS = {
  nfc: 'Tapped by NFC',
  qr: 'Tapped by QR code',
  added: 'Missed tap, added later',
};

const TYPED_ACTIONS = { created: 'Added', edited: 'Edited', deleted: 'Deleted' };

/** What a line of history did, and who did it. */
export function changeHeadline({ cause, action, byName, before, after }: EntryChange) {
  if (cause === 'typed') return `${TYPED_ACTIONS[action]} by ${byName}`;
  if (cause === 'missed_tap')
    return `${after ? 'Missed tap' : 'Replaced after a missed tap'} added by ${byName}`;
  if (!after) return 'Replaced after a late tap';
  if (!before && after.end === null) return 'Clocked in';
  if (before?.end === null && before.start === after.start) return 'Clocked out';
  return 'Paired again after a late tap';
}
