import { guardPay, type Member } from '../accounts/access';
import { termsOn } from '../calendar/dated';
import type { IsoDate, Period } from '../calendar/dates';
import { toHours } from '../calendar/instants';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type { DatedTerms } from '../team/terms';
import type { Report, ReportFigures } from './api';
import { centsToAmount, dayOffPay, toCents, type ExactPay } from './money';

/** The sums of one person's entries and paid days off in a period. */
export interface PersonSums {
  staffId: string;
  name: string;
  workedSeconds: number;
  overtimeSeconds: number;
  unpaidBreakSeconds: number;
  paidOffDays: number;
  missingClockOuts: number;
  pay: ExactPay;
}

/** Each paid day off pays its date's norm at its date's rate. */
export const payForDaysOff = (dates: IsoDate[], terms: DatedTerms[]): ExactPay =>
  dates.reduce((pay, date) => pay + dayOffPay(termsOn(terms, date)), 0n);

type Counts = Omit<PersonSums, 'staffId' | 'name' | 'pay'>;

const figuresOf = (counts: Counts, cents: bigint): ReportFigures => ({
  workedHours: toHours(counts.workedSeconds),
  overtimeHours: toHours(counts.overtimeSeconds),
  unpaidBreakHours: toHours(counts.unpaidBreakSeconds),
  paidOffDays: counts.paidOffDays,
  missingClockOuts: counts.missingClockOuts,
  pay: centsToAmount(cents),
});

function totalsOf(people: PersonSums[]) {
  const total = (field: keyof Counts) => people.reduce((sum, person) => sum + person[field], 0);
  return figuresOf(
    {
      workedSeconds: total('workedSeconds'),
      overtimeSeconds: total('overtimeSeconds'),
      unpaidBreakSeconds: total('unpaidBreakSeconds'),
      paidOffDays: total('paidOffDays'),
      missingClockOuts: total('missingClockOuts'),
    },
    people.reduce((cents, person) => cents + toCents(person.pay), 0n),
  );
}

export function buildReport({ from, to }: Period, currency: string, sums: PersonSums[]): Report {
  const people = sums.map((person) => ({
    staffId: person.staffId,
    name: person.name,
    ...figuresOf(person, toCents(person.pay)),
  }));
  return { from, to, currency, people, totals: totalsOf(sums) };
}

/** A workbook has one sheet for all the entries, and one for all the paid days off. */
export function checkFitsSheets(people: { entryCount: number; paidOffDays: number }[]) {
  const rowsOf = (sheet: 'entryCount' | 'paidOffDays') =>
    people.reduce((rows, person) => rows + person[sheet], 0);
  if (Math.max(rowsOf('entryCount'), rowsOf('paidOffDays')) > LIMITS.exportRows)
    throw new Refusal('export_too_large');
}

export function showReport(report: Report, viewer: Member): Report {
  const people = report.people.map((person) => guardPay(viewer, person));
  const seesAll = people.every((person) => person.pay !== undefined);
  return {
    ...report,
    people,
    totals: { ...report.totals, pay: seesAll ? report.totals.pay : undefined },
  };
}
