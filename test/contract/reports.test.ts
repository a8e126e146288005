import { expect } from 'vitest';
import { expectRefusal, MARCH, test } from './fixtures';

const NOTHING = {
  workedHours: 0,
  overtimeHours: 0,
  unpaidBreakHours: 0,
  paidOffDays: 0,
  missingClockOuts: 0,
  pay: 0,
};

test('a report has a row for each person with an entry, and totals', async ({
  bakery,
  owner,
  ana,
}) => {
  const bob = await bakery.add('Bob');
  await bakery.typeEntry(ana, '08:00', '17:00', [['12:00', '12:30']]);
  await bakery.typeEntry(bob, '08:00', '17:00', [['12:00', '12:30', 'paid']]);
  const bobs = { ...NOTHING, workedHours: 9, overtimeHours: 1, pay: 190 };
  expect(await owner.api.getReport(MARCH)).toEqual({
    ...MARCH,
    currency: 'USD',
    people: [
      {
        ...NOTHING,
        staffId: ana.id,
        name: 'Ana',
        workedHours: 8.5,
        overtimeHours: 0.5,
        unpaidBreakHours: 0.5,
        pay: 175,
      },
      { ...bobs, staffId: bob.id, name: 'Bob' },
    ],
    totals: { ...NOTHING, workedHours: 17.5, overtimeHours: 1.5, unpaidBreakHours: 0.5, pay: 365 },
  });
  expect((await owner.api.getReport({ ...MARCH, staffId: bob.id })).totals).toEqual(bobs);
});

test('a night belongs wholly to the day on which it began', async ({ bakery, owner, ana }) => {
  await bakery.typeEntry(ana, '2026-03-02 20:00', '2026-03-03 06:00');
  await bakery.typeEntry(ana, '2026-03-07 22:00', '2026-03-08 06:00');
  const on = (date) => owner.api.getReport({ from: date, to: date });
  expect((await on('2026-03-02')).totals).toMatchObject({ workedHours: 10, pay: 220 });
  expect(await on('2026-03-03')).toMatchObject({ people: [], totals: NOTHING });
  expect((await owner.api.getReportDays(MARCH)).items).toEqual([
    { date: '2026-03-02', workedHours: 10, overtimeHours: 2 },
    { date: '2026-03-07', workedHours: 7, overtimeHours: 0 },
  ]);
});

test('pay is rounded once for each person, and total hours from the exact sum', async ({
  bakery,
  owner,
}) => {
  for (const name of ['Bob', 'Cy', 'Dee'])
    await bakery.typeEntry(await bakery.add(name), '09:00', '09:20');
  await bakery.typeEntry(await bakery.add('Eve', { hourlyRate: 16.15 }), '09:00', '16:30');
  const { people, totals } = await owner.api.getReport(MARCH);
  expect(people.map((person) => person.pay)).toEqual([6.67, 6.67, 6.67, 121.13]);
  expect(totals).toMatchObject({ workedHours: 8.5, pay: 141.14 });
});

test('deleting the first half of a split shift takes the overtime off the second', async ({
  bakery,
  owner,
  ana,
}) => {
  const { id } = await bakery.typeEntry(ana, '06:00', '11:00');
  await bakery.typeEntry(ana, '16:00', '21:00');
  expect((await owner.api.getReport(MARCH)).totals).toMatchObject({ overtimeHours: 2, pay: 220 });
  await owner.api.deleteEntry({ id, editReason: 'That was Bob' });
  expect((await owner.api.getReport(MARCH)).totals).toMatchObject({ overtimeHours: 0, pay: 100 });
});

test('a missing clock-out is flagged and unpaid until it is edited', async ({
  bakery,
  owner,
  ana,
}) => {
  const { id } = await bakery.typeEntry(ana, '2026-03-01 09:00', null);
  await bakery.tap(ana);
  expect((await owner.api.getReport(MARCH)).totals).toEqual({ ...NOTHING, missingClockOuts: 1 });
  await owner.api.editEntry({ id, end: bakery.at('2026-03-01 17:00'), editReason: 'Forgot' });
  expect((await owner.api.getReport(MARCH)).totals).toEqual({
    ...NOTHING,
    workedHours: 8,
    pay: 160,
  });
});

test.for(['getReport', 'getReportDays', 'listEntries'])(
  '%s takes a real period of at most 731 days',
  async (read, { owner }) => {
    const ask = (from, to) => owner.api[read]({ from, to });
    await ask('2026-01-01', '2028-01-01');
    await expectRefusal(ask('2026-01-01', '2028-01-02'), 400, 'to');
    await expectRefusal(ask('2026-03-02', '2026-03-01'), 400, 'to');
    await expectRefusal(ask('2026-02-30', '2026-03-01'), 400, 'from');
    await expectRefusal(ask('1999-12-31', '2000-01-01'), 400, 'from');
  },
);

test('a report needs both ends of its period', async ({ owner }) => {
  await expectRefusal(owner.api.getReport({ from: MARCH.from }), 400, 'to');
  await expectRefusal(owner.api.getReport({ to: MARCH.to }), 400, 'from');
});

test('format=xlsx answers with a named file', async ({ owner }) => {
  const reply = await owner.send('GET', '/reports?from=2026-03-01&to=2026-03-31&format=xlsx');
  expect(reply.status).toBe(200);
  expect(reply.body).toBeInstanceOf(Uint8Array);
  expect(reply.headers).toMatchObject({
    'content-type': 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'content-disposition': 'attachment; filename="tallyshift-2026-03-01-to-2026-03-31.xlsx"',
  });
});
