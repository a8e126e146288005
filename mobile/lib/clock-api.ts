import { queryOptions } from '@tanstack/react-query';
import type { Api } from './api/client';

export const clockQuery = (api: Api) =>
  queryOptions({ queryKey: ['clock'], queryFn: () => api.getClock() });
