import { LIMITS, type IsoDate } from '@tallyshift/core';
import { DateField, RowGroup, SwitchRow, Notice } from '@/components/ui';
import { useToday } from '@/hooks/use-now';
import type { BoundField } from '@/hooks/use-saving-form';

/** From when changed terms count: a date, or the very beginning. */
export function AppliesFrom({ value, onChange, error }: BoundField<IsoDate>) {
  const today = useToday();
  const always = value === LIMITS.firstDate;
  return (
    <>
      {!always && (
        <DateField
          label="Applies from"
          hint="Earlier days keep their pay. What you changed replaces any later change to it."
          {...{ value, onChange, error }}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon="history"
          label="From the beginning"
          detail="For a mistake: all past pay is worked out again"
          value={always}
          onChange={(on) => onChange(on ? LIMITS.firstDate : today)}
        />
      </RowGroup>
      {always && error ? <Notice tone="danger" title={error} /> : null}
    </>
  );
}
