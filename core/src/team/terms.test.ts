import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeTerms, datesIn, firstTerms, termsOn, USUAL_TERMS } from '..';

const hired = { hourlyRate: 20, ...USUAL_TERMS };
const TODAY = '2026-03-10';

test('a raise holds from today, and the first terms reach back without limit', () => {
  const history = changeTerms(firstTerms(hired), { hourlyRate: 25 }, TODAY);
  expect(
    ['1999-12-31', '2026-03-09', TODAY].map((date) => termsOn(history, date).hourlyRate),
  ).toEqual([20, 20, 25]);
});

test('today’s value sent again keeps a planned raise, unless it comes with a date', () => {
  const planned = changeTerms(
    firstTerms(hired),
    { hourlyRate: 25, termsFrom: '2026-04-01' },
    TODAY,
  );
  expect(changeTerms(planned, hired, TODAY)).toEqual(planned);
  expect(changeTerms(planned, { ...hired, termsFrom: TODAY }, TODAY)).toEqual(firstTerms(hired));
});

test('after any changes, each date has the last value that was given for it or an earlier date', () => {
  const dates = datesIn({ from: '2026-03-07', to: '2026-03-13' });
  const value = fc.constantFrom(2, 8);
  const change = fc.record(
    {
      termsFrom: fc.constantFrom(...dates),
      hourlyRate: value,
      overtimeMultiplier: value,
      dailyNormHours: value,
    },
    { requiredKeys: ['termsFrom'] },
  );
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      const history = changes.reduce(
        (terms, next) => changeTerms(terms, next, TODAY),
        firstTerms(hired),
      );
      for (const date of dates) {
        const expected = Object.assign(
          {},
          hired,
          ...changes.filter(({ termsFrom }) => termsFrom <= date),
        );
        delete expected.termsFrom;
        expect(termsOn(history, date)).toMatchObject(expected);
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});
