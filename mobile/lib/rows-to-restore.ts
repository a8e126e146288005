import { termsOn, type IsoDate } from '@tallyshift/core';

/** Sent in order, these rows undo whatever the superseded tries did to a dated history. */
export function rowsToRestore<Row extends { from: IsoDate }>(
  history: Row[],
  superseded: { termsFrom?: IsoDate }[],
): Row[] {
  const [first] = superseded.flatMap(({ termsFrom }) => termsFrom ?? []).sort();
  if (!first) return [];
  return [
    { ...termsOn(history, first), from: first },
    ...history.filter(({ from }) => from > first),
  ];
}
