import { afterEach, expect, test, vi } from 'vitest';
import { buildClient } from '@/lib/api/client';
import { openConnection } from '@/lib/api/connection';
import { readArrivals } from '@/lib/notifications/arrivals';
import { checkInBackground } from '@/lib/notifications/background-check';
import { askAndRaiseAlerts, endAlerts } from '@/lib/notifications/raise-alerts';
import { watchInbox } from '@/lib/notifications/watch-inbox';
import { openServerClock } from '@/lib/server-clock';
import { openCompany } from '../../dev/scenario';
import { createFakeBackend } from '../fake/fake-backend';
import { alertTray } from '../support/alert-tray';
import { secretsOf, storageInMemory } from '../support/device-storage';
import { openRota } from '../support/rota';

async function anasPhone(permission?) {
  const backend = createFakeBackend();
  const bakery = await openCompany(backend);
  const ana = await bakery.hire('Ana');
  const { plan } = await openRota(bakery);
  const { alerts, tray } = alertTray(permission);
  const device = {
    transport: vi.fn(backend.wire),
    storage: { plain: storageInMemory(), secret: storageInMemory(secretsOf(ana)) },
    clock: backend.clock.now,
    alerts,
  };
  const clock = await openServerClock(device);
  const readingAs = ({ id, token }) => ({
    api: buildClient(
      openConnection({ ...device, clock, currentToken: () => token, onRefusal() {} }),
    ),
    storage: device.storage.plain,
    staffId: id,
  });
  return {
    ...{ backend, bakery, ana, device, tray, readingAs },
    change: (day, who = ana) => plan(who, { Morning: [day] }),
    readInApp: async (who = ana) =>
      askAndRaiseAlerts(device, (await readArrivals(readingAs(who))).toAlert),
    shown: () => tray.showing.map((row) => row.text),
  };
}

afterEach(() => vi.useRealTimers());

test('rows from before a sign-in raise no alert, and later ones do, oldest first', async () => {
  const { change, readInApp, shown } = await anasPhone();
  await change(3);
  await readInApp();
  await change(4);
  await change(5);
  await readInApp();
  await readInApp();
  expect(shown()).toEqual(['Wed, Mar 4: Morning', 'Thu, Mar 5: Morning']);
});

test('an alert has its times in the device’s locale', async () => {
  const { bakery, change, readInApp, shown } = await anasPhone();
  const { api } = bakery.owner;
  await change(3);
  await readInApp();
  const { id } = (await api.listShiftTypes()).items.find(({ name }) => name === 'Morning');
  await api.changeShiftType({ id, start: '07:00', end: '15:30' });
  await readInApp();
  expect(shown()).toEqual([expect.stringMatching(/^Morning is now 7:00\sAM–3:30\sPM, with/)]);
});

test('the open app and background checks that overlap raise a row once', async () => {
  const { change, readInApp, shown, device, tray } = await anasPhone();
  await readInApp();
  await change(3);
  await Promise.all([checkInBackground(device), checkInBackground(device)]);
  await change(4);
  await Promise.all([readInApp(), readInApp(), checkInBackground(device)]);
  expect(shown()).toEqual(['Tue, Mar 3: Morning', 'Wed, Mar 4: Morning']);
  expect(tray.iconCount).toBe(2);
});

test('a row that was read on another device raises no alert', async () => {
  const { change, readInApp, shown, ana, device } = await anasPhone();
  await readInApp();
  await change(3);
  await ana.api.markAllRead({ through: (await ana.api.listNotifications()).latest });
  await change(4);
  await checkInBackground(device);
  expect(shown()).toEqual(['Wed, Mar 4: Morning']);
});

test('the next person on the device gets no alerts for their old rows', async () => {
  const { change, readInApp, shown, bakery } = await anasPhone();
  const ben = await bakery.hire('Ben');
  await readInApp();
  await change(3, ben);
  await readInApp(ben);
  await change(4, ben);
  await readInApp(ben);
  expect(shown()).toEqual(['Wed, Mar 4: Morning']);
});

test('a reply that arrives after signing out raises nothing', async () => {
  const { change, readInApp, shown, device, backend } = await anasPhone();
  await readInApp();
  await change(3);
  device.transport.mockImplementationOnce((request) =>
    endAlerts(device).then(() => backend.wire(request)),
  );
  await checkInBackground(device);
  device.transport.mockClear();
  await checkInBackground(device);
  expect(shown()).toEqual([]);
  expect(device.transport).not.toHaveBeenCalled();
});

test('a background check that finds the sign-in ended stops the checks', async () => {
  const { readInApp, ana, device, tray } = await anasPhone();
  await readInApp();
  await device.alerts.start();
  await ana.api.logout();
  await expect(checkInBackground(device)).rejects.toMatchObject({ code: 'signed_out' });
  expect(tray.checksInBackground).toBe(false);
});

test('only the first row in the open app asks for permission', async () => {
  const { change, readInApp, device, tray, shown } = await anasPhone('askable');
  // Android would let the app ask again after one refusal.
  tray.answer = 'askable';
  await readInApp();
  await change(3);
  await checkInBackground(device);
  expect(tray.timesAsked).toBe(0);
  for (const day of [4, 5]) await change(day).then(() => readInApp());
  expect(tray.timesAsked).toBe(1);
  expect(shown()).toEqual([]);
});

test('a waiting request outlasts the usual timeout, and is given up after its own', async () => {
  const { readInApp, device, readingAs, ana } = await anasPhone();
  await readInApp();
  vi.useFakeTimers();
  void watchInbox({ ...readingAs(ana), signal: new AbortController().signal }, () => {});
  await vi.advanceTimersByTimeAsync(39_000);
  const [waiting] = device.transport.mock.lastCall;
  expect(waiting).toMatchObject({ query: { wait: 25 }, signal: { aborted: false } });
  await vi.advanceTimersByTimeAsync(1000);
  expect(waiting.signal.aborted).toBe(true);
});

test('the watch backs off while offline, catches up, and ends on its signal', async () => {
  const { change, readInApp, device, backend, readingAs, ana } = await anasPhone();
  await readInApp();
  await change(3);
  vi.useFakeTimers({ now: 0 });
  const triedAt = [];
  device.transport.mockImplementation(async () => {
    triedAt.push(Date.now() / 1000);
    throw new Error('No network.');
  });
  const watch = new AbortController();
  const heard = [];
  void watchInbox({ ...readingAs(ana), signal: watch.signal }, ({ toAlert }) =>
    heard.push(...toAlert),
  );
  await vi.advanceTimersByTimeAsync(100_000);
  expect(triedAt).toEqual([0, 2, 6, 14, 30, 60, 90]);

  device.transport.mockImplementation(backend.wire);
  await vi.advanceTimersByTimeAsync(30_000);
  expect(heard).toMatchObject([{ text: 'Tue, Mar 3: Morning' }]);

  watch.abort();
  expect(device.transport.mock.lastCall[0].signal.aborted).toBe(true);
  device.transport.mockClear();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(device.transport).not.toHaveBeenCalled();
});
