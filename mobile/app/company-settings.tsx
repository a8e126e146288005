import { CompanyFields } from '@/components/accounts/company-fields';
import { FormEnd, Screen } from '@/components/ui';
import { useCompanySettingsForm } from '@/hooks/use-company-forms';

const HINTS = {
  timeZone: 'A new zone applies to past entries too, and can move them to another day.',
  currency: 'A new currency changes only the symbol. Rates are not converted.',
  weekStart: 'A change applies once this week has ended.',
};

export default function CompanySettingsRoute() {
  const form = useCompanySettingsForm();
  return (
    <Screen title="Company settings" back="/more" footer={<FormEnd form={form} label="Save" />}>
      <CompanyFields form={form} hints={HINTS} />
    </Screen>
  );
}
