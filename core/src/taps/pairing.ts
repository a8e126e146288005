import { MINUTE, wholeMinute, type Seconds } from '../calendar/instants';
import { closeAt, isRunning, type Entry, type TapMark } from '../time/entry';
import type { Timesheet } from '../time/timesheet';
import type { TapReason } from './api';
import type { Tap } from './tap';

export const REPEAT_WINDOW = MINUTE;

/** A tap in a person's log that was not refused. */
export interface LoggedTap extends TapMark {
  seenAt: Seconds;
  reason: TapReason | null;
  /** It counted, for an entry that someone has typed, edited or deleted. */
  spent: boolean;
}

/** A repeat may count after all, once an earlier tap turns the one before it into the repeat. */
const mayPair = (tap: LoggedTap) =>
  !tap.spent && (tap.reason === null || tap.reason === 'too_soon');

/**
 * The person's entries as they would be had the tap come in its turn: every later tap is taken
 * back, and all are played again in time order. The tap itself is taken to count.
 */
export function pairAfresh(
  sheet: Timesheet,
  log: LoggedTap[],
  tap: Tap,
  newId: () => string,
): Entry[] {
  const later = log
    .filter((logged) => logged.seenAt > tap.seenAt)
    .sort((a, b) => a.seenAt - b.seenAt || Number(b.spent) - Number(a.spent));
  const takenBack = new Set(later.filter(mayPair).map((logged) => logged.id));
  const isTakenBack = (mark: TapMark | null) => mark !== null && takenBack.has(mark.id);

  const entries: Entry[] = sheet.entries
    .filter((entry) => !isTakenBack(entry.startTap))
    .map((entry) => (isTakenBack(entry.endTap) ? { ...entry, end: null, endTap: null } : entry));
  const firstFresh = entries.length;

  let current = entries.findLast((entry) => isRunning(entry, tap.seenAt));
  let lastCounted = tap.seenAt;
  const toggle = ({ id, via, seenAt }: Omit<Tap, 'arrivedAt'>) => {
    if (current && isRunning(current, seenAt)) {
      entries[entries.lastIndexOf(current)] = {
        ...closeAt(current, wholeMinute(seenAt)),
        endTap: { id, via },
      };
      current = undefined;
    } else {
      current = {
        id: newId(),
        staffId: sheet.staffId,
        start: wholeMinute(seenAt),
        end: null,
        breaks: [],
        source: 'nfc',
        editedBy: null,
        editReason: null,
        startTap: { id, via },
        endTap: null,
      };
      entries.push(current);
    }
    lastCounted = seenAt;
  };

  toggle(tap);
  for (const logged of later) {
    if (logged.spent) lastCounted = logged.seenAt;
    else if (mayPair(logged) && logged.seenAt - lastCounted > REPEAT_WINDOW) toggle(logged);
  }

  // An entry keeps its id, and so its history, as long as the tap that began it is one of its ends.
  const idByStartTap = new Map(sheet.entries.map((entry) => [entry.startTap?.id, entry.id]));
  const formerId = (mark: TapMark | null) => (mark ? idByStartTap.get(mark.id) : undefined);
  return entries.map((entry, index) =>
    index < firstFresh
      ? entry
      : { ...entry, id: formerId(entry.startTap) ?? formerId(entry.endTap) ?? entry.id },
  );
}
