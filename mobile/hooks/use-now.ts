import { localDate, type Seconds } from '@tallyshift/core';
import { useSyncExternalStore } from 'react';
import { useServices } from './use-services';
import { useMember } from './use-standing';

function everySecond(check: () => void) {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** The corrected time, rounded down to `step` seconds. The screen redraws once a step. */
export function useNow(step = 1): Seconds {
  const { now } = useServices();
  return useSyncExternalStore(everySecond, () => Math.floor(now() / 1000 / step) * step);
}

/** Today's date in the company's zone. */
export function useToday() {
  const { now } = useServices();
  const { timeZone } = useMember().company;
  return useSyncExternalStore(everySecond, () => localDate(Math.floor(now() / 1000), timeZone));
}
