import { Refusal } from '../refusal';
import type { PlannedShift } from '../schedule/planned';
import { typeEntries, type Corrector } from '../time/corrections';
import { typedEntry, type Entry } from '../time/entry';
import { showTimes } from '../time/entry-times';
import type { Timesheet } from '../time/timesheet';
import type { FilledShift } from './api';

const REASON = 'Filled from the schedule';

/** Turns shifts into typed entries, and says of each that it leaves out why. */
export function fillShifts(
  sheet: Timesheet,
  shifts: PlannedShift[],
  corrector: Corrector,
  newId: () => string,
) {
  const entries: Entry[] = [];

  function take(shift: PlannedShift): string | null {
    if (shift.end > corrector.at) return 'This shift is not over yet.';
    if (sheet.entries.some((entry) => entry.workDate === shift.date))
      return 'This day already has an entry.';
    const entry = typedEntry(newId(), sheet.staffId, shift);
    try {
      typeEntries(sheet, [...entries, entry], corrector, REASON);
    } catch (error) {
      if (error instanceof Refusal) return error.message;
      throw error;
    }
    entries.push(entry);
    return null;
  }

  const items = shifts.map((shift): FilledShift => ({
    ...shift,
    ...showTimes(shift),
    problem: take(shift),
  }));
  return { items, update: typeEntries(sheet, entries, corrector, REASON) };
}
