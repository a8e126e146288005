import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  balancesQuery,
  leaveCountsQuery,
  leaveListQuery,
  leaveRequestQuery,
  outlookQuery,
  type LeaveFilter,
  type LeavePlan,
} from '@/lib/leave-api';
import { mayOpen } from '@/lib/route-access';
import { usePolling } from './use-polling';
import { useServices } from './use-services';
import { useMember } from './use-standing';

/** The user's own tab of this module. */
export const useLeaveTab = () => (mayOpen(useMember(), 'leave') ? '/leave' : '/my-leave');

/** A withdrawal or another approver's decision sends no notification, so screens look for themselves. */
const useLeavePolling = () => usePolling(20);

export const useLeaveList = (filter: LeaveFilter) =>
  useInfiniteQuery({
    ...leaveListQuery(useServices().api, filter),
    subscribed: useIsFocused(),
    refetchInterval: useLeavePolling(),
  });

export const useLeaveRequest = (id: string) =>
  useQuery({ ...leaveRequestQuery(useServices().api, id), refetchInterval: useLeavePolling() });

/** The company's requests by status. Undefined for those who do not manage leave. */
export function useLeaveCounts() {
  const enabled = mayOpen(useMember(), 'leave');
  const { data } = useQuery({
    ...leaveCountsQuery(useServices().api),
    enabled,
    refetchInterval: useLeavePolling(),
  });
  return enabled ? data : undefined;
}

export const useBalances = (year: number, staffId?: string) =>
  useQuery({ ...balancesQuery(useServices().api, year, staffId), subscribed: useIsFocused() });

export const useLeaveOutlook = (plan: LeavePlan, enabled = true) =>
  useQuery({ ...outlookQuery(useServices().api, plan), enabled, subscribed: useIsFocused() });
