import { seesPayOf } from '@tallyshift/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  exportWorkbook,
  reportQuery,
  reportWithPlanQuery,
  type ReportWithPlan,
} from '@/lib/reports-api';
import type { TimeSelection } from '@/lib/time/period-choice';
import { usePolling } from './use-polling';
import { useServices } from './use-services';
import { useMember } from './use-standing';

export const useReport = (selection: TimeSelection) =>
  useQuery({ ...reportQuery(useServices().api, selection), refetchInterval: usePolling(10) });

export function useReportWithPlan(selection: TimeSelection) {
  const { staff: person, company } = useMember();
  return useQuery({
    ...reportWithPlanQuery(useServices().api, selection),
    subscribed: useIsFocused(),
    refetchInterval: usePolling(10),
    // Someone who was only planned has a row of zeros, which must not stand out among hidden pay.
    select: (report): ReportWithPlan => ({
      ...report,
      people: report.people.map((row) =>
        seesPayOf({ person, company }, row.staffId) ? row : { ...row, pay: undefined },
      ),
    }),
  });
}

export function useWorkbookExport(selection: TimeSelection) {
  const { api } = useServices();
  return useMutation({ mutationFn: () => exportWorkbook(api, selection) });
}
