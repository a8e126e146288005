import {
  addDays,
  countDays,
  LIMITS,
  monthAround,
  payWeekOf,
  type CountingRules,
  type IsoDate,
  type Lock,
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
  { payRules }: Pick<CountingRules, 'payRules'>,
): PeriodChoice => ({
  unit,
  ...(unit === 'week' ? payWeekOf(payRules, date) : monthAround(date)),
});

/** The period just before or after this one, unless that leaves the calendar. */
export function neighbourOf(
  period: PeriodChoice,
  direction: 1 | -1,
  company: Pick<CountingRules, 'payRules'>,
): PeriodChoice | undefined {
  const { unit, from, to } = period;
  const days = direction * countDays(period);
  const next =
    unit === 'custom'
      ? { unit, from: addDays(from, days), to: addDays(to, days) }
      : periodAround(unit, addDays(direction > 0 ? to : from, direction), company);
  return next.from >= LIMITS.firstDate && next.to <= LIMITS.lastDate ? next : undefined;
}

/** The period asked for, if it is over. Else last month, or last week where the lock ends a week. */
export function periodToClose(
  company: Pick<CountingRules, 'payRules'> & Lock,
  today: IsoDate,
  asked?: Period,
): PeriodChoice {
  const around = (date: IsoDate) =>
    (['month', 'week'] as const).map((unit) => ({ ...periodAround(unit, date, company), unit }));
  if (asked && asked.to < today) {
    const { from, to } = asked;
    return (
      around(to).find((whole) => whole.from === from && whole.to === to) ?? {
        unit: 'custom',
        from,
        to,
      }
    );
  }
  const lock = company.lockedThrough;
  const unit = (lock && around(lock).find(({ to }) => to === lock)?.unit) || 'month';
  return periodAround(unit, addDays(periodAround(unit, today, company).from, -1), company);
}
