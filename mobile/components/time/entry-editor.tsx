import type { EntryWithPlan } from '@tallyshift/core';
import { FormEnd, RowGroup, SwitchRow, Text, TextField } from '@/components/ui';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useMember } from '@/hooks/use-standing';
import type { EditorParams } from '@/lib/time/entry-routes';
import { BreakFields } from './break-fields';
import { PersonField } from './person-choice';
import { SpanFields } from './span-fields';

export function EntryEditor({ params, entry }: { params: EditorParams; entry?: EntryWithPlan }) {
  const zone = useMember().company.timeZone;
  const form = useEntryForm(params, entry);
  const { field } = form;
  return (
    <>
      {!entry && <PersonField {...field('staffId')} />}
      <SpanFields form={form} />
      <RowGroup>
        <SwitchRow
          label="Still clocked in"
          detail="Their next tap ends the entry."
          {...field('open')}
        />
      </RowGroup>
      <BreakFields form={form} />
      <TextField
        label={entry ? 'Reason' : 'Reason (optional)'}
        hint="Kept in the entry’s history, which the person can read."
        onSubmitEditing={form.submit}
        {...field('editReason')}
      />
      <FormEnd form={form} label="Save entry" />
      <Text variant="detail" color="muted" centered>
        Times are the company’s: {zone.replaceAll('_', ' ')}
      </Text>
    </>
  );
}
