import { CompanyFields } from '@/components/accounts/company-fields';
import { FormEnd, Screen } from '@/components/ui';
import { useNewCompanyForm } from '@/hooks/use-company-forms';

const HINTS = {
  timeZone: 'Where the workplace is. Everyone sees times in this zone.',
  currency: 'Three letters, such as USD or EUR.',
};

export default function NewCompanyRoute() {
  const form = useNewCompanyForm();
  return (
    <Screen
      title="Create a company"
      subtitle="You can change all of this later."
      back="/welcome"
      width="narrow"
    >
      <CompanyFields form={form} hints={HINTS} />
      <FormEnd form={form} label="Create company" />
    </Screen>
  );
}
