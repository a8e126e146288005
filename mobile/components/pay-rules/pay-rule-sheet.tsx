import { AppliesFrom } from '@/components/team/applies-from';
import {
  FieldPair,
  FormEnd,
  RowGroup,
  Sheet,
  showBanner,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { usePayRuleForm } from '@/hooks/use-pay-rule-form';
import { RULE_WORDS, type OptionalRule } from '@/lib/time/pay-rule-words';

export function PayRuleSheet({ rule, onClose }: { rule: OptionalRule; onClose: () => void }) {
  const { label, icon, purpose } = RULE_WORDS[rule];
  const form = usePayRuleForm(rule, () => {
    onClose();
    showBanner(`${label} saved`);
  });
  const { field, values } = form;
  return (
    <Sheet open title={label} onClose={onClose}>
      <RowGroup footnote={purpose}>
        <SwitchRow icon={icon} label="Use this rule" {...field('on')} />
      </RowGroup>
      {values.on && rule === 'weeklyOvertimeHours' && (
        <TextField
          label="Weekly limit"
          inputMode="decimal"
          unit="hours"
          {...field('weeklyOvertimeHours')}
        />
      )}
      {values.on && rule === 'autoBreak' && (
        <FieldPair>
          <TextField label="Break" inputMode="numeric" unit="min" {...field('autoBreak.minutes')} />
          <TextField
            label="After"
            inputMode="decimal"
            unit="hours"
            {...field('autoBreak.afterHours')}
          />
        </FieldPair>
      )}
      <AppliesFrom {...field('termsFrom')} />
      <FormEnd form={form} label="Save" guarded={false} />
    </Sheet>
  );
}
