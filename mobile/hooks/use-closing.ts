import {
  addDays,
  dateField,
  monthAround,
  payWeekOf,
  type IsoDate,
  type Period,
} from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { looseEndsQuery } from '@/lib/closing-api';
import { showDate } from '@/lib/display';
import { exportWorkbook } from '@/lib/reports-api';
import { periodAround } from '@/lib/time/period-choice';
import { useCompanyChange } from './use-company-change';
import { useToday } from './use-now';
import { usePolling } from './use-polling';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useMember } from './use-standing';
import { useTimeFilter } from './use-time-filter';
import { useWrite } from './use-write';

/** Starts on last month, or on last week where the lock shows that the company closes weeks. */
export function usePeriodToClose() {
  const { company } = useMember();
  const today = useToday();
  const lock = company.lockedThrough;
  const weekly =
    lock && lock !== monthAround(lock).to && lock === payWeekOf(company.payRules, lock).to;
  const unit = weekly ? 'week' : 'month';
  const lastDay = addDays(periodAround(unit, today, company).from, -1);
  return useTimeFilter(periodAround(unit, lastDay, company));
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
