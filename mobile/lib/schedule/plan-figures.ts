import { showHours, showMoney } from '../display';
import type { PlanSums } from './person-month';

/** Hours, then overtime if there is any, then pay if it may be shown. */
export const planFigures = ({ plannedHours, overtimeHours, pay }: PlanSums, currency: string) => [
  { label: 'Planned', value: showHours(plannedHours) },
  ...(overtimeHours ? [{ label: 'Overtime', value: showHours(overtimeHours) }] : []),
  ...(pay === undefined ? [] : [{ label: 'Estimated pay', value: showMoney(pay, currency) }]),
];
