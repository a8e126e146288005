import { useMutation, useQuery } from '@tanstack/react-query';
import { exportWorkbook, reportQuery } from '@/lib/reports-api';
import type { TimeSelection } from '@/lib/time/period-choice';
import { usePolling } from './use-polling';
import { useServices } from './use-services';

export const useReport = (selection: TimeSelection) =>
  useQuery({ ...reportQuery(useServices().api, selection), refetchInterval: usePolling(10) });

export function useWorkbookExport(selection: TimeSelection) {
  const { api } = useServices();
  return useMutation({ mutationFn: () => exportWorkbook(api, selection) });
}
