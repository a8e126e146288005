import {
  besidePlan,
  type PlannedReport,
  type Report,
  type WorkedAndPlanned,
} from '@tallyshift/core';
import type { Column, Sheet } from '../spreadsheet/sheet';
import { sharedColumns } from './columns';

const PLAN_COLUMNS: Column[] = [
  ['Planned (h)', 'amount', 13],
  ['Over plan (h)', 'amount', 14],
];

export function summarySheet(report: Report, planned: PlannedReport): Sheet {
  const { name, hours, overtime, pay } = sharedColumns(report.currency);
  const hasPlan = planned.people.length > 0;
  const columns: Column[] = [
    name,
    hours,
    overtime,
    pay,
    ['Unpaid breaks (h)', 'amount', 18],
    ['Paid days off', 'count', 14],
    ['Missing clock-outs', 'count', 19],
    ...(hasPlan ? PLAN_COLUMNS : []),
  ];
  const cellsOf = (figures: WorkedAndPlanned) => [
    figures.workedHours,
    figures.overtimeHours,
    figures.pay ?? null,
    figures.unpaidBreakHours,
    figures.paidOffDays,
    figures.missingClockOuts,
    ...(hasPlan ? [figures.plannedHours, figures.overPlanHours] : []),
  ];
  const { people, totals } = besidePlan(report, planned);
  return {
    name: 'Summary',
    columns,
    rows: [people.map((person) => [person.name, ...cellsOf(person)])],
    rowCount: people.length,
    total: ['Total', ...cellsOf(totals)],
  };
}
