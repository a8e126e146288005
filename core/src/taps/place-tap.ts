import { wholeMinute, type Seconds } from '../calendar/instants';
import { found } from '../refusal';
import {
  isCorrected,
  isRunning,
  overlap,
  RUNNING_LIMIT,
  tapIdsOf,
  type Entry,
  type EntryTimes,
} from '../time/entry';
import {
  breaksLock,
  NO_UPDATE,
  replaceEntries,
  type Author,
  type SheetUpdate,
  type Timesheet,
} from '../time/timesheet';
import type { TapReason } from './api';
import { pairAfresh, REPEAT_WINDOW, type LoggedTap } from './pairing';
import { isLate, uncounted, type Tap, type TapOutcome } from './tap';

/** What is stored about one person around a tap. */
export interface TapScene {
  /** From `firstDateAffected` on, by start. */
  sheet: Timesheet;
  /** From `firstTapAffected` on. */
  log: LoggedTap[];
  /** For a late tap: the times, before and after, of the entries that people changed while it waited. */
  correctedMeanwhile: EntryTimes[];
}

export const firstTapAffected = (seenAt: Seconds): Seconds => seenAt - RUNNING_LIMIT;

interface Placement {
  outcome: TapOutcome;
  /** The tap closed a corrected entry, so it never pairs again. */
  spent: boolean;
  update: SheetUpdate;
}

const ignore = (reason: TapReason): Placement => ({
  outcome: uncounted('ignored', reason),
  spent: false,
  update: NO_UPDATE,
});

const within = (gap: number, limit: number) => gap >= 0 && gap <= limit;

function isRepeat({ sheet, log }: TapScene, { seenAt }: Tap): boolean {
  const paired = new Set(sheet.entries.flatMap(tapIdsOf));
  return log.some(
    (tap) => (tap.spent || paired.has(tap.id)) && within(seenAt - tap.seenAt, REPEAT_WINDOW),
  );
}

function meetsCorrection({ sheet, correctedMeanwhile }: TapScene, tap: Tap): boolean {
  const covers = (entry: Entry) =>
    entry.end !== null && entry.start <= tap.seenAt && tap.seenAt < entry.end;
  const isNear = ({ start, end }: EntryTimes) =>
    start - RUNNING_LIMIT <= tap.seenAt && tap.seenAt <= (end ?? start) + RUNNING_LIMIT;
  return (
    sheet.entries.some((entry) => isCorrected(entry) && covers(entry)) ||
    (isLate(tap) && correctedMeanwhile.some(isNear))
  );
}

const givesNoLength = ({ sheet }: TapScene, { seenAt }: Tap) =>
  sheet.entries.some(
    (entry) => isCorrected(entry) && isRunning(entry, seenAt) && wholeMinute(seenAt) <= entry.start,
  );

function clash(entry: EntryTimes, other: Entry): boolean {
  const bothOpen = entry.end === null && other.end === null;
  return (
    overlap(entry, other) ||
    (bothOpen && isCorrected(other) && within(other.start - entry.start, RUNNING_LIMIT))
  );
}

/** After a held clock-in, its clock-out would otherwise start a night that nobody worked. */
const followsHeldTap = ({ log }: TapScene, tap: Tap) =>
  isLate(tap) &&
  log.some(
    (held) => held.reason === 'needs_review' && within(tap.seenAt - held.seenAt, RUNNING_LIMIT),
  );

/**
 * Decides what a genuine tap does. The entries come out the same in whatever order taps arrive,
 * and a tap that would disturb a person's correction is held and changes nothing.
 */
export function placeTap(
  scene: TapScene,
  tap: Tap,
  author: Author,
  newId: () => string,
): Placement {
  const { sheet, log } = scene;
  if (isRepeat(scene, tap)) return ignore('too_soon');
  if (meetsCorrection(scene, tap)) return ignore('needs_review');
  // In time order this tap would have counted and the spent one been its repeat. Only one may count.
  if (log.some(({ spent, seenAt }) => spent && within(seenAt - tap.seenAt, REPEAT_WINDOW)))
    return ignore('too_soon');
  if (givesNoLength(scene, tap)) return ignore('no_length');

  const entries = pairAfresh(sheet, log, tap, newId);
  const own = found(entries.find((entry) => tapIdsOf(entry).includes(tap.id)));
  const length = own.end !== null && own.endTap?.id === tap.id ? own.end - own.start : null;
  const update = replaceEntries(sheet, entries, author);
  const clashes = update.history.some(
    ({ entryId, after }) =>
      after && entries.some((other) => other.id !== entryId && clash(after, other)),
  );
  if (clashes || breaksLock(sheet, update) || (length === null && followsHeldTap(scene, tap)))
    return ignore('needs_review');

  return {
    outcome: {
      result: length === null ? 'started' : 'ended',
      reason: null,
      entryId: own.id,
      entrySeconds: length,
    },
    spent: isCorrected(own),
    update,
  };
}
