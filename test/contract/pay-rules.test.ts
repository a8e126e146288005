import { expect } from 'vitest';
import { test } from './fixtures';

test('settings hold from today, and a new week start from the end of the week', async ({
  backend,
  bakery,
  owner,
}) => {
  backend.clock.set(bakery.at('2026-03-04 12:00'));
  const { id } = bakery.company;
  expect(
    await owner.api.changeCompany({ id, weekStart: 0, weeklyOvertimeHours: 40 }),
  ).toMatchObject({
    weekStart: 0,
    payRules: [
      { weekStart: 1, weeklyOvertimeHours: null },
      { from: '2026-03-04', weekStart: 1, weeklyOvertimeHours: 40 },
      { from: '2026-03-09', weekStart: 0, weeklyOvertimeHours: 40 },
    ],
  });
  expect(
    (await owner.api.changeCompany({ id, weekStart: 1, weeklyOvertimeHours: 40 })).payRules,
  ).toHaveLength(2);
});

test('a report that starts mid-week knows the whole week, also after Monday changes', async ({
  bakery,
  owner,
  ana,
}) => {
  await owner.api.changeCompany({ id: bakery.company.id, weeklyOvertimeHours: 10 });
  await bakery.typeEntry(ana, '2026-03-08 09:00', '17:00');
  const monday = await bakery.typeEntry(ana, '2026-03-02 09:00', '17:00');
  const sunday = async () =>
    (await owner.api.getReport({ from: '2026-03-08', to: '2026-03-08' })).totals.overtimeHours;
  expect(await sunday()).toBe(6);
  await bakery.typeEntry(ana, '2026-03-13 09:00', '17:00');
  expect(await sunday()).toBe(6);
  await owner.api.deleteEntry({ id: monday.id, editReason: 'Wrong person' });
  expect(await sunday()).toBe(0);
});

test('today’s settings, sent again without a date, leave a planned change alone', async ({
  bakery,
  owner,
}) => {
  const { id } = bakery.company;
  const off = { weeklyOvertimeHours: null, autoBreak: null };
  const on = { weeklyOvertimeHours: 40, autoBreak: { afterHours: 6, minutes: 30 } };
  const rulesAfter = async (change) => (await owner.api.changeCompany({ id, ...change })).payRules;
  await rulesAfter({ ...on, termsFrom: '2026-06-01' });
  expect(await rulesAfter(off)).toMatchObject([off, { ...on, from: '2026-06-01' }]);
  expect(await rulesAfter({ ...off, termsFrom: '2026-06-01' })).toMatchObject([off]);
  await rulesAfter({ ...on, termsFrom: '2026-06-01' });
  expect(await rulesAfter(on)).toMatchObject([off, { ...on, from: '2026-03-02' }]);
});
