import { countDays, manages } from '@tallyshift/core';
import { PersonField } from '@/components/time/person-choice';
import {
  Card,
  DateField,
  FieldPair,
  FormEnd,
  Loaded,
  PickerField,
  Screen,
  Text,
  TextField,
} from '@/components/ui';
import { useLeaveOutlook, useLeaveTab } from '@/hooks/use-leave';
import { useLeaveRequestForm } from '@/hooks/use-leave-forms';
import { useMember } from '@/hooks/use-standing';
import { showCount } from '@/lib/display';
import type { LeavePlan } from '@/lib/leave-api';
import type { ShownOff } from '@/lib/schedule/type-looks';
import { showTypeDetail } from '@/lib/schedule/type-words';
import { CountedDays } from './counted-days';
import { OutlookFacts } from './outlook-facts';

function PlanOutlook({ plan }: { plan: LeavePlan }) {
  return (
    <Loaded query={useLeaveOutlook(plan)} placeholders={1}>
      {(outlook) => (
        <Card>
          <Text
            aria-live="polite"
            variant="heading"
          >{`Counts as ${showCount(outlook.dates.length, 'day')}`}</Text>
          <CountedDays span={plan} dates={outlook.dates} />
          {outlook.dates.length < countDays(plan) && (
            <Text variant="detail" color="muted">
              Days that are off already, or not usually worked, do not count.
            </Text>
          )}
          {outlook.dates.length > 0 && <OutlookFacts outlook={outlook} brief />}
        </Card>
      )}
    </Loaded>
  );
}

export function LeaveForm({ types, staffId }: { types: ShownOff[]; staffId?: string }) {
  const { staff } = useMember();
  const forAnyone = manages(staff, 'leave');
  const form = useLeaveRequestForm(types, forAnyone ? staffId : staff.id);
  const choices = types.map((type) => ({
    value: type.id,
    label: type.name,
    detail: showTypeDetail(type, form.from.value),
  }));
  return (
    <Screen
      title="Request leave"
      back={useLeaveTab()}
      footer={<FormEnd form={form} label="Send request" />}
    >
      {forAnyone && <PersonField {...form.field('staffId')} />}
      <PickerField label="Type" choices={choices} {...form.field('offTypeId')} />
      <FieldPair>
        <DateField label="From" {...form.from} />
        <DateField label="To" {...form.to} />
      </FieldPair>
      {form.plan && <PlanOutlook plan={form.plan} />}
      <TextField
        label="Note (optional)"
        hint="Colleagues cannot read it, unless they approve leave."
        multiline
        {...form.field('note')}
      />
    </Screen>
  );
}
