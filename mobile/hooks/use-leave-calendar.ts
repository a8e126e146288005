import { monthAround, yearOf } from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { daysAwayQuery } from '@/lib/leave-api';
import { awayRows, talliesByType } from '@/lib/leave/calendar-rows';
import { neighbourOf } from '@/lib/time/period-choice';
import { useEveryone } from './use-everyone';
import { useBalances } from './use-leave';
import { useToday } from './use-now';
import { useScheduleTypes } from './use-schedule';
import { useServices } from './use-services';
import { useMember } from './use-standing';

/** One month of everyone's days away, with the totals of its year. */
export function useLeaveCalendar() {
  const [month, setMonth] = useState(monthAround(useToday()));
  const { company } = useMember();
  const people = useEveryone();
  const types = useScheduleTypes();
  const days = useQuery(daysAwayQuery(useServices().api, month));
  const balances = useBalances(yearOf(month.from));
  const parts = [people, types, days, balances];

  const stepper = (direction: 1 | -1) => {
    const next = neighbourOf({ ...month, unit: 'month' }, direction, company);
    return next && (() => setMonth(next));
  };
  return {
    month,
    steps: { onBack: stepper(-1), onForward: stepper(1) },
    data: people.data &&
      types.data &&
      days.data &&
      balances.data && {
        rows: awayRows(people.data, types.data.offs, days.data, balances.data),
        tallies: talliesByType(types.data.offs, balances.data),
      },
    error: parts.find(({ error }) => error)?.error ?? null,
    isFetching: parts.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(parts.map(({ refetch }) => refetch())),
  };
}
