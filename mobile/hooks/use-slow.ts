import { useEffect, useState } from 'react';

const SPINNER_AFTER_MS = 400;

/** Whether a wait has lasted long enough for a spinner. A quick call never flashes one. */
export function useSlow(waiting: boolean) {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);
  return waiting && slow;
}
