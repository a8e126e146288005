import { toSeconds } from '@tallyshift/core';
import { screen } from 'expo-router/testing-library';
import { fakeBakery, fill, launch, pick, press } from './harness';

async function withAna(terms = {}) {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana', terms);
  const review = (as = bakery.owner) => {
    backend.clock.set(bakery.at('2026-03-03 12:00'));
    return launch(backend, { as, at: '/needs-review' });
  };
  const entries = async () => (await bakery.owner.api.listEntries({})).items;
  return { backend, bakery, ana, review, entries };
}

test('a tap too late to end the entry is refused, and starts no second entry', async () => {
  const { bakery, ana, review, entries } = await withAna();
  await bakery.tap(ana, '09:00');
  await review();
  await press('Add a missed tap');
  await pick(/^Date/, '2026-03-03');
  await pick(/^Time/, '01:01');
  await press('Add tap');
  expect(await screen.findByText(/more than 16 hours after the start/)).toBeOnTheScreen();

  await pick(/^Time/, '01:00');
  await press('Add tap');
  expect(await screen.findByText('Very long day')).toBeOnTheScreen();
  expect(await entries()).toMatchObject([{ end: bakery.at('2026-03-03 01:00') }]);
});

test('a refused tap is explained, and adding it takes it off the list', async () => {
  const { backend, bakery, ana, entries } = await withAna();
  await bakery.tap(ana, '09:00');
  const seenAt = bakery.at('17:00');
  backend.clock.set(bakery.at('18:00'));
  await bakery.owner.api.sendTap({
    token: bakery.tokenOf(ana, { ts: toSeconds(seenAt) - 600 }),
    seenAt,
    queued: true,
  });
  await launch(backend, { as: bakery.owner, at: '/needs-review' });
  expect(await screen.findByText(/the phone’s clock was wrong/)).toBeOnTheScreen();

  await press('Add a missed tap');
  await press('Add tap');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(await entries()).toMatchObject([{ end: seenAt, endVia: 'added' }]);
});

test('the owner is shown what a delegate typed for themselves', async () => {
  const { bakery, ana, review } = await withAna({ perms: { time: true } });
  await ana.api.createEntry({
    staffId: ana.id,
    start: bakery.at('01:00'),
    end: bakery.at('07:00'),
    editReason: 'Stocktaking',
  });
  await review();
  expect(await screen.findByText('This delegate added an entry of their own.')).toBeOnTheScreen();
  expect(screen.getByText('Stocktaking')).toBeOnTheScreen();
});

test.each([
  ['Accept', 1],
  ['Decline', 0],
])('%s settles a correction request in one press (entries written: %i)', async (answer, count) => {
  const { bakery, ana, review, entries } = await withAna();
  await ana.api.askCorrection({
    start: bakery.at('01:00'),
    end: bakery.at('07:00'),
    note: 'My phone was flat',
  });
  await review();
  await screen.findByText(answer);
  expect(screen.queryByText('Dismiss')).toBeNull();
  await press(answer);
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(await entries()).toHaveLength(count);
});

test('a note goes with the answer to a correction request', async () => {
  const { bakery, ana, review } = await withAna();
  await ana.api.askCorrection({
    start: bakery.at('01:00'),
    end: bakery.at('07:00'),
    note: 'Early',
  });
  await review();
  await press('Add a note');
  await fill('Note', 'We were shut');
  await press('Decline');
  await screen.findByText('Nothing to review');
  expect((await ana.api.listCorrections()).items).toMatchObject([{ decisionNote: 'We were shut' }]);
});

test('accepting a request that was just withdrawn says so', async () => {
  const { bakery, ana, review, entries } = await withAna();
  const times = { start: bakery.at('01:00'), end: bakery.at('07:00') };
  const { id } = await ana.api.askCorrection({ ...times, note: 'Early' });
  await review();
  await screen.findByText('Accept');
  await ana.api.decideCorrection({ id, status: 'withdrawn' });
  await press('Accept');
  await screen.findByText('Nothing to review');
  expect(screen.getByText('This request is already withdrawn.')).toBeOnTheScreen();
  expect(await entries()).toEqual([]);
});

test('the owner is shown the paid days that a delegate gave themselves', async () => {
  const { ana, review } = await withAna({ perms: { schedule: true } });
  const [vacation] = (await ana.api.listOffTypes()).items;
  await ana.api.saveCells({
    cells: [{ staffId: ana.id, date: '2026-03-04', kind: 'off', typeId: vacation.id }],
  });
  await review();
  expect(await screen.findByText(/their own paid days off: Mar 4/)).toBeOnTheScreen();
  await press('Dismiss');
  await screen.findByText(/The change stands/);
  await press('Dismiss');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('an employee cannot open Needs review', async () => {
  const { ana, review } = await withAna();
  await review(ana);
  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

describe('a missing clock-out offers no fix that would fail', () => {
  async function forgotten() {
    const { backend, bakery } = await fakeBakery();
    const ana = await bakery.hire('Ana');
    const { entryId } = await bakery.tap(ana, '09:00');
    const wanted = { entryId, start: bakery.at('09:00'), end: bakery.at('17:00'), note: 'Forgot' };
    backend.clock.set(bakery.at('2026-03-04 08:00'));
    const review = () => launch(backend, { as: bakery.owner, at: '/needs-review' });
    return { bakery, review, ask: () => ana.api.askCorrection(wanted) };
  }

  test('on a locked day it leads to the lock', async () => {
    const { bakery, review } = await forgotten();
    await bakery.owner.api.changeCompany({ id: bakery.company.id, lockedThrough: '2026-03-02' });
    await review();
    await screen.findByText(/The day is locked/);
    expect(screen.queryByText('Add a missed tap')).toBeNull();
    await press('Move the lock back');
    expect(await screen.findByText('Locked up to')).toBeOnTheScreen();
  });

  test('beside a request to correct it, it points to the request', async () => {
    const { review, ask } = await forgotten();
    await ask();
    await review();
    await screen.findByText(/Answer their request/);
    expect(screen.queryByText('Add a missed tap')).toBeNull();
    await press('Accept');
    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

test('a missed tap in a day that really was long warns that it unpairs the next', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  for (const when of ['09:00', '22:00', '2026-03-03 09:00', '17:00']) await bakery.tap(ana, when);
  backend.clock.set(bakery.at('2026-03-05 08:00'));
  await launch(backend, { as: bakery.owner, at: '/needs-review' });
  await press('Add a missed tap');
  expect(await screen.findByText(/leave a later shift without an end/)).toBeOnTheScreen();
});
