import { toHours } from '../calendar/instants';
import type { Report, ReportFigures } from '../reports/api';
import type { PlannedReport } from './api';

export const buildPlannedReport = (
  sums: { staffId: string; name: string; seconds: number }[],
): PlannedReport => ({
  people: sums.map(({ staffId, name, seconds }) => ({
    staffId,
    name,
    plannedHours: toHours(seconds),
  })),
  plannedHours: toHours(sums.reduce((total, { seconds }) => total + seconds, 0)),
});

export type WorkedAndPlanned = ReportFigures & { plannedHours: number; overPlanHours: number };

const withPlan = <Row extends ReportFigures>(
  row: Row,
  plannedHours = 0,
): Row & WorkedAndPlanned => ({
  ...row,
  plannedHours,
  overPlanHours: Math.round((row.workedHours - plannedHours) * 100) / 100,
});

const NO_WORK = {
  workedHours: 0,
  overtimeHours: 0,
  unpaidBreakHours: 0,
  paidOffDays: 0,
  missingClockOuts: 0,
};

/** A report with each row's plan beside it. People who were planned and never came follow the rest. */
export function besidePlan(report: Report, planned: PlannedReport) {
  const hoursOf = new Map(planned.people.map((person) => [person.staffId, person.plannedHours]));
  const reported = new Set(report.people.map((person) => person.staffId));
  const absent = planned.people.filter((person) => !reported.has(person.staffId));
  const people = [
    ...report.people,
    ...absent.map((person) => ({
      ...person,
      ...NO_WORK,
      pay: report.totals.pay === undefined ? undefined : 0,
    })),
  ];
  return {
    people: people.map((person) => withPlan(person, hoursOf.get(person.staffId))),
    totals: withPlan(report.totals, planned.plannedHours),
  };
}
