import { FIRST_OFF_TYPES } from '@tallyshift/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withLooks } from '@/lib/schedule/type-looks';

const looksOf = (names, colour = '#000000') => [
  ...withLooks({
    shifts: names.map((name, id) => ({ id, name, colour })),
    offs: FIRST_OFF_TYPES.map((type) => ({ ...type, id: type.name })),
  }).byId.values(),
];
const labelsOf = (names) => looksOf(names).map(({ label }) => label);

test('labels are initials, in any script', () => {
  expect(labelsOf(['Morning', 'Day', 'Market', 'late night', 'ночь', '早班', '🥐', '(B)'])).toEqual(
    [...['M', 'D', 'Ma', 'LN', 'Н', '早', '🥐', 'B'], ...['V', 'SL', 'UL', 'DO']],
  );
});

test('no two types share a label, and a new shift changes none', () => {
  const name = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'DdOoV2'), minLength: 1, maxLength: 3 }),
    fc.string({ unit: 'grapheme', minLength: 1 }),
  );
  fc.assert(
    fc.property(fc.array(name, { maxLength: 30, size: 'max' }), name, (names, added) => {
      const labels = labelsOf([...names, added]);
      expect(new Set(labels.map((label) => label.toUpperCase())).size).toBe(labels.length);
      expect(labels.toSpliced(names.length, 1)).toEqual(labelsOf(names));
    }),
    { seed: 5 },
  );
});

test('a label has a contrast of 4.5 on any colour', () => {
  const luminance = (colour) =>
    [...Buffer.from(colour.slice(1), 'hex')]
      .map((byte) => (byte <= 10 ? byte / 3294.6 : ((byte / 255 + 0.055) / 1.055) ** 2.4))
      .reduce((sum, light, index) => sum + light * [0.2126, 0.7152, 0.0722][index], 0.05);
  fc.assert(
    fc.property(fc.noBias(fc.nat(0xffffff)), (rgb) => {
      const [{ colour, ink }] = looksOf(['Shift'], `#${rgb.toString(16).padStart(6, '0')}`);
      const ratio = luminance(colour) / luminance(ink);
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 6, numRuns: 1000 },
  );
});
