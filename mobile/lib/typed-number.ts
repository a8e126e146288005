import { typedNumber } from '@tallyshift/core';

/** A number as a field opens with it: with the locale's decimal mark, and such that it reads back. */
export function asTyped(value: number | null | undefined, locale?: string) {
  if (value === null || value === undefined) return '';
  const text = (0.5).toLocaleString(locale).includes(',')
    ? String(value).replace('.', ',')
    : String(value);
  // 16,125 could be thousands, and 16,1250 cannot.
  return typedNumber.safeParse(text).success ? text : `${text}0`;
}

/** The zero of each script that a phone's number pad may type in. */
const ZEROS = [...'٠۰०০၀０'].map((zero) => zero.charCodeAt(0));

/** What a number pad typed, in the digits and decimal mark that numbers and codes are read in. */
export const inLatinDigits = (typed: string) =>
  typed.replace(/[٫．]/g, '.').replace(/[^ -~]/g, (letter) => {
    const digits = ZEROS.map((zero) => letter.charCodeAt(0) - zero);
    return String(digits.find((digit) => digit >= 0 && digit <= 9) ?? letter);
  });
