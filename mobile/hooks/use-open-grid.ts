import type { Period } from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useMemo } from 'react';
import { showBanner } from '@/components/ui';
import { jointProgress } from '@/lib/api/joint-progress';
import { gridActions, type OpenGrid } from '@/lib/schedule/grid-actions';
import { savedRowsQuery } from '@/lib/schedule/grid-api';
import { gridMonth } from '@/lib/schedule/grid-month';
import { searchFor } from '@/lib/search';
import type { GridStore } from '@/stores/grid-store';
import { useEveryone } from './use-everyone';
import { useToday } from './use-now';
import { useScheduleTypes } from './use-schedule';
import { useServices } from './use-services';
import { useMember } from './use-standing';

const LARGE_TEAM = 30;

/** Reads a month for the people whose names match `search`. */
export function useGridQuery(month: Period, search: string, store: GridStore) {
  const { company } = useMember();
  const today = useToday();
  const staff = useEveryone();
  const largeTeam = (staff.data?.length ?? 0) > LARGE_TEAM;
  const types = useScheduleTypes();
  const saved = useQuery({
    ...savedRowsQuery(useServices().api, month),
    subscribed: useIsFocused(),
  });

  const data = useMemo((): OpenGrid | undefined => {
    if (!staff.data || !types.data || !saved.data) return undefined;
    const facts = { everyone: staff.data, types: types.data, saved: saved.data };
    const whole = gridMonth({ ...facts, month, today, company });
    const matches = searchFor(search);
    const grid = { ...whole, people: whole.people.filter(({ name }) => matches(name)) };
    return { grid, store, actions: gridActions(grid, store, (why) => showBanner(why, 'neutral')) };
  }, [staff.data, types.data, saved.data, month, today, company, search, store]);

  return { data, largeTeam, ...jointProgress(staff, types, saved) };
}

export const OpenGridContext = createContext<OpenGrid | null>(null);

export function useOpenGrid() {
  const open = use(OpenGridContext);
  if (!open) throw new Error('This part belongs inside the month grid.');
  return open;
}
