import { act, renderRouter, screen } from 'expo-router/testing-library';
import { join } from 'node:path';
import { ServicesProvider } from '@/components/shell/services-provider';
import type { Adapters } from '@/lib/adapters';
import type { AlertPermission } from '@/lib/notifications/system-alerts';
import type { RadioAvailability } from '@/lib/tap-radio';
import type { Backend } from '../../../dev/scenario';
import { secretsOf, storageInMemory } from '../../support/device-storage';
import { alertTray } from '../../support/alert-tray';
import { handRadio } from './hand-radio';
import { networkTo } from './network';

const ROUTES = join(__dirname, '../../../mobile/app');

interface DeviceOptions {
  /** Who is signed in. Without it, the app is freshly installed. */
  as?: { token: string };
  at?: string;
  nfc?: RadioAvailability;
  alertPermission?: AlertPermission;
  online?: boolean;
  /** How far the device's clock is ahead of the backend's. */
  clockErrorMs?: number;
}

/** Starts the real routes on a device of their own. */
export async function launch(backend: Backend, options: DeviceOptions = {}) {
  const { as, at, nfc = 'ready', online = true, clockErrorMs = 0 } = options;
  const storage = { plain: storageInMemory(), secret: storageInMemory(secretsOf(as)) };
  const { radio, controls } = handRadio(nfc);
  const { network, transport } = networkTo(backend.wire, online);
  const { alerts, tray } = alertTray(options.alertPermission);
  const clock = () => backend.clock.now() + clockErrorMs;
  const adapters: Adapters = { transport, storage, radio, clock, alerts };

  /** Lets time pass, for the app's timers and on the backend's clock. */
  const wait = (milliseconds: number) =>
    act(async () => {
      backend.clock.advance(milliseconds / 1000);
      await jest.advanceTimersByTimeAsync(milliseconds);
    });

  async function start(initialUrl = '/') {
    renderRouter(ROUTES, {
      initialUrl,
      wrapper: ({ children }) => (
        <ServicesProvider adapters={adapters}>{children}</ServicesProvider>
      ),
    });
    await wait(0);
  }

  await start(at);
  return {
    storage,
    network,
    radio: controls,
    tray,
    wait,
    /** Ends the app and starts it again, with only what it had stored. */
    restart(address?: string, whileClosed?: () => void) {
      screen.unmount();
      whileClosed?.();
      // Clearing the timers also winds Jest's clock back to the test's start.
      const later = Date.now() + 1000;
      jest.clearAllTimers();
      jest.setSystemTime(later);
      return start(address);
    },
  };
}

afterEach(() => jest.clearAllTimers());
