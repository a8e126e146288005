import { install, loaded, wait } from './install';
import { File } from 'expo-file-system';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { Ndef } from 'react-native-nfc-manager';
import { tagWriteCommands } from '@/lib/nfc/tag-commands';
import { RECORDER_PIN, signUp } from '../../../dev/scenario';
import { linkTo, TOUR, type Stop } from '../../journeys/harness/tour';
import { type4Tag } from '../../nfc/type4-tag';
import { fillBakery } from '../../support/fill-bakery';
import { openRota } from '../../support/rota';
import { fakeBakery, fill, press } from '../harness';

// The owner's test opens thirty screens.
jest.setTimeout(300_000);

async function startRecorder() {
  await act(async () => router.push('/recorder-setup'));
  await fill('PIN', RECORDER_PIN);
  await press(/camera/i, 'switch');
  await press('Start recorder');
  await screen.findByLabelText('Camera');
}

/** A browser draws text anywhere. A phone draws it only inside a Text. */
const looseText = () =>
  screen.root
    .findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(function ownText({ children }) {
      return children.flatMap((child) =>
        typeof child === 'string' ? child : typeof child.type === 'string' ? [] : ownText(child),
      );
    });

async function expectSound(place: string) {
  await loaded();
  const failed = screen.queryAllByText('Retry').length > 0;
  expect({ place, failed, looseText: looseText() }).toEqual({
    place,
    failed: false,
    looseText: [],
  });
}

test('the tour leaves out no route', () => {
  const routes = readdirSync(join(__dirname, '../../../mobile/app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/^\(tabs\)\/|\.tsx$/g, ''));
  const toured = Object.values(TOUR).flatMap((stops) => stops.map(({ route }) => route));
  expect(new Set(toured)).toEqual(new Set(routes));
});

test.each(Object.entries<Stop[]>(TOUR))('every route of the %s renders', async (role, stops) => {
  const { backend, bakery } = await fakeBakery();
  const { ana, ids } = await fillBakery(bakery);
  const { owner } = bakery;
  const users = { newcomer: await signUp(backend), employee: ana, owner, recorder: owner };
  await install(backend, users[role]);
  if (role === 'recorder') await startRecorder();

  for (const stop of stops) {
    const link = linkTo(stop, ids);
    await act(async () => router.replace(link));
    await expectSound(link);
    if (link !== '/') expect(screen).toHavePathname(link);
    expect(screen.queryByText('No access') !== null).toBe(stop.title === 'No access');
    for (const [control, name] of stop.presses ?? []) {
      await press(new RegExp(name), control);
      await expectSound(`${link}: ${name}`);
      if (screen.queryByLabelText('Close')) await press('Close');
    }
  }
});

test('a tap leaves the phone over NFC, signed', async () => {
  const { backend, bakery } = await fakeBakery();
  const { field } = await install(backend, await bakery.hire('Ana'));
  const onText = jest.fn();
  await press('Hold near recorder');
  await act(() => field.touch(type4Tag({ writable: () => true, onText })));
  await wait(1000);
  const [token] = onText.mock.lastCall;
  expect(await bakery.owner.api.sendTap({ token })).toMatchObject({ result: 'started' });
});

test('a schedule change becomes an alert', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  const { alert } = await install(backend, ana);
  alert.mockClear();
  await (await openRota(bakery)).plan(ana, { Morning: [3] });
  await wait(2000);
  expect(alert).toHaveBeenCalledTimes(1);
});

test('a PDF reaches the share sheet under its own name', async () => {
  const { backend, bakery } = await fakeBakery();
  const bob = await bakery.add('Bob');
  const { share } = await install(backend, bakery.owner, `/planner/${bob.id}`);
  await press(/PDF/);
  await wait(100);
  const file = new File(share.mock.lastCall[0]);
  expect(file.name).toBe('Schedule-Bob-2026-03.pdf');
  expect(await file.text()).toContain('March 2026');
});

test('a workbook reaches the share sheet byte for byte', async () => {
  const { backend, bakery } = await fakeBakery();
  const body = Uint8Array.of(0x50, 0x4b, 0, 0xff, 0x80);
  const wire = async (call) =>
    call.query.format === 'xlsx' ? { status: 200, headers: {}, body } : backend.wire(call);
  await bakery.typeEntry(await bakery.add('Bob'), '01:00', '07:00');
  const { share } = await install({ ...backend, wire }, bakery.owner, '/time');
  await press('Report', 'tab');
  await press('Export Excel');
  await wait(100);
  expect([...(await new File(share.mock.lastCall[0]).bytes())]).toEqual([...body]);
});

if (Platform.OS === 'android') {
  const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('the recorder outlasts Back, and answers a phone with its name and a tone', async () => {
    const { backend, bakery } = await fakeBakery();
    const ana = await bakery.hire('Ana');
    const { emulatedTag, play } = await install(backend, bakery.owner);
    await startRecorder();
    const exit = jest.spyOn(BackHandler, 'exitApp');
    await pressBack();
    expect(exit).not.toHaveBeenCalled();

    const message = Ndef.encodeMessage([Ndef.textRecord(bakery.tokenOf(ana))]);
    await act(async () => tagWriteCommands(message).forEach((bytes) => emulatedTag.answer(bytes)));
    expect(await screen.findByText('Ana – Started')).toBeVisible();
    expect(play).toHaveBeenCalledTimes(1);
  });

  test('Back asks before it discards a time picked in the system’s dialog', async () => {
    const { backend, bakery } = await fakeBakery();
    const { pickerDialog } = await install(backend, bakery.owner);
    await act(async () => router.push('/shift-type'));
    const timestamp = Date.parse('2000-01-01T05:45Z');
    pickerDialog.mockResolvedValue({ action: 'timeSetAction', timestamp });
    await press(/^Start/);
    expect(await screen.findByText(/^5:45/)).toBeVisible();

    await pressBack();
    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
}
