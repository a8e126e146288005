import { LIMITS } from '@tallyshift/core';
import { readArrivals, type Arrivals } from './arrivals';

const SHORTEST_REST_MS = 1000;
const LONGEST_REST_MS = 30_000;

type Watch = Parameters<typeof readArrivals>[0] & { signal: AbortSignal };

/** Keeps one request waiting at the server until the signal ends it. Failures only slow it down. */
export async function watchInbox(watch: Watch, onReply: (arrivals: Arrivals) => void) {
  let failures = 0;
  while (!watch.signal.aborted) {
    const arrivals = await readArrivals({ ...watch, wait: LIMITS.waitSeconds }).catch(() => null);
    failures = arrivals ? 0 : failures + 1;
    if (arrivals) onReply(arrivals);
    // A server that is shutting down answers at once, and must not be asked in a tight loop.
    if (!watch.signal.aborted && (!arrivals || arrivals.waitedInVain)) {
      const rest = Math.min(SHORTEST_REST_MS * 2 ** failures, LONGEST_REST_MS);
      await new Promise((wake) => setTimeout(wake, rest));
    }
  }
}
