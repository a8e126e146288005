import { toSeconds } from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { clientOf, newDeviceKey, RECORDER_PIN, signInAgain } from '../../dev/scenario';
import { expectRefusal, idsOf, MARCH, pagesOf, test } from './fixtures';

const itemsFor = async (viewer) => (await viewer.api.listReviewItems()).items;

test('a missing clock-out is listed until it is fixed', async ({ backend, bakery, owner, ana }) => {
  const { entryId: id } = await bakery.tap(ana, '09:00');
  expect(await itemsFor(owner)).toEqual([]);
  backend.clock.set(bakery.at('2026-03-03 01:00:01'));
  expect(await itemsFor(owner)).toMatchObject([
    { kind: 'missing_clock_out', staffName: 'Ana', date: '2026-03-02', entry: { id } },
  ]);
  await owner.api.editEntry({ id, end: bakery.at('2026-03-02 17:00'), editReason: 'Forgot' });
  expect(await itemsFor(owner)).toEqual([]);
});

test('a tapped workday is listed when it passes the norm by more than 4 h', async ({
  bakery,
  owner,
  ana,
}) => {
  for (const seen of ['09:00', '21:00', '2026-03-03 09:00', '21:01']) await bakery.tap(ana, seen);
  await bakery.typeEntry(ana, '2026-03-05 06:00', '22:00');
  expect(await itemsFor(owner)).toMatchObject([{ kind: 'long_workday', date: '2026-03-03' }]);
});

test('a held tap is listed with its recorder', async ({ bakery, owner, ana }) => {
  const recorder = await bakery.addRecorder('Yard');
  await bakery.typeEntry(ana, '07:00', '15:00');
  await recorder.api.sendTap({ token: bakery.tokenOf(ana) });
  expect(await itemsFor(owner)).toMatchObject([
    { kind: 'held_tap', staffId: ana.id, at: bakery.at('08:00'), tap: { recorderName: 'Yard' } },
  ]);
});

test('a refused tap is listed only if nobody saw the refusal', async ({
  backend,
  bakery,
  owner,
  ana,
}) => {
  const stranger = { ...ana, key: newDeviceKey() };
  const late = { token: bakery.tokenOf(stranger), seenAt: bakery.at('08:00') };
  await bakery.tap(stranger, '09:00');
  await bakery.tap(stranger, '10:00', { queued: true });
  await owner.api.sendTap(late);
  backend.clock.set(bakery.at('11:00'));
  await owner.api.sendTap({ token: 'a bus ticket', queued: true });
  expect(await itemsFor(owner)).toMatchObject([
    { kind: 'refused_tap', at: bakery.at('11:00'), staffName: null, tap: { reason: 'malformed' } },
    {
      kind: 'refused_tap',
      at: bakery.at('10:00'),
      staffName: 'Ana',
      tap: { reason: 'bad_signature' },
    },
    { kind: 'refused_tap', at: bakery.at('08:00') },
  ]);
});

test('a refusal that was lost on its way is listed when the tap comes again as queued', async ({
  owner,
}) => {
  const tap = { token: 'a bus ticket', tapId: randomUUID() };
  const first = await owner.api.sendTap(tap);
  expect(await owner.api.sendTap({ ...tap, queued: true })).toEqual(first);
  expect(await itemsFor(owner)).toMatchObject([{ id: tap.tapId, kind: 'refused_tap' }]);
});

test('a delegate’s change to their own time is the owner’s to review', async ({
  bakery,
  owner,
  ana,
}) => {
  const dee = await bakery.hire('Dee', { perms: { time: true } });
  const times = { start: bakery.at('05:00'), end: bakery.at('07:00') };
  await dee.api.createEntry({ staffId: dee.id, ...times });
  await dee.api.createEntry({ staffId: ana.id, ...times });
  await owner.api.createEntry({ staffId: owner.id, ...times });
  const items = await itemsFor(owner);
  expect(items).toMatchObject([{ kind: 'own_change', change: { byName: 'Dee', after: times } }]);
  expect(await itemsFor(dee)).toEqual([]);
  await expectRefusal(dee.api.dismissReviewItem({ id: items[0].id }), 404);
});

/** Dee manages time, and `handIn` sends someone's tap that claims to be from `seen`. */
async function withDelegate(bakery) {
  const dee = await bakery.hire('Dee', { perms: { time: true } });
  const handIn = (sender, person, seen) => {
    const seenAt = bakery.at(seen);
    return sender.api.sendTap({ token: bakery.tokenOf(person, { ts: toSeconds(seenAt) }), seenAt });
  };
  return { dee, handIn };
}

test('taps that a delegate sends for themselves count, and are the owner’s to review', async ({
  bakery,
  owner,
  ana,
}) => {
  const { dee, handIn } = await withDelegate(bakery);
  expect(await handIn(dee, dee, '2026-02-20 09:00')).toMatchObject({ result: 'started' });
  expect(await handIn(dee, dee, '2026-02-20 17:00')).toMatchObject({ result: 'ended' });
  await handIn(dee, ana, '07:00');
  await handIn(owner, owner, '07:00');
  const item = { kind: 'own_change', date: '2026-02-20', change: { cause: 'tap', byName: 'Dee' } };
  expect(await itemsFor(owner)).toMatchObject([item, item]);
  expect(await itemsFor(dee)).toEqual([]);
});

test.for(['a new recorder', 'the owner’s recorder'])(
  'a delegate who sets up %s has their late taps from it reviewed',
  async (which, { backend, bakery, owner }) => {
    const { dee, handIn } = await withDelegate(bakery);
    const door = await bakery.addRecorder();
    await handIn(door, dee, '03:00');
    const id = which === 'a new recorder' ? randomUUID() : door.id;
    const tablet = await signInAgain(backend, dee);
    const { token } = await tablet.api.createRecorder({ id, name: 'Yard', pin: RECORDER_PIN });
    const own = clientOf(backend.wire, token);
    await handIn(own, dee, '05:00');
    await handIn(own, dee, '08:00');
    expect(await itemsFor(owner)).toMatchObject([
      { kind: 'own_change', change: { after: { end: bakery.at('05:00') } } },
    ]);
  },
);

test('dismissing an item changes no figure and is safe to repeat', async ({
  bakery,
  owner,
  ana,
}) => {
  const { id } = await bakery.typeEntry(ana, '2026-03-01 09:00', null);
  await owner.api.dismissReviewItem({ id });
  await owner.api.dismissReviewItem({ id });
  expect(await owner.api.listReviewItems()).toEqual({ items: [], nextCursor: null, total: 0 });
  expect((await owner.api.getReport(MARCH)).totals).toMatchObject({ missingClockOuts: 1, pay: 0 });
});

test('the list is counted, paged, and selected by period and person', async ({
  bakery,
  owner,
  ana,
}) => {
  const first = await bakery.typeEntry(ana, '2026-02-26 09:00', null);
  const second = await bakery.typeEntry(owner, '2026-02-27 09:00', null);
  const third = await bakery.typeEntry(ana, '2026-03-01 09:00', null);
  const { listReviewItems } = owner.api;
  expect((await listReviewItems({ limit: 1 })).total).toBe(3);
  expect(await pagesOf((cursor) => listReviewItems({ limit: 2, cursor }))).toMatchObject([
    [{ id: third.id }, { id: second.id }],
    [{ id: first.id }],
  ]);
  expect(idsOf(await listReviewItems(MARCH))).toEqual([third.id]);
  expect(idsOf(await listReviewItems({ staffId: owner.id }))).toEqual([second.id]);
});
