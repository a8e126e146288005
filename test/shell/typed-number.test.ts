import { typedNumber } from '@tallyshift/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { asTyped, inLatinDigits } from '@/lib/typed-number';

test.each([
  [1.5, 'en-US', '1.5'],
  [1.5, 'de-DE', '1,5'],
  [1250.5, 'fr-FR', '1250,5'],
  [7.5, 'ar-EG', '7.5'],
  [16.125, 'en-US', '16.125'],
  [16.125, 'de-DE', '16,1250'],
  [0, 'de-DE', '0'],
  [null, 'de-DE', ''],
])('a field opens on %d in %s as %j', (value, locale, text) =>
  expect(asTyped(value, locale)).toBe(text),
);

test('a field that is left alone is read as the number that it opened on', () => {
  fc.assert(
    fc.property(
      fc.nat(9_999_999),
      fc.constantFrom(1, 100, 1000, 10_000),
      fc.constantFrom('en-US', 'de-DE', 'ar-EG'),
      (whole, parts, locale) => typedNumber.parse(asTyped(whole / parts, locale)) === whole / parts,
    ),
    { seed: 9, numRuns: 1000 },
  );
});

test.each(['latn', 'arab', 'arabext', 'deva', 'beng', 'mymr', 'fullwide'])(
  'a number pad with %s digits is understood',
  (numberingSystem) => {
    const typed = (1234567.8901).toLocaleString('en', {
      numberingSystem,
      useGrouping: false,
      maximumFractionDigits: 4,
    });
    expect(inLatinDigits(typed)).toBe('1234567.8901');
  },
);
