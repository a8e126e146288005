import { expect } from 'vitest';
import { expectEntries, MARCH } from './fixtures';
import { test } from './planning';

const statuses = async (owner) =>
  Object.fromEntries(
    (await owner.api.getToday()).people.map((row) => [
      row.name,
      `${row.status} ${row.lateSeconds / 60}`,
    ]),
  );

test('today follows each person against the schedule', async ({
  backend,
  bakery,
  owner,
  ana,
  rota,
}) => {
  const [bob, cy, dee, eve] = await Promise.all(
    ['Bob', 'Cy', 'Dee', 'Eve'].map((name) => bakery.hire(name)),
  );
  await rota.plan(ana, rota.day, 2);
  await rota.plan(bob, rota.day, 2);
  await rota.plan(cy, rota.night, 1, 2);
  await rota.plan(dee, rota.vacation, 2);
  await rota.plan(eve, rota.dayOff, 2);
  await bakery.tap(cy, '2026-03-01 21:55');
  backend.clock.set(bakery.at('2026-03-02 05:00'));
  expect(await statuses(owner)).toEqual({ Ana: 'due 0', Bob: 'due 0', Cy: 'in 0', Dee: 'leave 0' });

  await bakery.tap(cy, '06:00');
  await bakery.tap(ana, '09:12');
  await bakery.tap(eve, '09:30');
  expect(await statuses(owner)).toEqual({
    Ana: 'in 12',
    Bob: 'late 30',
    Cy: 'due 0',
    Dee: 'leave 0',
    Eve: 'in 0',
  });

  await bakery.tap(ana, '17:00');
  expect(await statuses(owner)).toMatchObject({ Ana: 'left 12', Bob: 'absent 0' });
  await owner.api.changeCompany({ id: bakery.company.id, modules: { schedule: false } });
  expect(await statuses(owner)).toEqual({
    Ana: 'left 0',
    Cy: 'left 0',
    Dee: 'leave 0',
    Eve: 'in 0',
  });
});

test('planned hours agree with the schedule’s summary', async ({ bakery, owner, ana, rota }) => {
  await owner.api.changeCompany({
    id: bakery.company.id,
    autoBreak: { afterHours: 6, minutes: 20 },
  });
  await rota.plan(ana, rota.day, 1, 2);
  await rota.plan(ana, rota.long, 3);
  await rota.plan(ana, rota.vacation, 4);
  const expected = [{ name: 'Ana', plannedHours: 25.17 }];
  expect(await owner.api.getPlanned(MARCH)).toMatchObject({
    people: expected,
    plannedHours: 25.17,
  });
  expect((await owner.api.getScheduleSummary(MARCH)).people).toMatchObject(expected);
});

test('a shift’s hours are due once its person has left, or never came', async ({
  backend,
  bakery,
  owner,
  ana,
  rota,
}) => {
  const [bob, cy] = [await bakery.hire('Bob'), await bakery.add('Cy')];
  for (const person of [ana, bob, cy]) await rota.plan(person, rota.day, 1, 2, 3);
  const due = async () => (await owner.api.getPlanned(MARCH)).people.map((row) => row.dueHours);
  await bakery.tap(ana, '09:00');
  await bakery.tap(bob);
  await bakery.tap(ana, '16:50');
  expect(await due()).toEqual([16, 8, 8]);
  backend.clock.set(bakery.at('17:10'));
  expect(await due()).toEqual([16, 8, 16]);
});

test('a missing clock-out comes with its shift’s planned end', async ({
  backend,
  bakery,
  owner,
  ana,
  rota,
}) => {
  await rota.plan(ana, rota.night, 2);
  const { entryId } = await bakery.tap(ana, '2026-03-03 00:10');
  backend.clock.advance(17 * 3600);
  const planned = { plannedEnd: bakery.at('2026-03-03 06:00') };
  expect((await owner.api.listReviewItems()).items).toMatchObject([planned]);
  expect(await ana.api.getEntry({ id: entryId })).toMatchObject(planned);
});

test('filling types the finished shifts that have no entry, once, after a preview', async ({
  backend,
  bakery,
  owner,
  rota,
}) => {
  const bob = await bakery.add('Bob');
  await rota.plan(bob, rota.long, 2, 3, 4, 5);
  backend.clock.set(bakery.at('2026-03-05 12:00'));
  const typed = ['2026-03-03 19:00', '2026-03-03 20:00'];
  await bakery.typeEntry(bob, ...typed);
  const week = { staffId: bob.id, from: '2026-03-02', to: '2026-03-08' };

  const { items } = await owner.api.fillFromSchedule({ ...week, dryRun: true });
  expect(items.map((item) => item.problem)).toEqual([
    null,
    'This day already has an entry.',
    null,
    'This shift is not over yet.',
  ]);
  await expectEntries(bakery, typed);
  await Promise.all(
    [1, 2].map(() => owner.api.fillFromSchedule({ ...week, skip: ['2026-03-04'] })),
  );
  await expectEntries(bakery, ['2026-03-02 08:00', '2026-03-02 18:00'], typed);
  expect((await owner.api.getReport(MARCH)).totals).toMatchObject({
    workedHours: 10.5,
    unpaidBreakHours: 0.5,
  });
});
