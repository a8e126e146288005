import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { openRota } from '../support/rota';
import { fakeBakery, fill, launch, press } from './harness';

async function openAs(perms = {}, options = {}) {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana', { perms });
  const rota = await openRota(bakery);
  const phone = await launch(backend, { as: ana, ...options });
  await waitFor(() => expect(phone.network.requests.some(({ query }) => query?.wait)).toBe(true));
  async function change(day) {
    await act(() => rota.plan(ana, { Night: [day] }));
    await phone.wait(100);
  }
  return { bakery, ana, rota, phone, change };
}

const bell = (unread = 0) =>
  screen.findByRole('button', {
    name: unread ? `Notifications, ${unread} unread` : 'Notifications',
  });

const moveApp = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      if (event === 'change') listener(state);
  });

afterEach(() => (AppState.currentState = 'active'));

test('an inbox row says what changed, and opens that day', async () => {
  const { ana, change } = await openAs();
  await change('2026-04-07');
  await press('Notifications, 1 unread');
  await press(/^Unread. Your schedule changed. Tue, Apr 7: Night/);
  expect(await screen.findByRole('radio', { name: 'Tuesday, April 7: Night' })).toBeChecked();
  expect((await ana.api.listNotifications()).unread).toBe(0);
});

test('a press on an alert opens its leave request, also when it starts the app', async () => {
  const { bakery, rota, phone } = await openAs({ leave: true });
  const ben = await bakery.hire('Ben');
  const offTypeId = (await rota.readTypes()).offs[0].id;
  const request = await ben.api.fileLeave({ offTypeId, from: '2026-03-09', to: '2026-03-10' });
  await waitFor(() => expect(phone.tray.showing).toHaveLength(1));
  await phone.restart('/', () => phone.tray.press(phone.tray.showing[0]));
  await phone.wait(1000);
  expect(await screen.findByRole('button', { name: /^Approve/ })).toBeVisible();
  expect(screen).toHavePathname(`/leave-request/${request.id}`);
  expect(phone.tray.showing).toHaveLength(1);
});

test('with alerts refused, the badge still counts, and the inbox says where to allow them', async () => {
  const { phone, change } = await openAs({}, { alertPermission: 'askable' });
  phone.tray.answer = 'denied';
  await bell();
  expect(phone.tray.timesAsked).toBe(0);
  await change(3);
  await change(4);
  await press('Notifications, 2 unread');
  expect(await screen.findByText('Alerts are off on this device')).toBeVisible();
  expect(phone.tray).toMatchObject({ timesAsked: 1, showing: [] });

  await press('Mark all as read');
  await press('Back');
  expect(await bell()).toBeVisible();
});

test('the app asks for nothing in the background, and catches up when it is back', async () => {
  const { phone, change } = await openAs();
  await bell();
  await moveApp('background');
  phone.network.requests.length = 0;
  await change(3);
  await phone.wait(120_000);
  expect(phone.network.requests.filter(({ path }) => path === '/notifications')).toEqual([]);

  await moveApp('active');
  await bell(1);
  expect(phone.tray.showing).toHaveLength(1);
});

test('signing out takes the alerts away, and no more come', async () => {
  const { phone, change } = await openAs();
  await bell();
  await change(3);
  await bell(1);
  expect(phone.tray).toMatchObject({ showing: [{}], iconCount: 1, checksInBackground: true });
  await press(/^Account/);
  await press('Sign out');
  await screen.findByLabelText('E-mail');
  await change(4);
  expect(phone.tray).toMatchObject({ showing: [], iconCount: 0, checksInBackground: false });
});

test('an alert cannot lead out of recorder mode', async () => {
  const { phone, change } = await openAs({ time: true }, { at: '/recorder-setup' });
  await fill('Name', 'Door');
  await change(3);
  const [alert] = phone.tray.showing;
  expect(alert.kind).toBe('schedule');
  await fill('PIN', '1234');
  await press('Start recorder');
  await screen.findByText('Tap your phone');
  await act(async () => phone.tray.press(alert));
  await phone.wait(1000);
  expect(screen).toHavePathname('/recorder');
  expect(phone.tray.showing).toEqual([]);
});
