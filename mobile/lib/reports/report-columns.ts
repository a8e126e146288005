import type { Report, ReportFigures } from '@tallyshift/core';
import { showHours, showMoney, showNumber } from '../display';

interface Column {
  label: string;
  /** Undefined for pay that the reader may not see. */
  show: (figures: ReportFigures) => string | undefined;
}

/** The figures that a report has to show, in the order of its totals and its table. */
export function reportColumns({ totals, people, currency }: Report): Column[] {
  const columns: (Column | false)[] = [
    { label: 'Worked', show: ({ workedHours }) => showHours(workedHours) },
    { label: 'Overtime', show: ({ overtimeHours }) => showHours(overtimeHours) },
    { label: 'Unpaid breaks', show: ({ unpaidBreakHours }) => showHours(unpaidBreakHours) },
    totals.paidOffDays > 0 && {
      label: 'Paid days off',
      show: ({ paidOffDays }) => showNumber(paidOffDays),
    },
    people.some(({ pay }) => pay !== undefined) && {
      label: 'Estimated pay',
      show: ({ pay }) => (pay === undefined ? undefined : showMoney(pay, currency)),
    },
  ];
  return columns.filter((column) => column !== false);
}
