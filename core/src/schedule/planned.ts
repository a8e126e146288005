import { termsOn } from '../calendar/dated';
import { addDays, type IsoDate } from '../calendar/dates';
import { MINUTE, type Seconds } from '../calendar/instants';
import { instantAt } from '../calendar/zones';
import { found } from '../refusal';
import type { EntryTimes } from '../time/entry';
import { autoBreakSeconds, type CountingRules } from '../time/pay-rules';
import type { ShiftType } from './type-api';
import type { Cell } from './cell';
import { endsNextDay } from './types';

/** A shift on a date, as the entry that working it would give. */
export interface PlannedShift extends EntryTimes {
  name: string;
  date: IsoDate;
  end: Seconds;
}

export function planShift(
  type: ShiftType,
  date: IsoDate,
  { timeZone, payRules }: CountingRules,
): PlannedShift {
  const times = termsOn(type.times, date);
  const start = instantAt(date, times.start, timeZone);
  // A short shift can vanish in the hour that the clocks skip.
  const end = Math.max(
    start,
    instantAt(addDays(date, Number(endsNextDay(times))), times.end, timeZone),
  );
  const pause =
    Math.min(times.unpaidBreakMin * MINUTE, end - start) ||
    autoBreakSeconds(termsOn(payRules, date), end - start);
  const midway = start + Math.floor((end - start - pause) / 2 / MINUTE) * MINUTE;
  const breaks = pause > 0 ? [{ start: midway, end: midway + pause, paid: false }] : [];
  return { name: type.name, date, start, end, breaks };
}

type ShiftPlanner = (cells: Cell[]) => PlannedShift[];

/** Gives the shifts among some cells. It remembers each, since zone look-ups are slow and people share shifts. */
export function shiftPlanner(types: Map<string, ShiftType>, rules: CountingRules): ShiftPlanner {
  const known = new Map<string, PlannedShift>();
  return (cells) =>
    cells.flatMap(({ date, shiftTypeId, offTypeId }) => {
      if (!shiftTypeId || offTypeId) return [];
      const shift =
        known.get(shiftTypeId + date) ?? planShift(found(types.get(shiftTypeId)), date, rules);
      known.set(shiftTypeId + date, shift);
      return shift;
    });
}
