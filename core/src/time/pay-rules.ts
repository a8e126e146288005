import { termsOn, type Dated } from '../calendar/dated';
import { addDays, weekAround, type IsoDate } from '../calendar/dates';
import { HOUR, MINUTE } from '../calendar/instants';

export interface PayRules {
  weekStart: number;
  weeklyOvertimeHours: number | null;
  autoBreak: { afterHours: number; minutes: number } | null;
}

/** What counting time needs to know of a company. */
export interface CountingRules {
  timeZone: string;
  payRules: Dated<PayRules>[];
}

/** The week that a date lies in, by the week start in force on that date. */
export const payWeekOf = (payRules: Dated<PayRules>[], date: IsoDate) =>
  weekAround(date, termsOn(payRules, date).weekStart);

/** The date from which to count, so that the overtime of this date and all later ones is right. */
export function firstDateCounted(payRules: Dated<PayRules>[], date: IsoDate): IsoDate {
  if (payRules.every((rules) => rules.weeklyOvertimeHours === null)) return date;
  // Day by day, because a change of the week start cuts a week short.
  const before = addDays(date, -1);
  const sameWeek = payWeekOf(payRules, before).from === payWeekOf(payRules, date).from;
  return sameWeek ? firstDateCounted(payRules, before) : date;
}

/** What an entry of this length, with no break of its own, loses. Gaps in its stretch count as break. */
export function autoBreakSeconds(
  { autoBreak }: PayRules,
  lengthSeconds: number,
  gapSeconds = 0,
): number {
  if (!autoBreak) return 0;
  const beyond = lengthSeconds - Math.round(autoBreak.afterHours * HOUR);
  return Math.max(0, Math.min(autoBreak.minutes * MINUTE - gapSeconds, beyond));
}
