import {
  autoBreakSeconds,
  localDate,
  termsOn,
  timesProblems,
  unpaidSeconds,
  type EntryTimes,
  type TimeEntry,
} from '@tallyshift/core';
import {
  DateField,
  FormEnd,
  RowGroup,
  SwitchRow,
  Text,
  TextField,
  TimeField,
  Totals,
} from '@/components/ui';
import { useEntryForm, type EditorParams } from '@/hooks/use-entry-form';
import { useMember } from '@/hooks/use-standing';
import { showDuration } from '@/lib/display';
import { BreakFields } from './break-fields';
import { FieldPair } from './field-pair';
import { PersonField } from './person-choice';

function HoursSoFar({ times }: { times: EntryTimes | undefined }) {
  const { payRules, timeZone } = useMember().company;
  const totals = (worked: string, unpaid: string) => (
    <Totals
      items={[
        { label: 'Worked', value: worked },
        { label: 'Unpaid breaks', value: unpaid },
      ]}
    />
  );
  if (!times?.end || timesProblems(times).length > 0) return totals('–', '–');
  const length = times.end - times.start;
  const rules = termsOn(payRules, localDate(times.start, timeZone));
  const unpaid = times.breaks.length > 0 ? unpaidSeconds(times) : autoBreakSeconds(rules, length);
  return totals(showDuration(length - unpaid), showDuration(unpaid));
}

export function EntryEditor({ params, entry }: { params: EditorParams; entry?: TimeEntry }) {
  const zone = useMember().company.timeZone;
  const form = useEntryForm(params, entry);
  const { field, values, times } = form;
  const endDate = values.endDate ?? (times?.end ? localDate(times.end, zone) : values.date);
  return (
    <>
      {!entry && <PersonField {...field('staffId')} />}
      <FieldPair>
        <DateField label="Start date" {...field('date')} />
        <TimeField label="Start time" {...field('start')} />
      </FieldPair>
      {!values.open && (
        <FieldPair>
          <DateField
            label="End date"
            hint={endDate > values.date ? 'Overnight' : undefined}
            {...field('endDate')}
            value={endDate}
          />
          <TimeField label="End time" {...field('end')} />
        </FieldPair>
      )}
      {!values.open && <HoursSoFar times={times} />}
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
