import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { KeyValueStorage } from './adapters';

const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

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
