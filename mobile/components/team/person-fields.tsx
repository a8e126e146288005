import type { Perms, Terms } from '@tallyshift/core';
import type { ReactNode } from 'react';
import { WorkDaysField } from '@/components/accounts/work-days-field';
import { FieldPair, Form, TextField } from '@/components/ui';
import type { BoundField } from '@/hooks/use-saving-form';
import { useMember } from '@/hooks/use-standing';
import { PermissionSwitches } from './permission-switches';

interface Props {
  field: (name: 'name' | keyof Terms) => BoundField<string>;
  workDays: BoundField<number[] | null>;
  /** Left out for the owner, who may do everything. */
  perms?: BoundField<Perms>;
  onSubmit: () => void;
  /** Goes under the terms. */
  children?: ReactNode;
}

export function PersonFields({ field, workDays, perms, onSubmit, children }: Props) {
  const { currency, weekStart, workDays: companyDays } = useMember().company;
  const name = field('name');
  return (
    <Form onSubmit={onSubmit}>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={name.value === ''}
        {...name}
      />
      <TextField label="Hourly rate" inputMode="decimal" unit={currency} {...field('hourlyRate')} />
      <FieldPair>
        <TextField
          label="Daily norm"
          hint="The rest is overtime."
          inputMode="decimal"
          unit="hours"
          {...field('dailyNormHours')}
        />
        <TextField
          label="Overtime multiplier"
          inputMode="decimal"
          unit="× rate"
          {...field('overtimeMultiplier')}
        />
      </FieldPair>
      {children}
      <WorkDaysField
        hint={`${workDays.value ? 'Their own days' : 'The company’s days'}. Leave is counted on these, unless the schedule says otherwise.`}
        usual={companyDays}
        weekStart={weekStart}
        {...workDays}
      />
      {perms && (
        <PermissionSwitches
          caption="Permissions"
          perms={perms.value}
          onChange={(change) => perms.onChange({ ...perms.value, ...change })}
        />
      )}
    </Form>
  );
}
