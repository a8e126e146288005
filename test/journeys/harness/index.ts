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
  entry: keyof typeof WEB_EXPORTS;
  backend: Awaited<ReturnType<typeof startRealBackend>> & {
    origin: string;
    moveClock: ReturnType<typeof clockMover>;
  };
  bakery: Workplace;
  devices: Page[];
  openDevice: (options?: DeviceOptions) => Promise<Page>;
  /** Moves the server's clock to an instant, and every device's by as much. */
  setClock: (instant: string) => Promise<void>;
}

/** Each journey has a server and a database of its own. */
export const test = base.extend<Fixtures>({
  entry: ['production', { option: true }],

  async backend({ entry }, provide) {
    const webRoot = WEB_EXPORTS[entry];
    if (!existsSync(webRoot)) throw new Error(`${webRoot} is missing. Run: npm run test:journeys`);
    const backend = await startRealBackend({ webRoot });
    await provide({
      ...backend,
      moveClock: clockMover(backend),
      origin: await backend.server.listen({ host: '127.0.0.1', port: 0 }),
    });
    await backend.stop();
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
      const localStorage = secretsOf(as).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      await context.clock.setSystemTime(clock.now() + clockErrorMs);
      const page = await context.newPage();
      devices.push(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const text = `${message.text()} (${message.location().url})`;
        if (message.type() === 'error' && !expectedErrors?.test(text)) errors.push(text);
      });
      await shareAir(page, devices);
      await page.goto(at);
      return page;
    });
    expect(errors, 'errors in the browser').toEqual([]);
  },

  setClock: ({ backend, devices }, provide) =>
    provide((instant) => backend.moveClock(instant, devices)),
});
