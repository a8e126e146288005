import { endpoints } from '@tallyshift/core';
import { queryOptions } from '@tanstack/react-query';
import { allPages } from './api/all-pages';
import type { Api } from './api/client';
import type { DoorClient } from './recorder/tap-desk';

/**
 * Bound to one token, so that a queue being sent cannot follow a new sign-in to another company.
 * Replies are checked, because the sign-in page of a Wi-Fi network answers 200 too.
 */
export const doorClient = (api: Api, token: string): DoorClient => ({
  sendTap: async (body) => endpoints.sendTap.reply.parse(await api.sendTap({ body, token })),
  getRoster: async () => endpoints.getRoster.reply.parse(await api.getRoster({ token })),
});

export const recordersQuery = (api: Api) =>
  queryOptions({
    queryKey: ['recorders'],
    queryFn: () => allPages((page) => api.listRecorders({ query: page })),
    refetchInterval: 30_000,
  });
