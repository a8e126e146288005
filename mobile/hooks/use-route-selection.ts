import { periodQuery } from '@tallyshift/core';
import { useLocalSearchParams } from 'expo-router';
import { showPeriod } from '@/lib/display';
import { useEveryone } from './use-everyone';

/** The period and person in a route's address, with words for them. A broken address selects everything. */
export function useRouteSelection() {
  const { data: selection } = periodQuery.safeParse(useLocalSearchParams());
  const person = useEveryone().data?.find(({ id }) => id === selection?.staffId);
  return {
    selection: selection ?? {},
    words: selection && [showPeriod(selection), person?.name].filter(Boolean).join(' · '),
  };
}
