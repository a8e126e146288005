import type { TapAnswer, TapReason } from '@tallyshift/core';
import { showDuration } from '../display';

/** What the recorder tells the person who tapped. */
export interface DoorNotice {
  kind: TapAnswer['result'] | 'saved';
  headline: string;
  detail?: string;
}

type Trouble = TapReason | 'not_stored';

const RENEW_KEY = 'Open My Time with a connection first.';

const ADVICE: Partial<Record<Trouble, string>> = {
  other_company: 'This phone is signed in to another company.',
  unknown_key: RENEW_KEY,
  bad_signature: RENEW_KEY,
  archived: 'Ask the owner about your staff record.',
  stale: 'If it keeps failing, check your phone’s clock.',
  used_nonce: 'That code was already used.',
  too_soon: 'You tapped less than a minute ago.',
  needs_review: 'A manager will check this tap.',
  not_stored: 'The recorder could not store it. Tell a manager.',
};

const addressed = (name: string | undefined, message: string) =>
  name ? `${name} – ${message}` : message;

/** The name over the result, for a headline that does not fit on one line. */
export const stacked = (headline: string) => headline.replace(/(.*) – /, '$1\n');

export const refusedNotice = (trouble: Trouble): DoorNotice => ({
  kind: 'refused',
  headline: 'Tap again',
  detail: ADVICE[trouble],
});

export const savedNotice = (name?: string): DoorNotice => ({
  kind: 'saved',
  headline: addressed(name, 'Saved'),
  detail: 'It will be sent automatically.',
});

export function noticeOfAnswer({ result, name, message, reason, entrySeconds }: TapAnswer) {
  const detail = entrySeconds ? showDuration(entrySeconds) : reason && ADVICE[reason];
  return { kind: result, headline: addressed(name, message), detail } satisfies DoorNotice;
}
