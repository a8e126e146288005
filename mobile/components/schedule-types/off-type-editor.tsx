import { Form, FormEnd, Notice, RowGroup, Screen, SwitchRow, TextField } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { useOffTypeForm } from '@/hooks/use-type-forms';
import type { ShownOff } from '@/lib/schedule/type-looks';
import { RetireType } from './retire-type';

export function OffTypeEditor({ type }: { type?: ShownOff }) {
  const { modules } = useMember().company;
  const form = useOffTypeForm(type);
  const { error, ...paid } = form.field('paid');
  return (
    <Screen
      title={type ? 'Edit day-off type' : 'New day-off type'}
      back="/schedule-types?kind=off"
      footer={<FormEnd form={form} label="Save" />}
    >
      <Form onSubmit={form.submit}>
        <TextField label="Name" autoFocus={!type} {...form.field('name')} />
        <RowGroup>
          <SwitchRow
            label="Paid"
            detail="Each day pays the person’s daily norm at their rate."
            {...paid}
          />
        </RowGroup>
        {error ? <Notice tone="danger" title={error} /> : null}
        {modules.leave && (
          <TextField
            label="Yearly allowance"
            unit="days"
            inputMode="decimal"
            hint="For each person. Leave it empty for no allowance."
            {...form.field('yearlyDays')}
          />
        )}
      </Form>
      {type && <RetireType type={type} />}
    </Screen>
  );
}
