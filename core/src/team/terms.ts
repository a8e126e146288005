import type { IsoDate } from '../calendar/dates';
import { LIMITS } from '../limits';

const TERM_FIELDS = ['hourlyRate', 'overtimeMultiplier', 'dailyNormHours'] as const;

export type Terms = Record<(typeof TERM_FIELDS)[number], number>;

/** Terms that hold from a date until the next in the list. The first reach back without limit. */
export interface DatedTerms extends Terms {
  from: IsoDate;
}

export const USUAL_TERMS = { overtimeMultiplier: 1.5, dailyNormHours: 8 };

export const firstTerms = ({
  hourlyRate,
  overtimeMultiplier,
  dailyNormHours,
}: Terms): DatedTerms[] => [
  { from: LIMITS.firstDate, hourlyRate, overtimeMultiplier, dailyNormHours },
];

export const termsOn = (history: DatedTerms[], date: IsoDate): DatedTerms =>
  history.reduce((inForce, terms) => (terms.from <= date ? terms : inForce));

/** Each given field takes its value from the date on, in place of any later change to that field. */
export function changeTerms(
  history: DatedTerms[],
  change: Partial<Terms> & { termsFrom?: IsoDate },
  today: IsoDate,
): DatedTerms[] {
  const from = change.termsFrom ?? today;
  const inForce = termsOn(history, from);
  const values: Partial<Terms> = {};
  for (const field of TERM_FIELDS) {
    const value = change[field];
    // A form that sends every field back must not cancel a raise that is already planned.
    if (value !== undefined && (change.termsFrom || value !== inForce[field]))
      values[field] = value;
  }
  const onward = [{ ...inForce, from }, ...history.filter((terms) => terms.from > from)];
  return [
    ...history.filter((terms) => terms.from < from),
    ...onward.map((terms) => ({ ...terms, ...values })),
  ].filter((terms, index, all) =>
    TERM_FIELDS.some((field) => terms[field] !== all[index - 1]?.[field]),
  );
}
