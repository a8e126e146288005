import type { IsoDate, Period } from '../calendar/dates';
import { groupBy } from '../collections';
import type { OffType } from '../schedule/type-api';
import type { Person } from '../team/person';
import type { DayAway, LeaveBalance } from './api';

export const yearOf = (date: IsoDate) => Number(date.slice(0, 4));

export const yearPeriod = (year: number): Period => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

export interface Allowance {
  staffId: string;
  offTypeId: string;
  days: number;
}

/** A number of one person's days, of one type and state. */
export type DayCount = Pick<DayAway, 'staffId' | 'offTypeId' | 'state'> & { count: number };

export const countEach = (days: DayAway[]): DayCount[] => days.map((day) => ({ ...day, count: 1 }));

/** `days` and `allowances` are those of one year. */
export function balancesOf(
  people: Person[],
  types: OffType[],
  days: DayCount[],
  allowances: Allowance[],
): LeaveBalance[] {
  const keyOf = (of: { staffId: string; offTypeId: string }) => of.staffId + of.offTypeId;
  const daysOf = groupBy(days, keyOf);
  const personalDays = new Map(allowances.map((allowance) => [keyOf(allowance), allowance.days]));
  return people.flatMap((person) =>
    types.flatMap((type) => {
      const pair = { staffId: person.id, offTypeId: type.id };
      const own = daysOf.get(keyOf(pair)) ?? [];
      const allowance = personalDays.get(keyOf(pair)) ?? type.yearlyDays;
      const granted = allowance !== null && person.archivedAt === null && !type.archived;
      if (own.length === 0 && !granted) return [];
      const count = (state: DayAway['state']) =>
        own.reduce((sum, some) => sum + (some.state === state ? some.count : 0), 0);
      const [taken, planned] = [count('taken'), count('planned')];
      const left = allowance === null ? null : allowance - taken - planned;
      return {
        ...pair,
        allowance,
        personal: personalDays.has(keyOf(pair)),
        taken,
        planned,
        pending: count('pending'),
        left,
      };
    }),
  );
}

/** What would be left of a year's allowance once these days are approved. Below 0 it is exceeded. */
export const leftAfter = (left: number, dates: IsoDate[], year: number) =>
  left - dates.filter((date) => yearOf(date) === year).length;
