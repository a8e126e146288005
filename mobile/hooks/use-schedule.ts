import { useQuery } from '@tanstack/react-query';
import { scheduleTypesQuery } from '@/lib/schedule-api';
import { withLooks } from '@/lib/schedule/type-looks';
import { useServices } from './use-services';
import { useMember } from './use-standing';

/** The company's shift types and day-off types, each with its label and colours. */
export function useScheduleTypes() {
  const { modules } = useMember().company;
  const query = scheduleTypesQuery(useServices().api, modules.schedule);
  return useQuery({ ...query, select: withLooks });
}
