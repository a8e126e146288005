import type { Notification } from '@tallyshift/core';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { Arrivals } from '@/lib/notifications/arrivals';
import { askAndRaiseAlerts } from '@/lib/notifications/raise-alerts';
import { watchInbox } from '@/lib/notifications/watch-inbox';
import { useAppInFront } from './use-app-in-front';
import { useInbox, useOpenSubject, useUnreadTotal } from './use-inbox';
import { useServices } from './use-services';
import { useMember } from './use-standing';

/** Brings a member's new rows to the screen and to the system's alerts, and answers presses on those. */
export function useLiveInbox() {
  const services = useServices();
  const { api, alerts, storage, queryClient } = services;
  const staffId = useMember().staff.id;
  const inFront = useAppInFront();
  const { refetch } = useInbox();
  const unreadShown = useUnreadTotal();
  const openSubject = useOpenSubject();

  const takeIn = useEffectEvent(({ hasNews, toAlert, unread }: Arrivals) => {
    // One decision can change cells, totals and reports, so all that is on screen is read again.
    if (hasNews) void queryClient.invalidateQueries();
    else if (unread !== unreadShown) void refetch();
    void askAndRaiseAlerts(services, toAlert);
  });
  useEffect(() => {
    if (!inFront) return;
    const watch = new AbortController();
    void watchInbox({ api, storage: storage.plain, staffId, signal: watch.signal }, takeIn);
    return () => watch.abort();
  }, [api, storage, staffId, inFront]);

  const answerPress = useEffectEvent((row: Notification) => {
    if (row.staffId === staffId) openSubject(row);
  });
  // Home leads on to a tab, and would replace a screen that was opened before it had.
  const pastHome = usePathname() !== '/';
  useEffect(() => (pastHome ? alerts.onPress(answerPress) : undefined), [alerts, pastHome]);

  useEffect(() => void alerts.start(), [alerts]);
  useEffect(() => void alerts.showCount?.(unreadShown), [alerts, unreadShown]);
}
