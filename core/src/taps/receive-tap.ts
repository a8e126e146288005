import type { Admitted } from '../accounts/access';
import { DAY, toSeconds, type Seconds } from '../calendar/instants';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type { Corrector } from '../time/corrections';
import { firstDateToLoad, NO_UPDATE, type Author, type SheetUpdate } from '../time/timesheet';
import type { MissedTap, TapInput } from './api';
import { judgeToken, type Sighting } from './judge-token';
import { placeTap, type TapScene } from './place-tap';
import { isLate, uncounted, type Tap, type TapOutcome } from './tap';
import { readToken, TOKEN_LIFETIME, type TapToken } from './token';

const LONGEST_WAIT = 30 * DAY;

/** No tap that arrives about now changes an entry that starts before this, in any zone. */
export const earliestStartTapsReach = (now: Seconds): Seconds =>
  toSeconds(firstDateToLoad(now - LONGEST_WAIT - 2 * DAY));

/** A tap as it is handed in. */
export interface Arrival extends Tap {
  sender: Admitted['door'];
  token: TapToken | null;
  queued: boolean;
  /** Whether the server believes `seenAt`. */
  timely: boolean;
}

/** A row of the log. */
export interface TapRecord extends Tap, TapOutcome {
  staffId: string | null;
  /** Null when refused, which leaves the nonce unused. */
  nonce: string | null;
  spent: boolean;
  needsReview: boolean;
}

export interface TapEffect {
  record: TapRecord;
  update: SheetUpdate;
}

export function readArrival(
  input: TapInput,
  sender: Arrival['sender'],
  now: Seconds,
  newId: () => string,
): Arrival {
  const claimed = input.seenAt ? toSeconds(input.seenAt) : now;
  const onCalendar =
    claimed >= toSeconds(LIMITS.firstDate) && claimed <= toSeconds(LIMITS.lastDate);
  return {
    id: input.tapId ?? newId(),
    sender,
    token: readToken(input.token),
    via: input.via,
    queued: input.queued,
    // A recorder whose clock was reset says 1970. Its refusal is filed under today, where it is seen.
    seenAt: onCalendar ? claimed : now,
    arrivedAt: now,
    timely: claimed <= now + TOKEN_LIFETIME && claimed >= now - LONGEST_WAIT,
  };
}

function enter(
  scene: TapScene,
  tap: Tap,
  nonce: string | null,
  author: Author,
  newId: () => string,
): TapEffect {
  const { outcome, spent, update } = placeTap(scene, tap, author, newId);
  const needsReview = outcome.reason === 'needs_review';
  return {
    record: { staffId: scene.sheet.staffId, nonce, spent, needsReview, ...tap, ...outcome },
    update,
  };
}

/** Whether the tap's time rests on nothing but the word of the person whose tap it is. */
const isOwnWord = (sender: Arrival['sender'], staffId: string, tap: Tap) =>
  sender.kind === 'user'
    ? sender.person.id === staffId
    : sender.createdBy === staffId && isLate(tap);

/** Judges a recorder's tap and places it. There is no scene if the token names nobody in the company. */
export function receiveTap(
  { sender, token, queued, timely, ...tap }: Arrival,
  known: Omit<Sighting, 'companyId' | 'seenAt'> & { scene: TapScene | undefined },
  newId: () => string,
): TapEffect {
  const { scene } = known;
  const sighting = { ...known, companyId: sender.company.id, seenAt: tap.seenAt };
  const refusal = timely ? judgeToken(token, sighting) : 'bad_time';
  if (!refusal && token && scene) {
    const byId = isOwnWord(sender, token.staffId, tap) ? token.staffId : null;
    const author: Author = { at: tap.arrivedAt, cause: 'tap', byId, reason: null };
    return enter(scene, tap, token.nonce, author, newId);
  }
  const record = {
    ...tap,
    ...uncounted('refused', refusal ?? 'unknown_key'),
    staffId: scene?.sheet.staffId ?? null,
    nonce: null,
    spent: false,
    // Nobody stood at the recorder to read "Tap again".
    needsReview: queued || isLate(tap),
  };
  return { record, update: NO_UPDATE };
}

export function addMissedTap(
  scene: TapScene,
  missed: Required<MissedTap>,
  corrector: Corrector,
  newId: () => string,
): TapEffect {
  const tap: Tap = {
    id: missed.id,
    via: 'added',
    seenAt: toSeconds(missed.at),
    arrivedAt: corrector.at,
  };
  if (tap.seenAt > corrector.at) {
    throw new Refusal('invalid', { field: 'at', message: 'A missed tap cannot be in the future.' });
  }
  const effect = enter(
    scene,
    tap,
    null,
    { ...corrector, cause: 'missed_tap', reason: missed.reason },
    newId,
  );
  if (effect.record.reason === null) return effect;
  const message =
    effect.record.reason === 'needs_review'
      ? 'A tap at this time would change a typed, edited or locked entry. Add or edit an entry instead.'
      : 'This person already clocked in or out within a minute of this time.';
  throw new Refusal('tap_not_counted', { field: 'at', message });
}
