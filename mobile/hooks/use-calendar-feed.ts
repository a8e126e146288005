import { useQuery } from '@tanstack/react-query';
import { serverAddress } from '@/lib/addresses';
import { useServices } from './use-services';
import { useWrite } from './use-write';

const FEED_KEY = ['calendar-feed'];

/** The feed's whole address, or null while it is off. */
export function useFeedAddress() {
  const { api } = useServices();
  return useQuery({
    queryKey: FEED_KEY,
    queryFn: () => api.getFeed(),
    select: ({ path }) => path && `${serverAddress?.replace(/\/$/, '')}${path}`,
    // It is a secret, and the cache is kept in plain storage.
    meta: { transient: true },
  });
}

export function useFeedStep(step: 'renewFeed' | 'endFeed') {
  const { api, queryClient } = useServices();
  return useWrite(async () => (await api[step]()) ?? { path: null }, {
    onSuccess: (feed) => queryClient.setQueryData(FEED_KEY, { path: feed.path ?? null }),
  });
}
