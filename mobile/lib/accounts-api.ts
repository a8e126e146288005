import type { Me } from '@tallyshift/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Api } from './api/client';
import { CallFailure } from './api/failure';

export const ME_KEY = ['me'];

/** Resolves once the screens know the user's company and role as they are now. */
export const rereadMe = (queryClient: QueryClient) =>
  queryClient.refetchQueries({ queryKey: ME_KEY });

type Identity = Me | 'archived';

const readIdentity = (api: Api): Promise<Identity> =>
  api.getMe().catch((error: unknown) => {
    if (error instanceof CallFailure && error.code === 'archived') return 'archived' as const;
    throw error;
  });

const roleOf = (me: Identity) =>
  me === 'archived' ? me : JSON.stringify([me.staff?.id, me.staff?.perms]);

export const meQuery = (api: Api) =>
  queryOptions({
    queryKey: ME_KEY,
    async queryFn({ client }) {
      const me = await readIdentity(api);
      const before = client.getQueryData<Identity>(ME_KEY);
      // What was read in another role, or in another company, is no longer this user's to see.
      if (before && roleOf(before) !== roleOf(me)) {
        void client.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== ME_KEY[0] });
      }
      return me;
    },
  });
