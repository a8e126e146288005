import { covers, type IsoDate, type Period } from '../calendar/dates';
import type { Cell } from '../schedule/cell';
import type { OffType } from '../schedule/type-api';
import type { DayAway, LeaveRequest } from './api';

/** The days off among these cells, and the days that these pending requests ask for. */
export function daysAway(
  period: Period,
  cells: Cell[],
  pending: LeaveRequest[],
  today: IsoDate,
): DayAway[] {
  return [
    ...cells.flatMap(({ staffId, date, offTypeId, leaveRequestId }): DayAway[] =>
      offTypeId
        ? [
            {
              staffId,
              date,
              offTypeId,
              requestId: leaveRequestId,
              state: date <= today ? 'taken' : 'planned',
            },
          ]
        : [],
    ),
    ...pending.flatMap(({ id, staffId, offTypeId, dates }) =>
      dates.map((date): DayAway => ({ staffId, date, offTypeId, requestId: id, state: 'pending' })),
    ),
  ].filter(({ date }) => covers(period, date));
}

/** An unpaid day that was set in the grid is a rest day of the rota, unless its type is counted. */
export const isLeave = (day: Pick<DayAway, 'requestId'>, type: OffType) =>
  day.requestId !== null || type.paid || type.yearlyDays !== null;
