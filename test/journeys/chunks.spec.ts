import { gzipSync } from 'node:zlib';
import { openRota } from '../support/rota';
import { expect, test } from './harness';

const LATER_ROUTES = /\/every-route-/;
const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

// Playwright cannot answer in place of a service worker.
const serviceWorkers = 'block';

test('the first screens need under 610 kB of gzipped JavaScript, and no font', async ({
  bakery,
  openDevice,
}) => {
  const ana = await bakery.hire('Ana');
  const firstScreens = [
    [undefined, 'Forgot password?'],
    [ana, 'Not clocked in'],
    [bakery.owner, 'Nobody is in yet'],
  ] as const;
  for (const [as, words] of firstScreens) {
    const page = await openDevice({ as, serviceWorkers, expectedErrors: /ERR_FAILED/ });
    const html = await (await page.request.get('/')).text();
    const scripts = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
    await page.route(
      ({ pathname }) => /\.(js|woff2|ttf)$/.test(pathname) && !scripts.includes(pathname),
      (route) => route.abort(),
    );
    await page.goto('/');
    await expect(page.getByText(words)).toBeVisible();

    let bytes = 0;
    for (const path of scripts)
      bytes += gzipSync(await (await page.request.get(path)).body()).length;
    expect(bytes).toBeLessThan(610_000);
  }
});

test('the code and the schedule open although the network went after the first screen', async ({
  bakery,
  openDevice,
}) => {
  const ana = await bakery.hire('Ana');
  await (await openRota(bakery)).plan(ana, { Morning: [3] });
  const page = await openDevice({ as: ana, serviceWorkers, expectedErrors: /DISCONNECTED/ });
  const chunks = new Set();
  page.on('requestfinished', (file) => file.resourceType() === 'script' && chunks.add(file.url()));
  await page.reload();
  await expect.poll(() => chunks.size, 'the page’s script, the QR code and the routes').toBe(3);
  await page.context().setOffline(true);

  await button(page, 'Show code').click();
  await expect(page.getByRole('img', { name: 'Your QR code' }).locator('svg')).toBeVisible();
  await button(page, 'Close').click();
  await page.getByRole('tab', { name: 'My Schedule' }).click();
  await expect(page.getByText('Morning').first()).toBeVisible();
});

test('a screen whose code did not arrive offers Retry', async ({ openDevice }) => {
  const page = await openDevice({ serviceWorkers, expectedErrors: /DISCONNECTED/ });
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Forgot password?').click();
  await expect(page.getByRole('alert')).toContainText('Connection needed');

  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(heading(page, 'Forgot password')).toBeVisible();
});

test('a page from before an upgrade reloads into the screen that was asked for', async ({
  openDevice,
}) => {
  const page = await openDevice({ serviceWorkers, expectedErrors: /older-/ });
  // The same build under other file names, which the server does not have.
  const olderBuild = async (route) => {
    const response = await route.fetch({ url: route.request().url().replace('older-', '') });
    const body = (await response.text()).replaceAll('/js/web/', '/js/web/older-');
    await route.fulfill({ response, body });
  };
  await page.route(/sign-in$|older-index/, olderBuild, { times: 2 });
  await page.goto('/sign-in');

  const missing = page.waitForRequest(/older-every-route-/);
  const current = page.waitForRequest(LATER_ROUTES);
  await button(page, 'Forgot password?').click();
  await Promise.all([missing, current]);
  await expect(heading(page, 'Forgot password')).toBeVisible();
});

test('a revisited tab shows what it had while it reads again, and a hidden one reads nothing large', async ({
  bakery,
  openDevice,
}) => {
  const bob = await bakery.add('Bob');
  const rota = await openRota(bakery);
  await rota.plan(bob, { Morning: [3] });
  const page = await openDevice({ as: bakery.owner, at: '/schedule', serviceWorkers });
  const cell = (day) => page.getByRole('button', { name: new RegExp(`^Bob, \\w+, Mar ${day}:`) });
  await expect(cell(3)).toHaveAccessibleName(/Morning/);

  const held = [];
  await page.route(
    ({ pathname }) => pathname === '/schedule-cells/groups',
    (route) => void held.push(route),
  );
  const refreshed = page.waitForResponse(/schedule-cells.*staffId/);
  await page.getByRole('tab', { name: 'More' }).click();
  await refreshed;
  await rota.plan(bob, { Morning: [4] });
  expect(held).toHaveLength(0);

  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(cell(3)).toHaveAccessibleName(/Morning/);
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(cell(4)).toHaveAccessibleName(/Morning/);
});
