import { isMissingClockOut, MINUTE } from '@tallyshift/core';
import {
  DateField,
  FieldPair,
  FormEnd,
  Notice,
  RowGroup,
  TextField,
  TimeField,
} from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useMissedTapForm, type PersonItem } from '@/hooks/use-review-fixes';
import type { WorkAround } from '@/lib/review-api';
import { TimesRow } from './times-row';

export function MissedTapFields({
  item,
  work,
  onDone,
}: {
  item: PersonItem;
  work: WorkAround;
  onDone: () => void;
}) {
  const { foreseen, ...form } = useMissedTapForm(item, work, onDone);
  const time = form.field('at');
  const now = useNow(MINUTE);
  const unpairs = foreseen?.slice(1).some((times) => isMissingClockOut(times, now));
  return (
    <>
      <FieldPair>
        <DateField label="Date" {...form.field('date')} />
        <TimeField label="Time" {...time} />
      </FieldPair>
      <TextField label="Reason" onSubmitEditing={form.submit} {...form.field('reason')} />
      {foreseen?.length === 0 && !time.error && !form.failure && (
        <Notice
          tone="warning"
          title="A tap at this time would change nothing"
          detail="Choose another time, or edit the entry instead."
        />
      )}
      {foreseen && foreseen.length > 0 && (
        <RowGroup caption="With this tap">
          {foreseen.map((times) => (
            <TimesRow key={times.start} times={times} />
          ))}
        </RowGroup>
      )}
      {unpairs && (
        <Notice
          tone="warning"
          title="This would leave a later shift without an end"
          detail="If no tap was forgotten, edit the entry or dismiss the item instead."
        />
      )}
      <FormEnd form={form} label="Add tap" guarded={false} />
    </>
  );
}
