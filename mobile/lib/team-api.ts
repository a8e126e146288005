import { queryOptions } from '@tanstack/react-query';
import { allPages } from './api/all-pages';
import type { Api } from './api/client';

export const everyoneQuery = (api: Api) =>
  queryOptions({
    queryKey: ['staff'],
    async queryFn() {
      const read = (status?: 'archived') =>
        allPages((page) => api.listStaff({ query: { ...page, status } }));
      return (await Promise.all([read(), read('archived')])).flat();
    },
  });
