import type { IsoDate } from '../calendar/dates';
import { HOUR, type Seconds } from '../calendar/instants';
import type { ExactPay } from '../reports/money';

/** For this long an open entry is running. After that it is a missing clock-out. */
export const RUNNING_LIMIT = 16 * HOUR;

export interface Break {
  start: Seconds;
  end: Seconds;
  paid: boolean;
}

/** The part of an entry that people type, and that its history keeps. */
export interface EntryTimes {
  start: Seconds;
  end: Seconds | null;
  breaks: Break[];
}

/** How a tap came in. `added` is a missed tap that a manager put in the log. */
export const TAP_VIAS = ['nfc', 'qr', 'added'] as const;

export interface TapMark {
  id: string;
  via: (typeof TAP_VIAS)[number];
}

export interface Entry extends EntryTimes {
  id: string;
  staffId: string;
  source: 'nfc' | 'manual';
  editedBy: string | null;
  editReason: string | null;
  startTap: TapMark | null;
  endTap: TapMark | null;
}

/** An entry with the figures that are stored beside it, and that reports add up. */
export interface CountedEntry extends Entry {
  workDate: IsoDate;
  workedSeconds: number;
  overtimeSeconds: number;
  unpaidBreakSeconds: number;
  pay: ExactPay;
  /** Marks the entry that stands for an implausibly long workday in Needs review. */
  overlong: boolean;
}

export const typedEntry = (
  id: string,
  staffId: string,
  { start, end, breaks }: EntryTimes,
): Entry => ({
  id,
  staffId,
  start,
  end,
  breaks,
  source: 'manual',
  editedBy: null,
  editReason: null,
  startTap: null,
  endTap: null,
});

export const isCorrected = (entry: Entry): boolean =>
  entry.source === 'manual' || entry.editedBy !== null;

export const isMissingClockOut = (entry: Omit<EntryTimes, 'breaks'>, now: Seconds): boolean =>
  entry.end === null && now - entry.start > RUNNING_LIMIT;

export const isRunning = (entry: EntryTimes, at: Seconds): boolean =>
  entry.end === null && entry.start <= at && !isMissingClockOut(entry, at);

/** An open entry takes up only its first second. */
const takenUntil = (entry: EntryTimes): Seconds => entry.end ?? entry.start + 1;

export const overlap = (a: EntryTimes, b: EntryTimes): boolean =>
  a.start < takenUntil(b) && b.start < takenUntil(a);

export const byStart = (a: { start: Seconds }, b: { start: Seconds }): number => a.start - b.start;

/** Ends an open entry. A break that was typed ahead counts only as far as the entry goes. */
export const closeAt = <Open extends EntryTimes>(entry: Open, end: Seconds) => ({
  ...entry,
  end,
  breaks: entry.breaks
    .filter((pause) => pause.start < end)
    .map((pause) => ({ ...pause, end: Math.min(pause.end, end) })),
});

export const unpaidSeconds = ({ breaks }: EntryTimes): number =>
  breaks.reduce((sum, pause) => (pause.paid ? sum : sum + pause.end - pause.start), 0);

export const workedSeconds = (entry: EntryTimes): number =>
  entry.end === null ? 0 : entry.end - entry.start - unpaidSeconds(entry);

/** What a running entry would count if it ended now. */
export const runningSeconds = (entry: EntryTimes, now: Seconds): number =>
  isRunning(entry, now) ? workedSeconds(closeAt(entry, now)) : 0;

export const tapIdsOf = ({ startTap, endTap }: Entry): string[] =>
  [startTap, endTap].flatMap((tap) => (tap ? [tap.id] : []));
