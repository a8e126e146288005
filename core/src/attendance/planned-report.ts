import { toHours, type Seconds } from '../calendar/instants';
import type { Report, ReportFigures } from '../reports/api';
import type { PlannedShift } from '../schedule/planned';
import { isRunning, type CountedEntry } from '../time/entry';
import type { PlannedFigures, PlannedReport } from './api';

/** A shift is over once its person has clocked out, or at its end if they never came. Entries are by start. */
export function isShiftOver(shift: PlannedShift, entries: CountedEntry[], now: Seconds): boolean {
  const last = entries.findLast((entry) => entry.workDate === shift.date);
  return last ? !isRunning(last, now) : shift.end <= now;
}

interface PlannedSums {
  staffId: string;
  name: string;
  seconds: number;
  dueSeconds: number;
}

const figuresOf = (sums: PlannedSums[]): PlannedFigures => ({
  plannedHours: toHours(sums.reduce((total, { seconds }) => total + seconds, 0)),
  dueHours: toHours(sums.reduce((total, { dueSeconds }) => total + dueSeconds, 0)),
});

export const buildPlannedReport = (sums: PlannedSums[]): PlannedReport => ({
  people: sums.map((own) => ({ staffId: own.staffId, name: own.name, ...figuresOf([own]) })),
  ...figuresOf(sums),
});

export type WorkedAndPlanned = ReportFigures & PlannedFigures & { overPlanHours: number };

/** Shifts that lie ahead are no shortfall. */
const withPlan = <Row extends ReportFigures>(
  row: Row,
  { plannedHours, dueHours } = figuresOf([]),
): Row & WorkedAndPlanned => ({
  ...row,
  plannedHours,
  dueHours,
  overPlanHours: Math.round((row.workedHours - dueHours) * 100) / 100,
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
  const planOf = new Map(planned.people.map((person) => [person.staffId, person]));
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
    people: people.map((person) => withPlan(person, planOf.get(person.staffId))),
    totals: withPlan(report.totals, planned),
  };
}
