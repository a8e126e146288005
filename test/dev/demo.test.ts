import { addDays, localDate, toSeconds } from '@tallyshift/core';
import { expect, test } from 'vitest';
import { DEMO_LOGINS, loginOf } from '../../dev/demo/logins';
import { playDemo } from '../../dev/demo/play-demo';
import { signInAgain } from '../../dev/scenario';
import { createFakeBackend } from '../fake/fake-backend';

// Shifts go by weekday and the story by days ago, so each weekday tells it differently.
test.for([
  ['2026-03-08T08:30:00Z', 'America/New_York'],
  ['2026-10-26T10:00:00Z', 'Europe/Berlin'],
  ['2026-06-30T00:05:00Z', 'UTC'],
  ['2026-07-01T13:30:00Z', 'Asia/Kolkata'],
  ['2026-11-05T23:00:00Z', 'America/Los_Angeles'],
  ['2027-01-01T10:55:00Z', 'Pacific/Auckland'],
  ['2027-01-09T05:02:00Z', 'UTC'],
])('the demo that is seeded at %s in %s is ready to show', async ([instant, zone]) => {
  const backend = createFakeBackend();
  await playDemo(backend, toSeconds(instant), zone);
  for (const login of DEMO_LOGINS) await signInAgain(backend, login);
  const { api } = await signInAgain(backend, loginOf('Olivia'));
  const today = localDate(toSeconds(instant), zone);

  const { people, totals } = await api.getReport({ from: addDays(today, -61), to: today });
  expect(people).toHaveLength(12);
  for (const figure of Object.values(totals)) expect(figure).toBeGreaterThan(0);

  const { items } = await api.listEntries({ from: addDays(today, -1) });
  const inNow = items.filter((entry) => !entry.end && !entry.missingClockOut);
  expect(inNow.length).toBeGreaterThanOrEqual(3);
  expect(inNow.map((entry) => entry.staffName)).not.toContain('Ana Ribeiro');

  const toReview = (await api.listReviewItems()).items.map((item) => item.kind);
  expect(toReview.sort()).toEqual(['correction_request', 'missing_clock_out', 'own_change']);
});
