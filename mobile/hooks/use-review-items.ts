import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { reviewCountQuery, reviewItemsQuery } from '@/lib/review-api';
import { mayOpen } from '@/lib/route-access';
import type { TimeSelection } from '@/lib/time/period-choice';
import { usePolling } from './use-polling';
import { useServices } from './use-services';
import { useMember } from './use-standing';

export const useReviewItems = (selection: Partial<TimeSelection>) =>
  useInfiniteQuery({
    ...reviewItemsQuery(useServices().api, selection),
    refetchInterval: usePolling(10),
  });

/** 0 for those who do not manage time. */
export function useReviewCount(selection: Partial<TimeSelection> = {}) {
  const enabled = mayOpen(useMember(), 'needs-review');
  const { data = 0 } = useQuery({
    ...reviewCountQuery(useServices().api, selection),
    enabled,
    refetchInterval: usePolling(10),
  });
  return enabled ? data : 0;
}
