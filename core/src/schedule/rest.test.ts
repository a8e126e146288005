import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar/dates';
import { HOUR } from '../calendar/instants';
import { planShift } from './planned';
import { restWarnings } from './rest';
import { newShiftType } from './types';

const RULES = {
  timeZone: 'America/New_York',
  payRules: [{ from: '2000-01-01', weekStart: 1, weeklyOvertimeHours: null, autoBreak: null }],
};

/** Each item is a day's times, or empty for a free day. */
function warningsFrom(first, days) {
  return restWarnings(
    days.flatMap((times, index) => {
      if (!times) return [];
      const [start, end] = times.split('-');
      const type = newShiftType('id', {
        name: 'Shift',
        start,
        end,
        unpaidBreakMin: 0,
        colour: '#000000',
      });
      return planShift(type, addDays(first, index), RULES);
    }),
  );
}

test.each([
  ['exactly 11 hours are enough', '2026-03-02', ['14:00-22:00', '09:00-17:00'], []],
  ['half an hour less is not', '2026-03-02', ['14:00-22:00', '08:30-17:00'], [10.5]],
  ['a night runs into a morning', '2026-03-02', ['22:00-06:00', '06:00-14:00'], [0]],
  ['shifts overlap', '2026-03-02', ['22:00-06:00', '05:00-13:00'], [-1]],
  ['nights follow nights', '2026-03-02', ['22:00-06:00', '22:00-06:00'], []],
  ['a long shift takes most of a free day', '2026-03-02', ['20:00-20:00', '', '05:00-13:00'], [9]],
  ['the clocks go forward', '2026-03-07', ['14:00-22:00', '09:00-17:00'], [10]],
  ['the clocks go back', '2026-10-31', ['14:00-22:00', '08:00-16:00'], []],
  ['the year ends between them', '2026-12-31', ['14:00-22:00', '06:00-14:00'], [8]],
])('rest between shifts: %s', (_, first, days, hours) => {
  expect(warningsFrom(first, days).map(({ restSeconds }) => restSeconds / HOUR)).toEqual(hours);
});

test('a run of days is counted across the end of a month', () => {
  expect(warningsFrom('2026-03-27', Array(8).fill('09:00-17:00'))).toEqual([
    { kind: 'long_run', from: '2026-03-27', since: '2026-04-02', to: '2026-04-03' },
  ]);
});

test('every run of seven days or more is warned of once, and no other', () => {
  const roster = fc.string({ unit: fc.constantFrom(...'xxxxx.'), maxLength: 50, size: 'max' });
  const day = (index) => addDays('2026-02-10', index);
  fc.assert(
    fc.property(roster, (days) => {
      const runs = [...days.matchAll(/x{7,}/g)].map(({ index, 0: run }) => ({
        kind: 'long_run',
        from: day(index),
        since: day(index + 6),
        to: day(index + run.length - 1),
      }));
      expect(
        warningsFrom(
          day(0),
          [...days].map((mark) => (mark === 'x' ? '09:00-17:00' : '')),
        ),
      ).toEqual(runs);
    }),
    { seed: 11 },
  );
});
