import { changeDated, type Dated } from '../calendar/dated';
import type { IsoDate } from '../calendar/dates';
import { HOUR } from '../calendar/instants';
import { LIMITS } from '../limits';

export interface Terms {
  hourlyRate: number;
  overtimeMultiplier: number;
  dailyNormHours: number;
}

export type DatedTerms = Dated<Terms>;

export const USUAL_TERMS = { overtimeMultiplier: 1.5, dailyNormHours: 8 };

export const firstTerms = ({
  hourlyRate,
  overtimeMultiplier,
  dailyNormHours,
}: Terms): DatedTerms[] => [
  { from: LIMITS.firstDate, hourlyRate, overtimeMultiplier, dailyNormHours },
];

export function changeTerms(
  history: DatedTerms[],
  change: Partial<Terms> & { termsFrom?: IsoDate },
  today: IsoDate,
) {
  const { hourlyRate, overtimeMultiplier, dailyNormHours, termsFrom } = change;
  return changeDated(history, { hourlyRate, overtimeMultiplier, dailyNormHours }, termsFrom, today);
}

export const normSeconds = (terms: Terms): number => Math.round(terms.dailyNormHours * HOUR);
