import { endsNextDay, MINUTE, shiftMinutes } from '@tallyshift/core';
import { FieldPair, FormEnd, Notice, Screen, TextField, TimeField } from '@/components/ui';
import { useShiftTypeForm } from '@/hooks/use-type-forms';
import { showDuration } from '@/lib/display';
import type { ShownShift } from '@/lib/schedule/type-looks';
import { ColourChoice } from './colour-choice';
import { RetireType } from './retire-type';

export function ShiftTypeEditor({ type, all }: { type?: ShownShift; all: ShownShift[] }) {
  const form = useShiftTypeForm(type, all);
  const { start, end } = form.values;
  const pause = Number(form.values.unpaidBreakMin);
  const minutes = start && end ? shiftMinutes({ start, end }) - pause : 0;
  const retimed =
    type && (start !== type.start || end !== type.end || pause !== type.unpaidBreakMin);
  return (
    <Screen
      title={type ? 'Edit shift type' : 'New shift type'}
      back="/schedule-types"
      footer={<FormEnd form={form} label="Save" />}
    >
      <TextField label="Name" autoFocus={!type} {...form.field('name')} />
      <FieldPair>
        <TimeField label="Start" {...form.field('start')} />
        <TimeField
          label="End"
          hint={end && endsNextDay({ start, end }) ? 'The next day' : undefined}
          {...form.field('end')}
        />
      </FieldPair>
      <TextField
        label="Unpaid break"
        unit="minutes"
        inputMode="numeric"
        placeholder="0"
        hint={minutes > 0 ? `That leaves ${showDuration(minutes * MINUTE)} of work.` : undefined}
        {...form.field('unpaidBreakMin')}
      />
      {retimed && (
        <Notice
          tone="info"
          title="New times hold from today"
          detail="Past days keep the old ones. People who have this shift are notified."
        />
      )}
      <ColourChoice {...form.field('colour')} />
      {type && <RetireType type={type} />}
    </Screen>
  );
}
