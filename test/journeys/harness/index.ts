import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { openCompany, type Workplace } from '../../../dev/scenario';
import { secretsOf } from '../../support/device-storage';
import { startRealBackend } from '../../support/real-backend';
import { clockMover } from './clock-mover';
import { shareAir } from './shared-air';

export { expect };

const ROOT = join(import.meta.dirname, '../../..');
const WEB_EXPORTS = {
  production: process.env.PRODUCTION_EXPORT ?? join(ROOT, 'mobile/dist'),
  dev: process.env.DEV_EXPORT ?? join(ROOT, 'dev/dist'),
};

type Entry = keyof typeof WEB_EXPORTS;
type Backend = Awaited<ReturnType<typeof serve>>;

async function serve(entry: Entry) {
  const webRoot = WEB_EXPORTS[entry];
  if (!existsSync(webRoot)) throw new Error(`${webRoot} is missing. Run: npm run test:journeys`);
  const backend = await startRealBackend({ webRoot });
  // Each device is a new profile, and the server would compress the whole app again for each.
  backend.server.addHook('onRequest', async ({ url, headers }) => {
    if (url.startsWith('/_expo/')) delete headers['accept-encoding'];
  });
  return {
    ...backend,
    moveClock: clockMover(backend),
    origin: await backend.server.listen({ host: '127.0.0.1', port: 0 }),
  };
}

interface DeviceOptions extends BrowserContextOptions {
  /** Who is signed in. Without it, the app is freshly installed. */
  as?: { token: string };
  at?: string;
  /** How far the device's clock is ahead of the server's. */
  clockErrorMs?: number;
  /** Chromium logs each refused or cut request as an error. Any error but these fails the test. */
  expectedErrors?: RegExp;
}

interface Fixtures {
  /** `dev` has the radio stand-in. */
  entry: Entry;
  backend: Backend;
  bakery: Workplace;
  devices: Page[];
  openDevice: (options?: DeviceOptions) => Promise<Page>;
  /** Moves the server's clock to an instant, and every device's by as much. */
  setClock: (instant: string) => Promise<void>;
}

/** A worker keeps one server for each entry, and each journey has a company of its own there. */
export const test = base.extend<Fixtures, { running: Partial<Record<Entry, Backend>> }>({
  entry: ['production', { option: true }],

  running: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const running = {};
      await provide(running);
      await Promise.all(Object.values<Backend>(running).map((backend) => backend.stop()));
    },
    { scope: 'worker' },
  ],

  async backend({ entry, running }, provide) {
    const backend = (running[entry] ??= await serve(entry));
    backend.clock.reset();
    await provide(backend);
  },

  bakery: async ({ backend }, provide) => provide(await openCompany(backend)),

  // It names the backend so that the devices close before the server does.
  async devices({ backend }, provide) {
    const devices: Page[] = [];
    await provide(devices);
    await Promise.all(devices.map((page) => page.context().close()));
    backend.server.server.closeAllConnections();
  },

  async openDevice({ browser, backend: { origin, clock }, devices }, provide) {
    const errors: string[] = [];
    await provide(async ({ as, at = '/', clockErrorMs = 0, expectedErrors, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: origin, ...options });
      await context.clock.setSystemTime(clock.now() + clockErrorMs);
      const page = await context.newPage();
      devices.push(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const text = `${message.text()} (${message.location().url})`;
        if (message.type() === 'error' && !expectedErrors?.test(text)) errors.push(text);
      });
      await shareAir(page, devices);
      // Playwright's `storageState` would open one more page to store this.
      const signIn = await page.addInitScript(
        (secrets) => secrets.forEach(([key, value]) => localStorage.setItem(key, value)),
        secretsOf(as),
      );
      await page.goto(at);
      await signIn.dispose();
      return page;
    });
    expect(errors, 'errors in the browser').toEqual([]);
  },

  setClock: ({ backend, devices }, provide) =>
    provide((instant) => backend.moveClock(instant, devices)),
});
