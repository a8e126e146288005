import type { Page } from '@playwright/test';
import { RELAY_CHANNEL } from '../../../dev/entry/relay-channel';

declare const window: { air: BroadcastChannel; toOtherDevices(signal: unknown): void };

/** Each device is a browser profile of its own, so the radio's signals are carried across by hand. */
export async function shareAir(page: Page, devices: Page[]) {
  await page.exposeFunction('toOtherDevices', (signal: unknown) =>
    // A device that is reloading or closed misses the signal, as it would miss a real one.
    Promise.allSettled(
      devices
        .filter((other) => other !== page)
        .map((other) => other.evaluate((heard) => window.air.postMessage(heard), signal)),
    ),
  );
  await page.addInitScript((channel) => {
    window.air = new BroadcastChannel(channel);
    window.air.onmessage = ({ data }) => window.toOtherDevices(data);
  }, RELAY_CHANNEL);
}
