import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Chunk } from '@/lib/chunk';
import { reloadIfOutdated } from '@/lib/device/reload-if-outdated';

/** A chunk that is needed now, in the shape of a query. */
export function useChunk<Code>({ store, load }: Chunk<Code>) {
  const progress = useStore(store);
  useEffect(load, [load]);
  useEffect(() => {
    if (progress.error) void reloadIfOutdated();
  }, [progress.error]);
  return { ...progress, refetch: load };
}

const LULL_MS = 400;

/** Fetches a chunk ahead of need, once the screen has had its data, and again if the network was away. */
export function useChunkAtHand({ load }: Pick<Chunk<unknown>, 'load'>, wanted: boolean) {
  const queryClient = useQueryClient();
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  useEffect(() => {
    if (!wanted || !online) return;
    let quietBefore = false;
    const timer = setInterval(() => {
      const quiet = queryClient.isFetching() === 0;
      if (quiet && quietBefore) {
        clearInterval(timer);
        load();
      }
      quietBefore = quiet;
    }, LULL_MS);
    return () => clearInterval(timer);
  }, [load, wanted, online, queryClient]);
}
