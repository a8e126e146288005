import { useState } from 'react';
import { PayRuleRows } from '@/components/pay-rules/pay-rule-rows';
import { PayRuleSheet } from '@/components/pay-rules/pay-rule-sheet';
import { Screen } from '@/components/ui';
import type { OptionalRule } from '@/lib/time/pay-rule-words';

export default function PayRulesPage() {
  const [rule, setRule] = useState<OptionalRule>();
  return (
    <Screen title="Overtime and breaks" subtitle="These hold for everyone." back="/more">
      <PayRuleRows onOpen={setRule} />
      {rule && <PayRuleSheet rule={rule} onClose={() => setRule(undefined)} />}
    </Screen>
  );
}
