import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { fakeBakery, fill, launch, press } from './harness';

const DAY_MS = 86_400_000;

/** The owner, about to press Save on a new employee. */
async function aboutToAddBob() {
  const { backend, bakery } = await fakeBakery();
  const phone = await launch(backend, { as: bakery.owner, at: '/person/new' });
  await fill('Name', 'Bob');
  await fill('Hourly rate', '20');
  const employees = async () =>
    (await bakery.owner.api.listStaff({})).items.filter(({ isOwner }) => !isOwner);
  return { bakery, phone, employees };
}

test('a slow save shows a spinner after 400 ms, and a second press sends nothing', async () => {
  const { phone } = await aboutToAddBob();
  phone.network.replyDelayMs = 5000;
  await press('Save');
  await phone.wait(0);
  await phone.wait(399);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  await phone.wait(1);
  expect(screen.getByLabelText('Loading')).toBeVisible();

  await press('Save');
  expect(phone.network.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
});

test('a slow read shows a spinner after 400 ms, and Retry after 15 s', async () => {
  const { backend, bakery } = await fakeBakery();
  await bakery.add('Ana');
  const phone = await launch(backend, { as: bakery.owner, at: '/more' });
  await screen.findByText('Permissions');
  phone.network.replyDelayMs = 60_000;
  await press(/Permissions/);
  await phone.wait(399);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  await phone.wait(1);
  expect(screen.getByLabelText('Loading')).toBeVisible();

  await phone.wait(14_599);
  expect(screen.queryByText('The server took too long')).toBeNull();
  await phone.wait(2);
  expect(screen.getByText('The server took too long')).toBeVisible();

  phone.network.replyDelayMs = 0;
  await press('Retry');
  expect(await screen.findByText('Ana')).toBeVisible();
});

test.each([
  ['as it was', '20'],
  ['with what was retyped meanwhile', '25'],
])('a save whose answer was lost is stored once, %s', async (_, rate) => {
  const { phone, employees } = await aboutToAddBob();
  phone.network.replyDelayMs = 60_000;
  await press('Save');
  await phone.wait(15_000);
  expect(await employees()).toHaveLength(1);

  phone.network.replyDelayMs = 0;
  await fill('Hourly rate', rate);
  await press('Retry');
  await screen.findByText('Added to the team');
  expect(await employees()).toMatchObject([{ name: 'Bob', terms: [{ hourlyRate: Number(rate) }] }]);
});

test('offline, a save says "Connection needed" and keeps what was typed', async () => {
  const { phone, employees } = await aboutToAddBob();
  phone.network.online = false;
  await press('Save');
  expect(await screen.findByText('Connection needed')).toBeVisible();

  phone.network.online = true;
  await phone.wait(5000);
  expect(await employees()).toEqual([]);
  await press('Retry');
  await screen.findByText('Added to the team');
  expect(await employees()).toMatchObject([{ name: 'Bob', hourlyRate: 20 }]);
});

test('what was read stays readable through two restarts offline', async () => {
  const { backend, bakery } = await fakeBakery();
  await bakery.add('Ana');
  const phone = await launch(backend, { as: bakery.owner, at: '/team' });
  await screen.findByText('Ana');
  phone.network.online = false;
  for (let restarts = 0; restarts < 2; restarts++) {
    await phone.wait(2000);
    await phone.restart('/team');
    expect(await screen.findByText('Connection needed')).toBeVisible();
    expect(screen.getByText('Ana')).toBeVisible();
  }
});

test('a 403 shows "No access"', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana', { perms: { time: true } });
  await launch(backend, { as: ana, at: '/more' });
  await screen.findByText('Recorder mode');
  await bakery.owner.api.changeStaff({ id: ana.id, perms: { time: false } });
  await act(async () => router.push('/needs-review'));

  expect(await screen.findByRole('heading', { name: 'No access' })).toBeVisible();
});

test('a 401 returns to sign-in', async () => {
  const { bakery } = await aboutToAddBob();
  await bakery.owner.api.logout();
  await press('Save');

  expect(await screen.findByLabelText('Password')).toBeVisible();
  expect(screen).toHavePathname('/sign-in');
});

test('a wrong device clock is corrected by the server’s, also after a restart offline', async () => {
  const { backend, bakery } = await fakeBakery();
  const editor = `/person/${(await bakery.add('Ana')).id}/edit`;
  const phone = await launch(backend, { as: bakery.owner, at: editor, clockErrorMs: 3 * DAY_MS });
  await screen.findByLabelText('Hourly rate');
  await phone.wait(2000);
  phone.network.online = false;
  await phone.restart(editor);
  await fill('Hourly rate', '22');

  expect(await screen.findByRole('button', { name: 'Applies from: Mar 2, 2026' })).toBeVisible();
});
