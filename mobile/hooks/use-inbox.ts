import type { Notification } from '@tallyshift/core';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { inboxQuery } from '@/lib/inbox-api';
import { subjectOf } from '@/lib/notifications/subjects';
import { useServices } from './use-services';

export const useInbox = () => useInfiniteQuery(inboxQuery(useServices().api));

export const useUnreadTotal = () => useInbox().data?.pages[0]?.unread ?? 0;

/** A change that only the inbox shows. */
function useInboxWrite<Input>(write: (input: Input) => Promise<unknown>) {
  const { api, queryClient } = useServices();
  const { queryKey } = inboxQuery(api);
  return useMutation({
    mutationFn: write,
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useMarkAllRead() {
  const { api } = useServices();
  return useInboxWrite((body: { through: string; kind?: Notification['kind'] }) =>
    api.markAllRead({ body }),
  );
}

/** Opens what a row is about. Offline it opens too, and the row stays unread. */
export function useOpenSubject() {
  const { api } = useServices();
  const { mutate: markRead } = useInboxWrite((id: string) =>
    api.markNotification({ params: { id }, body: { read: true } }),
  );
  return (row: Notification) => {
    if (!row.read) markRead(row.id);
    router.push(subjectOf(row));
  };
}
