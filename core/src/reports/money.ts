import { normSeconds, type Terms } from '../team/terms';

/** An amount with nothing rounded: seconds × rate × multiplier, the last two in ten-thousandths. */
export type ExactPay = bigint;

const SCALE = 10_000;
const CENT: ExactPay = BigInt((3600 * SCALE * SCALE) / 100);

const scaled = (value: number) => Math.round(value * SCALE);

export const hasFourDecimals = (value: number): boolean => scaled(value) / SCALE === value;

export function payFor(regularSeconds: number, overtimeSeconds: number, terms: Terms): ExactPay {
  const weightedSeconds =
    regularSeconds * SCALE + overtimeSeconds * scaled(terms.overtimeMultiplier);
  return BigInt(weightedSeconds) * BigInt(scaled(terms.hourlyRate));
}

export const dayOffPay = (terms: Terms): ExactPay => payFor(normSeconds(terms), 0, terms);

/** Rounds half up. */
export const toCents = (pay: ExactPay): bigint => (pay + CENT / 2n) / CENT;

export const centsToAmount = (cents: bigint): number => Number(cents) / 100;

/** Gives each of one person's rows the step in their rounded running total, so that rows add up. */
export function rowPayer(): (pay: ExactPay) => number {
  let total: ExactPay = 0n;
  return (pay) => {
    const paidSoFar = toCents(total);
    total += pay;
    return centsToAmount(toCents(total) - paidSoFar);
  };
}
