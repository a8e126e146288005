import { companyChangeInput } from '@tallyshift/core';
import { z } from 'zod';
import { changedFields } from '@/lib/changed-fields';
import { COMMON_RULES, type OptionalRule } from '@/lib/time/pay-rule-words';
import { useCompanyChange } from './use-company-change';
import { useToday } from './use-now';
import { useSavingForm } from './use-saving-form';
import { useMember } from './use-standing';

/** Sends one rule and its date, so that the other rule keeps its own dates. */
export function usePayRuleForm(rule: OptionalRule, onSaved: () => void) {
  const { company } = useMember();
  const today = useToday();
  const change = useCompanyChange();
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
      weeklyOvertimeHours: String(company.weeklyOvertimeHours ?? COMMON_RULES.weeklyOvertimeHours),
      autoBreak: { minutes: String(minutes), afterHours: String(afterHours) },
      // A change that is planned keeps its date.
      termsFrom: lastSet && lastSet.from > today ? lastSet.from : today,
    },
    save: change,
    onSaved,
  });
}
