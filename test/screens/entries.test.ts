import { screen } from 'expo-router/testing-library';
import { fakeBakery, fill, launch, pick, press } from './harness';

const storedEntries = async (bakery) => (await bakery.owner.api.listEntries({})).items;

async function typingForBob() {
  const { backend, bakery } = await fakeBakery();
  const bob = await bakery.add('Bob');
  const phone = await launch(backend, { as: bakery.owner, at: `/entry-editor?staffId=${bob.id}` });
  await pick(/^Start time/, '09:00');
  await pick(/^End time/, '17:00');
  return { bakery, phone };
}

test('a retry after a lost answer saves one entry, with what the form says by then', async () => {
  const { bakery, phone } = await typingForBob();
  phone.network.replyDelayMs = 20_000;
  await press('Save entry');
  await phone.wait(15_100);
  expect(await screen.findByText('The server took too long')).toBeVisible();

  phone.network.replyDelayMs = 0;
  await pick(/^End time/, '16:00');
  await press('Retry');
  expect(await screen.findByText('Entry saved')).toBeOnTheScreen();
  expect(await storedEntries(bakery)).toMatchObject([
    { start: bakery.at('09:00'), end: bakery.at('16:00') },
  ]);
});

test('without a connection the form says so, and keeps what was typed', async () => {
  const { bakery, phone } = await typingForBob();
  await press('Add a break');
  await press('Paid', 'radio');
  phone.network.online = false;
  await press('Save entry');
  expect(await screen.findByText('Connection needed')).toBeVisible();

  phone.network.online = true;
  await press('Retry');
  expect(await screen.findByText('Entry saved')).toBeOnTheScreen();
  expect(await storedEntries(bakery)).toMatchObject([
    { breaks: [{ start: bakery.at('13:00'), paid: true }] },
  ]);
});

test('an edit keeps untouched seconds, and the clock-out that came while the form was open', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  const { id } = await bakery.typeEntry(ana, '06:00:17', null, [
    ['06:30', '06:40'],
    ['07:00:05', '07:15:40'],
  ]);
  await launch(backend, { as: bakery.owner, at: `/entry-editor?id=${id}` });
  await press('Remove break 1');
  await fill('Reason', 'She worked through');
  await bakery.tap(ana, '14:00');
  await press('Save entry');
  expect(await screen.findByText('Entry saved')).toBeOnTheScreen();
  expect(await storedEntries(bakery)).toMatchObject([
    {
      start: bakery.at('06:00:17'),
      end: bakery.at('14:00'),
      breaks: [{ start: bakery.at('07:00:05'), end: bakery.at('07:15:40') }],
    },
  ]);
});

test('the list follows the person and the period that are chosen', async () => {
  const { backend, bakery } = await fakeBakery();
  const [ana, bob] = [await bakery.add('Ana'), await bakery.add('Bob')];
  await bakery.typeEntry(ana, '01:00', '02:00');
  await bakery.typeEntry(bob, '01:00', '03:00');
  await bakery.typeEntry(bob, '2026-02-25 01:00', '04:00');
  await launch(backend, { as: bakery.owner, at: '/time' });
  await press('Entries', 'tab');
  expect(await screen.findByText('1 h')).toBeOnTheScreen();

  await press('Everyone');
  await press('Bob', 'radio');
  expect(await screen.findByText('2 h')).toBeOnTheScreen();
  expect(screen.queryByText('1 h')).toBeNull();
  await press('Previous week');
  expect(await screen.findByText('3 h')).toBeOnTheScreen();

  await press('Custom', 'radio');
  await pick(/^Last day/, '2026-01-01');
  await press('Show period');
  expect(screen.getByText('The last day cannot be before the first.')).toBeOnTheScreen();
});

test('My Time is readable after a restart with no network', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  await bakery.typeEntry(ana, '08:00', '17:00', [['12:00', '12:30']]);
  const phone = await launch(backend, { as: ana, at: '/my-time' });
  await screen.findByLabelText('Estimated pay: $175.00');
  await phone.wait(2000);

  phone.network.online = false;
  await phone.restart('/my-time');
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Estimated pay: $175.00')).toBeOnTheScreen();
  expect(screen.getByText(/8:00\sAM – 5:00\sPM/)).toBeOnTheScreen();
});
