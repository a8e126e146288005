import { addDays, covers, datesIn, weekAround, type IsoDate, type Period } from '@tallyshift/core';

/** A period's rows in a calendar. Null stands for a day outside it. */
export function calendarWeeks(period: Period, weekStart: number) {
  const weeks: (IsoDate | null)[][] = [];
  for (let day = weekAround(period.from, weekStart).from; day <= period.to; day = addDays(day, 7)) {
    const week = datesIn(weekAround(day, weekStart));
    weeks.push(week.map((date) => (covers(period, date) ? date : null)));
  }
  return weeks;
}
