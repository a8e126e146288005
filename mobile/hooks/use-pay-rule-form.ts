import { companyChangeInput } from '@tallyshift/core';
import { useState } from 'react';
import * as z from '@tallyshift/core/zod';
import { changedFields } from '@/lib/changed-fields';
import { rowsToRestore } from '@/lib/rows-to-restore';
import { COMMON_RULES, type OptionalRule } from '@/lib/time/pay-rule-words';
import { asTyped } from '@/lib/typed-number';
import { useCompanyChange } from './use-company-change';
import { useToday } from './use-now';
import { useSavingForm } from './use-saving-form';
import { useMember } from './use-standing';

/** Sends one rule and its date, so that the other rule keeps its own dates. */
export function usePayRuleForm(rule: OptionalRule, onSaved: () => void) {
  const { company } = useMember();
  const today = useToday();
  const change = useCompanyChange();
  const [history] = useState(company.payRules);
  const lastSet = company.payRules.findLast(
    (rules, index, all) => rule in changedFields(all[index - 1] ?? {}, rules),
  );
  const { minutes, afterHours } = company.autoBreak ?? COMMON_RULES.autoBreak;
  return useSavingForm({
    schema: z
      .looseObject({ on: z.boolean(), termsFrom: z.string() })
      .transform(({ on, termsFrom, ...typed }): z.input<typeof companyChangeInput> => ({
        termsFrom,
        [rule]: on ? typed[rule] : null,
      }))
      .pipe(companyChangeInput),
    defaults: {
      on: company[rule] !== null,
      weeklyOvertimeHours: asTyped(company.weeklyOvertimeHours ?? COMMON_RULES.weeklyOvertimeHours),
      autoBreak: { minutes: asTyped(minutes), afterHours: asTyped(afterHours) },
      // A change that is planned keeps its date.
      termsFrom: lastSet && lastSet.from > today ? lastSet.from : today,
    },
    async save(values, _, { superseded }) {
      for (const rules of rowsToRestore(history, superseded))
        await change({ termsFrom: rules.from, [rule]: rules[rule] });
      await change(values);
    },
    onSaved,
  });
}
