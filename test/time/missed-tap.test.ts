import { HOUR, MINUTE, showEntry } from '@tallyshift/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { asRuleEntry, foreseeTap } from '../../mobile/lib/review/foresee-tap';
import { suggestTap } from '../../mobile/lib/review/suggest-tap';
import { at, onePerson, ZONE } from '../support/one-person';

const USUAL_DAYS = [
  '02-24 06:01',
  '02-24 13:29',
  '02-25 05:58',
  '02-25 13:31',
  '02-26 06:00',
  '02-26 13:40',
];

function tapping(...taps) {
  const ana = onePerson();
  taps.forEach(ana.tap);
  return ana;
}

const asTheAppSees = (ana) =>
  ana.sheet.entries.map((entry) => asRuleEntry(showEntry(entry, 'Ana', 0)));

function suggestionFor(start, ana, norm = 8 * HOUR) {
  const entries = asTheAppSees(ana);
  return suggestTap(
    entries.find((entry) => entry.start === at(start)),
    { entries, norm, zone: ZONE },
  );
}

test('with nothing to go by, the clock-out comes after the daily norm', () => {
  expect(suggestionFor('03-02 09:03', tapping('03-02 09:03'))).toBe(at('03-02 17:03'));
});

test('a norm of more than 16 hours still gets a time that closes the entry', () => {
  const ana = tapping('03-02 07:00');
  ana.setClock('03-04 09:00');
  ana.addMissed(suggestionFor('03-02 07:00', ana, 24 * HOUR));
  expect(ana.entries()).toEqual(['03-02 07:00 – 03-02 23:00']);
});

test('the clock-out is when the person usually leaves', () => {
  expect(suggestionFor('03-02 06:20', tapping(...USUAL_DAYS, '03-02 06:20'))).toBe(
    at('03-02 13:30'),
  );
});

test('the end of the planned shift comes before the person’s habits', () => {
  const entries = asTheAppSees(tapping(...USUAL_DAYS, '03-02 13:35'));
  const habits = { entries, norm: 8 * HOUR, zone: ZONE };
  expect(suggestTap(entries.at(-1), habits, at('03-02 20:00'))).toBe(at('03-02 20:00'));
});

test('a lone tap at the usual end of work lacks its clock-in', () => {
  expect(suggestionFor('03-02 13:35', tapping(...USUAL_DAYS, '03-02 13:35'))).toBe(
    at('03-02 06:00'),
  );
});

test('when one forgotten tap turns days into nights, each item points to that tap', () => {
  const ana = tapping('02-27 09:00', '02-27 17:00', '03-02 17:00', '03-03 08:58', '03-03 17:00');
  expect(suggestionFor('03-02 17:00', ana)).toBe(at('03-02 09:00'));
  expect(suggestionFor('03-03 17:00', ana)).toBe(at('03-02 09:00'));
});

test('what is foreseen for a tap is what adding it does', () => {
  const minutes = fc.uniqueArray(fc.integer({ min: 0, max: 900 }), { minLength: 2, maxLength: 9 });
  fc.assert(
    fc.property(minutes, (steps) => {
      const [missed, ...taps] = steps.map((step) => at('03-02 00:00') + step * 5 * MINUTE);
      const ana = tapping(...taps.sort((a, b) => a - b));
      const foreseen = foreseeTap(asTheAppSees(ana), missed, ana.sheet.company);
      ana.setClock('03-09 09:00');
      ana.addMissed(missed);
      const written = ana.history
        .filter((line) => line.cause === 'missed_tap')
        .flatMap((line) => line.after ?? []);
      expect(foreseen).toEqual(written);
    }),
    { seed: 7 },
  );
});

test('nothing is foreseen for a tap inside a typed entry', () => {
  const ana = onePerson();
  ana.type('03-02 09:00', '03-02 17:00');
  expect(foreseeTap(asTheAppSees(ana), at('03-02 12:00'), ana.sheet.company)).toEqual([]);
});
