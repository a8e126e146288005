import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signInAgain } from '../../dev/scenario';
import { expect, test } from './harness';
import { leanChromium } from '../../dev/browser/chromium';
import { startRecorder } from './harness/door';

// Chromium plays this picture as its camera, and reads it anew each time the camera starts.
const IN_VIEW = join(tmpdir(), `tallyshift-camera-${process.pid}.mjpeg`);
const PLAIN_HTTP_HOST = 'bakery.test';

test.use({
  launchOptions: leanChromium(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${IN_VIEW}`,
    '--deny-permission-prompts',
    '--no-proxy-server',
    `--host-resolver-rules=MAP ${PLAIN_HTTP_HOST} 127.0.0.1`,
  ),
});
test.afterEach(() => rm(IN_VIEW, { force: true }));

const holdUp = (phone) =>
  phone.screenshot({
    path: IN_VIEW,
    type: 'jpeg',
    clip: { x: 0, y: 380, width: 390, height: 420 },
  });

async function filesNotYetCopied() {
  const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
  const files = loaded.filter((name) => /\/(_expo|assets)\//.test(name));
  const copies = await Promise.all(files.map((file) => caches.match(file, { ignoreVary: true })));
  return files.filter((_, index) => !copies[index]);
}

async function showCode(phone) {
  await phone.getByRole('button', { name: 'Show code' }).click();
  await expect(phone.getByRole('dialog').getByLabel('Your QR code')).toBeVisible();
  await holdUp(phone);
}

test('Ana clocks in by QR code, with nothing fetched from elsewhere', async ({
  backend,
  bakery,
  openDevice,
}) => {
  const phone = await openDevice({ as: await bakery.hire('Ana') });
  await phone.getByRole('button', { name: 'Hold near recorder' }).click();
  await expect(phone.getByText('Turn on NFC')).toBeVisible();
  await showCode(phone);

  const as = await signInAgain(backend, bakery.owner);
  const recorder = await openDevice({ as, permissions: ['camera'] });
  const origins = new Set();
  recorder.on('request', (request) => origins.add(new URL(request.url()).origin));
  await startRecorder(recorder);

  await expect(recorder.getByRole('alert')).toContainText('Ana – Started');
  await expect(phone.getByLabel('Your QR code')).toBeHidden();
  // The code is still in view, and would keep a result on screen if it were counted again.
  await expect(recorder.getByRole('alert')).toBeHidden();
  expect((await bakery.owner.api.listEntries()).items).toMatchObject([{ state: 'open' }]);
  expect([...origins]).toEqual([backend.origin]);
});

test('acceptance check 6, with reloads: a recorder restarted offline takes a tap and keeps it', async ({
  backend,
  bakery,
  openDevice,
}) => {
  const phone = await openDevice({ as: await bakery.hire('Ana') });
  await expect(phone.getByText('Not clocked in')).toBeVisible();
  await holdUp(phone);
  const recorder = await startRecorder(
    await openDevice({
      as: await signInAgain(backend, bakery.owner),
      permissions: ['camera'],
      expectedErrors: /ERR_INTERNET_DISCONNECTED/,
    }),
  );
  await expect(recorder.getByRole('img', { name: 'Camera' })).toBeVisible();
  await recorder.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => recorder.evaluate(filesNotYetCopied)).toEqual([]);

  await recorder.context().setOffline(true);
  await showCode(phone);
  await recorder.reload();
  await expect(recorder.getByRole('alert')).toContainText('Ana – Saved');
  await recorder.reload();
  await expect(recorder.getByText('1 waiting')).toBeVisible();
  expect((await bakery.owner.api.listEntries()).items).toEqual([]);

  await recorder.context().setOffline(false);
  await expect(recorder.getByText('1 waiting')).toBeHidden();
  expect((await bakery.owner.api.listEntries()).items).toMatchObject([{ state: 'open' }]);
});

test('a denied camera says how to allow it, and then starts', async ({ bakery, openDevice }) => {
  const recorder = await openDevice({ as: bakery.owner });
  await holdUp(recorder);
  await startRecorder(recorder);
  await expect(recorder.getByText('Allow the camera')).toBeVisible();

  await recorder.context().grantPermissions(['camera']);
  await recorder.getByRole('button', { name: 'Retry' }).click();
  await expect(recorder.getByRole('img', { name: 'Camera' })).toBeVisible();
});

test('over plain HTTP it says that the camera needs HTTPS', async ({
  backend,
  bakery,
  openDevice,
}) => {
  const recorder = await openDevice({
    at: backend.origin.replace('127.0.0.1', PLAIN_HTTP_HOST),
    expectedErrors: /Cross-Origin-Opener-Policy/,
  });
  await recorder.getByLabel('E-mail').fill(bakery.owner.email);
  await recorder.getByLabel('Password', { exact: true }).fill(bakery.owner.password);
  await recorder.getByRole('button', { name: 'Sign in', exact: true }).click();
  await startRecorder(recorder);
  await expect(recorder.getByText('The camera needs HTTPS')).toBeVisible();
});
