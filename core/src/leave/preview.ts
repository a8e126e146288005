import type { Period } from '../calendar/dates';
import { groupByPerson } from '../collections';
import { found } from '../refusal';
import type { ScheduleTypes } from '../schedule/types';
import type { Person } from '../team/person';
import type { DayAway, LeavePreview } from './api';
import { isLeave } from './days-away';
import { countedDates, type Absentee } from './requests';

/** `days` are everyone's days away in the span, or none for a viewer who may not know them. */
export function previewOf(
  span: Period,
  absentee: Absentee,
  types: ScheduleTypes,
  days: DayAway[],
  people: Map<string, Person>,
): LeavePreview {
  const dates = countedDates(span, absentee);
  const others = days.filter(
    (day) =>
      day.staffId !== absentee.person.id &&
      dates.includes(day.date) &&
      isLeave(day, found(types.off.get(day.offTypeId))),
  );
  return {
    dates,
    shifts: absentee.cells.flatMap(({ date, shiftTypeId }) =>
      shiftTypeId && dates.includes(date)
        ? { date, name: found(types.shift.get(shiftTypeId)).name }
        : [],
    ),
    away: [...groupByPerson(others)].map(([staffId, own]) => ({
      staffId,
      name: found(people.get(staffId)).name,
      days: own.length,
      pending: own.every((day) => day.state === 'pending'),
    })),
  };
}
