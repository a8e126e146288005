import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from './use-services';

/** One staff record. Once it has been read, a failure is left for the screen's other data to report. */
export function useColleague(id: string | undefined) {
  const { api } = useServices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['staff', id],
    queryFn: id ? () => api.getStaff({ params: { id } }) : skipToken,
  });
  return { data, error: data ? null : error, isFetching, refetch };
}
