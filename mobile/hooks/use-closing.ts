import {
  addDays,
  dateField,
  monthAround,
  periodQuery,
  type IsoDate,
  type Period,
} from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import * as z from '@tallyshift/core/zod';
import { looseEndsQuery } from '@/lib/closing-api';
import { showDate } from '@/lib/display';
import { exportWorkbook } from '@/lib/reports-api';
import { periodToClose } from '@/lib/time/period-choice';
import { useCompanyChange } from './use-company-change';
import { useToday } from './use-now';
import { usePolling } from './use-polling';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useMember } from './use-standing';
import { useTimeFilter } from './use-time-filter';
import { useWrite } from './use-write';

export function usePeriodToClose() {
  const { data: asked } = periodQuery.safeParse(useLocalSearchParams());
  return useTimeFilter(periodToClose(useMember().company, useToday(), asked));
}

export const useLooseEnds = (to: IsoDate) =>
  useQuery({
    ...looseEndsQuery(useServices().api, useMember().company, to),
    refetchInterval: usePolling(10),
  });

/** Locks first, so that the workbook holds what can no longer change. */
export function useLockAndExport(period: Period, onSuccess: () => void) {
  const { api } = useServices();
  const change = useCompanyChange();
  return useWrite(
    async () => {
      await change({ lockedThrough: period.to });
      await exportWorkbook(api, period);
    },
    { onSuccess },
  );
}

export function useReopening(lockedThrough: IsoDate, { from }: Period, onSaved: () => void) {
  const change = useCompanyChange();
  const lockedDate = dateField.refine(
    (date) => date <= lockedThrough,
    `Choose ${showDate(lockedThrough)} or an earlier day.`,
  );
  return useSavingForm({
    schema: z.object({ from: lockedDate }),
    defaults: { from: from <= lockedThrough ? from : monthAround(lockedThrough).from },
    save: (open) =>
      change({ lockedThrough: dateField.safeParse(addDays(open.from, -1)).data ?? null }),
    onSaved,
  });
}
