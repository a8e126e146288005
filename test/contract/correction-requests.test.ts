import { expect } from 'vitest';
import { expectEntries, expectRefusal, test } from './fixtures';

test('an accepted request mends the entry once, and the employee is told', async ({
  bakery,
  owner,
  ana,
}) => {
  const { id: entryId, start } = await bakery.typeEntry(ana, '2026-03-01 09:00', null);
  const { id } = await ana.api.askCorrection({
    entryId,
    start,
    end: bakery.at('2026-03-01 17:00'),
    note: 'Forgot to tap out',
  });
  await expectEntries(bakery, ['2026-03-01 09:00', null]);
  expect((await owner.api.listReviewItems()).items[0]).toMatchObject({
    kind: 'correction_request',
    correction: { id, note: 'Forgot to tap out' },
  });
  await expectRefusal(ana.api.decideCorrection({ id, status: 'accepted' }), 403);

  await owner.api.decideCorrection({ id, status: 'accepted' });
  await expectRefusal(owner.api.decideCorrection({ id, status: 'declined' }), 409);
  expect(await ana.api.getEntry({ id: entryId })).toMatchObject({
    workedSeconds: 8 * 3600,
    editedBy: owner.id,
    editReason: 'On request: Forgot to tap out',
  });
  expect((await owner.api.listReviewItems()).total).toBe(0);
  expect((await ana.api.listNotifications()).items).toMatchObject([
    { refId: id, title: 'Your correction was accepted' },
  ]);
});

test.for([
  { status: 'accepted', entries: [['05:00', '07:00']], told: 1 },
  { status: 'declined', entries: [], told: 1 },
  { status: 'withdrawn', entries: [], told: 0 },
])(
  'a request for a missing shift is $status',
  async ({ status, entries, told }, { bakery, owner, ana }) => {
    const { id } = await ana.api.askCorrection({
      start: bakery.at('05:00'),
      end: bakery.at('07:00'),
      note: 'No phone',
    });
    await (status === 'withdrawn' ? ana : owner).api.decideCorrection({ id, status });
    await expectEntries(bakery, ...entries);
    expect((await ana.api.listCorrections()).items).toMatchObject([{ id, status }]);
    expect((await ana.api.listNotifications()).unread).toBe(told);
  },
);

test('a request that could not be granted is refused at once', async ({ bakery, owner, ana }) => {
  const ask = (start, end, entryId) =>
    ana.api.askCorrection({
      entryId,
      start: bakery.at(start),
      end: bakery.at(end),
      note: 'Please',
    });
  await bakery.typeEntry(ana, '05:00', '07:00');
  await expectRefusal(ask('06:00', '07:30'), 409);
  await expectRefusal(ask('04:00', '03:00'), 400, 'end');
  await expectRefusal(
    ask('01:00', '02:00', (await bakery.typeEntry(owner, '01:00', '03:00')).id),
    403,
  );
});

test('accepting never overwrites a change made since the request', async ({
  bakery,
  owner,
  ana,
}) => {
  const { id: entryId, start } = await bakery.typeEntry(ana, '05:00', '07:00');
  const { id } = await ana.api.askCorrection({
    entryId,
    start,
    end: bakery.at('07:30'),
    note: 'Stayed on',
  });
  await owner.api.editEntry({ id: entryId, start: bakery.at('04:00'), editReason: 'Came early' });
  await expectRefusal(owner.api.decideCorrection({ id, status: 'accepted' }), 409);
});
