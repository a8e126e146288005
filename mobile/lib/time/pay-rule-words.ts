import type { PayRules } from '@tallyshift/core';
import { showHours } from '../display';

export type OptionalRule = 'weeklyOvertimeHours' | 'autoBreak';

/** What a rule starts as when it is switched on. */
export const COMMON_RULES = { weeklyOvertimeHours: 40, autoBreak: { minutes: 30, afterHours: 6 } };

export const RULE_WORDS = {
  weeklyOvertimeHours: {
    label: 'Weekly overtime',
    icon: 'more-time',
    purpose: 'Hours beyond a weekly limit are overtime too. No hour counts twice.',
    show: ({ weeklyOvertimeHours: hours }: Pick<PayRules, OptionalRule>) =>
      hours === null ? 'Off' : `After ${showHours(hours)}`,
  },
  autoBreak: {
    label: 'Automatic break',
    icon: 'free-breakfast',
    purpose:
      'A tap cannot record a break. This takes an unpaid one off each long entry that has none.',
    show: ({ autoBreak }: Pick<PayRules, OptionalRule>) =>
      autoBreak ? `${autoBreak.minutes} min after ${showHours(autoBreak.afterHours)}` : 'Off',
  },
} as const;
