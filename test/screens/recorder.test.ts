import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { openCompany, RECORDER_PIN, signInAgain } from '../../dev/scenario';
import { fakeBakery, fill, launch, press } from './harness';

async function runningRecorder() {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  const owner = await signInAgain(backend, bakery.owner);
  const door = await launch(backend, { as: owner, at: '/recorder-setup' });
  await fill('PIN', RECORDER_PIN);
  await press('Start recorder');
  await screen.findByText('Tap your phone');

  const tap = () => door.radio.receive(bakery.tokenOf(ana));
  const entries = async () => (await bakery.owner.api.listEntries()).items;
  return { backend, bakery, owner, door, tap, entries };
}

async function tryToLeave(pin) {
  if (!screen.queryByLabelText('PIN')) await press('Leave recorder mode');
  await fill('PIN', pin);
  await press('Leave');
}

async function signIn({ email, password }) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
}

describe('setting up', () => {
  test('ends the manager’s sign-in on that device', async () => {
    const { owner } = await runningRecorder();
    expect(screen.getByText('Bakery')).toBeVisible();
    await expect(owner.api.getMe()).rejects.toMatchObject({ status: 401 });
  });

  test('a second recorder needs the company’s PIN', async () => {
    const { backend, bakery } = await fakeBakery();
    await bakery.addRecorder();
    await launch(backend, { as: bakery.owner, at: '/recorder-setup' });
    await fill('PIN', '9999');
    await press('Start recorder');
    expect(await screen.findByText(/^Wrong PIN/)).toBeVisible();
  });

  test.each([
    ['ready', false],
    ['missing', true],
  ])('with NFC %s, the camera starts out %s', async (nfc, checked) => {
    const { backend, bakery } = await fakeBakery();
    await launch(backend, { as: bakery.owner, at: '/recorder-setup', nfc });
    expect(await screen.findByRole('switch', { name: /camera/, checked })).toBeVisible();
  });
});

test('a result is announced and shown for 3 s, and the next replaces it at once', async () => {
  const { door, tap } = await runningRecorder();
  await tap();
  expect(await screen.findByText('Ana – Started')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ana – Started.');

  await door.wait(2000);
  await door.radio.receive('not a token');
  expect(screen.queryByText('Ana – Started')).toBeNull();
  await door.wait(2999);
  expect(screen.getByText('Tap again')).toBeVisible();
  await door.wait(1);
  expect(screen.queryByText('Tap again')).toBeNull();
});

test('a 200 that is not the tap’s result leaves it waiting', async () => {
  const { backend, bakery } = await fakeBakery();
  const wifiSignInPage = { status: 200, headers: {}, body: '<h1>Accept our terms</h1>' };
  const wire = async (call) => (call.path === '/taps' ? wifiSignInPage : backend.wire(call));
  const as = await signInAgain(backend, bakery.owner);
  const door = await launch({ ...backend, wire }, { as, at: '/recorder-setup' });
  await fill('PIN', RECORDER_PIN);
  await press('Start recorder');
  await screen.findByText('Tap your phone');

  await door.radio.receive(bakery.tokenOf(bakery.owner));
  await door.wait(10_000);
  expect(screen.getByText('1 waiting')).toBeVisible();
});

describe('the lock', () => {
  test('holds against a link and a restart', async () => {
    const { door } = await runningRecorder();
    await act(async () => router.navigate('/team'));
    expect(screen).toHavePathname('/recorder');
    await door.restart('/sign-in');
    expect(await screen.findByText('Tap your phone')).toBeVisible();
  });

  test('makes wrong PINs wait, also after a restart', async () => {
    const { bakery, door } = await runningRecorder();
    await tryToLeave('0000');
    expect(screen.getByText('Wrong PIN.')).toBeVisible();
    await tryToLeave('0001');
    await tryToLeave('0002');

    await door.restart();
    await tryToLeave(RECORDER_PIN);
    expect(screen.getByText('Too many wrong PINs. Try again in 30 s.')).toBeVisible();

    await door.wait(30_000);
    await tryToLeave(RECORDER_PIN);
    expect(await screen.findByLabelText('E-mail')).toBeVisible();
    expect((await bakery.owner.api.listRecorders()).items).toEqual([]);
    expect(await door.storage.secret.getItem('door.pin.v1')).toBeNull();
    expect(await door.storage.plain.getItem(`door.roster.v1.${bakery.company.id}`)).toBeNull();
  });
});

describe('taps left on the device', () => {
  test('outlive revoking, and are sent when a manager signs in', async () => {
    const { bakery, door, tap, entries } = await runningRecorder();
    door.network.online = false;
    await tap();
    const [{ id }] = (await bakery.owner.api.listRecorders()).items;
    await bakery.owner.api.revokeRecorder({ id });
    door.network.online = true;
    await door.wait(5000);
    expect(await screen.findByText('1 tap is waiting on this device')).toBeVisible();
    expect(await entries()).toEqual([]);

    await signIn(bakery.owner);
    expect(await screen.findByText('The waiting taps were sent')).toBeVisible();
    expect(await entries()).toMatchObject([{ start: '2026-03-02T13:00:00Z' }]);
  });

  test('are not sent to another company, nor by an employee', async () => {
    const { backend, bakery, door, tap } = await runningRecorder();
    door.network.online = false;
    await tap();
    await door.wait(3000);
    await tryToLeave(RECORDER_PIN);
    door.network.online = true;

    await signIn((await openCompany(backend, { name: 'Garage' })).owner);
    await press(/Account/i);
    await press('Sign out');
    await signIn(await bakery.hire('Ben'));
    await screen.findByText('Not clocked in');
    expect(await screen.findByText('1 tap is waiting on this device')).toBeVisible();
    expect(door.network.requests.filter(({ path }) => path === '/taps')).toEqual([]);
  });
});

test('the owner sees when a recorder was last heard, revokes it and resets the PIN', async () => {
  const { backend, bakery } = await fakeBakery();
  const recorder = await bakery.addRecorder('Back door');
  backend.clock.advance(3600);
  await launch(backend, { as: bakery.owner, at: '/recorder-list' });
  expect(await screen.findByText(/Last heard Mar 2, 8:00/)).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();

  await press('Revoke Back door');
  await press('Revoke');
  expect(await screen.findByText('No recorders yet')).toBeVisible();
  await expect(recorder.api.getRoster()).rejects.toMatchObject({ status: 401 });

  await press('Reset PIN');
  await fill('New PIN', '8642');
  await press('Save PIN');
  await screen.findByText('PIN changed');
  await expect(bakery.addRecorder()).rejects.toMatchObject({ code: 'wrong_pin' });
});

test('with Time switched off it says so, and keeps taps until Time is on again', async () => {
  const { bakery, door, tap, entries } = await runningRecorder();
  const switchTime = (time) =>
    bakery.owner.api.changeCompany({ id: bakery.company.id, modules: { time } });
  await switchTime(false);
  await tap();
  expect(await screen.findByText('Time is switched off, 1 waiting')).toBeVisible();

  await switchTime(true);
  await door.wait(5_000);
  expect(screen.queryByText(/switched off/)).toBeNull();
  expect(await entries()).toHaveLength(1);
});

test('in a zone that the device does not know, it says so and still takes taps', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  const wire = async (request) => {
    const reply = await backend.wire(request);
    if (!request.path.endsWith('/roster')) return reply;
    const company = { ...bakery.company, timeZone: 'Mars/Olympus_Mons' };
    return { ...reply, body: { ...Object(reply.body), company } };
  };
  const door = await launch({ ...backend, wire }, { as: bakery.owner, at: '/recorder-setup' });
  await fill('PIN', RECORDER_PIN);
  await press('Start recorder');
  expect(await screen.findByText('Update this device')).toBeVisible();
  await door.radio.receive(bakery.tokenOf(ana));
  expect(await screen.findByText('Ana – Started')).toBeVisible();
});
