import {
  addDays,
  dateField,
  localDate,
  localTime,
  toSeconds,
  type IsoDate,
  type Period,
  type Seconds,
} from '@tallyshift/core';

// Everything here is in the device's locale. Dates and times arrive as the company's clocks show
// them, and are written in UTC so that the device's zone cannot move them.
const written = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });

const DATE_STYLES = {
  /** Mar 2, 2026 */
  full: written({ day: 'numeric', month: 'short', year: 'numeric' }),
  /** Mar 2 */
  short: written({ day: 'numeric', month: 'short' }),
  /** Mon, Mar 2 */
  day: written({ weekday: 'short', day: 'numeric', month: 'short' }),
  /** Monday, March 2 */
  longDay: written({ weekday: 'long', day: 'numeric', month: 'long' }),
  /** March 2026 */
  month: written({ month: 'long', year: 'numeric' }),
  /** Mar 2026 */
  shortMonth: written({ month: 'short', year: 'numeric' }),
  /** Monday */
  weekday: written({ weekday: 'long' }),
  /** Mon */
  shortWeekday: written({ weekday: 'short' }),
  /** M */
  narrowWeekday: written({ weekday: 'narrow' }),
};
const TIME = written({ hour: 'numeric', minute: '2-digit' });
const NUMBER = new Intl.NumberFormat(undefined, { maximumFractionDigits: 4 });

type DateStyle = keyof typeof DATE_STYLES;

/** An instant as the API sends it, or as `core` counts it. */
type Moment = string | Seconds;

const secondsOf = (at: Moment) => (typeof at === 'string' ? toSeconds(at) : at);

/** Keeps a line from breaking inside these words. */
export const unbroken = (words: string) => words.replaceAll(' ', '\u00A0');

export const showDate = (date: IsoDate, style: DateStyle = 'full') =>
  DATE_STYLES[style].format(new Date(date));

const A_SUNDAY = '2026-03-01';

/** 0 is Sunday. */
export const showWeekday = (weekday: number, style: DateStyle = 'weekday') =>
  showDate(addDays(A_SUNDAY, weekday), style);

export function showPeriod({ from, to }: Period) {
  if (from === to) return showDate(to);
  return `${showDate(from, from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'full')} – ${showDate(to)}`;
}

/** From `HH:mm`. A line never breaks before its AM or PM. */
export const showTimeOfDay = (time: string) =>
  unbroken(TIME.format(new Date(`2000-01-01T${time}:00Z`)));

export const showTimeAt = (at: Moment, zone: string) =>
  showTimeOfDay(localTime(secondsOf(at), zone));

export const showDateAt = (at: Moment, zone: string, style?: DateStyle) =>
  showDate(localDate(secondsOf(at), zone), style);

/** Mar 2, 9:00 AM */
export const showMoment = (at: Moment, zone: string) =>
  `${showDateAt(at, zone, 'short')}, ${showTimeAt(at, zone)}`;

/** A broken rule says "2026-03-02" and "at 17:00 on 2026-03-02", since it knows no locale. */
export const showRefusal = (message: string) =>
  message
    .replace(/\b([01]\d|2[0-3]):[0-5]\d(?= on \d{4}-)/g, (time) => showTimeOfDay(time))
    .replace(/\b\d{4}-\d\d-\d\d\b/g, (date) =>
      dateField.safeParse(date).success ? showDate(date) : date,
    );

/** 8 h 30 min */
export function showDuration(seconds: number) {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  if (hours === 0) return `${showNumber(minutes)} min`;
  return minutes === 0 ? showHours(hours) : `${showHours(hours)} ${showNumber(minutes)} min`;
}

export const showNumber = (value: number) => NUMBER.format(value);

/** 1 day, 3 days */
export const showCount = (count: number, noun: string) =>
  `${showNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** 8.5 h */
export const showHours = (hours: number) => `${showNumber(hours)} h`;

/** An Arabic or Hebrew amount begins with a mark that would turn the words around it back to front. */
const fenced = (text: string) => (text.startsWith('\u200f') ? `\u200e\u2067${text}\u2069` : text);

/** Never rounds: pay has 2 decimals in every currency, and a rate can have 4. */
export const showMoney = (amount: number, currency: string) =>
  fenced(
    amount.toLocaleString(undefined, { style: 'currency', currency, maximumFractionDigits: 4 }),
  );
