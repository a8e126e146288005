import { RECORDER_PIN, signInAgain } from '../../dev/scenario';
import { expect, test as base } from './harness';
import { startRecorder } from './harness/door';

const TEN_MINUTES = 600_000;

const test = base.extend({
  clockErrorMs: [0, { option: true }],

  async door({ backend, bakery, openDevice, clockErrorMs }, provide) {
    const phone = await openDevice({ as: await bakery.hire('Ana'), clockErrorMs: -clockErrorMs });
    const keysOfAna = async () =>
      (await bakery.owner.api.getRoster()).people.find(({ name }) => name === 'Ana').keys;
    await expect.poll(keysOfAna).toHaveLength(2);

    const recorder = await startRecorder(
      await openDevice({
        as: await signInAgain(backend, bakery.owner),
        clockErrorMs,
        expectedErrors: /ERR_INTERNET_DISCONNECTED|ERR_CONNECTION_RESET/,
      }),
    );
    await provide({
      phone,
      recorder,
      result: recorder.getByRole('alert'),
      tap: () => phone.getByRole('button', { name: 'Hold near recorder' }).click(),
      entries: async () =>
        (await bakery.owner.api.listEntries()).items.map(({ start, end }) => [start, end]),
    });
  },
});

test.use({ entry: 'dev' });

test('acceptance check 3: Ana taps, and the recorder shows "Ana – Started"', async ({
  bakery,
  door,
}) => {
  await door.tap();
  await expect(door.result).toContainText('Ana – Started');
  expect(await door.entries()).toEqual([[bakery.at('08:00'), null]]);
  await expect(door.phone.getByText('Clocked in since 8:00 AM')).toBeVisible();
});

test('acceptance check 5: a second tap within 30 s changes nothing', async ({
  bakery,
  door,
  setClock,
}) => {
  await setClock(bakery.at('08:00:40'));
  await door.tap();
  await expect(door.result).toContainText('Ana – Started');
  const before = await door.entries();

  await setClock(bakery.at('08:01:05'));
  await door.tap();
  await expect(door.result).toContainText(/Ana[\s–]+Already recorded/);
  expect(await door.entries()).toEqual(before);
});

test('acceptance check 6: offline, a tap shows "1 waiting" and arrives later', async ({
  bakery,
  door,
  setClock,
}) => {
  await door.recorder.context().setOffline(true);
  await door.tap();
  await expect(door.result).toContainText('Ana – Saved');
  await expect(door.recorder.getByText('1 waiting')).toBeVisible();
  expect(await door.entries()).toEqual([]);

  await setClock(bakery.at('11:00'));
  await door.recorder.context().setOffline(false);
  await expect(door.recorder.getByText('1 waiting')).toBeHidden();
  expect(await door.entries()).toEqual([[bakery.at('08:00'), null]]);
});

test('an answer lost on its way back, and the resend, give one entry', async ({ bakery, door }) => {
  await door.recorder.route('**/taps', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await door.tap();
  await expect(door.recorder.getByText('1 waiting')).toBeVisible();
  await expect.poll(door.entries).toHaveLength(1);

  await door.recorder.unrouteAll({ behavior: 'wait' });
  await expect(door.recorder.getByText('1 waiting')).toBeHidden();
  expect(await door.entries()).toEqual([[bakery.at('08:00'), null]]);
  expect((await bakery.owner.api.listReviewItems()).items).toEqual([]);
});

test.describe('with the recorder ten minutes fast and the phone ten minutes slow', () => {
  test.use({ clockErrorMs: TEN_MINUTES });

  test('the entry has the right times, online and off', async ({ bakery, door, setClock }) => {
    await expect(door.recorder.getByRole('timer')).toHaveAccessibleName(/^8:00/);
    await door.tap();
    await expect(door.result).toContainText('Ana – Started');

    await door.recorder.context().setOffline(true);
    await setClock(bakery.at('16:00'));
    await door.tap();
    await expect(door.recorder.getByText('1 waiting')).toBeVisible();
    await door.recorder.context().setOffline(false);
    await expect.poll(door.entries).toEqual([[bakery.at('08:00'), bakery.at('16:00')]]);
  });
});

test('the recorder stays locked against Back, links and wrong PINs', async ({ door }) => {
  const { recorder } = door;
  async function expectLocked() {
    await expect(recorder).toHaveURL('/recorder');
    await expect(recorder.getByText('Tap your phone')).toBeVisible();
  }
  async function enterPin(pin) {
    await recorder.getByLabel('PIN').fill(pin);
    await recorder.getByRole('button', { name: 'Leave', exact: true }).click();
  }

  await recorder.goBack();
  await expectLocked();
  for (const address of ['/team', '/sign-in', '/', '/no-such-page']) {
    await recorder.goto(address);
    await expectLocked();
  }

  await recorder.getByRole('button', { name: 'Leave recorder mode' }).click();
  await enterPin('0000');
  await expect(recorder.getByText('Wrong PIN.')).toBeVisible();
  await door.tap();
  await expect(door.result).toContainText('Ana – Started');

  await enterPin(RECORDER_PIN);
  await expect(recorder).toHaveURL('/sign-in');
});

test('a name too long for one line stands over the result, without the dash', async ({
  bakery,
  door,
}) => {
  const ana = (await bakery.owner.api.listStaff()).items.find(({ name }) => name === 'Ana');
  await bakery.owner.api.changeStaff({ id: ana?.id ?? '', name: 'Ana Kowalska' });
  await door.tap();
  await expect(door.result).toContainText('Ana Kowalska Started');
});
