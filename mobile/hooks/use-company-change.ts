import type { CompanyChange } from '@tallyshift/core';
import { rereadMe } from '@/lib/accounts-api';
import { useServices } from './use-services';
import { useMember } from './use-standing';

/** Changes settings, and resolves once the screens know them. */
export function useCompanyChange() {
  const { api, queryClient } = useServices();
  const { id } = useMember().company;
  return async (body: CompanyChange) => {
    await api.changeCompany({ params: { id }, body });
    await rereadMe(queryClient);
  };
}
