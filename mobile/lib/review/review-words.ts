import type { ReviewItem, TapReason } from '@tallyshift/core';
import type { Tone } from '@/constants/theme';
import { showDate, showTimeAt } from '../display';

interface KindWords {
  label: string;
  tone: Tone;
  /** What stays as it is when the item is dismissed. */
  ifDismissed?: string;
}

const TAP_STAYS_OUT = 'The tap will not count toward any hours.';
const CHANGE_STANDS = 'The change stands.';

export const KIND_WORDS: Record<ReviewItem['kind'], KindWords> = {
  missing_clock_out: {
    label: 'Missing clock-out',
    tone: 'warning',
    ifDismissed: 'The entry stays open and pays nothing until someone edits it.',
  },
  long_workday: {
    label: 'Very long day',
    tone: 'warning',
    ifDismissed: 'The day is paid as it stands, with its overtime.',
  },
  held_tap: { label: 'Held tap', tone: 'info', ifDismissed: TAP_STAYS_OUT },
  refused_tap: { label: 'Refused tap', tone: 'danger', ifDismissed: TAP_STAYS_OUT },
  own_change: { label: 'Own time changed', tone: 'neutral', ifDismissed: CHANGE_STANDS },
  own_paid_days: { label: 'Own paid days', tone: 'neutral', ifDismissed: CHANGE_STANDS },
  correction_request: { label: 'Asks for a correction', tone: 'accent' },
};

const UNPROVEN = 'it did not come from a phone that this person has set up, so ask them first';

const REFUSED_BECAUSE: Partial<Record<TapReason, string>> = {
  malformed: 'it could not be read',
  other_company: 'it was meant for another company',
  unknown_key: UNPROVEN,
  bad_signature: UNPROVEN,
  archived: 'the person had been archived',
  stale: 'its code was too old, or the phone’s clock was wrong',
  used_nonce: 'its code had been used before',
  bad_time: 'the recorder’s clock was wrong, or it waited more than 30 days',
};

/** What happened, and what it means for the hours. */
export function explainItem(
  { kind, at, staffId, tap, change, dates = [] }: ReviewItem,
  zone: string,
): string {
  const time = showTimeAt(at, zone);
  const theTap = `The tap at ${time}${tap?.recorderName ? ` (${tap.recorderName})` : ''}`;
  switch (kind) {
    case 'missing_clock_out':
      return `Clocked in at ${time} and never out. The shift pays nothing until it has an end.`;
    case 'long_workday':
      return 'The day runs more than 4 hours past the daily norm, which often means a forgotten tap.';
    case 'held_tap':
      return `${theTap} was not counted, so as not to disturb time that was typed, edited or locked. Check that the day is right.`;
    case 'refused_tap': {
      const why = tap && REFUSED_BECAUSE[tap.reason];
      return `${theTap} was saved at the door and refused later: ${why && (staffId || why !== UNPROVEN) ? why : 'it names nobody on the team'}.`;
    }
    case 'own_change':
      if (change?.cause === 'tap')
        return 'This delegate’s own tap came from their sign-in, or late from a recorder that they set up.';
      return `This delegate ${change?.action === 'created' ? 'added' : change?.action} an entry of their own.`;
    case 'own_paid_days':
      return `This delegate changed their own paid days off: ${dates.map((date) => showDate(date, 'short')).join(', ')}.`;
    case 'correction_request':
      return 'Accepting writes these times to the time sheet.';
  }
}
