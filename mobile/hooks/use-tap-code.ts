import { readToken, type ClockStatus } from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { clockQuery } from '@/lib/clock-api';
import { useNow } from './use-now';
import { useServices } from './use-services';

const RENEWAL = 20;

/** A token that is signed afresh every 20 s. `onCounted` hears when the user's clock has turned. */
export function useTapCode(
  signToken: () => Promise<string>,
  onCounted: (clockedIn: boolean) => void,
) {
  const { api } = useServices();
  const now = useNow();
  const [code, setCode] = useState<{ token?: string; error?: Error }>();

  // By the code's age and not by a timer, so that a phone which slept wakes up to a good one.
  const age = now - (readToken(code?.token ?? '')?.ts ?? now);
  const due = !code || Math.abs(age) >= RENEWAL;
  const renew = () =>
    signToken().then(
      (token) => setCode({ token }),
      (error: Error) => setCode({ error }),
    );
  const renewWhenDue = useEffectEvent(renew);
  useEffect(() => {
    if (due) void renewWhenDue();
  }, [due, code]);

  // What was cached may be hours old, so only a change between two fresh readings is this code's.
  const { data, isSuccess, isFetchedAfterMount } = useQuery(clockQuery(api));
  const fresh = isSuccess && isFetchedAfterMount ? data : undefined;
  const first = useRef<ClockStatus>(undefined);
  const finish = useEffectEvent(onCounted);
  useEffect(() => {
    first.current = first.current ?? fresh;
    if (fresh && fresh.running?.id !== first.current?.running?.id) finish(fresh.running !== null);
  }, [fresh]);

  return { ...code, renew, secondsLeft: RENEWAL - Math.min(RENEWAL, Math.max(0, age)) };
}
