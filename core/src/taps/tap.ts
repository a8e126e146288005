import type { Seconds } from '../calendar/instants';
import type { TapMark } from '../time/entry';
import type { TapAnswer, TapReason } from './api';

const LATE_AFTER = 120;

export interface Tap extends TapMark {
  seenAt: Seconds;
  arrivedAt: Seconds;
}

/** What a tap did when it arrived. A resend gets this again, whatever has happened since. */
export interface TapOutcome {
  result: TapAnswer['result'];
  reason: TapReason | null;
  entryId: string | null;
  entrySeconds: number | null;
}

/** A manager's added tap waited nowhere, so it is never late. */
export const isLate = (tap: Omit<Tap, 'id'>): boolean =>
  tap.via !== 'added' && tap.arrivedAt - tap.seenAt > LATE_AFTER;

export const uncounted = (result: 'ignored' | 'refused', reason: TapReason): TapOutcome => ({
  result,
  reason,
  entryId: null,
  entrySeconds: null,
});

const MESSAGES = {
  started: 'Started',
  ended: 'Ended',
  ignored: 'Already recorded',
  refused: 'Tap again',
};

export const answerTap = (
  { result, reason, entryId, entrySeconds }: TapOutcome,
  name?: string | null,
): TapAnswer => ({
  result,
  reason: reason ?? undefined,
  message: reason === 'needs_review' ? 'Saved for review' : MESSAGES[result],
  name: result === 'refused' ? undefined : (name ?? undefined),
  entryId: entryId ?? undefined,
  entrySeconds: entrySeconds ?? undefined,
});
