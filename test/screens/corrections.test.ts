import { screen } from 'expo-router/testing-library';
import { fakeBakery, fill, launch, pick, press } from './harness';

async function withAna() {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  const requests = async () => (await ana.api.listCorrections()).items;
  return { backend, bakery, ana, requests };
}

async function describeMissingShift() {
  await press('A shift is missing');
  await pick(/^Start time/, '01:00');
  await pick(/^End time/, '07:00');
}

test('a forgotten tap is asked for from the entry, which stays as it is', async () => {
  const { backend, bakery, ana, requests } = await withAna();
  const { entryId } = await bakery.tap(ana, '09:00');
  const end = bakery.at('17:00');
  backend.clock.set(bakery.at('2026-03-03 08:00'));
  await launch(backend, { as: ana, at: `/entry/${entryId}` });
  await press('I forgot to clock out');
  await pick(/^End time/, '17:00');
  await fill('What happened?', 'I ran for the bus');
  await press('Send request');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('Missing clock-out')).toBeOnTheScreen();
  expect(screen.queryByText('I forgot to clock out')).toBeNull();
  expect(await requests()).toMatchObject([{ entryId, wanted: { end }, note: 'I ran for the bus' }]);
});

test('a missing shift needs a reason, and can be withdrawn', async () => {
  const { backend, ana, requests } = await withAna();
  await launch(backend, { as: ana, at: '/my-time' });
  await describeMissingShift();
  await press('Send request');
  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  await fill('What happened?', 'My phone was flat');
  await press('Send request');

  await press('My corrections');
  await press('Withdraw');
  await press('Withdraw request');
  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  expect(await requests()).toMatchObject([{ entryId: null, status: 'withdrawn' }]);
});

test('a request that is changed after its answer was lost leaves one pending, with the new times', async () => {
  const { backend, bakery, ana, requests } = await withAna();
  const phone = await launch(backend, { as: ana, at: '/my-time' });
  await describeMissingShift();
  await fill('What happened?', 'My phone was flat');
  phone.network.replyDelayMs = 20_000;
  await press('Send request');
  await phone.wait(15_000);
  phone.network.replyDelayMs = 1000;
  await pick(/^End time/, '07:30');
  await press('Send request');
  // The first request is read and withdrawn. The answer to the one that replaces it is lost too.
  await phone.wait(1500);
  phone.network.replyDelayMs = 20_000;
  await phone.wait(16_000);
  expect(await requests()).toHaveLength(2);
  phone.network.replyDelayMs = 0;
  await press('Retry');

  await screen.findByText('1 pending');
  expect((await requests()).map(({ status, wanted }) => [status, wanted.end]).sort()).toEqual([
    ['pending', bakery.at('07:30')],
    ['withdrawn', bakery.at('07:00')],
  ]);
});

test('the alert of a decision opens the request, with the manager’s note', async () => {
  const { backend, bakery, ana } = await withAna();
  const times = { start: bakery.at('01:00'), end: bakery.at('07:00') };
  const { id } = await ana.api.askCorrection({ ...times, note: 'My phone was flat' });
  await bakery.owner.api.decideCorrection({ id, status: 'declined', decisionNote: 'We were shut' });
  await launch(backend, { as: ana, at: '/inbox' });
  await press(/Your correction was declined/);
  expect(await screen.findByText('We were shut')).toBeOnTheScreen();
  expect(screen.getByText('Declined')).toBeOnTheScreen();
});

test.each(['owner', 'employee'])('a locked entry offers the %s no change', async (role) => {
  const { backend, bakery, ana } = await withAna();
  const { id } = await bakery.typeEntry(ana, '2026-02-27 09:00', '17:00');
  await bakery.owner.api.changeCompany({ id: bakery.company.id, lockedThrough: '2026-02-28' });
  await launch(backend, { as: role === 'owner' ? bakery.owner : ana, at: `/entry/${id}` });
  expect(await screen.findByText(/This day is locked/)).toBeOnTheScreen();
  expect(screen.queryByText(/Edit entry|Delete entry|Ask for a correction/)).toBeNull();
});
