import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { deletionsQuery, entriesQuery, entryRecordQuery } from '@/lib/time-api';
import type { TimeSelection } from '@/lib/time/period-choice';
import { usePolling } from './use-polling';
import { useServices } from './use-services';

/** Follows the door: a tap shows within a few seconds. */
export const useEntries = (selection: TimeSelection) =>
  useInfiniteQuery({
    ...entriesQuery(useServices().api, selection),
    subscribed: useIsFocused(),
    refetchInterval: usePolling(3),
  });

export const useDeletions = (selection: Partial<TimeSelection>) =>
  useInfiniteQuery(deletionsQuery(useServices().api, selection));

export const useEntryRecord = (id: string) =>
  useQuery({ ...entryRecordQuery(useServices().api, id), refetchInterval: usePolling(10) });

/** A form starts from what is stored now, and from then on reports its own failures. */
export function useEntryToEdit(id: string) {
  const { data, error, isFetching, isFetchedAfterMount, refetch } = useQuery({
    ...entryRecordQuery(useServices().api, id),
    refetchOnMount: 'always',
  });
  return {
    data: isFetchedAfterMount ? data?.entry : undefined,
    error: data ? null : error,
    isFetching,
    refetch,
  };
}
