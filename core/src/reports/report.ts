import type { Period } from '../calendar/dates';
import { toHours } from '../calendar/instants';
import type { Report, ReportFigures } from './api';
import { centsToAmount, toCents, type ExactPay } from './money';

/** The sums of one person's stored entries in a period. */
export interface PersonSums {
  staffId: string;
  name: string;
  workedSeconds: number;
  overtimeSeconds: number;
  unpaidBreakSeconds: number;
  missingClockOuts: number;
  pay: ExactPay;
}

function figuresOf(people: PersonSums[]): ReportFigures {
  const total = (field: Exclude<keyof PersonSums, 'staffId' | 'name' | 'pay'>) =>
    people.reduce((sum, person) => sum + person[field], 0);
  return {
    workedHours: toHours(total('workedSeconds')),
    overtimeHours: toHours(total('overtimeSeconds')),
    unpaidBreakHours: toHours(total('unpaidBreakSeconds')),
    // Days off exist only in a schedule, and Tallyshift keeps none.
    paidOffDays: 0,
    missingClockOuts: total('missingClockOuts'),
    pay: centsToAmount(people.reduce((cents, person) => cents + toCents(person.pay), 0n)),
  };
}

export function buildReport({ from, to }: Period, currency: string, sums: PersonSums[]): Report {
  const people = sums.map((person) => ({
    staffId: person.staffId,
    name: person.name,
    ...figuresOf([person]),
  }));
  return { from, to, currency, people, totals: figuresOf(sums) };
}
