import { useEffect } from 'react';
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
