import { openAddressOfferStore } from '@/stores/address-offer-store';
import { openAppearanceStore } from '@/stores/appearance-store';
import { openRecorderStore } from '@/stores/recorder-store';
import { openSignInStore, type Credential } from '@/stores/sign-in-store';
import { ME_KEY } from './accounts-api';
import type { Adapters } from './adapters';
import { buildClient } from './api/client';
import { openConnection } from './api/connection';
import { forgetTapSeed } from './clock/tap-seed';
import { openQueryCache } from './query-cache';
import { openServerClock } from './server-clock';

/** Builds everything that screens share, with what the device had kept already read back. */
export async function openServices(adapters: Adapters) {
  const { transport, storage, radio, alerts } = adapters;
  const [signIn, appearance, addressOffer, recorder, clock, { queryClient, forget }] =
    await Promise.all([
      openSignInStore(storage),
      openAppearanceStore(storage),
      openAddressOfferStore(storage),
      openRecorderStore(storage),
      openServerClock(adapters),
      openQueryCache(storage.plain),
    ]);

  /** Signs the device in, out, or over to a recorder. Nothing read before it stays. */
  async function setCredential(credential: Credential | null) {
    await Promise.all([forget(), forgetTapSeed(storage.secret), signIn.setState({ credential })]);
  }

  const connection = openConnection({
    transport,
    clock,
    currentToken: () => signIn.getState().credential?.token,
    onRefusal({ code, status }) {
      if (code === 'signed_out') void setCredential(null);
      // The user's permissions may have changed, and the tabs and the guard follow them.
      if (status === 403)
        void queryClient.invalidateQueries({ queryKey: ME_KEY }, { cancelRefetch: false });
    },
  });

  return {
    api: buildClient(connection),
    now: clock.now,
    queryClient,
    signIn,
    setCredential,
    appearance,
    addressOffer,
    recorder,
    storage,
    radio,
    alerts,
  };
}

export type Services = Awaited<ReturnType<typeof openServices>>;
