import { isRunning, MINUTE, readTimes, runningSeconds } from '@tallyshift/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { clockQuery } from '@/lib/clock-api';
import { useNow, useToday } from './use-now';
import { useServices } from './use-services';

/** The user's own clock. It is read more often while a tap is expected to change it. */
export function useClockStatus(expectingTap: boolean) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const now = useNow(MINUTE);
  const today = useToday();
  const { data, dataUpdatedAt, errorUpdatedAt } = useQuery({
    ...clockQuery(api),
    refetchInterval: expectingTap ? 1_000 : 30_000,
  });

  // A tap is saved by the recorder, so this is how the phone learns that its other data is old.
  const runningId = data && (data.running?.id ?? null);
  const knownId = useRef(runningId);
  useEffect(() => {
    if (knownId.current !== undefined && knownId.current !== runningId) {
      void queryClient.invalidateQueries();
    }
    knownId.current = runningId;
  }, [queryClient, runningId]);

  const open = data?.running && readTimes(data.running);
  const closedSeconds = data?.date === today ? data.workedSeconds : 0;
  return {
    known: data !== undefined,
    outdated: errorUpdatedAt > dataUpdatedAt,
    since: open && isRunning(open, Math.max(now, open.start)) ? open.start : null,
    workedSeconds: closedSeconds + (open ? runningSeconds(open, now) : 0),
  };
}
