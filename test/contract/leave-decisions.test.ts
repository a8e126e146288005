import { expect } from 'vitest';
import { signUp } from '../../dev/scenario';
import { expectRefusal, MARCH } from './fixtures';
import { dateOf, inboxOf, test } from './leave-fixtures';

test('approval writes the cells over the shifts and tells the person once', async ({
  leave,
  ana,
  dee,
}) => {
  await leave.plan(ana, 'Early', [10, 12]);
  const { id } = await leave.ask(ana, 9, 11);
  const { latest } = await ana.api.listNotifications();
  const decision = { status: 'approved', decisionNote: 'Enjoy' } as const;

  expect(await dee.api.decideLeave({ id, ...decision })).toMatchObject({
    ...decision,
    decidedBy: dee.id,
  });
  expect(await leave.march(ana)).toEqual({
    9: 'Vacation',
    10: 'Vacation',
    11: 'Vacation',
    12: 'Early',
  });
  expect((await ana.api.listNotifications({ after: latest })).items).toMatchObject([
    { kind: 'leaveDecision', refId: id, read: false },
  ]);
});

test('cell groups keep approved leave apart from the same type set in the grid', async ({
  leave,
  ana,
  dee,
}) => {
  await leave.plan(ana, 'Early', [13, 10, 12]);
  await leave.plan(ana, 'Vacation', [20]);
  await leave.plan(dee, 'Early', [3]);
  const { id } = await leave.approve(await leave.ask(ana, 9, 10));
  const group = (name, leaveRequestId, days) => ({
    staffId: ana.id,
    typeId: leave.idOf(name),
    leaveRequestId,
    dates: days.map(dateOf),
  });
  expect(new Set((await ana.api.listCellGroups(MARCH)).items)).toEqual(
    new Set([
      group('Vacation', id, [9, 10]),
      group('Early', null, [12, 13]),
      group('Vacation', null, [20]),
    ]),
  );
});

test('rejection tells the person and leaves the schedule alone', async ({ leave, owner, ana }) => {
  await leave.plan(ana, 'Early', [10]);
  const { id } = await leave.ask(ana, 9, 11);
  await owner.api.decideLeave({ id, status: 'rejected', decisionNote: 'Easter orders' });
  expect(await ana.api.getLeave({ id })).toMatchObject({
    status: 'rejected',
    decisionNote: 'Easter orders',
  });
  expect(await leave.march(ana)).toEqual({ 10: 'Early' });
  expect(await inboxOf(ana)).toEqual([['leaveDecision', id]]);
});

test('a request that is decided, withdrawn or archived away is read for every approver', async ({
  leave,
  owner,
  ana,
  dee,
}) => {
  const unread = () =>
    Promise.all([owner, dee].map(async ({ api }) => (await api.listNotifications()).unread));
  const [first, second] = [await leave.ask(ana, 9, 9), await leave.ask(ana, 10, 10)];
  await leave.ask(ana, 11, 11);
  await leave.approve(first);
  expect(await unread()).toEqual([2, 2]);
  await ana.api.cancelLeave({ id: second.id });
  expect(await unread()).toEqual([1, 1]);
  await owner.api.archiveStaff({ id: ana.id });
  expect(await unread()).toEqual([0, 0]);
});

test('approval counts the days again', async ({ leave, ana }) => {
  await leave.plan(ana, 'Day off', [9]);
  const request = await leave.ask(ana, 9, 11);
  await leave.plan(ana, 'Early', [9]);
  await leave.plan(ana, 'Day off', [10, 11]);
  expect([request.days, (await leave.approve(request)).days]).toEqual([2, 1]);
  expect(await leave.march(ana)).toEqual({ 9: 'Vacation', 10: 'Day off', 11: 'Day off' });
});

test('an approval with no days left changes nothing', async ({ leave, ana }) => {
  const request = await leave.ask(ana, 9, 9);
  await leave.plan(ana, 'Day off', [9]);
  await expectRefusal(leave.approve(request), 409);
  expect(await ana.api.getLeave(request)).toEqual(request);
  expect(await inboxOf(ana)).toEqual([]);
});

test.for(['approved', 'rejected'] as const)(
  'when one approver approves as another sends %s, one wins and the other is told who',
  async (status, { leave, owner, ana, dee }) => {
    const { id } = await leave.ask(ana, 9, 11);
    const replies = await Promise.all([
      owner.send('PATCH', `/leave-requests/${id}`, { status: 'approved' }),
      dee.send('PATCH', `/leave-requests/${id}`, { status }),
    ]);
    const stored = await ana.api.getLeave({ id });
    const message = `This request was already ${stored.status} by ${stored.decidedByName}.`;

    expect(replies.sort((a, b) => a.status - b.status)).toMatchObject([
      { status: 200, body: stored },
      { status: 409, body: { code: 'already_decided', message } },
    ]);
    expect(Object.keys(await leave.march(ana))).toHaveLength(stored.status === 'approved' ? 3 : 0);
    expect(await inboxOf(ana)).toEqual([['leaveDecision', id]]);
  },
);

test('a decision waits for a person who has no app yet', async ({
  leave,
  backend,
  bakery,
  owner,
}) => {
  const bob = await bakery.add('Bob');
  const { id } = await leave.approve(await leave.ask(owner, 9, 11, { staffId: bob.id }));
  const phone = await signUp(backend);
  await phone.api.redeemInvite({ code: (await owner.api.inviteStaff({ id: bob.id })).inviteCode });
  expect(await inboxOf(phone)).toEqual([['leaveDecision', id]]);
});

test('an employee cancels only their own request, and only while it is pending', async ({
  leave,
  ana,
  dee,
}) => {
  const { id } = await leave.ask(ana, 9, 11);
  await expectRefusal(ana.api.decideLeave({ id, status: 'approved' }), 403);
  await expectRefusal(ana.api.cancelLeave({ id: (await leave.ask(dee, 9, 11)).id }), 403);
  await ana.api.cancelLeave({ id });
  expect(await ana.api.getLeave({ id })).toMatchObject({ status: 'cancelled', decidedBy: null });
  expect(await inboxOf(ana)).toEqual([]);

  const approved = await leave.approve(await leave.ask(ana, 9, 9));
  await expectRefusal(ana.api.cancelLeave({ id: approved.id }), 409);
  expect(await leave.march(ana)).toEqual({ 9: 'Vacation' });
});

test.for(['rejected', 'cancelled'] as const)(
  'a %s request is final',
  async (first, { leave, owner, ana }) => {
    const { id } = await leave.ask(ana, 9, 11);
    await owner.api.decideLeave({ id, status: first });
    for (const status of ['approved', 'rejected', 'cancelled'] as const) {
      await expectRefusal(owner.api.decideLeave({ id, status }), 409);
    }
  },
);

test('a delegate can withdraw their own request, but not decide or revoke it', async ({
  leave,
  dee,
}) => {
  const { id } = await leave.ask(dee, 9, 11);
  await expectRefusal(dee.api.decideLeave({ id, status: 'approved' }), 403);
  await expectRefusal(dee.api.decideLeave({ id, status: 'rejected' }), 403);
  await leave.approve({ id });
  await expectRefusal(dee.api.decideLeave({ id, status: 'cancelled' }), 403);
  await expectRefusal(dee.api.cancelLeave({ id }), 403);
  await dee.api.cancelLeave({ id: (await leave.ask(dee, 16, 16)).id });
});

test('the owner decides and revokes their own leave', async ({ leave, owner }) => {
  const { id } = await leave.approve(await leave.ask(owner, 9, 9));
  expect(await leave.march(owner)).toEqual({ 9: 'Vacation' });
  await owner.api.cancelLeave({ id });
  expect(await leave.march(owner)).toEqual({});
});

test('revoking brings back the shifts and tells the person', async ({ leave, ana, dee }) => {
  await leave.plan(ana, 'Early', [9]);
  await leave.plan(ana, 'Day off', [11]);
  const { id } = await leave.approve(await leave.ask(ana, 9, 11));
  await dee.api.decideLeave({ id, status: 'cancelled', decisionNote: 'Short of hands' });

  expect(await ana.api.getLeave({ id })).toMatchObject({
    status: 'cancelled',
    decidedBy: dee.id,
    decisionNote: 'Short of hands',
  });
  expect(await leave.march(ana)).toEqual({ 9: 'Early', 11: 'Day off' });
  expect(await inboxOf(ana)).toEqual(Array(2).fill(['leaveDecision', id]));
});

test('a shift comes back even if its type was deleted meanwhile', async ({ leave, owner, ana }) => {
  await leave.plan(ana, 'Early', [9]);
  const { id } = await leave.approve(await leave.ask(ana, 9, 9));
  await owner.api.deleteShiftType({ id: leave.idOf('Early') });
  await owner.api.cancelLeave({ id });
  expect(await leave.march(ana)).toEqual({ 9: 'Early' });
});

test('the grid cannot overwrite or clear approved leave', async ({ leave, owner, ana }) => {
  await leave.approve(await leave.ask(ana, 9, 9));
  await expectRefusal(leave.plan(ana, 'Early', [8, 9]), 409);
  await expectRefusal(owner.api.clearCell({ id: `${ana.id}_${dateOf(9)}` }), 409);
  expect(await leave.march(ana)).toEqual({ 9: 'Vacation' });
});

test('leave that reaches into a locked period is neither decided nor revoked', async ({
  leave,
  bakery,
  owner,
  ana,
}) => {
  const approved = await leave.approve(await leave.ask(ana, '2026-02-20', '2026-02-20'));
  const pending = await leave.ask(ana, '2026-02-28', 3);
  await owner.api.changeCompany({ id: bakery.company.id, lockedThrough: '2026-02-28' });
  await expectRefusal(leave.approve(pending), 409);
  await expectRefusal(owner.api.cancelLeave({ id: approved.id }), 409);
  await owner.api.changeCompany({ id: bakery.company.id, lockedThrough: '2026-02-27' });
  expect((await leave.approve(pending)).days).toBe(4);
});

test('archiving cancels pending requests and keeps the leave that was taken', async ({
  leave,
  owner,
  ana,
  dee,
}) => {
  await leave.approve(await leave.ask(ana, 1, 4));
  await leave.ask(ana, 9, 11);
  await leave.ask(dee, 9, 11);
  await owner.api.archiveStaff({ id: ana.id });

  const { items } = await owner.api.listLeave();
  expect(items.map((request) => request.status)).toEqual(['pending', 'cancelled', 'approved']);
  expect(await leave.march(ana)).toEqual({ 1: 'Vacation', 2: 'Vacation' });
  expect((await owner.api.getReport(MARCH)).totals).toMatchObject({ paidOffDays: 2, pay: 320 });
});

test('archiving ends approved leave with today, and after restoring its days are free', async ({
  leave,
  owner,
  ana,
}) => {
  const over = await leave.approve(await leave.ask(ana, '2026-02-23', '2026-02-24'));
  await leave.approve(await leave.ask(ana, 1, 4));
  const ahead = await leave.approve(await leave.ask(ana, 9, 11));
  await owner.api.archiveStaff({ id: ana.id });
  await owner.api.archiveStaff({ id: ana.id });
  await owner.api.restoreStaff({ id: ana.id });

  expect((await ana.api.listLeave()).items).toMatchObject([
    { status: 'cancelled', decidedBy: owner.id, decisionNote: 'The staff record was archived.' },
    {
      status: 'approved',
      to: '2026-03-02',
      days: 2,
      decisionNote: 'Cut short from 4 days when the staff record was archived.',
    },
    over,
  ]);
  const { items } = await ana.api.listNotifications();
  expect(items.filter(({ title }) => /cancelled/.test(title))).toMatchObject([{ refId: ahead.id }]);
  expect(await leave.ask(ana, 3, 11)).toMatchObject({ days: 9 });
});

test.for([
  { type: 'Vacation', paidOffDays: 5, pay: 800 },
  { type: 'Unpaid leave', paidOffDays: 0, pay: 0 },
])(
  'five days of $type pay $pay in the summary and the report, while approved',
  async ({ type, paidOffDays, pay }, { leave, owner, ana }) => {
    const figures = async () => ({
      summary: (await ana.api.getScheduleSummary(MARCH)).people[0],
      report: (await ana.api.getReport(MARCH)).totals,
    });
    const offTypeId = leave.idOf(type);
    await leave.plan(ana, 'Early', [9]);
    const { id } = await leave.ask(ana, 9, 13, { offTypeId });
    const before = await figures();
    expect(before).toMatchObject({ summary: { pay: 120 }, report: { pay: 0 } });

    await leave.approve({ id });
    expect(await figures()).toMatchObject({
      summary: { counts: { [offTypeId]: 5 }, plannedHours: 0, pay },
      report: { paidOffDays, pay },
    });
    await owner.api.cancelLeave({ id });
    expect(await figures()).toEqual(before);
  },
);

test('a part-timer’s unscheduled week pays their usual days', async ({ leave, bakery }) => {
  const pia = await bakery.hire('Pia', { workDays: [5, 6], dailyNormHours: 4 });
  await leave.approve(await leave.ask(pia, 9, 15));
  expect((await pia.api.getReport(MARCH)).totals).toMatchObject({ paidOffDays: 2, pay: 160 });
});
