import { changeDated } from '../calendar/dated';
import type { IsoDate } from '../calendar/dates';
import { DAY, MINUTE } from '../calendar/instants';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type {
  NewOffType,
  NewShiftType,
  OffType,
  OffTypeChange,
  ShiftTimes,
  ShiftType,
  ShiftTypeChange,
} from './type-api';

interface TypeOfKind {
  shift: ShiftType;
  off: OffType;
}

/** A company's types by id. */
export type ScheduleTypes = { [Kind in keyof TypeOfKind]: Map<string, TypeOfKind[Kind]> };

/** For a new type that may be a retry. A shift type and an off type never share an id. */
export function storedType<Kind extends keyof ScheduleTypes>(
  types: ScheduleTypes,
  kind: Kind,
  id: string,
) {
  if (types[kind === 'shift' ? 'off' : 'shift'].has(id)) throw new Refusal('id_in_use');
  return types[kind].get(id);
}

export const FIRST_OFF_TYPES: NewOffType[] = [
  { name: 'Vacation', paid: true, yearlyDays: null },
  { name: 'Sick leave', paid: true, yearlyDays: null },
  { name: 'Unpaid leave', paid: false, yearlyDays: null },
  { name: 'Day off', paid: false, yearlyDays: null },
];

export const endsNextDay = ({ start, end }: Pick<ShiftTimes, 'start' | 'end'>) => end <= start;

/** From start to end on the clock face, breaks included. */
export function shiftMinutes(times: Pick<ShiftTimes, 'start' | 'end'>): number {
  const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return minutesOf(times.end) - minutesOf(times.start) + (endsNextDay(times) ? DAY / MINUTE : 0);
}

function checkedTimes({ start, end, unpaidBreakMin }: ShiftTimes): ShiftTimes {
  if (unpaidBreakMin < shiftMinutes({ start, end })) return { start, end, unpaidBreakMin };
  throw new Refusal('invalid', {
    field: 'unpaidBreakMin',
    message: 'The break must be shorter than the shift.',
  });
}

export const newShiftType = (id: string, input: NewShiftType): ShiftType => ({
  ...input,
  id,
  archived: false,
  times: [{ from: LIMITS.firstDate, ...checkedTimes(input) }],
});

export function changeShiftType(
  type: ShiftType,
  change: ShiftTypeChange,
  today: IsoDate,
): ShiftType {
  const changed = { ...type, ...change };
  return { ...changed, times: changeDated(type.times, checkedTimes(changed), today, today) };
}

export const hasOtherTimes = (a: ShiftTimes, b: ShiftTimes) =>
  a.start !== b.start || a.end !== b.end || a.unpaidBreakMin !== b.unpaidBreakMin;

export const newOffType = (id: string, input: NewOffType): OffType => ({
  ...input,
  id,
  archived: false,
});

/** `usedOn` are the dates of the cells that have this type. */
export function changeOffType(
  type: OffType,
  change: OffTypeChange,
  usedOn: IsoDate[],
  today: IsoDate,
): OffType {
  const changed = { ...type, ...change };
  if (changed.paid !== type.paid && usedOn.some((date) => date <= today))
    throw new Refusal('paid_flag_fixed', { field: 'paid' });
  return changed;
}
