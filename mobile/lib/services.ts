import { openAddressOfferStore } from '@/stores/address-offer-store';
import { openAppearanceStore } from '@/stores/appearance-store';
import { NO_KEPT_DRAFT, openKeptDraftStore } from '@/stores/kept-draft-store';
import { openRecorderStore } from '@/stores/recorder-store';
import { openSignInStore, SIGN_IN_KEY, type Credential } from '@/stores/sign-in-store';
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
  const [signIn, appearance, addressOffer, keptDraft, recorder, clock, { queryClient, forget }] =
    await Promise.all([
      openSignInStore(storage),
      openAppearanceStore(storage),
      openAddressOfferStore(storage),
      openKeptDraftStore(storage),
      openRecorderStore(storage),
      openServerClock(adapters),
      openQueryCache(storage.plain),
    ]);

  let afterSignedOut: (() => void) | undefined;

  /** Signs the device in, out, or over to a recorder. Nothing read before it stays. */
  async function setCredential(credential: Credential | null) {
    afterSignedOut = undefined;
    await Promise.all([
      forget(),
      forgetTapSeed(storage.secret),
      keptDraft.setState(NO_KEPT_DRAFT),
      signIn.setState({ credential }),
    ]);
  }

  // A browser's tabs are one device. One that kept an ended sign-in would go on showing its data, and
  // its next 401 would sign the others out, a recorder too.
  storage.secret.watch?.(SIGN_IN_KEY, async () => {
    await recorder.persist.rehydrate();
    await signIn.persist.rehydrate();
  });
  signIn.subscribe(({ credential }, before) => {
    if (credential?.token !== before.credential?.token) queryClient.clear();
  });

  const connection = openConnection({
    transport,
    clock,
    currentToken: () => signIn.getState().credential?.token,
    onRefusal({ code, status }) {
      const next = afterSignedOut;
      if (code === 'signed_out') void setCredential(null).then(next);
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
    /** Says what to do if the server turns out to have ended the current sign-in. */
    ifSignedOut: (next: () => void) => void (afterSignedOut = next),
    appearance,
    addressOffer,
    keptDraft,
    recorder,
    storage,
    radio,
    alerts,
  };
}

export type Services = Awaited<ReturnType<typeof openServices>>;
