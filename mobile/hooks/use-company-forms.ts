import { LIMITS, newCompanyInput, type Company } from '@tallyshift/core';
import { showBanner } from '@/components/ui';
import { rereadMe } from '@/lib/accounts-api';
import { changedFields } from '@/lib/changed-fields';
import { leaveScreen } from '@/lib/leave-screen';
import { deviceSettings } from '@/lib/places';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useMember } from './use-standing';

const schema = newCompanyInput.pick({
  name: true,
  currency: true,
  timeZone: true,
  weekStart: true,
  workDays: true,
});

export function useNewCompanyForm() {
  const { api, queryClient, addressOffer } = useServices();
  return useSavingForm({
    schema,
    defaults: {
      name: '',
      weekStart: 1,
      workDays: null as Company['workDays'],
      ...deviceSettings(),
    },
    async save(values, id, { superseded }) {
      await api.createCompany({ body: { ...values, id } });
      if (superseded.length > 0)
        await api.changeCompany({
          params: { id },
          body: { ...values, termsFrom: LIMITS.firstDate },
        });
      addressOffer.setState({ open: true });
      await rereadMe(queryClient);
    },
  });
}

export function useCompanySettingsForm() {
  const { api } = useServices();
  const { id, name, currency, timeZone, weekStart, workDays } = useMember().company;
  return useSavingForm({
    schema,
    defaults: { name, weekStart, workDays, timeZone, currency },
    save: (values, _, { opened, superseded }) =>
      api.changeCompany({ params: { id }, body: changedFields(opened, values, superseded) }),
    onSaved() {
      showBanner('Settings saved');
      leaveScreen('/more');
    },
  });
}
