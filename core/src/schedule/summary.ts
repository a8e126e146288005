import { termsOn } from '../calendar/dated';
import { addDays, type IsoDate } from '../calendar/dates';
import { toHours } from '../calendar/instants';
import { found } from '../refusal';
import { centsToAmount, dayOffPay, toCents } from '../reports/money';
import type { Person } from '../team/person';
import { countEntries } from '../time/count-entries';
import { typedEntry, type EntryTimes } from '../time/entry';
import type { PersonSummary } from './api';
import { typeIdOf, type Cell } from './cell';
import { plannedTimes, type ScheduleTypes } from './types';

/** A summary needs the cells from this date on, since earlier shifts bear on its overtime. */
export const firstCellAffecting = (from: IsoDate): IsoDate => addDays(from, -4);

/** Gives the function that sums up one person's cells from a date on, by the rules of worked time. */
export function summariser(types: ScheduleTypes, zone: string, from: IsoDate) {
  // Zone look-ups are slow, and many people share a shift.
  const known = new Map<string, EntryTimes>();
  function timesOf(typeId: string, date: IsoDate) {
    const times =
      known.get(typeId + date) ?? plannedTimes(found(types.shift.get(typeId)), date, zone);
    known.set(typeId + date, times);
    return times;
  }

  return (
    person: Pick<Person, 'id' | 'name' | 'terms'>,
    cells: Cell[],
  ): PersonSummary & { plannedSeconds: number } => {
    const planned = cells.flatMap(({ date, shiftTypeId, offTypeId }) =>
      shiftTypeId && !offTypeId ? typedEntry(date, person.id, timesOf(shiftTypeId, date)) : [],
    );
    // Each planned entry has its cell's date as its id.
    const shifts = countEntries(planned, person.terms, zone).filter((shift) => shift.id >= from);
    let pay = shifts.reduce((sum, shift) => sum + shift.pay, 0n);
    const counts: Record<string, number> = {};
    for (const cell of cells.filter(({ date }) => date >= from)) {
      const typeId = found(typeIdOf(cell));
      counts[typeId] = (counts[typeId] ?? 0) + 1;
      if (types.off.get(typeId)?.paid) pay += dayOffPay(termsOn(person.terms, cell.date));
    }
    const plannedSeconds = shifts.reduce((sum, shift) => sum + shift.workedSeconds, 0);
    return {
      staffId: person.id,
      name: person.name,
      counts,
      plannedSeconds,
      plannedHours: toHours(plannedSeconds),
      overtimeHours: toHours(shifts.reduce((sum, shift) => sum + shift.overtimeSeconds, 0)),
      pay: centsToAmount(toCents(pay)),
    };
  };
}
