import { expect } from 'vitest';
import { expectRefusal } from './fixtures';
import { dateOf, test } from './leave-fixtures';

const balancesOf = async (who, year = 2026) => (await who.api.listBalances({ year })).items;

test('a balance counts requests and days set in the grid', async ({
  leave,
  backend,
  owner,
  ana,
}) => {
  await owner.api.changeOffType({ id: leave.idOf('Vacation'), yearlyDays: 20 });
  await leave.plan(ana, 'Vacation', ['2026-01-05', 30]);
  await leave.approve(await leave.ask(ana, 2, 4));
  await leave.ask(ana, 9, 12);
  await owner.api.decideLeave({ id: (await leave.ask(ana, 16, 20)).id, status: 'rejected' });

  const own = await balancesOf(ana);
  expect(own).toMatchObject([{ allowance: 20, taken: 2, planned: 3, pending: 4, left: 15 }]);
  expect((await owner.api.listBalances({ year: 2026, staffId: ana.id })).items).toEqual(own);

  // It is still 3 March in New York.
  backend.clock.set('2026-03-04T04:59:00Z');
  expect(await balancesOf(ana)).toMatchObject([{ taken: 3, planned: 2, left: 15 }]);
});

test('days count in the year in which they fall', async ({ leave, owner, ana }) => {
  await owner.api.changeOffType({ id: leave.idOf('Vacation'), yearlyDays: 20 });
  const bothYears = async () => [...(await balancesOf(ana)), ...(await balancesOf(ana, 2027))];
  const request = await leave.ask(ana, '2026-12-30', '2027-01-03');
  expect(await bothYears()).toMatchObject([
    { pending: 2, left: 20 },
    { pending: 3, left: 20 },
  ]);
  await leave.approve(request);
  expect(await bothYears()).toMatchObject([
    { planned: 2, pending: 0, left: 18 },
    { planned: 3, pending: 0, left: 17 },
  ]);
});

test('a person’s own allowance holds for them and that year, until it is taken back', async ({
  leave,
  bakery,
  owner,
  ana,
}) => {
  const offTypeId = leave.idOf('Vacation');
  const set = (days) => owner.api.setAllowance({ staffId: ana.id, offTypeId, year: 2026, days });
  await owner.api.changeOffType({ id: offTypeId, yearlyDays: 20 });

  await set('12,5');
  expect(await balancesOf(ana)).toMatchObject([{ allowance: 12.5, personal: true }]);
  expect(await balancesOf(ana, 2027)).toMatchObject([{ allowance: 20 }]);
  expect(await balancesOf(await bakery.hire('Bob'))).toMatchObject([{ allowance: 20 }]);
  await set(0);
  expect(await balancesOf(ana)).toMatchObject([{ allowance: 0, left: 0 }]);
  for (const days of [-1, 367, 1.25, '']) await expectRefusal(set(days), 400, 'days');
  await set(null);
  expect(await balancesOf(ana)).toMatchObject([{ allowance: 20, personal: false }]);
});

test('only the owner sets a person’s allowance', ({ leave, dee }) =>
  expectRefusal(
    dee.api.setAllowance({
      staffId: dee.id,
      offTypeId: leave.idOf('Vacation'),
      year: 2026,
      days: 99,
    }),
    403,
  ));

test('going over the allowance blocks nothing', async ({ leave, owner, ana }) => {
  await owner.api.changeOffType({ id: leave.idOf('Vacation'), yearlyDays: 2 });
  await leave.approve(await leave.ask(ana, 9, 13));
  expect(await balancesOf(ana)).toMatchObject([{ planned: 5, left: -3 }]);
});

test('a type without an allowance is counted once it has days', async ({ leave, ana }) => {
  expect(await balancesOf(ana)).toEqual([]);
  await leave.plan(ana, 'Sick leave', [1]);
  expect(await balancesOf(ana)).toMatchObject([{ allowance: null, taken: 1, left: null }]);
});

test('an unused type can be deleted although someone has an allowance of it', async ({
  leave,
  owner,
  ana,
}) => {
  const offTypeId = leave.idOf('Vacation');
  await owner.api.setAllowance({ staffId: ana.id, offTypeId, year: 2026, days: 5 });
  await owner.api.deleteOffType({ id: offTypeId });
  expect(await balancesOf(ana)).toEqual([]);
});

test('the calendar gives the taken, planned and pending days of its period', async ({
  leave,
  ana,
  dee,
}) => {
  const approved = await leave.approve(await leave.ask(ana, 1, 3));
  await leave.plan(ana, 'Sick leave', [4]);
  await leave.plan(ana, 'Early', [5]);
  const pending = await leave.ask(ana, 6, 9);
  const { items } = await dee.api.getLeaveCalendar({ from: dateOf(2), to: dateOf(6) });
  expect(items.map(({ date, state, requestId }) => [date, state, requestId])).toEqual([
    [dateOf(2), 'taken', approved.id],
    [dateOf(3), 'planned', approved.id],
    [dateOf(4), 'planned', null],
    [dateOf(6), 'pending', pending.id],
  ]);
});
