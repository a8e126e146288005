import type { Notification } from '@tallyshift/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAppInFront } from './use-app-in-front';
import { useInbox, useMarkAllRead } from './use-inbox';

/**
 * Marks the notifications of a kind as read while the user looks at fresh data about them. Gives those
 * that were news on this visit, newest first.
 */
export function useMarkSeen(
  kind: Notification['kind'],
  shown: { isFetching: boolean; error: Error | null },
) {
  const newest = useInbox().data?.pages[0];
  const { mutate: markRead } = useMarkAllRead();
  const focused = useIsFocused();
  const looking = useAppInFront() && focused && !shown.isFetching && !shown.error;

  const allUnread = newest?.items.filter((row) => !row.read) ?? [];
  const unread = allUnread.filter((row) => row.kind === kind);
  const someFurtherBack = allUnread.length < (newest?.unread ?? 0);
  const through = looking && (unread.length > 0 || someFurtherBack) ? newest?.latest : undefined;
  useEffect(() => {
    if (through) markRead({ through, kind });
  }, [through, kind, markRead]);

  const [news, setNews] = useState<Notification[]>([]);
  const added = unread.filter((row) => !news.some(({ id }) => id === row.id));
  if (focused && added.length > 0) setNews([...added, ...news]);
  if (!focused && news.length > 0) setNews([]);
  return news;
}
