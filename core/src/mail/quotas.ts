import { DAY, HOUR, MINUTE, type Seconds } from '../calendar/instants';
import { Refusal } from '../refusal';

/** At most `most` mails count under one key in any `window`. */
export interface MailQuota {
  key: string;
  most: number;
  window: Seconds;
  what: string;
}

export const codeQuota = (to: string): MailQuota => ({
  key: `codes to ${to}`,
  most: 5,
  window: HOUR,
  what: 'codes an hour',
});

export const inviteQuotas = (senderId: string, to: string): MailQuota[] => [
  { key: `invites from ${senderId}`, most: 50, window: DAY, what: 'mailed invites a day' },
  {
    // A tag after a plus sign leads to the same mailbox.
    key: `invites to ${to.replace(/\+[^@]*/, '')}`,
    most: 3,
    window: DAY,
    what: 'invites a day to one address',
  },
];

/** `expiries` are the times at which the key's earlier mails stop counting. */
export function checkQuota({ most, what }: MailQuota, expiries: Seconds[], now: Seconds) {
  const counting = expiries.filter((expiry) => expiry > now);
  if (counting.length < most) return;
  const wait = Math.min(...counting) - now;
  const shownWait = wait > HOUR ? `${Math.ceil(wait / HOUR)} h` : `${Math.ceil(wait / MINUTE)} min`;
  throw new Refusal('too_many', {
    message: `The limit is ${most} ${what}. Try again in ${shownWait}.`,
    retryAfterSeconds: wait,
  });
}
