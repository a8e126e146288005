import { addDays } from '@tallyshift/core';
import { PickerField, TextField } from '@/components/ui';
import type { useNewCompanyForm } from '@/hooks/use-company-forms';
import { showDate } from '@/lib/display';
import { zoneChoices } from '@/lib/places';

const A_SUNDAY = '2026-03-01';
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0].map((value) => ({
  value,
  label: showDate(addDays(A_SUNDAY, value), 'weekday'),
}));

interface Props {
  form: ReturnType<typeof useNewCompanyForm>;
  hints: { timeZone: string; currency: string; weekStart?: string };
}

export function CompanyFields({ form, hints }: Props) {
  const { timeZone } = form.values;
  return (
    <>
      <TextField
        label="Company name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <PickerField
        label="Time zone"
        hint={hints.timeZone}
        choices={zoneChoices(timeZone)}
        {...form.field('timeZone')}
      />
      <TextField
        label="Currency"
        hint={hints.currency}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('currency')}
      />
      <PickerField
        label="Week starts on"
        hint={hints.weekStart}
        choices={WEEKDAYS}
        {...form.field('weekStart')}
      />
    </>
  );
}
