import {
  autoBreakSeconds,
  localDate,
  termsOn,
  timesProblems,
  unpaidSeconds,
  type EntryTimes,
} from '@tallyshift/core';
import { DateField, FieldPair, TimeField, Totals } from '@/components/ui';
import type { EntryForm } from '@/hooks/use-entry-form';
import { useMember } from '@/hooks/use-standing';
import { showDuration } from '@/lib/display';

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

/** An entry's start and end, with the hours that they give. */
export function SpanFields({ form: { field, values, times } }: { form: EntryForm }) {
  const zone = useMember().company.timeZone;
  const endDate = values.endDate ?? (times?.end ? localDate(times.end, zone) : values.date);
  return (
    <>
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
    </>
  );
}
