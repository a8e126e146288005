import {
  addDays,
  buildPlannedReport,
  fillShifts,
  found,
  isLeave,
  isShiftOver,
  presenceOf,
  shiftEndingAfter,
  shiftPlanner,
  timeScope,
  toInstant,
  workedSeconds,
  type attendanceEndpoints,
  type Entry,
  type PlannedShift,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import type { Handlers } from './handlers';
import { awayIn } from './leave';
import { byName, scoped, type Filter } from './lists';
import { all, todayIn, type Books } from './memory';
import { cellsOf } from './schedule';
import { applyUpdate, sheetOf } from './timesheets';

const shiftsOf = (books: Books, filter: Filter) =>
  shiftPlanner(
    books.types.shift,
    books.company,
  )(books.company.modules.schedule ? cellsOf(books, filter) : []);

export function plannedEndOf(books: Books, { staffId, start, end }: Entry) {
  const shift = end ? undefined : shiftEndingAfter(start, shiftsOf(books, { staffId }));
  return shift && toInstant(shift.end);
}

const lengthOf = (shifts: PlannedShift[]) =>
  shifts.reduce((sum, shift) => sum + workedSeconds(shift), 0);

export const attendanceHandlers: Handlers<typeof attendanceEndpoints> = {
  getToday({ books, now }) {
    const date = todayIn(books, now);
    const team = all(books.people).filter((person) => person.archivedAt === null);
    const people = team.sort(byName).flatMap(({ id: staffId, name }) => {
      const shifts = shiftsOf(books, { staffId, from: addDays(date, -1), to: date });
      const onLeave = awayIn(books, { staffId, from: date, to: date }, now).some(
        (day) => day.state !== 'pending' && isLeave(day, found(books.types.off.get(day.offTypeId))),
      );
      const { entries } = sheetOf(books, staffId);
      return (
        presenceOf({ staffId, name, shifts, entries, onLeave }, books.company.timeZone, now) ?? []
      );
    });
    return { date, people };
  },

  getPlanned({ books, caller, query, now }) {
    const only = scoped(books, caller, query, timeScope).staffId;
    const people = all(books.people).filter(({ id }) => !only || id === only);
    return buildPlannedReport(
      people.sort(byName).flatMap(({ id: staffId, name }) => {
        const shifts = shiftsOf(books, { ...query, staffId });
        const { entries } = sheetOf(books, staffId);
        const over = shifts.filter((shift) => isShiftOver(shift, entries, now));
        return shifts.length > 0
          ? { staffId, name, seconds: lengthOf(shifts), dueSeconds: lengthOf(over) }
          : [];
      }),
    );
  },

  fillFromSchedule({ books, caller, body, now }) {
    const shifts = shiftsOf(books, body).filter((shift) => !body.skip.includes(shift.date));
    const { items, update } = fillShifts(
      sheetOf(books, body.staffId),
      shifts,
      { byId: caller.person.id, at: now },
      randomUUID,
    );
    if (!body.dryRun) applyUpdate(books, update);
    return { items };
  },
};
