import {
  addDays,
  countDays,
  LIMITS,
  monthAround,
  weekAround,
  type IsoDate,
  type Period,
} from '@tallyshift/core';

/** Whose time, and when. Without a person it is everyone's. */
export type TimeSelection = Pick<Period, 'from' | 'to'> & { staffId?: string };

export interface PeriodChoice extends Period {
  unit: 'week' | 'month' | 'custom';
}

export const periodAround = (
  unit: 'week' | 'month',
  date: IsoDate,
  weekStart: number,
): PeriodChoice => ({
  unit,
  ...(unit === 'week' ? weekAround(date, weekStart) : monthAround(date)),
});

export const covers = ({ from, to }: Period, date: IsoDate) => from <= date && date <= to;

/** The period just before or after this one, unless that leaves the calendar. */
export function neighbourOf(period: PeriodChoice, direction: 1 | -1): PeriodChoice | undefined {
  const { unit, from, to } = period;
  const days = direction * countDays(period);
  const next =
    unit === 'month'
      ? monthAround(addDays(direction > 0 ? to : from, direction))
      : { from: addDays(from, days), to: addDays(to, days) };
  return next.from >= LIMITS.firstDate && next.to <= LIMITS.lastDate
    ? { unit, ...next }
    : undefined;
}
