import {
  toInstant,
  type Roster,
  type Seconds,
  type TapAnswer,
  type TapInput,
  type TapReason,
} from '@tallyshift/core';
import type { KeyValueStorage } from '../adapters';
import { noticeOfAnswer, refusedNotice, savedNotice, type DoorNotice } from './door-notice';
import { oneAtATime, stopWaitingAfter } from './pacing';
import { openTapQueue, type StoredTap } from './tap-queue';
import { loadTokenCheck } from './token-check';

/** How long a person at the door waits for the server. */
const PATIENCE_MS = 1_000;
/** After this, the person has gone, and their result would puzzle the next one. */
const LINGER_MS = 15_000;
const RETRY_MS = 5_000;
const ROSTER_MS = 60_000;

/** Refusals that a newer roster, or the clock correction that comes with it, may overturn. */
const DOUBTFUL: (TapReason | null)[] = ['bad_signature', 'archived', 'stale'];

export interface DoorClient {
  /** Rejects unless the server gave the tap's result. */
  sendTap(tap: TapInput): Promise<TapAnswer>;
  getRoster(): Promise<Roster>;
}

export interface DeskState {
  company: Roster['company'];
  notice: DoorNotice | null;
  waiting: number;
  /** `module-off`: the server answers, but the owner has switched the Time module off. */
  link: 'online' | 'offline' | 'module-off';
}

interface DeskParts {
  companyId: string;
  storage: KeyValueStorage;
  client: DoorClient;
  /** By the server's clock. */
  now(): Seconds;
  newId(): string;
  report(change: Partial<DeskState>): void;
}

/** Someone whose tap is stored and not yet answered. */
interface Visitor {
  /** Set once they were told that the tap is saved, after which they may have left. */
  saved?: DoorNotice;
  answer?: TapAnswer;
  stopWaiting?(): void;
}

/** Takes tokens at the door: checks, stores and sends each one, and says what to show. */
export function createTapDesk({ companyId, storage, client, now, newId, report }: DeskParts) {
  const queue = openTapQueue(storage, companyId);
  const check = loadTokenCheck(storage, companyId);
  const visitors = new Map<string, Visitor>();
  let lastShown: DoorNotice | undefined;
  let link: DeskState['link'] = 'online';

  function show(notice: DoorNotice) {
    lastShown = notice;
    report({ notice });
  }

  function setLink(found: DeskState['link']) {
    link = found;
    report({ link });
  }

  const noteFailure = ({ code }: { code?: string }) =>
    setLink(code === 'module_off' ? 'module-off' : 'offline');

  async function countWaiting() {
    const stored = await queue.size();
    const beingServed = [...visitors.values()].filter(({ saved }) => !saved).length;
    report({ waiting: Math.max(0, stored - beingServed) });
  }

  const refreshRoster = oneAtATime(async () => {
    const roster = await client.getRoster().catch(noteFailure);
    if (!roster) return;
    setLink('online');
    report({ company: roster.company });
    await (await check).learn(roster);
  });

  async function deliver(tap: StoredTap) {
    const visitor = visitors.get(tap.tapId);
    const queued = !visitor || visitor.saved !== undefined;
    const answer = await client.sendTap({ ...tap, queued });
    setLink('online');
    if (!visitor) return;

    visitor.answer = answer;
    visitor.stopWaiting?.();
    if (!visitor.saved) return;
    if (visitor.saved === lastShown) show(noticeOfAnswer(answer));
    // They may not have seen the refusal. Told so, the server puts it up for review.
    if (answer.result === 'refused' && !queued) await client.sendTap({ ...tap, queued: true });
  }

  const sendQueue = oneAtATime(() =>
    queue
      .drain(deliver, ({ tapId }) => {
        visitors.delete(tapId);
        void countWaiting();
      })
      .catch(noteFailure),
  );

  async function judge(token: string) {
    const known = await check;
    const judgeNow = (seenAt = now()) => ({ ...known.judge(token, seenAt), seenAt });
    const verdict = judgeNow();
    if (!DOUBTFUL.includes(verdict.refusal)) return verdict;
    await stopWaitingAfter(PATIENCE_MS, refreshRoster());
    return judgeNow();
  }

  async function receive(token: string, via: TapInput['via']) {
    const { refusal, name, seenAt } = await judge(token);
    if (refusal) return show(refusedNotice(refusal));

    const tapId = newId();
    const visitor: Visitor = {};
    visitors.set(tapId, visitor);
    try {
      await queue.add({ tapId, token, via, seenAt: toInstant(seenAt) });
    } catch {
      visitors.delete(tapId);
      return show(refusedNotice('not_stored'));
    }

    const answered = new Promise<void>((resolve) => (visitor.stopWaiting = resolve));
    const sending = sendQueue();
    await stopWaitingAfter(PATIENCE_MS, Promise.race([answered, sending]));
    if (visitor.answer) return show(noticeOfAnswer(visitor.answer));

    visitor.saved = savedNotice(name);
    show(visitor.saved);
    void stopWaitingAfter(LINGER_MS, sending).then(() => visitors.delete(tapId));
    await countWaiting();
  }

  /** Keeps the roster fresh and the queue moving, until the returned function is called. */
  function open() {
    void Promise.all([countWaiting(), refreshRoster(), sendQueue()]);
    const timers = [
      setInterval(refreshRoster, ROSTER_MS),
      setInterval(
        () => void Promise.all([sendQueue(), link === 'online' || refreshRoster()]),
        RETRY_MS,
      ),
    ];
    return () => timers.forEach(clearInterval);
  }

  return { open, receive };
}
