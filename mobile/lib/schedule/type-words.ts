import { endsNextDay, termsOn, type IsoDate, type ShiftTimes } from '@tallyshift/core';
import { showTimeOfDay } from '../display';
import type { ShownType } from './type-looks';

/** 10:00 PM – 6:00 AM next day */
export const showShiftTimes = (times: Pick<ShiftTimes, 'start' | 'end'>) =>
  `${showTimeOfDay(times.start)} – ${showTimeOfDay(times.end)}${endsNextDay(times) ? ' next day' : ''}`;

/** The line under a type's name: a shift's times on that date, or whether a day off is paid. */
export function showTypeDetail(type: ShownType, date: IsoDate) {
  if (type.kind === 'shift') return showShiftTimes(termsOn(type.times, date));
  return type.paid ? 'Paid' : 'Unpaid';
}
