import {
  addDays,
  datesIn,
  indexById,
  isLocked,
  LIMITS,
  MOST_DAYS_IN_A_ROW,
  shiftPlanner,
  type CellPlace,
  type CountingRules,
  type IsoDate,
  type Lock,
  type Period,
  type Staff,
} from '@tallyshift/core';
import { showDate } from '../display';
import type { Assignment, Rows, SavedCell } from './draft';
import { shortNames } from './short-names';
import type { ShownTypes } from './type-looks';

export type GridPerson = Pick<Staff, 'id' | 'name' | 'status'>;

const DAYS_READ_BEFORE = 14;

/** A month with the days around it that its warnings, and patterns that run into it, depend on. */
export function periodReadFor(month: Period): Period {
  const from = addDays(month.from, -DAYS_READ_BEFORE);
  const to = addDays(month.to, MOST_DAYS_IN_A_ROW);
  return {
    from: from < LIMITS.firstDate ? month.from : from,
    to: to > LIMITS.lastDate ? month.to : to,
  };
}

interface MonthFacts {
  month: Period;
  today: IsoDate;
  company: CountingRules & Lock & { weekStart: number };
  everyone: GridPerson[];
  types: ShownTypes;
  saved: Rows<SavedCell>;
}

/** All that the grid knows of a month, apart from the draft. */
export function gridMonth({ everyone, ...facts }: MonthFacts) {
  const { month, types, saved, company } = facts;
  const dates = datesIn(month);
  return {
    ...facts,
    dates,
    datesRead: datesIn(periodReadFor(month)),
    people: everyone.filter(
      ({ id, status }) => status !== 'archived' || dates.some((date) => saved[id]?.[date]),
    ),
    personById: indexById(everyone),
    shortNames: shortNames(everyone.map(({ name }) => name)),
    /** The types that can be assigned, shifts first. */
    offered: [...types.shifts, ...types.offs].filter((type) => !type.archived),
    planShifts: shiftPlanner(indexById(types.shifts), company),
  };
}

export type GridMonth = ReturnType<typeof gridMonth>;

/** Why a cell cannot be changed, if it cannot. */
export function whyFixed(grid: GridMonth, { staffId, date }: CellPlace) {
  const person = grid.personById.get(staffId);
  if (isLocked(grid.company, date)) return 'This day is locked. The owner can move the lock back.';
  if (grid.saved[staffId]?.[date]?.leaveRequestId)
    return 'This is approved leave. It stays until an approver revokes it.';
  if (person?.status === 'archived' && date > grid.today) return `${person.name} is archived.`;
  return undefined;
}

export const canAssign = (grid: GridMonth, cell: Assignment) =>
  !whyFixed(grid, cell) &&
  (cell.typeId === null || grid.types.byId.get(cell.typeId)?.archived === false);

export const typeOf = ({ types }: GridMonth, typeId: string | null | undefined) =>
  typeId ? types.byId.get(typeId) : undefined;

/** Ana, Tue, Mar 3 */
export const showPlace = (grid: GridMonth, { staffId, date }: CellPlace) =>
  `${grid.personById.get(staffId)?.name}, ${showDate(date, 'day')}`;
