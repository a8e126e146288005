import { addDays, cellsQuery, datesIn, monthAround, toSeconds, weekdayOf } from '@tallyshift/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calendarWeeks } from '@/lib/calendar-weeks';
import { nextShiftOf, periodToRead, sumUp } from '@/lib/schedule/person-month';
import { withLooks } from '@/lib/schedule/type-looks';
import { openCompany } from '../../dev/scenario';
import { createFakeBackend } from '../fake/fake-backend';
import { startRealBackend } from '../support/real-backend';
import { openRota } from '../support/rota';

const anyDate = fc.integer({ min: 0, max: 3000 }).map((days) => addDays('2024-01-01', days));

async function planOf(bakery, rota, person, period) {
  const { api } = bakery.owner;
  return {
    company: (await api.getMe()).company,
    person: await api.getStaff({ id: person.id }),
    types: withLooks(await rota.readTypes()),
    cells: (await api.listCells({ ...period, staffId: person.id })).items,
  };
}

test('a calendar has each day of the month once, under its weekday', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: 0, max: 6 }), (date, weekStart) => {
      const days = calendarWeeks(monthAround(date), weekStart).flat();
      expect(days.filter(Boolean)).toEqual(datesIn(monthAround(date)));
      expect((days.indexOf(date) + weekStart) % 7).toBe(weekdayOf(date));
    }),
    { seed: 1 },
  );
});

test('one read that the server accepts holds this month and the next', async () => {
  const { company } = await openCompany(createFakeBackend());
  fc.assert(
    fc.property(anyDate, (today) => {
      const period = cellsQuery.parse(periodToRead(company, today, today));
      expect(periodToRead(company, addDays(monthAround(today).to, 1), today)).toEqual(period);
    }),
    { seed: 1 },
  );
});

test('the device’s sums of a month and of each day are the server’s', async ({
  onTestFinished,
}) => {
  const backend = await startRealBackend();
  onTestFinished(backend.stop);
  const bakery = await openCompany(backend);
  const { api } = bakery.owner;
  const company = await api.changeCompany({ id: bakery.company.id, weeklyOvertimeHours: 20 });
  const bob = await bakery.add('Bob', { hourlyRate: 16.15 });
  await api.changeStaff({ id: bob.id, hourlyRate: 17.33, termsFrom: '2026-04-15' });
  const rota = await openRota(bakery);
  const dates = datesIn({ from: '2026-03-20', to: '2026-05-05' });
  const names = fc.constantFrom('Morning', 'Night', 'Night', 'Vacation', 'Day off');
  const days = { Morning: [], Night: [], Vacation: [], 'Day off': [] };
  fc.sample(names, { seed: 1, numRuns: dates.length }).forEach((name, index) =>
    days[name].push(dates[index]),
  );
  await rota.plan(bob, days);

  const april = monthAround('2026-04-01');
  const plan = await planOf(bakery, rota, bob, periodToRead(company, april.from, '2026-06-01'));
  for (const period of [april, ...datesIn(april).map((date) => ({ from: date, to: date }))]) {
    const [{ plannedHours, overtimeHours, pay }] = (await api.getScheduleSummary(period)).people;
    expect(sumUp(plan, period)).toMatchObject({ plannedHours, overtimeHours, pay });
  }
});

test.each([
  ['2026-03-02 08:00', { date: '2026-03-02', underWay: false }],
  ['2026-03-03 05:59', { date: '2026-03-02', underWay: true }],
  ['2026-03-03 06:00', { date: '2026-03-05', underWay: false }],
])('the next shift at %s is %j', async (when, expected) => {
  const bakery = await openCompany(createFakeBackend());
  const rota = await openRota(bakery);
  await rota.plan(bakery.owner, { Night: [2], Vacation: [4], Morning: [5] });
  const plan = await planOf(bakery, rota, bakery.owner, monthAround('2026-03-01'));
  expect(nextShiftOf(plan, toSeconds(bakery.at(when)), when.slice(0, 10))).toMatchObject(expected);
});
