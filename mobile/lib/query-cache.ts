import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { KeyValueStorage } from './adapters';

const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

/** Android stores a value of over 2 MB but cannot read it back, and a character can take 3 bytes. */
const MOST_CHARACTERS = 650_000;

/** A large team's replies would stall every write, and crowd out the user's own hours and shifts. */
const MOST_IN_ONE_REPLY = 100_000;
const oversized = new WeakSet<object>();

/** The newest replies that fit. */
function serialize({ clientState, ...stamp }: PersistedClient) {
  let room = MOST_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const reply = Object(query.state.data);
      if (oversized.has(reply)) return false;
      const { length } = JSON.stringify(query);
      if (length > MOST_IN_ONE_REPLY) oversized.add(reply);
      if (length > Math.min(room, MOST_IN_ONE_REPLY)) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...stamp, clientState: { ...clientState, queries } });
}

/** What was read from the server, kept on the device so that it can be read offline. */
export async function openQueryCache(storage: KeyValueStorage) {
  const queryClient = new QueryClient({
    // Calls are always tried and never held back, so that being offline is said at once.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: KEEP_MS },
      mutations: { networkMode: 'always' },
    },
  });
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queries',
    serialize,
    retry: removeOldestQuery,
  });
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    // By default a query whose last refresh failed is dropped, which offline is every query.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.transient,
    },
  });
  // An unreadable cache has been discarded by now, and the app starts without it.
  await restored.catch(() => undefined);
  return {
    queryClient,
    forget() {
      queryClient.clear();
      return persister.removeClient();
    },
  };
}
