import type { IsoDate } from '../calendar/dates';
import { Refusal } from '../refusal';

export interface Lock {
  lockedThrough: IsoDate | null;
}

export const isLocked = ({ lockedThrough }: Lock, date: IsoDate) =>
  lockedThrough !== null && date <= lockedThrough;

export const lockRefusal = ({ lockedThrough }: Lock, field?: string) =>
  new Refusal('locked', {
    field,
    message: `Everything up to ${lockedThrough} is locked. The owner can move the lock back.`,
  });

export function checkUnlocked(lock: Lock, date: IsoDate, field?: string) {
  if (isLocked(lock, date)) throw lockRefusal(lock, field);
}
