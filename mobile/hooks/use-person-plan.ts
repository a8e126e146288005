import { dateField, type IsoDate, type Staff } from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { jointProgress } from '@/lib/api/joint-progress';
import { periodCellsQuery, scheduleTypesQuery } from '@/lib/schedule-api';
import { periodToRead, type PersonPlan } from '@/lib/schedule/person-month';
import { useToday } from './use-now';
import { useScheduleTypes } from './use-schedule';
import { useServices } from './use-services';
import { useMember } from './use-standing';

/** The day in the address, or else today. The calendar shows its month. */
export function useChosenDay() {
  const today = useToday();
  const { date } = useLocalSearchParams<{ date?: string }>();
  return {
    today,
    chosen: dateField.safeParse(date).data ?? today,
    choose: (day: IsoDate) => router.setParams({ date: day }),
  };
}

/** A person's cells around a date's month and the company's types, as one query. */
export function usePersonPlan(person: Staff, date: IsoDate) {
  const { company } = useMember();
  const types = useScheduleTypes();
  const period = periodToRead(company, date, useToday());
  const cells = useQuery(periodCellsQuery(useServices().api, period, person.id));
  const data: PersonPlan | undefined = types.data &&
    cells.data && { company, person, types: types.data, cells: cells.data };
  return { data, ...jointProgress(cells, types) };
}

/** Keeps the user's own schedule on the device, so that it is there offline before it was ever opened. */
export function useOwnPlanAtHand() {
  const { api } = useServices();
  const { company, staff } = useMember();
  const today = useToday();
  const unwatched = { enabled: company.modules.schedule, notifyOnChangeProps: [] };
  useQuery({ ...scheduleTypesQuery(api, true), ...unwatched });
  useQuery({
    ...periodCellsQuery(api, periodToRead(company, today, today), staff.id),
    ...unwatched,
  });
}
