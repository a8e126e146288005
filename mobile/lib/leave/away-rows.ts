import {
  groupBy,
  groupByPerson,
  indexById,
  isLeave,
  type DayAway,
  type LeaveBalance,
  type Period,
  type Staff,
} from '@tallyshift/core';
import type { ShownOff } from '../schedule/type-looks';
import { runsOf } from './runs';

/** Days in a row, of one type and state. */
export interface Absence extends Period {
  type: ShownOff;
  state: DayAway['state'];
  /** An unpaid day off of the rota, which is drawn more quietly than leave. */
  rest: boolean;
}

export type TypedBalance = LeaveBalance & { type: ShownOff };

export interface AwayRow {
  person: Staff;
  absences: Absence[];
  balances: TypedBalance[];
}

/** In the order of the types. */
export const withTypes = (balances: LeaveBalance[], types: ShownOff[]): TypedBalance[] =>
  types.flatMap((type) =>
    balances
      .filter(({ offTypeId }) => offTypeId === type.id)
      .map((balance) => ({ ...balance, type })),
  );

function absencesOf(days: DayAway[], types: Map<string, ShownOff>): Absence[] {
  const alike = groupBy(days, ({ offTypeId, state, requestId }) =>
    [offTypeId, state, requestId].join(),
  );
  return [...alike.values()]
    .flatMap((group) => {
      const [day] = group;
      const type = day && types.get(day.offTypeId);
      if (!type) return [];
      const look = { type, state: day.state, rest: !isLeave(day, type) };
      return runsOf(group.map(({ date }) => date)).map((run) => ({ ...run, ...look }));
    })
    .sort((a, b) => (a.from < b.from ? -1 : 1));
}

export const hasLeave = (row: AwayRow) => row.absences.some(({ rest }) => !rest);

/** Those with leave come first. An archived person has a row only in a year in which they had days off. */
export function awayRows(
  people: Staff[],
  types: ShownOff[],
  days: DayAway[],
  balances: LeaveBalance[],
): AwayRow[] {
  const [daysOf, balancesOf, typesById] = [
    groupByPerson(days),
    groupByPerson(balances),
    indexById(types),
  ];
  const rows = people
    .filter(({ id, status }) => status !== 'archived' || balancesOf.has(id))
    .map((person) => ({
      person,
      absences: absencesOf(daysOf.get(person.id) ?? [], typesById),
      balances: withTypes(balancesOf.get(person.id) ?? [], types).filter(
        ({ allowance, taken, planned }) => allowance !== null || taken + planned > 0,
      ),
    }));
  return [...rows.filter(hasLeave), ...rows.filter((row) => !hasLeave(row))];
}

/** Everyone's days together, for each type that has any. */
export const talliesByType = (types: ShownOff[], balances: LeaveBalance[]) =>
  types
    .map((type) => {
      const own = balances.filter(({ offTypeId }) => offTypeId === type.id);
      const sum = (state: DayAway['state']) =>
        own.reduce((days, balance) => days + balance[state], 0);
      return { type, taken: sum('taken'), planned: sum('planned'), pending: sum('pending') };
    })
    .filter(({ taken, planned, pending }) => taken + planned + pending > 0);

export type TypeTally = ReturnType<typeof talliesByType>[number];
