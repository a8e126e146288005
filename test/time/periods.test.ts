import { addDays, datesIn } from '@tallyshift/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hourBars, scaleTop } from '../../mobile/lib/reports/hour-bars';
import { underDayCaptions } from '../../mobile/lib/time/day-rows';
import { neighbourOf, periodAround } from '../../mobile/lib/time/period-choice';

const dates = fc.integer({ min: 0, max: 3000 }).map((days) => addDays('2023-01-01', days));
const weekStarts = fc.integer({ min: 0, max: 6 });
const customPeriods = fc
  .tuple(dates, fc.integer({ min: 0, max: 730 }))
  .map(([from, days]) => ({ unit: 'custom' as const, from, to: addDays(from, days) }));

const weeksFrom = (weekStart) => ({ payRules: [{ from: '2000-01-01', weekStart }] });

test('stepping leaves no day out, and a step back undoes it', () => {
  const units = fc.constantFrom('week', 'month', 'custom');
  fc.assert(
    fc.property(units, customPeriods, weekStarts.map(weeksFrom), (unit, custom, company) => {
      const period = unit === 'custom' ? custom : periodAround(unit, custom.from, company);
      const next = neighbourOf(period, 1, company);
      expect(next.from).toBe(addDays(period.to, 1));
      expect(neighbourOf(next, -1, company)).toEqual(period);
    }),
    { seed: 7 },
  );
});

test('weeks before a change of the week start keep the old one', () => {
  const company = { payRules: [...weeksFrom(1).payRules, { from: '2026-03-09', weekStart: 0 }] };
  expect(neighbourOf(periodAround('week', '2026-03-10', company), -1, company)).toMatchObject({
    from: '2026-03-02',
    to: '2026-03-08',
  });
});

test('stepping stops at both ends of the calendar', () => {
  const company = weeksFrom(1);
  expect(neighbourOf(periodAround('month', '2000-01-15', company), -1, company)).toBeUndefined();
  expect(neighbourOf(periodAround('month', '2100-12-15', company), 1, company)).toBeUndefined();
});

test('the bars of any period are few, fit under the scale, and hold every hour', () => {
  fc.assert(
    fc.property(customPeriods, weekStarts, (period, weekStart) => {
      const days = datesIn(period)
        .filter((_, index) => index % 3 === 0)
        .map((date) => ({ date, workedHours: 8.5, overtimeHours: 0.5 }));
      const bars = hourBars(period, days, weekStart);
      expect(bars.length).toBeLessThanOrEqual(42);
      expect([bars[0].from, bars.at(-1).to]).toEqual([period.from, period.to]);
      expect(bars.reduce((sum, bar) => sum + bar.workedHours, 0)).toBe(days.length * 8.5);
      expect(bars.reduce((sum, bar) => sum + bar.overtimeHours, 0)).toBe(days.length * 0.5);
      expect(Math.max(...bars.map((bar) => bar.workedHours))).toBeLessThanOrEqual(scaleTop(bars));
    }),
    { seed: 7, numRuns: 50 },
  );
});

test('a workday has one caption, though a night’s second entry starts after the next day’s first', () => {
  const [night, early, evening] = ['2026-03-02', '2026-03-03', '2026-03-02'].map(
    (workDate, id) => ({ id, workDate }),
  );
  expect(underDayCaptions([night, early, evening])).toEqual([
    '2026-03-03',
    early,
    '2026-03-02',
    night,
    evening,
  ]);
});
