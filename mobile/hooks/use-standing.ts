import { withPermsInForce } from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { meQuery } from '@/lib/accounts-api';
import type { Standing } from '@/lib/route-access';
import { useServices } from './use-services';

/** Works out who holds the device. `data` is undefined until that is known. */
export function useStandingQuery() {
  const { api, signIn } = useServices();
  const credential = useStore(signIn, (state) => state.credential);
  const {
    data: me,
    error,
    isFetching,
    refetch,
  } = useQuery({ ...meQuery(api), enabled: credential?.kind === 'user' });

  function standing(): Standing | undefined {
    if (!credential) return { stage: 'visitor' };
    if (credential.kind === 'recorder') return { stage: 'recorder' };
    if (!me) return undefined;
    if (me === 'archived') return { stage: 'newcomer', archived: true };
    const { user, company, staff } = me;
    return company && staff
      ? { stage: 'member', user, company, staff: withPermsInForce(staff, company) }
      : { stage: 'newcomer', user };
  }

  return { data: standing(), error, isFetching, refetch };
}

export const StandingContext = createContext<Standing>({ stage: 'visitor' });

export const useStanding = () => use(StandingContext);

/** The user, their company and their staff record, on a route that only members reach. */
export function useMember() {
  const standing = useStanding();
  if (standing.stage !== 'member') throw new Error('This route must be listed for members.');
  return standing;
}
