import type { Page } from '@playwright/test';
import type { startRealBackend } from '../../support/real-backend';

/**
 * Moves the server's clock and the devices' as one. Replies wait meanwhile: a device that got one
 * between the two moves would correct its clock by the whole step. Call it before the server listens.
 */
export function clockMover({ server, clock }: Awaited<ReturnType<typeof startRealBackend>>) {
  let moving: Promise<void> | undefined;

  server.addHook('onSend', async (request, reply) => {
    if (!moving || request.url === '/health') return;
    await moving;
    reply.header('Server-Time', new Date(clock.now()).toISOString());
  });

  async function move(instant: string, devices: Page[]) {
    const step = Date.parse(instant) - clock.now();
    for (const page of devices) {
      const deviceTime = await page.evaluate(async () => {
        // A round trip lets the replies that were already on their way arrive first.
        if (navigator.onLine) await fetch('/health');
        return Date.now();
      });
      await page.clock.setSystemTime(deviceTime + step);
    }
    clock.set(instant);
  }

  return (instant: string, devices: Page[]) =>
    (moving = move(instant, devices).finally(() => (moving = undefined)));
}
