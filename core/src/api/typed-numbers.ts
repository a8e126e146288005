import * as z from '@tallyshift/core/zod';

const PLAIN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const COMMA_GROUPS = /^-?\d{1,3}(,\d{3})+(\.\d+)?$/;
const DOT_GROUPS = /^-?\d{1,3}(\.\d{3})+(,\d+)?$/;
const SPACE_GROUPS = /^-?\d{1,3}(\s\d{3})+([.,]\d+)?$/;
// 16.125 is a rate with three decimals, but nobody ends decimals as in 25.000 without a reason.
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/;

function readNumber(text: string): number {
  if (PLAIN.test(text)) return Number(text.replace(',', '.'));
  if (COMMA_GROUPS.test(text)) return readNumber(text.replace(/,/g, ''));
  if (DOT_GROUPS.test(text)) return readNumber(text.replace(/\./g, ''));
  if (SPACE_GROUPS.test(text)) return readNumber(text.replace(/\s/g, ''));
  return NaN;
}

const NOT_A_NUMBER = 'Enter a number.';

/** A number, or one as people type it: `18,50`, `1,250.00`, `1 250`. */
export const typedNumber = z
  .union([z.number(), z.string().trim()], NOT_A_NUMBER)
  .transform((value, context) => {
    if (typeof value === 'number') return value;
    if (THOUSANDS_OR_DECIMALS.test(value)) {
      context.addIssue(
        `Write ${value.replace(/[.,]/, '')} for thousands, or ${value}0 for decimals.`,
      );
    }
    return readNumber(value);
  })
  .pipe(z.number(NOT_A_NUMBER));
