import { infiniteQueryOptions } from '@tanstack/react-query';
import type { Api } from './api/client';
import { BY_CURSOR } from './api/cursor-paging';

const ROWS_PER_PAGE = 30;

export const inboxQuery = (api: Api) =>
  infiniteQueryOptions({
    queryKey: ['inbox'],
    queryFn: ({ pageParam }) =>
      api.listNotifications({ query: { limit: ROWS_PER_PAGE, cursor: pageParam ?? undefined } }),
    ...BY_CURSOR,
  });
