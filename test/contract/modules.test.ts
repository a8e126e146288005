import { endpoints } from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { expectRefusal, idsOf, MARCH } from './fixtures';
import { test } from './leave-fixtures';

const TIME = ['time-entries', 'taps', 'recorders', 'reports', 'review-items'];
const SCHEDULE = ['shift-types', 'schedule-cells', 'schedule-summary'];
const LEAVE = ['leave-requests', 'leave-calendar', 'leave-balances', 'leave-allowances'];
const COLLECTIONS = [
  ...TIME,
  ...SCHEDULE,
  ...LEAVE,
  'off-types',
  'companies',
  'staff',
  'notifications',
];

const switchTo = (bakery, modules) =>
  bakery.owner.api.changeCompany({ id: bakery.company.id, modules });

test.for([
  { modules: { time: false }, closed: TIME },
  { modules: { schedule: false }, closed: SCHEDULE },
  { modules: { leave: false }, closed: LEAVE },
  { modules: { time: false, schedule: false }, closed: [...TIME, ...SCHEDULE] },
  { modules: { time: false, leave: false }, closed: [...TIME, ...LEAVE] },
  { modules: { schedule: false, leave: false }, closed: [...SCHEDULE, ...LEAVE, 'off-types'] },
])(
  'with $modules, just those routes answer 403',
  async ({ modules, closed }, { bakery, owner }) => {
    await switchTo(bakery, modules);
    for (const { method, path } of Object.values(endpoints)) {
      const collection = path.split('/')[1];
      if (!COLLECTIONS.includes(collection)) continue;
      const { status } = await owner.send(method, path.replace(':id', randomUUID()));
      expect(status === 403, `${method} ${path} answered ${status}`).toBe(
        closed.includes(collection),
      );
    }
  },
);

test('a company starts with every module, and keeps at least one', async ({ bakery }) => {
  expect(bakery.company.modules).toEqual({ time: true, schedule: true, leave: true });
  const tries = await Promise.allSettled(
    ['time', 'schedule', 'leave'].map((module) => switchTo(bakery, { [module]: false })),
  );
  expect(tries.filter((one) => one.status === 'rejected')).toMatchObject([
    { reason: { status: 400 } },
  ]);
  const { modules } = await bakery.owner.api.getCompany({ id: bakery.company.id });
  expect(Object.values(modules).sort()).toEqual([false, false, true]);
});

test('only the owner switches modules', ({ bakery, dee }) =>
  expectRefusal(dee.api.changeCompany({ id: bakery.company.id, modules: { time: false } }), 403));

test('a module comes back with its data', async ({ leave, bakery, owner, ana }) => {
  await bakery.typeEntry(ana, '09:00', '17:00');
  await leave.plan(ana, 'Early', [3]);
  await leave.ask(ana, 9, 11);
  const everything = () =>
    Promise.all([owner.api.listEntries(), owner.api.listCells(MARCH), owner.api.listLeave()]);
  const before = await everything();
  await switchTo(bakery, { time: false, schedule: false });
  await switchTo(bakery, { time: true, schedule: true, leave: false });
  await switchTo(bakery, { leave: true });
  expect(await everything()).toEqual(before);
});

test('with Schedule off, leave still counts, writes and pays cells', async ({
  leave,
  bakery,
  ana,
}) => {
  await leave.plan(ana, 'Day off', [10]);
  await switchTo(bakery, { schedule: false });
  expect((await leave.approve(await leave.ask(ana, 9, 11))).days).toBe(2);
  expect((await ana.api.listBalances({ year: 2026 })).items[0]).toMatchObject({ planned: 2 });
  expect((await ana.api.getReport(MARCH)).totals).toMatchObject({ paidOffDays: 2, pay: 320 });
  await switchTo(bakery, { schedule: true });
  expect(await leave.march(ana)).toEqual({ 9: 'Vacation', 10: 'Day off', 11: 'Vacation' });
});

test('a permission for a module that is off grants nothing', async ({
  leave,
  bakery,
  ana,
  dee,
}) => {
  await switchTo(bakery, { leave: false });
  expect(idsOf(await dee.api.listStaff())).toEqual([dee.id]);
  await expectRefusal(dee.api.listCells({ ...MARCH, staffId: ana.id }), 403);
  await expectRefusal(dee.api.changeOffType({ id: leave.idOf('Vacation'), name: 'Mine' }), 403);
});
