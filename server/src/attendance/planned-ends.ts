import {
  addDays,
  shiftEndingAfter,
  toInstant,
  toSeconds,
  type Company,
  type TimeEntry,
} from '@tallyshift/core';
import type { Db } from '../database/connect';
import { cellsAt } from '../schedule/cells';
import { readShifts } from './queries';

/** When the shift that each of these open entries was for was planned to end, by entry id. */
export async function readPlannedEnds(db: Db, company: Company, open: TimeEntry[]) {
  const around = open.flatMap(({ staffId, workDate }) =>
    [-1, 0, 1].map((days) => ({ staffId, date: addDays(workDate, days) })),
  );
  const shiftsOf = await readShifts(db, company, { companyId: company.id }, cellsAt(around));
  return new Map(
    open.map((entry) => {
      const shift = shiftEndingAfter(toSeconds(entry.start), shiftsOf(entry.staffId));
      return [entry.id, shift && toInstant(shift.end)];
    }),
  );
}
