import {
  addDays,
  countDays,
  covers,
  datesIn,
  weekAround,
  type CellPlace,
  type IsoDate,
  type Period,
} from '@tallyshift/core';
import { typeAt, type Assignment, type Rows, type Unsaved } from './draft';
import { canAssign, typeOf, type GridMonth } from './grid-month';

/** A type for each day in turn. Null empties its day, and undefined leaves it as it is. */
export type Cycle = (string | null | undefined)[];

/** Leave and paid days off belong to their dates. Copying or covering one would change someone's pay. */
const isAbsence = (grid: GridMonth, changes: Rows<Unsaved>, place: CellPlace) => {
  const type = typeOf(grid, typeAt(grid.saved, changes, place));
  const leave = grid.saved[place.staffId]?.[place.date]?.leaveRequestId !== undefined;
  return leave || (type?.kind === 'off' && type.paid);
};

/** What a person's row shows in a period, as a cycle to repeat. */
export const cycleIn = (
  grid: GridMonth,
  changes: Rows<Unsaved>,
  staffId: string,
  period: Period,
): Cycle =>
  datesIn(period)
    .map((date) => ({ staffId, date }))
    .map((place) =>
      isAbsence(grid, changes, place) ? undefined : typeAt(grid.saved, changes, place),
    );

/** What changes in the month when a cycle runs again and again through a period. */
export function repeatCycle(
  grid: GridMonth,
  changes: Rows<Unsaved>,
  staffId: string,
  cycle: Cycle,
  period: Period,
): Assignment[] {
  return datesIn(period).flatMap((date, index) => {
    const typeId = cycle[index % cycle.length];
    if (typeId === undefined || !covers(grid.month, date)) return [];
    const cell = { staffId, date, typeId };
    const alters = typeId !== typeAt(grid.saved, changes, cell);
    return alters && canAssign(grid, cell) && !isAbsence(grid, changes, cell) ? cell : [];
  });
}

/** Repeats a week up to a date. It spares saved days that have passed, and people with an empty week. */
export const copyWeek = (grid: GridMonth, changes: Rows<Unsaved>, week: Period, to: IsoDate) =>
  grid.people.flatMap(({ id }) => {
    const cycle = cycleIn(grid, changes, id, week);
    if (!cycle.some(Boolean)) return [];
    const cells = repeatCycle(grid, changes, id, cycle, { from: addDays(week.to, 1), to });
    return cells.filter(({ date }) => date >= grid.today || !grid.saved[id]?.[date]);
  });

/** The weeks that days of this month follow, from the last whole week before it. */
export function weeksToCopy(grid: GridMonth, changes: Rows<Unsaved>) {
  const { month, company, people } = grid;
  const { from } = weekAround(addDays(month.from, -7), company.weekStart);
  const length = Math.floor((countDays({ from, to: month.to }) - 1) / 7);
  return Array.from({ length }, (_, index) => {
    const week = weekAround(addDays(from, index * 7), company.weekStart);
    const typeIds = people.flatMap(({ id }) => cycleIn(grid, changes, id, week));
    return { ...week, shifts: typeIds.filter((id) => typeOf(grid, id)?.kind === 'shift').length };
  });
}

/** How many of these days make one round: the fewest that they repeat by, or all from the first filled. */
export function guessCycleLength(days: Cycle) {
  const first = days.findIndex(Boolean);
  if (first < 0) return Math.min(7, days.length);
  const planned = days.slice(first);
  const repeatsBy = (length: number) =>
    planned.slice(length).every((day, index) => {
      const before = planned[index];
      return day === undefined || before === undefined || day === before;
    });
  return planned.findIndex((_, index) => repeatsBy(index + 1)) + 1;
}
