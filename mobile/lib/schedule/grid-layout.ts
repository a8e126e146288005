import { weekAround, type IsoDate } from '@tallyshift/core';
import { sizes } from '@/constants/theme';

export const ROW_HEIGHT = sizes.target;
export const HEAD_HEIGHT = 48;
export const FOOT_HEIGHT = 32;

/** Rows and columns that are mounted beyond each edge, so that scrolling shows no gap. */
export const SPARE = 4;

export interface Spot {
  row: number;
  column: number;
}

export interface Widths {
  nameWidth: number;
  dayWidth: number;
}

/** The columns that a row mounts, up to but not including `endColumn`. */
export interface Columns {
  firstColumn: number;
  endColumn: number;
  dayWidth: number;
}

export const clampTo = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

/** A phone shows a week beside the names, and a wide window as much of the month as fits. */
export function fitColumns(width: number, days: number, leastDayWidth: number): Widths {
  const nameWidth = clampTo(width - 7 * sizes.target, 82, 144);
  return { nameWidth, dayWidth: Math.max(leastDayWidth, (width - nameWidth) / days) };
}

/** Where the grid opens: on this week, or as much later as it takes to show today. */
export function openingColumn(dates: IsoDate[], today: IsoDate, weekStart: number, inView: number) {
  const thisWeek = dates.indexOf(weekAround(today, weekStart).from);
  return clampTo(
    Math.max(thisWeek, dates.indexOf(today) + 1 - Math.floor(inView)),
    0,
    dates.length - inView,
  );
}

/** The bounds of the slice to mount, when `first` is at the edge of a view this long. */
export const sliceInView = (first: number, viewLength: number, itemLength: number, spare: number) =>
  [Math.max(0, first - spare), first + Math.ceil(viewLength / itemLength) + spare] as const;

export const spotAt = (x: number, y: number, dayWidth: number): Spot => ({
  row: Math.floor(y / ROW_HEIGHT),
  column: Math.floor(x / dayWidth),
});
