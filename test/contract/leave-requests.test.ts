import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { expectRefusal, idsOf, pagesOf } from './fixtures';
import { dateOf, inboxOf, test } from './leave-fixtures';

test('a request is stored as pending, with the fields of the data model', async ({
  leave,
  ana,
}) => {
  const request = await leave.ask(ana, 9, 11, { note: ' A wedding ' });
  expect(request).toMatchObject({
    staffId: ana.id,
    offTypeId: leave.idOf('Vacation'),
    from: '2026-03-09',
    to: '2026-03-11',
    days: 3,
    note: 'A wedding',
    status: 'pending',
    decidedBy: null,
    decisionNote: null,
    createdAt: '2026-03-02T13:00:00Z',
  });
  expect(await ana.api.getLeave({ id: request.id })).toEqual(request);
  expect(await leave.march(ana)).toEqual({});
});

test('days off in the schedule do not count, and stay what they are', async ({ leave, ana }) => {
  await leave.plan(ana, 'Day off', [7, 8]);
  const request = await leave.ask(ana, 2, 8);
  expect(request.days).toBe(5);
  await leave.approve(request);
  expect(Object.values(await leave.march(ana))).toEqual([
    ...Array(5).fill('Vacation'),
    'Day off',
    'Day off',
  ]);
});

test('a span holds 60 days with both ends, in the past too', async ({ leave, ana }) => {
  await expectRefusal(leave.ask(ana, '2026-01-01', 2), 400, 'to');
  expect((await leave.ask(ana, '2026-01-01', 1)).days).toBe(60);
});

test('the limit is on the span, however few of its days count', async ({ leave, owner, ana }) => {
  await owner.api.changeStaff({ id: ana.id, workDays: [1] });
  await expectRefusal(leave.ask(ana, '2026-01-01', 2), 400, 'to');
});

test.for([
  ['to', { to: '2026-03-08' }],
  ['from', { from: '2026-02-30' }],
  ['from', { from: '1999-12-31', to: '2000-01-01' }],
  ['note', { note: 'x'.repeat(1001) }],
  ['offTypeId', { offTypeId: 'vacation' }],
] as const)('a bad %s is refused by name', ([field, input], { leave, ana }) =>
  expectRefusal(leave.ask(ana, 9, 11, input), 400, field),
);

test.for([
  { company: null, own: null, counted: [2, 3, 4, 5, 6, 7, 8] },
  { company: [1, 2, 3, 4, 5], own: null, counted: [2, 3, 4, 5, 6] },
  { company: [1, 2, 3, 4, 5], own: [0, 6], counted: [7, 8] },
  { company: null, own: [3], counted: [4] },
])(
  'with the company’s weekdays $company and her own $own, an empty week counts $counted',
  async ({ company, own, counted }, { leave, bakery, owner, ana }) => {
    await owner.api.changeCompany({ id: bakery.company.id, workDays: company });
    await owner.api.changeStaff({ id: ana.id, workDays: own });
    const dates = counted.map(dateOf);
    expect(await ana.api.previewLeave({ from: dateOf(2), to: dateOf(8) })).toMatchObject({ dates });
    expect(await leave.ask(ana, 2, 8)).toMatchObject({ dates, days: dates.length });
  },
);

test('a shift counts on a weekday that is not a usual one', async ({ leave, owner, ana }) => {
  await owner.api.changeStaff({ id: ana.id, workDays: [1] });
  await leave.plan(ana, 'Early', [7]);
  expect((await leave.ask(ana, 2, 8)).dates).toEqual([2, 7].map(dateOf));
});

test('a request of no days is refused', async ({ leave, owner, ana }) => {
  await owner.api.changeStaff({ id: ana.id, workDays: [5] });
  await leave.plan(ana, 'Day off', [6]);
  await expectRefusal(leave.ask(ana, 6, 8), 409, 'to');
  expect(await inboxOf(owner)).toEqual([]);
});

test('pending and approved leave refuse an overlap, for that person alone', async ({
  leave,
  ana,
  dee,
}) => {
  const first = await leave.ask(ana, 2, 4);
  await expectRefusal(leave.ask(ana, 4, 6), 409, 'from');
  await leave.approve(first);
  for (const [from, to] of [
    [4, 6],
    [1, 2],
    [3, 3],
    [1, 6],
  ]) {
    await expect(leave.ask(ana, from, to)).rejects.toMatchObject({ code: 'leave_overlap' });
  }
  expect((await leave.ask(ana, 5, 6)).days).toBe(2);
  expect((await leave.ask(dee, 2, 4)).days).toBe(3);
});

test.for(['rejected', 'cancelled'] as const)(
  '%s leave frees its days',
  async (status, { leave, owner, ana }) => {
    const { id } = await leave.ask(ana, 2, 4);
    await owner.api.decideLeave({ id, status });
    expect((await leave.ask(ana, 4, 6)).days).toBe(3);
  },
);

test('of simultaneous overlapping requests, one is stored', async ({ leave, owner, ana, dee }) => {
  const tries = await Promise.allSettled(
    [ana, owner, dee, ana].map((who, n) => leave.ask(who, 9 + n, 13, { staffId: ana.id })),
  );
  expect(tries.filter((one) => one.status === 'rejected').map((one) => one.reason.code)).toEqual(
    Array(3).fill('leave_overlap'),
  );
  expect((await ana.api.listLeave()).items).toHaveLength(1);
  expect(await inboxOf(owner)).toHaveLength(1);
});

test('a request sent again under its id is stored and announced once', async ({
  leave,
  owner,
  ana,
}) => {
  const id = randomUUID();
  const [first, second] = await Promise.all([1, 2].map(() => leave.ask(ana, 9, 11, { id })));
  expect(second).toEqual(first);
  expect(await inboxOf(owner)).toEqual([['leaveNew', id]]);
});

test('every approver hears of a request once, and nobody else does', async ({
  leave,
  bakery,
  owner,
  ana,
  dee,
}) => {
  const sam = await bakery.hire('Sam', { perms: { time: true, schedule: true } });
  const { id } = await leave.ask(ana, 9, 11);
  const told = [['leaveNew', id]];
  expect(await Promise.all([owner, dee, sam, ana].map(inboxOf))).toEqual([told, told, [], []]);
});

test('only an approver files for someone else', async ({ leave, bakery, ana, dee }) => {
  const { id: staffId } = await bakery.add('Bob');
  const sam = await bakery.hire('Sam', { perms: { time: true, schedule: true } });
  for (const who of [ana, sam]) await expectRefusal(leave.ask(who, 9, 11, { staffId }), 403);
  expect(await leave.ask(dee, 9, 11, { staffId })).toMatchObject({ staffId, status: 'pending' });
});

test('nothing is filed for an archived person or type', async ({ leave, owner, ana, dee }) => {
  await owner.api.archiveStaff({ id: ana.id });
  await expectRefusal(leave.ask(owner, 9, 11, { staffId: ana.id }), 409, 'staffId');
  await leave.ask(dee, 2, 2);
  await owner.api.deleteOffType({ id: leave.idOf('Vacation') });
  await expectRefusal(leave.ask(dee, 9, 11), 409, 'offTypeId');
});

test('the list runs newest first, and filters, counts and pages', async ({
  leave,
  owner,
  ana,
  dee,
}) => {
  const a = await leave.approve(await leave.ask(ana, 20, 22));
  const b = await leave.ask(dee, 9, 11);
  const c = await leave.ask(ana, 11, 13);
  const listed = async (query) => idsOf(await owner.api.listLeave(query));

  expect(await listed({ status: 'pending' })).toEqual([c.id, b.id]);
  expect(await listed({ staffId: ana.id })).toEqual([c.id, a.id]);
  expect(await listed({ from: dateOf(13), to: dateOf(20) })).toEqual([c.id, a.id]);
  expect(await listed({ to: dateOf(10) })).toEqual([b.id]);
  expect((await ana.api.listLeave({ status: 'rejected' })).counts).toEqual({
    pending: 1,
    approved: 1,
    rejected: 0,
    cancelled: 0,
  });
  expect(await pagesOf((cursor) => owner.api.listLeave({ limit: 2, cursor }))).toEqual([
    [c, b],
    [a],
  ]);
});

test('an approver’s preview names the shifts replaced and who else is away', async ({
  leave,
  bakery,
  owner,
  ana,
  dee,
}) => {
  await leave.plan(ana, 'Early', [10, 12]);
  await leave.plan(await bakery.add('Bob'), 'Day off', [9]);
  await leave.approve(await leave.ask(dee, 10, 20));
  await leave.ask(owner, 11, 11);
  const span = { from: dateOf(9), to: dateOf(11), staffId: ana.id };
  const shifts = [{ date: dateOf(10), name: 'Early' }];

  expect(await dee.api.previewLeave(span)).toMatchObject({
    shifts,
    away: [
      { name: 'Dee', days: 2, pending: false },
      { name: 'Olivia', days: 1, pending: true },
    ],
  });
  expect(await ana.api.previewLeave(span)).toMatchObject({ shifts, away: [] });
});
