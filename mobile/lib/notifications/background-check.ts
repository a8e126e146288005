import { openSignInStore } from '@/stores/sign-in-store';
import type { Adapters } from '../adapters';
import { buildClient } from '../api/client';
import { openConnection } from '../api/connection';
import { openServerClock } from '../server-clock';
import { readArrivals, readBookmark } from './arrivals';
import { endAlerts, raiseAlerts } from './raise-alerts';

/** Looks once for new rows. It may run with no screen, so it works from what the device has kept. */
export async function checkInBackground(adapters: Adapters) {
  const { transport, storage, alerts } = adapters;
  const { credential } = (await openSignInStore(storage)).getState();
  const bookmark = await readBookmark(storage.plain);
  if (credential?.kind !== 'user' || !bookmark) return;

  const connection = openConnection({
    transport,
    clock: await openServerClock(adapters),
    currentToken: () => credential.token,
    onRefusal({ code }) {
      if (code === 'signed_out' || code === 'archived') void endAlerts(adapters);
    },
  });
  const { toAlert, unread } = await readArrivals({
    api: buildClient(connection),
    storage: storage.plain,
    staffId: bookmark.staffId,
  });
  await raiseAlerts(adapters, toAlert);
  await alerts.showCount?.(unread);
}
