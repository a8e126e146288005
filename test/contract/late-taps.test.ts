import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { expectEntries, expectRefusal, test } from './fixtures';

const HELD = { result: 'ignored', reason: 'needs_review' };
const editReason = 'Checked with the shift lead';

test.for([
  ['17:00', '13:00', '12:00', '09:00:30', '09:00'],
  ['12:00', '09:00:30', '17:00', '09:00', '13:00'],
])(
  'taps that arrive as %s, %s, %s, %s, %s pair in time order',
  async (order, { backend, bakery, ana }) => {
    backend.clock.set(bakery.at('18:00'));
    for (const seen of order) await bakery.queuedTap(ana, seen);
    await expectEntries(bakery, ['09:00', '12:00'], ['13:00', '17:00']);
  },
);

test('taps that waited while a manager typed the day are held', async ({
  backend,
  bakery,
  ana,
}) => {
  backend.clock.set(bakery.at('18:00'));
  await bakery.typeEntry(ana, '09:00', '17:00');
  backend.clock.set(bakery.at('19:00'));
  expect(await bakery.queuedTap(ana, '09:02')).toMatchObject(HELD);
  expect(await bakery.queuedTap(ana, '17:03')).toMatchObject(HELD);
  await expectEntries(bakery, ['09:00', '17:00']);
});

test('a tap inside a typed entry is held, and so is a late one that follows it', async ({
  backend,
  bakery,
  ana,
}) => {
  await bakery.typeEntry(ana, '09:00', '17:00');
  expect(await bakery.tap(ana, '09:02')).toMatchObject(HELD);
  backend.clock.set(bakery.at('19:00'));
  expect(await bakery.queuedTap(ana, '17:03')).toMatchObject(HELD);
  await expectEntries(bakery, ['09:00', '17:00']);
});

test('a tap that would stretch an entry over a typed one is held', async ({ bakery, ana }) => {
  await bakery.typeEntry(ana, '12:00', '13:00');
  await bakery.tap(ana, '09:00');
  expect(await bakery.tap(ana, '17:00')).toMatchObject(HELD);
  await expectEntries(bakery, ['09:00', null], ['12:00', '13:00']);
});

test('the taps of a deleted entry never pair again', async ({ bakery, owner, ana }) => {
  await bakery.tap(ana, '09:00');
  const { entryId } = await bakery.tap(ana, '10:00');
  await owner.api.deleteEntry({ id: entryId, editReason });
  await bakery.tap(ana, '17:00');
  await owner.api.addMissedTap({ staffId: ana.id, at: bakery.at('08:00'), reason: editReason });
  await expectEntries(bakery, ['08:00', '17:00']);
});

test('a missed tap, sent twice, turns false nights back into days', async ({
  bakery,
  owner,
  ana,
}) => {
  for (const seen of ['2026-03-02 17:00', '2026-03-03 08:58', '17:00']) await bakery.tap(ana, seen);
  const missed = {
    id: randomUUID(),
    staffId: ana.id,
    at: bakery.at('2026-03-02 09:00'),
    reason: editReason,
  };
  const answer = await owner.api.addMissedTap(missed);
  expect(await owner.api.addMissedTap(missed)).toEqual(answer);
  await expectEntries(bakery, ['2026-03-02 09:00', '2026-03-02 17:00'], ['08:58', '17:00']);
  const { items } = await ana.api.getEntryHistory({ id: answer.entryId });
  expect(items.at(-1)).toMatchObject({ cause: 'missed_tap', byName: 'Olivia', reason: editReason });
});

test('a missed tap needs a reason and a past time at which it would count', async ({
  bakery,
  owner,
  ana,
}) => {
  await bakery.typeEntry(ana, '05:00', '07:00');
  const add = (time, reason = editReason) =>
    owner.api.addMissedTap({ staffId: ana.id, at: bakery.at(time), reason });
  await expectRefusal(add('07:30', ''), 400, 'reason');
  await expectRefusal(add('08:01'), 400, 'at');
  await expectRefusal(add('06:00'), 409, 'at');
  await expectEntries(bakery, ['05:00', '07:00']);
});
