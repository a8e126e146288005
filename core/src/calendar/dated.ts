import { dequal } from 'dequal/lite';
import type { IsoDate } from './dates';

/** Values that hold from a date until the next in their list. The first reach back without limit. */
export type Dated<Values> = Values & { from: IsoDate };

export const termsOn = <Terms extends { from: IsoDate }>(history: Terms[], date: IsoDate): Terms =>
  history.reduce((inForce, terms) => (terms.from <= date ? terms : inForce));

/**
 * Each given field takes its value from the chosen date on, or else from the usual one, in place of
 * any later change to that field.
 */
export function changeDated<Terms extends { from: IsoDate }>(
  history: Terms[],
  given: Partial<Terms>,
  chosenDate: IsoDate | undefined,
  usualDate: IsoDate,
): Terms[] {
  const from = chosenDate ?? usualDate;
  const current = termsOn(history, from);
  const values = Object.fromEntries(
    // A form that sends every field back must not cancel a change that is already planned.
    Object.entries(given).filter(
      ([field, value]) =>
        value !== undefined && (chosenDate || !dequal(value, current[field as keyof Terms])),
    ),
  );
  const onward = [{ ...current, from }, ...history.filter((terms) => terms.from > from)];
  return [
    ...history.filter((terms) => terms.from < from),
    ...onward.map((terms) => ({ ...terms, ...values })),
  ].filter((terms, index, all) => !dequal(terms, { ...all[index - 1], from: terms.from }));
}
