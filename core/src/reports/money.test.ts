import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildReport, hasFourDecimals, payFor, rowPayer, toCents, toHours } from '..';

const seconds = fc.integer({ min: 0, max: 48 * 3600 });
const tenThousandths = (min, max) => fc.bigInt({ min: min * 10_000n, max: max * 10_000n });
const typed = (units) => Number(`${units / 10_000n}.${String(units % 10_000n).padStart(4, '0')}`);

test('pay is within half a cent of the true fraction, halves going up, for every allowed rate', () => {
  fc.assert(
    fc.property(
      seconds,
      seconds,
      tenThousandths(0n, 10_000_000n),
      tenThousandths(1n, 10n),
      (regular, overtime, rate, multiplier) => {
        expect(hasFourDecimals(typed(rate))).toBe(true);
        const cents = toCents(
          payFor(regular, overtime, {
            hourlyRate: typed(rate),
            overtimeMultiplier: typed(multiplier),
          }),
        );
        const denominator = 3600n * 10_000n * 10_000n;
        const numerator = 100n * rate * (BigInt(regular) * 10_000n + BigInt(overtime) * multiplier);
        const doubledError = 2n * (cents * denominator - numerator);
        expect(doubledError <= denominator && doubledError > -denominator).toBe(true);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('rows add up to the rounded total, and none is more than a cent from its own pay', () => {
  fc.assert(
    fc.property(fc.array(seconds), tenThousandths(0n, 500n), (lengths, rate) => {
      const pays = lengths.map((length) =>
        payFor(length, 0, { hourlyRate: typed(rate), overtimeMultiplier: 1 }),
      );
      const rows = pays.map(rowPayer()).map((amount) => Math.round(amount * 100));
      expect(rows.reduce((a, b) => a + b, 0)).toBe(
        Number(toCents(pays.reduce((a, b) => a + b, 0n))),
      );
      rows.forEach((cents, index) =>
        expect(Math.abs(cents - Number(toCents(pays[index])))).toBeLessThanOrEqual(1),
      );
    }),
    { seed: 2 },
  );
});

test('the total pay sums people’s rounded pay, and the total hours are rounded from exact sums', () => {
  const pay = payFor(1200, 0, { hourlyRate: 20, overtimeMultiplier: 1.5 });
  const person = {
    workedSeconds: 1200,
    overtimeSeconds: 0,
    unpaidBreakSeconds: 0,
    missingClockOuts: 0,
    paidOffDays: 0,
    pay,
  };
  const { people, totals } = buildReport({}, 'USD', [person, person, person]);
  expect(people[0]).toMatchObject({ workedHours: 0.33, pay: 6.67 });
  expect(totals).toMatchObject({ workedHours: 1, pay: 20.01 });
});

test('hours round half up', () => {
  expect([17, 18, 3618].map(toHours)).toEqual([0, 0.01, 1.01]);
});
