import { useIsFocused } from 'expo-router';

/** A `refetchInterval` for while the screen is in view. A read that never succeeded waits for Retry. */
export function usePolling(seconds: number) {
  const inView = useIsFocused();
  return ({ state: { data } }: { state: { data: unknown } }) => {
    if (!inView || data === undefined) return false;
    // Each loaded page is read again, so a long list slows down to a call a second.
    const pages = (data as { pages?: unknown[] }).pages?.length ?? 1;
    return Math.max(seconds, pages) * 1000;
  };
}
