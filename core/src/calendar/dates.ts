import { DAY, toInstant, toSeconds, type Seconds } from './instants';

/** A calendar date, `YYYY-MM-DD`. These sort as text. */
export type IsoDate = string;

/** Both ends are included. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

// Spelling a date is slow, and a year's entries ask for the same few hundred again and again.
const spelledDays = new Map<number, IsoDate>();

export function utcDate(at: Seconds): IsoDate {
  const day = Math.floor(at / DAY);
  let date = spelledDays.get(day);
  if (!date) spelledDays.set(day, (date = toInstant(at).slice(0, 10)));
  return date;
}

export const addDays = (date: IsoDate, days: number): IsoDate =>
  utcDate(toSeconds(date) + days * DAY);

export const countDays = ({ from, to }: Period): number =>
  (toSeconds(to) - toSeconds(from)) / DAY + 1;

export const datesIn = (period: Period): IsoDate[] =>
  Array.from({ length: countDays(period) }, (_, index) => addDays(period.from, index));

export const covers = ({ from, to }: Period, date: IsoDate): boolean => from <= date && date <= to;

export const dayOfMonth = (date: IsoDate): number => Number(date.slice(8));

/** 0 is Sunday. */
export const weekdayOf = (date: IsoDate): number => new Date(date).getUTCDay();

export const isWeekend = (date: IsoDate): boolean => weekdayOf(date) % 6 === 0;

export function weekAround(date: IsoDate, weekStart: number): Period {
  const from = addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function monthAround(date: IsoDate): Period {
  const firstOf = (day: IsoDate) => `${day.slice(0, 8)}01`;
  const from = firstOf(date);
  return { from, to: addDays(firstOf(addDays(from, 31)), -1) };
}
