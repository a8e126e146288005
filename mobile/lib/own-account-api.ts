import { queryOptions } from '@tanstack/react-query';
import type { Api } from './api/client';

export const ownAccountQuery = (api: Api) =>
  queryOptions({ queryKey: ['own-account'], queryFn: () => api.getOwnAccount() });
