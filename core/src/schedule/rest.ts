import { addDays, countDays, type IsoDate, type Period } from '../calendar/dates';
import { HOUR } from '../calendar/instants';
import type { PlannedShift } from './planned';

const LEAST_REST_SECONDS = 11 * HOUR;
export const MOST_DAYS_IN_A_ROW = 6;

/** Its period covers the shifts involved. `since` is the date of the first that is too much. */
export type RestWarning = Period & { since: IsoDate } & (
    { kind: 'short_rest'; restSeconds: number } | { kind: 'long_run' }
  );

/** Where one person's shifts, in date order, leave too little rest. Overlap is a rest below zero. */
export function restWarnings(shifts: Pick<PlannedShift, 'date' | 'start' | 'end'>[]) {
  const warnings: RestWarning[] = [];
  const runs: Period[] = [];
  shifts.forEach(({ date, start }, index) => {
    const before = shifts[index - 1];
    if (before && start - before.end < LEAST_REST_SECONDS) {
      const restSeconds = start - before.end;
      warnings.push({ kind: 'short_rest', from: before.date, since: date, to: date, restSeconds });
    }
    const run = runs.at(-1);
    if (run?.to === addDays(date, -1)) run.to = date;
    else runs.push({ from: date, to: date });
  });
  for (const run of runs) {
    if (countDays(run) > MOST_DAYS_IN_A_ROW)
      warnings.push({ kind: 'long_run', ...run, since: addDays(run.from, MOST_DAYS_IN_A_ROW) });
  }
  return warnings;
}
