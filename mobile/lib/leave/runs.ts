import { addDays, type IsoDate, type Period } from '@tallyshift/core';

/** Joins the dates that follow one another into periods, oldest first. */
export function runsOf(dates: IsoDate[]): Period[] {
  const runs: Period[] = [];
  for (const date of [...dates].sort()) {
    const last = runs.at(-1);
    if (last && addDays(last.to, 1) === date) last.to = date;
    else runs.push({ from: date, to: date });
  }
  return runs;
}
