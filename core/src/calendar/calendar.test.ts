import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import {
  countDays,
  instantAt,
  localDate,
  localTime,
  monthAround,
  toInstant,
  toSeconds,
  weekAround,
} from '..';

test('kept offsets agree with the zone database, above all around clock changes', () => {
  const change = fc.constantFrom(
    ['America/New_York', '2026-03-08T07:00:00Z'],
    ['America/New_York', '2026-11-01T06:00:00Z'],
    ['Australia/Lord_Howe', '2026-04-04T15:00:00Z'],
    ['America/Santiago', '2026-09-06T04:00:00Z'],
    ['Asia/Jerusalem', '2026-03-27T00:00:00Z'],
    ['Pacific/Apia', '2011-12-30T10:00:00Z'],
    ['Asia/Kathmandu', '2026-01-01T18:15:00Z'],
  );
  fc.assert(
    fc.property(change, fc.integer({ min: -200_000, max: 200_000 }), ([zone, instant], shift) => {
      const at = toSeconds(instant) + shift;
      expect(`${localDate(at, zone)} ${localTime(at, zone)}`).toBe(
        DateTime.fromSeconds(at, { zone }).toFormat('yyyy-MM-dd HH:mm'),
      );
      const reading = toInstant(at).slice(0, -1);
      const meanings = DateTime.fromISO(reading, { zone }).getPossibleOffsets();
      expect(instantAt(...reading.split('T'), zone)).toBe(Math.min(...meanings) / 1000);
    }),
    { seed: 6, numRuns: 3000 },
  );
});

test('a skipped time moves forward, and a repeated one is the earlier', () => {
  expect(toInstant(instantAt('2026-03-08', '02:30', 'America/New_York'))).toBe(
    '2026-03-08T07:30:00Z',
  );
  expect(toInstant(instantAt('2026-11-01', '01:30', 'America/New_York'))).toBe(
    '2026-11-01T05:30:00Z',
  );
});

test('weeks and months', () => {
  expect(weekAround('2026-03-01', 1)).toEqual({ from: '2026-02-23', to: '2026-03-01' });
  expect(weekAround('2026-03-01', 0)).toEqual({ from: '2026-03-01', to: '2026-03-07' });
  expect(monthAround('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(countDays(monthAround('2026-12-31'))).toBe(31);
});
