import { HOUR, toInstant, toSeconds, workedSeconds } from '@tallyshift/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  blankEntryForm,
  changedTimes,
  entryFormSchema,
  filledEntryForm,
  timesSoFar,
} from '../../mobile/lib/time/entry-form';
import { at, ZONE } from '../support/one-person';

const typed = (values) => ({ ...blankEntryForm('2026-03-02', 'ana'), ...values });
const timesOf = (values) => entryFormSchema(ZONE).parse(typed(values)).times;
const pause = (start, end, paid = false) => ({ start, end, paid, storedIndex: null });

const edited = (stored, values, zone = ZONE) =>
  entryFormSchema(zone, stored).parse({
    ...filledEntryForm('ana', stored, zone),
    editReason: 'Agreed',
    ...values,
  }).times;

function errorsOf(values, stored?) {
  const { error } = entryFormSchema(ZONE, stored).safeParse(typed(values));
  return Object.fromEntries(error.issues.map((issue) => [issue.path.join('.'), issue.message]));
}

test('an end before the start lies on the next day, and so does a break after midnight', () => {
  expect(
    timesOf({
      start: '22:00',
      end: '06:00',
      breaks: [pause('23:45', '00:15'), pause('02:00', '02:30')],
    }),
  ).toEqual({
    start: at('03-02 22:00'),
    end: at('03-03 06:00'),
    breaks: [
      { start: at('03-02 23:45'), end: at('03-03 00:15'), paid: false },
      { start: at('03-03 02:00'), end: at('03-03 02:30'), paid: false },
    ],
  });
});

test.each([
  ['2026-03-07', 7],
  ['2026-10-31', 9],
])('the night of %s, when the clocks change, lasts %i hours', (date, hours) => {
  expect(workedSeconds(timesOf({ date, start: '22:00', end: '06:00' }))).toBe(hours * HOUR);
});

test('a whole day takes its end date, so that equal times are not paid as 24 hours', () => {
  expect(errorsOf({ start: '09:00', end: '09:00' })).toEqual({
    end: 'The end must be after the start.',
  });
  expect(workedSeconds(timesOf({ start: '09:00', end: '09:00', endDate: '2026-03-03' }))).toBe(
    24 * HOUR,
  );
});

test('every missing value is named at once, and only an edit needs a reason', () => {
  expect(Object.keys(errorsOf({ staffId: '' })).sort()).toEqual(['end', 'staffId', 'start']);
  const stored = { start: at('03-02 09:00'), end: null, breaks: [] };
  expect(errorsOf({ start: '09:00', open: true, editReason: ' ' }, stored)).toEqual({
    editReason: 'Give a reason.',
  });
});

test('a break outside the entry is marked at its own field', () => {
  expect(
    errorsOf({
      start: '09:00',
      end: '17:00',
      breaks: [pause('12:00', '12:30'), pause('16:45', '17:15')],
    }),
  ).toEqual({
    'breaks.1.end': 'A break must lie inside the entry.',
  });
});

test('the hours so far leave out a break that is half typed', () => {
  const values = typed({
    start: '08:00',
    end: '17:00',
    breaks: [pause('12:00', '12:30'), pause('15:00', '')],
  });
  expect(workedSeconds(timesSoFar(values, ZONE))).toBe(8.5 * HOUR);
  expect(timesSoFar({ ...values, end: '' }, ZONE)).toBeUndefined();
  expect(timesSoFar({ ...values, date: '' }, ZONE)).toBeUndefined();
});

test('an end in the repeated hour follows a start in the repeated hour', () => {
  const stored = { start: toSeconds('2026-11-01T01:10:07-05:00'), end: null, breaks: [] };
  expect(changedTimes(stored, edited(stored, { open: false, end: '01:40' }))).toEqual({
    end: '2026-11-01T06:40:00Z',
  });
});

test('a new date moves the end and the breaks with it', () => {
  const breaks = [{ start: at('03-03 02:00'), end: at('03-03 02:30'), paid: true }];
  expect(
    edited({ start: at('03-02 22:00'), end: at('03-03 06:00'), breaks }, { date: '2026-03-04' }),
  ).toEqual({
    start: at('03-04 22:00'),
    end: at('03-05 06:00'),
    breaks: [{ start: at('03-05 02:00'), end: at('03-05 02:30'), paid: true }],
  });
});

test('times that were not touched stay to the second, around any clock change', () => {
  const changes = fc.constantFrom(
    ['America/New_York', '2026-11-01T06:00:00Z'],
    ['America/New_York', '2026-03-08T07:00:00Z'],
    ['Australia/Lord_Howe', '2026-04-04T15:00:00Z'],
    ['America/Santiago', '2026-04-05T03:00:00Z'],
  );
  const moments = fc.uniqueArray(
    fc.oneof(
      fc.integer({ min: -HOUR, max: HOUR }),
      fc.integer({ min: -23 * HOUR, max: 23 * HOUR }),
    ),
    {
      minLength: 4,
      maxLength: 4,
    },
  );
  fc.assert(
    fc.property(changes, moments, ([zone, change], offsets) => {
      const [start, from, to, end] = offsets
        .sort((a, b) => a - b)
        .map((offset) => toSeconds(change) + offset);
      const stored = { start, end, breaks: [{ start: from, end: to, paid: false }] };
      const breaks = [{ ...filledEntryForm('ana', stored, zone).breaks[0], paid: true }];
      expect(changedTimes(stored, edited(stored, { breaks }, zone))).toEqual({
        breaks: [{ start: toInstant(from), end: toInstant(to), paid: true }],
      });
    }),
    { seed: 7, numRuns: 300 },
  );
});
