import {
  countDays,
  datesIn,
  monthAround,
  weekAround,
  type IsoDate,
  type Period,
  type ReportDay,
} from '@tallyshift/core';

export type BarUnit = 'day' | 'week' | 'month';

export interface HourBar extends Period {
  workedHours: number;
  overtimeHours: number;
}

/** More bars than this are too thin to read on a phone. */
const MOST_BARS = 42;

export function barUnitFor(period: Period): BarUnit {
  const days = countDays(period);
  if (days <= MOST_BARS) return 'day';
  return days <= 26 * 7 ? 'week' : 'month';
}

const addHours = (a: number, b: number) => Math.round((a + b) * 100) / 100;

/** A bar for each day, week or month of the period, those without work too. */
export function hourBars(period: Period, days: ReportDay[], weekStart: number): HourBar[] {
  const barOf = {
    day: (date: IsoDate) => date,
    week: (date: IsoDate) => weekAround(date, weekStart).from,
    month: (date: IsoDate) => monthAround(date).from,
  }[barUnitFor(period)];
  const worked = new Map(days.map((day) => [day.date, day]));
  const bars = new Map<IsoDate, HourBar>();
  for (const date of datesIn(period)) {
    const bar = bars.get(barOf(date));
    const day = worked.get(date);
    bars.set(barOf(date), {
      from: bar?.from ?? date,
      to: date,
      workedHours: addHours(bar?.workedHours ?? 0, day?.workedHours ?? 0),
      overtimeHours: addHours(bar?.overtimeHours ?? 0, day?.overtimeHours ?? 0),
    });
  }
  return [...bars.values()];
}

/** A round number of hours at or above the tallest bar, whose half is round too. */
export function scaleTop(bars: HourBar[]): number {
  const tallest = Math.max(8, ...bars.map((bar) => bar.workedHours));
  const step = 2 * 10 ** Math.floor(Math.log10(tallest / 4));
  return Math.ceil(tallest / step) * step;
}
