import { dateField, periodQuery } from '@tallyshift/core';
import { useLocalSearchParams } from 'expo-router';
import { showDate, showPeriod } from '@/lib/display';
import { useColleague } from './use-colleague';

/** The period and person in a route's address, with words for them. A broken address selects everything. */
export function useRouteSelection() {
  const params = useLocalSearchParams();
  const { data: selection } = periodQuery.safeParse(params);
  const { data: to } = dateField.safeParse(params.to);
  const person = useColleague(selection?.staffId).data;
  if (to && !params.from) return { selection: { to }, words: `Up to ${showDate(to)}` };
  return {
    selection: selection ?? {},
    words: selection && [showPeriod(selection), person?.name].filter(Boolean).join(' · '),
  };
}
