import { errorReply } from '@tallyshift/core';
import type { ServerClock } from '../server-clock';
import { CallFailure, OFFLINE, TIMED_OUT } from './failure';
import type { Transport, TransportReply } from './transport';

const TIMEOUT_MS = 15_000;

/** For a call that waits at the server on purpose. */
export interface Patience {
  timeoutMs?: number;
  signal?: AbortSignal;
}

type Request = Omit<Parameters<Transport>[0], 'signal' | 'onProgress'> & Patience;

/** Gives up after 15 s of silence, so that a long download that keeps arriving is not cut off. */
function exchange(transport: Transport, { timeoutMs = TIMEOUT_MS, signal, ...request }: Request) {
  const controller = new AbortController();
  const giveUp = () => controller.abort();
  signal?.addEventListener('abort', giveUp);
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<TransportReply>((resolve, reject) => {
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new CallFailure(0, TIMED_OUT));
        giveUp();
      }, timeoutMs);
    };
    restartTimer();
    transport({ ...request, signal: controller.signal, onProgress: restartTimer }).then(
      resolve,
      () => reject(new CallFailure(0, OFFLINE)),
    );
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  });
}

/** Resolves with the reply's body, or rejects with a `CallFailure`. */
export type Connection = (request: Request) => Promise<unknown>;

interface Options {
  transport: Transport;
  clock: ServerClock;
  currentToken: () => string | undefined;
  /** Hears of each refusal of the current token. */
  onRefusal: (failure: CallFailure) => void;
}

export const openConnection =
  ({ transport, clock, currentToken, onRefusal }: Options): Connection =>
  async ({ token = currentToken(), ...request }) => {
    const correctClock = clock.startReading();
    const { status, body, headers } = await exchange(transport, { ...request, token });
    correctClock(Date.parse(String(headers['server-time'])));
    if (status < 300) return body;
    // A refusal in other words than ours is from a proxy that could not reach the server.
    const failure = new CallFailure(status, errorReply.safeParse(body).data ?? OFFLINE);
    if (token && token === currentToken()) onRefusal(failure);
    throw failure;
  };
