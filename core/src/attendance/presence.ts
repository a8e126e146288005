import { MINUTE, toInstant, wholeMinute, type Seconds } from '../calendar/instants';
import { localDate } from '../calendar/zones';
import type { PlannedShift } from '../schedule/planned';
import { isRunning, overlap, RUNNING_LIMIT, type Entry } from '../time/entry';
import type { Presence } from './api';

/** One person's shifts and entries from yesterday on, each by start. */
export interface PersonDay {
  staffId: string;
  name: string;
  shifts: PlannedShift[];
  entries: Entry[];
  onLeave: boolean;
}

/** A queue at the door, or a coat to hang up, makes nobody late. */
const GRACE = 5 * MINUTE;

const lateBy = ({ start }: PlannedShift, arrival: Seconds) =>
  arrival - start > GRACE ? arrival - start : 0;

/** Null for someone who neither works nor is on leave today. */
export function presenceOf(
  { staffId, name, shifts, entries, onLeave }: PersonDay,
  zone: string,
  now: Seconds,
): Presence | null {
  const today = localDate(now, zone);
  const begun = entries.filter((entry) => entry.start <= now);
  const soFar = (entry: Entry) => (isRunning(entry, now) ? { ...entry, end: now + 1 } : entry);
  // Someone who clocked in early and never out has an entry that does not reach into their shift.
  const arrivalFor = (shift: PlannedShift) =>
    begun.find(
      (entry) =>
        overlap(soFar(entry), shift) ||
        (entry.end === null && shiftEndingAfter(entry.start, shifts) === shift),
    );

  function show(status: Presence['status'], shift?: PlannedShift, entry?: Entry): Presence {
    const arrival = status === 'late' ? wholeMinute(now) : shift && arrivalFor(shift)?.start;
    const at = status === 'in' ? entry?.start : entry?.end;
    return {
      staffId,
      name,
      status,
      at: at ? toInstant(at) : null,
      entryId: entry?.id ?? null,
      shift: shift
        ? { name: shift.name, start: toInstant(shift.start), end: toInstant(shift.end) }
        : null,
      lateSeconds: shift && arrival ? lateBy(shift, arrival) : 0,
    };
  }

  const todays = shifts.filter(
    (shift) => shift.date <= today && localDate(shift.end - 1, zone) >= today,
  );
  const unfinished = todays.find((shift) => shift.end > now);
  const current = begun.find((entry) => (soFar(entry).end ?? 0) > now);
  if (current)
    return show(
      'in',
      todays.find((shift) => overlap(soFar(current), shift)) ?? unfinished,
      current,
    );
  if (unfinished && !arrivalFor(unfinished))
    return show(lateBy(unfinished, wholeMinute(now)) > 0 ? 'late' : 'due', unfinished);

  const shift = unfinished ?? todays.at(-1);
  const last =
    begun.findLast((entry) => localDate((entry.end ?? entry.start + 1) - 1, zone) === today) ??
    (shift && arrivalFor(shift));
  if (last) return show('left', shift, last);
  if (onLeave) return show('leave');
  return shift ? show('absent', shift) : null;
}

/** The shift that an entry from this start was most likely for: the first to end while it could run. */
export const shiftEndingAfter = (start: Seconds, shifts: PlannedShift[]) =>
  shifts.find((shift) => shift.end > start && shift.end - start <= RUNNING_LIMIT);
