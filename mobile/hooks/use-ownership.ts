import { COMPANY_DATA_TYPE, companyDataName, handOverInput } from '@tallyshift/core';
import { router } from 'expo-router';
import { showBanner } from '@/components/ui';
import { rereadMe } from '@/lib/accounts-api';
import { handOverFile } from '@/lib/device/hand-over-file';
import type { GraveStep } from './use-own-account';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useToday } from './use-now';
import { useMember } from './use-standing';

const ZIP = { mimeType: COMPANY_DATA_TYPE, UTI: 'public.zip-archive', dialogTitle: 'Company data' };

export function useCompanySteps(): Record<'download' | 'erase', GraveStep> {
  const { api, queryClient } = useServices();
  const params = { id: useMember().company.id };
  const today = useToday();
  return {
    async download(body) {
      const bytes = await api.download('downloadCompanyData', { params, body });
      await handOverFile(companyDataName(today), bytes, ZIP);
    },
    async erase(body) {
      await api.eraseCompany({ params, body });
      await rereadMe(queryClient);
      showBanner('Company deleted');
    },
  };
}

export function useHandOverForm() {
  const { api } = useServices();
  const { id } = useMember().company;
  return useSavingForm({
    schema: handOverInput,
    defaults: { staffId: '', password: '' },
    save: (body) => api.handOverCompany({ params: { id }, body }),
    onSaved() {
      showBanner('Company handed over');
      router.dismissTo('/more');
    },
  });
}
