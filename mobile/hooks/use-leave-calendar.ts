import { yearOf, type Period } from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { jointProgress } from '@/lib/api/joint-progress';
import { daysAwayQuery } from '@/lib/leave-api';
import { awayRows, talliesByType } from '@/lib/leave/away-rows';
import { useEveryone } from './use-everyone';
import { useBalances } from './use-leave';
import { useScheduleTypes } from './use-schedule';
import { useServices } from './use-services';

/** One month of everyone's days away, with the totals of its year. */
export function useLeaveCalendar(month: Period) {
  const people = useEveryone();
  const types = useScheduleTypes();
  const days = useQuery({ ...daysAwayQuery(useServices().api, month), subscribed: useIsFocused() });
  const balances = useBalances(yearOf(month.from));
  return {
    ...jointProgress(people, types, days, balances),
    data: people.data &&
      types.data &&
      days.data &&
      balances.data && {
        rows: awayRows(people.data, types.data.offs, days.data, balances.data),
        tallies: talliesByType(types.data.offs, balances.data),
      },
  };
}
