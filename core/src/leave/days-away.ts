import { covers, type IsoDate, type Period } from '../calendar/dates';
import { groupBy, groupByPerson } from '../collections';
import { found } from '../refusal';
import type { OffType } from '../schedule/type-api';
import type { Cell } from '../schedule/cell';
import type { ScheduleTypes } from '../schedule/types';
import type { Person } from '../team/person';
import type { DayAway, LeaveBalance, LeavePreview, LeaveRequest } from './api';
import { countedDates, type Absentee } from './requests';

export const yearOf = (date: IsoDate) => Number(date.slice(0, 4));

export const yearPeriod = (year: number): Period => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

/** The days off among these cells, and the days that these pending requests ask for. */
export function daysAway(
  period: Period,
  cells: Cell[],
  pending: LeaveRequest[],
  today: IsoDate,
): DayAway[] {
  return [
    ...cells.flatMap(({ staffId, date, offTypeId, leaveRequestId }): DayAway[] =>
      offTypeId
        ? [
            {
              staffId,
              date,
              offTypeId,
              requestId: leaveRequestId,
              state: date <= today ? 'taken' : 'planned',
            },
          ]
        : [],
    ),
    ...pending.flatMap(({ id, staffId, offTypeId, dates }) =>
      dates.map((date): DayAway => ({ staffId, date, offTypeId, requestId: id, state: 'pending' })),
    ),
  ].filter(({ date }) => covers(period, date));
}

/** An unpaid day that was set in the grid is a rest day of the rota, unless its type is counted. */
export const isLeave = (day: Pick<DayAway, 'requestId'>, type: OffType) =>
  day.requestId !== null || type.paid || type.yearlyDays !== null;

/** `days` are everyone's days away in the span, or none for a viewer who may not know them. */
export function previewOf(
  span: Period,
  absentee: Absentee,
  types: ScheduleTypes,
  days: DayAway[],
  people: Map<string, Person>,
): LeavePreview {
  const dates = countedDates(span, absentee);
  const others = days.filter(
    (day) =>
      day.staffId !== absentee.person.id &&
      dates.includes(day.date) &&
      isLeave(day, found(types.off.get(day.offTypeId))),
  );
  return {
    dates,
    shifts: absentee.cells.flatMap(({ date, shiftTypeId }) =>
      shiftTypeId && dates.includes(date)
        ? { date, name: found(types.shift.get(shiftTypeId)).name }
        : [],
    ),
    away: [...groupByPerson(others)].map(([staffId, own]) => ({
      staffId,
      name: found(people.get(staffId)).name,
      days: own.length,
      pending: own.every((day) => day.state === 'pending'),
    })),
  };
}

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
