import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  breaksField,
  dateField,
  instantField,
  loginInput,
  nameField,
  redeemInput,
  timeField,
  typedNumber,
  workDaysField,
} from '..';

test.each([
  ['18,50', 18.5],
  [' 18.5 ', 18.5],
  [',5', 0.5],
  ['20.', 20],
  ['0,125', 0.125],
  ['16.125', 16.125],
  ['1,250,000', 1_250_000],
])('the typed number %j is %d', (text, value) => expect(typedNumber.parse(text)).toBe(value));

test.each(['', 'abc', '1e3', '0x10', '1,2,3', '18 50', null, true])(
  '%j is not a number',
  (text) => {
    expect(typedNumber.safeParse(text).error.issues[0].message).toBe('Enter a number.');
  },
);

test('a comma that could mean thousands or decimals is not guessed', () => {
  expect(typedNumber.safeParse('1,250').error.issues[0].message).toBe(
    'Write 1250 for thousands, or 1,2500 for decimals.',
  );
});

test('an amount reads back from the way that each locale writes it', () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'es-ES', 'pl-PL', 'pt-BR');
  fc.assert(
    fc.property(fc.nat(1e9), locale, (cents, name) => {
      const text = (cents / 100).toLocaleString(name, { minimumFractionDigits: 2 });
      expect(typedNumber.parse(text)).toBe(cents / 100);
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('what people type is read as they mean it', () => {
  expect(['9:00', ' 9.05 ', '23:59'].map((text) => timeField.parse(text))).toEqual([
    '09:00',
    '09:05',
    '23:59',
  ]);
  expect(redeemInput.parse({ code: ' abcd–23 45 ' }).code).toBe('ABCD2345');
  expect(loginInput.parse({ email: ' Ana@Example.COM ', password: ' x ' })).toEqual({
    email: 'ana@example.com',
    password: ' x ',
  });
  expect(instantField.parse('2026-03-02T08:00:00.999-05:00')).toBe('2026-03-02T13:00:00Z');
  expect(nameField.parse('🥐'.repeat(100))).toHaveLength(200);
});

test.each([
  [dateField, ['2026-02-30', '0000-01-01', '1999-12-31', '2101-01-01', '2026-3-2']],
  [
    instantField,
    [
      '2026-03-02T08:00:00',
      '2026-02-30T08:00:00Z',
      '0000-01-01T00:00:00+14:00',
      '9999-12-31T23:00:00-12:00',
    ],
  ],
  [timeField, ['24:00', '9:5', '9']],
  [nameField, [' ', '\u200b \u200e', 'a\0b', '\ud83e', 'a'.repeat(101)]],
])('field %# refuses what is out of bounds', (field, values) => {
  expect(values.filter((value) => field.safeParse(value).success)).toEqual([]);
});

test.each([
  '2026-03-02T13:00Z',
  '2026-03-02T08:00-05:00',
  '2026-03-02T08:00:00-05',
  '2026-03-02T18:30:00.250+0530',
])('%s is 13:00 UTC', (text) => expect(instantField.parse(text)).toBe('2026-03-02T13:00:00Z'));

test('a megabyte of digits that ends in a letter is not a number', () => {
  expect(typedNumber.safeParse(`${'1'.repeat(2 ** 20)}x`).success).toBe(false);
});

test.each([
  [workDaysField, 'Choose at most 7 days.'],
  [breaksField, 'An entry can have at most 20 breaks.'],
])('list %# is refused for its length, without a look at its items', (field, message) => {
  expect(field.safeParse(Array(21).fill(9)).error.issues).toMatchObject([{ message }]);
});
