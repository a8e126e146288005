import { countDays, datesIn, LIMITS, type IsoDate } from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { fillPreviewQuery, presenceQuery, type PersonPeriod } from '@/lib/attendance-api';
import { usePolling } from './use-polling';
import { useServices } from './use-services';
import { useMember } from './use-standing';
import { useWrite } from './use-write';

export const usePresence = () =>
  useQuery({
    ...presenceQuery(useServices().api),
    subscribed: useIsFocused(),
    refetchInterval: usePolling(3),
  });

export function useFillPreview(selection: PersonPeriod) {
  const { modules } = useMember().company;
  // Coming back from the Schedule tab reads it again.
  const inView = useIsFocused();
  return useQuery({
    ...fillPreviewQuery(useServices().api, selection),
    enabled: inView && modules.schedule && countDays(selection) <= LIMITS.fillDays,
  });
}

/** Fills only the given dates, so that a shift that ended after the preview is not added unseen. */
export function useFilling(selection: PersonPeriod, onSuccess: () => void) {
  const { api } = useServices();
  return useWrite(
    (dates: IsoDate[]) => {
      const skip = datesIn(selection).filter((date) => !dates.includes(date));
      return api.fillFromSchedule({ body: { ...selection, skip } });
    },
    { onSuccess },
  );
}
