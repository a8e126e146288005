import {
  besidePlan,
  type PlannedReport,
  type Report,
  type WorkedAndPlanned,
} from '@tallyshift/core';
import type ExcelJS from 'exceljs';
import { addSheet, sharedColumns, type Column } from './sheets';

const PLAN_COLUMNS: Column[] = [
  ['Planned (h)', 'amount', 13],
  ['Over plan (h)', 'amount', 14],
];

export function addSummary(
  workbook: ExcelJS.stream.xlsx.WorkbookWriter,
  report: Report,
  planned: PlannedReport,
) {
  const { name, hours, overtime, pay } = sharedColumns(report.currency);
  const hasPlan = planned.people.length > 0;
  const sheet = addSheet(workbook, 'Summary', [
    name,
    hours,
    overtime,
    pay,
    ['Unpaid breaks (h)', 'amount', 18],
    ['Paid days off', 'count', 14],
    ['Missing clock-outs', 'count', 19],
    ...(hasPlan ? PLAN_COLUMNS : []),
  ]);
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
  for (const person of people) sheet.addRow([person.name, ...cellsOf(person)]);
  sheet.addTotal(['Total', ...cellsOf(totals)]);
  sheet.finish();
}
