import { expect } from 'vitest';
import { expectRefusal, MARCH } from './fixtures';
import { test } from './planning';

const typesIn = async (who) => (await who.api.listCells(MARCH)).items.map((cell) => cell.typeId);

test('a new company has four off types and no shift types', async ({ owner }) => {
  const { items } = await owner.api.listOffTypes();
  expect(items.map(({ name, paid }) => `${name} ${paid}`)).toEqual([
    'Vacation true',
    'Sick leave true',
    'Unpaid leave false',
    'Day off false',
  ]);
  expect(await owner.api.listShiftTypes()).toEqual({ items: [], nextCursor: null });
});

test('a cell is saved, read by its id and cleared', async ({ owner, ana, rota }) => {
  const id = `${ana.id}_2026-03-03`;
  await rota.plan(ana, rota.day, 3);
  expect(await ana.api.getCell({ id })).toMatchObject({
    id,
    kind: 'shift',
    typeId: rota.day.id,
    updatedBy: owner.id,
    updatedAt: '2026-03-02T13:00:00Z',
  });
  await owner.api.clearCell({ id });
  await expectRefusal(ana.api.getCell({ id }), 404);
});

test('only a cell’s exact id names it', async ({ owner, ana, rota }) => {
  await rota.plan(ana, rota.day, 3);
  await expectRefusal(owner.api.clearCell({ id: `${ana.id}12026-03-03` }), 400, 'id');
});

test('a shift type and an off type cannot share an id', async ({ owner, rota }) => {
  const [off] = (await owner.api.listOffTypes()).items;
  await expectRefusal(owner.api.createOffType({ ...off, id: rota.day.id }), 409);
  await expectRefusal(owner.api.createShiftType({ ...rota.day, id: off.id }), 409);
});

test('a save is all or nothing', async ({ owner, ana, rota: { cell, day } }) => {
  const withGoodCell = (bad) => owner.api.saveCells({ cells: [cell(ana, 3, day), bad] });
  await expectRefusal(withGoodCell(cell(ana, 4, { id: ana.id })), 404);
  await expectRefusal(withGoodCell(cell(ana, 4, day, { kind: 'off' })), 400);
  await expectRefusal(withGoodCell(cell(ana, 3, null)), 400);
  expect(await typesIn(owner)).toEqual([]);
});

test('a save over someone else’s change is stale, and one’s own resend is not', async ({
  bakery,
  owner,
  ana,
  rota: { cell, day, night },
}) => {
  const sam = await bakery.hire('Sam', { perms: { schedule: true } });
  const overEmpty = (type) => ({ cells: [cell(ana, 3, type, { previousTypeId: null })] });
  await owner.api.saveCells(overEmpty(day));
  expect(await owner.api.saveCells(overEmpty(day))).toEqual({ changed: 0, notified: 0 });
  await expectRefusal(sam.api.saveCells(overEmpty(night)), 409, `${ana.id}_2026-03-03`);
  expect(await typesIn(ana)).toEqual([day.id]);
});

test('of two simultaneous saves of one cell, one wins', async ({
  owner,
  ana,
  rota: { cell, day, night },
}) => {
  const saves = [day, night].map((type) =>
    owner.send('PUT', '/schedule-cells', { cells: [cell(ana, 3, type, { previousTypeId: null })] }),
  );
  expect((await Promise.all(saves)).map((reply) => reply.status).sort()).toEqual([200, 409]);
});

test('the limits of a read and of a save', async ({ owner, ana, rota }) => {
  await owner.api.listCells({ from: '2026-03-01', to: '2026-05-31' });
  await expectRefusal(owner.api.listCells({ from: '2026-03-01', to: '2026-06-01' }), 400, 'to');
  await expectRefusal(
    owner.api.saveCells({ cells: Array(20_001).fill(rota.cell(ana, 3, rota.day)) }),
    400,
    'cells',
  );
  await expectRefusal(
    owner.api.changeShiftType({ id: rota.night.id, unpaidBreakMin: 480 }),
    400,
    'unpaidBreakMin',
  );
});

test('a summary counts types, and pays planned shifts as worked ones', async ({ ana, rota }) => {
  await rota.plan(ana, rota.long, 2, 3);
  await rota.plan(ana, rota.vacation, 4);
  await rota.plan(ana, rota.dayOff, 5);
  // The clocks go forward in this night.
  await rota.plan(ana, rota.night, 7);
  const summary = async (period) => (await ana.api.getScheduleSummary(period)).people;
  expect(await summary(MARCH)).toMatchObject([
    {
      counts: { [rota.long.id]: 2, [rota.vacation.id]: 1, [rota.dayOff.id]: 1, [rota.night.id]: 1 },
      plannedHours: 26,
      overtimeHours: 3,
      pay: 205 + 205 + 160 + 140,
    },
  ]);
  expect(await summary({ from: '2026-03-03', to: '2026-03-03' })).toMatchObject([
    { plannedHours: 9.5, pay: 205 },
  ]);
});

test('five paid days off pay 800, each at its date’s terms, and work on one is paid as well', async ({
  bakery,
  owner,
  ana,
  rota,
}) => {
  await rota.plan(ana, rota.vacation, 2, 3, 4, 5, 6);
  await rota.plan(ana, rota.dayOff, 7);
  const totals = async () => (await owner.api.getReport(MARCH)).totals;
  expect(await totals()).toMatchObject({ workedHours: 0, paidOffDays: 5, pay: 800 });
  await owner.api.changeStaff({
    id: ana.id,
    hourlyRate: 30,
    dailyNormHours: 4,
    termsFrom: '2026-03-06',
  });
  await bakery.typeEntry(ana, '09:00', '10:00');
  expect(await totals()).toMatchObject({ workedHours: 1, pay: 640 + 120 + 20 });
});

test('new times hold from today and notify those who have the shift', async ({
  owner,
  ana,
  rota,
}) => {
  await rota.plan(ana, rota.day, 1, 2);
  await rota.plan(owner, rota.day, 1);
  await owner.api.changeShiftType({ id: rota.day.id, name: 'Counter' });
  expect(await owner.api.changeShiftType({ id: rota.day.id, end: '15:00' })).toMatchObject({
    start: '09:00',
    end: '15:00',
  });
  expect((await ana.api.getScheduleSummary(MARCH)).people[0].plannedHours).toBe(8 + 6);
  expect((await ana.api.listNotifications()).items).toMatchObject([
    { text: 'Counter is now 09:00–15:00, with no break' },
    {},
  ]);
  expect((await owner.api.listNotifications()).items).toHaveLength(1);
});

test('a type in use is archived and stays listed, and an unused one goes', async ({
  owner,
  ana,
  rota,
}) => {
  await rota.plan(ana, rota.day, 3);
  for (const { id } of [rota.day, rota.long]) await owner.api.deleteShiftType({ id });
  expect((await ana.api.listShiftTypes()).items).toMatchObject([
    { name: 'Day', archived: true },
    { name: 'Night' },
  ]);
  await expectRefusal(rota.plan(ana, rota.day, 4), 409);
});

test('the paid flag is fixed once a cell on or before today has the type', async ({
  owner,
  ana,
  rota,
}) => {
  const { id } = rota.dayOff;
  await rota.plan(ana, rota.dayOff, 3);
  await owner.api.changeOffType({ id, paid: true });
  await rota.plan(ana, rota.dayOff, 2);
  await owner.api.changeOffType({ id, paid: true, name: 'Rest' });
  await expectRefusal(owner.api.changeOffType({ id, paid: false }), 409, 'paid');
});

test('archiving clears the cells after today', async ({ owner, ana, rota }) => {
  await rota.plan(ana, rota.vacation, 1, 2, 3);
  await owner.api.archiveStaff({ id: ana.id });
  expect((await owner.api.getReport(MARCH)).people).toMatchObject([
    { name: 'Ana', paidOffDays: 2 },
  ]);
  await expectRefusal(rota.plan(ana, rota.day, 4), 409);
});

test('a delegate’s own paid days off reach the owner’s review alone', async ({
  bakery,
  owner,
  ana,
  rota: { cell, vacation, day },
}) => {
  const sam = await bakery.hire('Sam', { perms: { schedule: true, time: true } });
  await sam.api.saveCells({
    cells: [
      cell(sam, 5, vacation),
      cell(sam, 4, vacation),
      cell(sam, 6, day),
      cell(ana, 4, vacation),
    ],
  });
  const { items } = await owner.api.listReviewItems();
  expect(items).toMatchObject([
    { kind: 'own_paid_days', staffName: 'Sam', dates: ['2026-03-04', '2026-03-05'] },
  ]);
  expect((await sam.api.listReviewItems()).total).toBe(0);
  await expectRefusal(sam.api.dismissReviewItem({ id: items[0].id }), 404);
});
