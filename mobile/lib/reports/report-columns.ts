import type { Report, ReportFigures, WorkedAndPlanned } from '@tallyshift/core';
import { showHours, showMoney, showNumber } from '../display';
import type { ReportWithPlan } from '../reports-api';

interface Column<Figures = ReportFigures> {
  label: string;
  /** Undefined for pay that the reader may not see. */
  show: (figures: Figures) => string | undefined;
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

/** +1.5 h, −8 h */
export const showOverPlan = (hours: number) =>
  `${['−', '±', '+'][Math.sign(hours) + 1]}${showHours(Math.abs(hours))}`;

/** The planned hours of the shifts that are not over. */
export const hoursAhead = ({ plannedHours, dueHours }: WorkedAndPlanned) => plannedHours - dueHours;

/** 37.5 h planned (+1.5 h so far) */
export function showPlan(figures: WorkedAndPlanned) {
  const planned = `${showHours(figures.plannedHours)} planned`;
  if (figures.overPlanHours === 0) return planned;
  return `${planned} (${showOverPlan(figures.overPlanHours)}${hoursAhead(figures) > 0 ? ' so far' : ''})`;
}

const PLAN_COLUMNS: Column<WorkedAndPlanned>[] = [
  { label: 'Planned', show: ({ plannedHours }) => showHours(plannedHours) },
  { label: 'Over plan', show: ({ overPlanHours }) => showOverPlan(overPlanHours) },
];

/** Where there is a plan, the table sets it beside the worked hours. */
function columnsWithPlan(report: ReportWithPlan): Column<WorkedAndPlanned>[] {
  const columns = reportColumns(report);
  if (report.totals.plannedHours === 0) return columns;
  return [...columns.slice(0, 1), ...PLAN_COLUMNS, ...columns.slice(1)];
}

export type TableColumn = Column<WorkedAndPlanned> & { flex: number };

/** Each column's share of the width follows its largest figure, so that no amount breaks in two. */
export function tableColumns(report: ReportWithPlan): TableColumn[] {
  const largest = { ...report.totals };
  for (const figure of Object.keys(largest) as (keyof WorkedAndPlanned)[]) {
    const sizes = report.people.map((person) => Math.abs(person[figure] ?? 0));
    // With two decimals, which a smaller figure may have.
    largest[figure] = Math.floor(Math.max(0, ...sizes)) + 0.25;
  }
  return columnsWithPlan(report).map((column) => ({
    ...column,
    flex: Math.max(8, column.show(largest)?.length ?? 0),
  }));
}
