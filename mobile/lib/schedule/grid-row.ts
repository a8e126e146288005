import {
  covers,
  emptyCell,
  MOST_DAYS_IN_A_ROW,
  toHours,
  workedSeconds,
  type IsoDate,
  type Period,
  type PlannedShift,
  type RestWarning,
} from '@tallyshift/core';
import { showDate, showDuration } from '../display';
import { typeAt, typeShown, type ByDate, type Rows, type Unsaved } from './draft';
import { typeOf, type GridMonth } from './grid-month';

/** A person's shifts in and around the month, as the draft has them. */
export function shiftsInRow(grid: GridMonth, staffId: string, changes?: ByDate<Unsaved>) {
  return grid.planShifts(
    grid.datesRead.flatMap((date) => {
      const type = typeOf(grid, typeShown(grid.saved[staffId]?.[date], changes?.[date]));
      return type?.kind === 'shift'
        ? { ...emptyCell({ staffId, date }), shiftTypeId: type.id }
        : [];
    }),
  );
}

export const hoursWithin = (period: Period, shifts: PlannedShift[]) =>
  toHours(
    shifts
      .filter(({ date }) => covers(period, date))
      .reduce((sum, shift) => sum + workedSeconds(shift), 0),
  );

export const countOnShift = (grid: GridMonth, changes: Rows<Unsaved>, date: IsoDate) =>
  grid.people.filter(
    ({ id }) => typeOf(grid, typeAt(grid.saved, changes, { staffId: id, date }))?.kind === 'shift',
  ).length;

function showWarning(warning: RestWarning, date: IsoDate) {
  if (warning.kind === 'long_run') return `More than ${MOST_DAYS_IN_A_ROW} days in a row`;
  const [side, otherDate] = date === warning.to ? ['after', warning.from] : ['before', warning.to];
  const other = `the shift of ${showDate(otherDate, 'short')}`;
  if (warning.restSeconds < 0) return `Overlaps ${other}`;
  if (warning.restSeconds === 0) return `No rest ${side} ${other}`;
  return `Only ${showDuration(warning.restSeconds)} of rest ${side} ${other}`;
}

/** The warnings that mark a day. One that falls due next month marks the last day of this one. */
export const warningsOn = (warnings: RestWarning[], month: Period, date: IsoDate) =>
  warnings
    .filter(({ from, since, to }) => (date === month.to ? from : since) <= date && date <= to)
    .map((warning) => showWarning(warning, date));
