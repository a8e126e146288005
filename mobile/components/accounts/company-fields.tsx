import { Form, PickerField, TextField } from '@/components/ui';
import type { useNewCompanyForm } from '@/hooks/use-company-forms';
import { showWeekday } from '@/lib/display';
import { zoneChoices } from '@/lib/places';
import { WorkDaysField } from './work-days-field';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0].map((value) => ({ value, label: showWeekday(value) }));

interface Props {
  form: ReturnType<typeof useNewCompanyForm>;
  hints: { timeZone: string; currency: string; weekStart?: string };
}

export function CompanyFields({ form, hints }: Props) {
  const { timeZone } = form.values;
  return (
    <Form onSubmit={form.submit}>
      <TextField
        label="Company name"
        autoFocus={form.values.name === ''}
        autoCapitalize="words"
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
        {...form.field('currency')}
      />
      <PickerField
        label="Week starts on"
        hint={hints.weekStart}
        choices={WEEKDAYS}
        {...form.field('weekStart')}
      />
      <WorkDaysField
        hint="Leave is counted on these days, unless the schedule says otherwise."
        weekStart={form.values.weekStart}
        {...form.field('workDays')}
      />
    </Form>
  );
}
