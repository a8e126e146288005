import type { IsoDate, EntryWithPlan } from '@tallyshift/core';
import { BreakFields } from '@/components/time/break-fields';
import { SpanFields } from '@/components/time/span-fields';
import { FormEnd, TextField } from '@/components/ui';
import { useCorrectionForm } from '@/hooks/use-corrections';
import { useToday } from '@/hooks/use-now';

export function CorrectionForm({ date, entry }: { date?: IsoDate; entry?: EntryWithPlan }) {
  const today = useToday();
  const form = useCorrectionForm(date ?? today, entry);
  return (
    <>
      <SpanFields form={form} />
      <BreakFields form={form} />
      <TextField
        label="What happened?"
        hint="Your hours change once a manager accepts. You are told either way."
        onSubmitEditing={form.submit}
        {...form.field('editReason')}
      />
      <FormEnd form={form} label="Send request" />
    </>
  );
}
