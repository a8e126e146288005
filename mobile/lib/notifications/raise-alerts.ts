import type { Notification } from '@tallyshift/core';
import type { Adapters } from '../adapters';
import { dropBookmark, readBookmark } from './arrivals';

type Device = Pick<Adapters, 'alerts' | 'storage'>;

const ASKED_KEY = 'alerts-asked';

export const readConsent = async ({ alerts, storage }: Device) => ({
  permission: await alerts.permission(),
  asked: (await storage.plain.getItem(ASKED_KEY)) !== null,
});

export async function askConsent({ alerts, storage }: Device) {
  await storage.plain.setItem(ASKED_KEY, 'yes');
  await alerts.ask();
}

export async function raiseAlerts({ alerts, storage }: Device, rows: Notification[]) {
  if ((await alerts.permission()) !== 'granted') return;
  // The person may have signed out since these were read.
  const reader = (await readBookmark(storage.plain))?.staffId;
  for (const row of rows) if (row.staffId === reader) await alerts.show(row);
}

/** The first row that arrives in the open app brings the system's question, and no later one does. */
export async function askAndRaiseAlerts(device: Device, rows: Notification[]) {
  if (rows.length === 0) return;
  const { permission, asked } = await readConsent(device);
  if (permission === 'askable' && !asked) await askConsent(device);
  await raiseAlerts(device, rows);
}

export const endAlerts = ({ alerts, storage }: Device) =>
  Promise.all([dropBookmark(storage.plain), alerts.stop()]);
