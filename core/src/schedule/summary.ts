import { termsOn } from '../calendar/dated';
import { addDays, type IsoDate } from '../calendar/dates';
import { toHours } from '../calendar/instants';
import { found } from '../refusal';
import { centsToAmount, dayOffPay, toCents } from '../reports/money';
import type { Person } from '../team/person';
import { countEntries } from '../time/count-entries';
import { typedEntry } from '../time/entry';
import { firstDateCounted, type CountingRules } from '../time/pay-rules';
import type { PersonSummary } from './cell-api';
import { typeIdOf, type Cell } from './cell';
import { shiftPlanner } from './planned';
import type { ScheduleTypes } from './types';

/** A summary needs the cells from this date on, since earlier shifts bear on its overtime. */
export const firstCellAffecting = ({ payRules }: CountingRules, from: IsoDate): IsoDate =>
  addDays(firstDateCounted(payRules, addDays(from, -1)), -3);

/** Gives the function that sums up one person's cells from a date on, by the rules of worked time. */
export function summariser(types: ScheduleTypes, rules: CountingRules, from: IsoDate) {
  const plan = shiftPlanner(types.shift, rules);
  return (person: Pick<Person, 'id' | 'name' | 'terms'>, cells: Cell[]): PersonSummary => {
    const planned = plan(cells).map((shift) => typedEntry(shift.date, person.id, shift));
    // Each planned entry has its cell's date as its id.
    const shifts = countEntries(planned, person.terms, rules).filter((shift) => shift.id >= from);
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
      plannedHours: toHours(plannedSeconds),
      overtimeHours: toHours(shifts.reduce((sum, shift) => sum + shift.overtimeSeconds, 0)),
      pay: centsToAmount(toCents(pay)),
    };
  };
}
