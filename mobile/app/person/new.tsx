import { PersonFields } from '@/components/team/person-fields';
import { FormEnd, Screen } from '@/components/ui';
import { useNewPersonForm } from '@/hooks/use-person-forms';

export default function NewPersonRoute() {
  const form = useNewPersonForm();
  return (
    <Screen title="New employee" back="/team" footer={<FormEnd form={form} label="Save" />}>
      <PersonFields
        field={form.field}
        onSubmit={form.submit}
        workDays={form.field('workDays')}
        perms={form.field('perms')}
      />
    </Screen>
  );
}
