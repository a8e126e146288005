import { Button, FailureNotice, Sheet, Text, TextField } from '@/components/ui';
import { useAllowancesForm, type PersonYear } from '@/hooks/use-allowances-form';
import { showNumber } from '@/lib/display';

export function AllowancesSheet({ onClose, ...personYear }: PersonYear & { onClose: () => void }) {
  const form = useAllowancesForm(personYear, onClose);
  return (
    <Sheet
      open
      title={`Allowances for ${personYear.year}`}
      onClose={() => form.saving || onClose()}
    >
      <Text variant="note" color="muted">
        This person’s days for the whole year, with any carried over. An empty field follows the
        company.
      </Text>
      {personYear.types.map(({ id, name, yearlyDays }) => (
        <TextField
          key={id}
          label={name}
          inputMode="decimal"
          unit="days"
          placeholder={yearlyDays === null ? 'No limit' : `${showNumber(yearlyDays)}, as everyone`}
          onSubmitEditing={form.submit}
          {...form.field(id)}
        />
      ))}
      <FailureNotice error={form.failure} onRetry={form.submit} />
      <Button label="Save" busy={form.saving} onPress={form.submit} />
    </Sheet>
  );
}
