import type { KeyValueStorage } from '../adapters';
import type { Api } from '../api/client';
import { readInbox } from '../inbox-api';

/** How far this device has read an inbox. The open app and the background check both move it. */
interface Bookmark {
  staffId: string;
  after: string;
}

const KEY = 'inbox-bookmark';

/** How long after the server's wait its reply may take. */
const GRACE_SECONDS = 15;

let lastChange: Promise<unknown> = Promise.resolve();

function inTurn<Result>(change: () => Promise<Result>) {
  const result = lastChange.then(change, change);
  lastChange = result;
  return result;
}

export const readBookmark = async (storage: KeyValueStorage): Promise<Bookmark | null> =>
  JSON.parse((await storage.getItem(KEY)) ?? 'null');

export const dropBookmark = (storage: KeyValueStorage) => inTurn(() => storage.removeItem(KEY));

interface Reading {
  api: Api;
  storage: KeyValueStorage;
  staffId: string;
  /** Seconds for which the server may wait for a row. */
  wait?: number;
  signal?: AbortSignal;
}

/**
 * Reads on from the bookmark. `toAlert` holds the unread rows, oldest first, for the one reader that
 * moved the bookmark past them. A person's first reading only places it.
 */
export async function readArrivals({ api, storage, staffId, wait = 0, signal }: Reading) {
  const start = await inTurn(() => readBookmark(storage));
  const after = start?.staffId === staffId ? start.after : undefined;
  const { items, latest, unread } = await readInbox(api, {
    query: after ? { after, wait } : { limit: 1 },
    timeoutMs: (wait + GRACE_SECONDS) * 1000,
    signal,
  });
  const moved = await inTurn(async () => {
    const current = await readBookmark(storage);
    if (signal?.aborted || latest === after) return false;
    if (current?.after !== start?.after || current?.staffId !== start?.staffId) return false;
    await storage.setItem(KEY, JSON.stringify({ staffId, after: latest } satisfies Bookmark));
    return true;
  });
  return {
    unread,
    hasNews: items.length > 0,
    waitedInVain: latest === after,
    toAlert: moved && after ? items.filter((row) => !row.read).reverse() : [],
  };
}

export type Arrivals = Awaited<ReturnType<typeof readArrivals>>;
