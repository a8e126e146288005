import { IANAZone } from 'luxon';
import { afterEach, expect, test, vi } from 'vitest';
import { localTime, toSeconds } from '../index';

afterEach(() => vi.restoreAllMocks());

test.for([
  ['America/Ciudad_Juarez', '06:00'],
  ['America/Coyhaique', '09:00'],
  ['Asia/Yangon', '18:30'],
  ['Europe/Kyiv', '15:00'],
  ['Pacific/Kanton', '01:00'],
])('a phone from before the name %s still shows %s at noon UTC', ([zone, time]) => {
  vi.spyOn(IANAZone, 'isValidZone').mockImplementation((name) => name !== zone);
  expect(localTime(toSeconds('2026-07-01T12:00Z'), zone)).toBe(time);
});
