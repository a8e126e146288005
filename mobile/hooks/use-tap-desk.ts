import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { newId } from '@/lib/new-id';
import { watchForCodes } from '@/lib/recorder/code-watch';
import { forgetPin } from '@/lib/recorder/pin-lock';
import { createTapDesk } from '@/lib/recorder/tap-desk';
import { forgetRoster } from '@/lib/recorder/token-check';
import { doorClient } from '@/lib/recorders-api';
import type { Services } from '@/lib/services';
import { createDeskStore, type RecorderSetup } from '@/stores/recorder-store';
import { useServices } from './use-services';

const NOTICE_MS = 3_000;

function assemble(services: Services, { company }: RecorderSetup, token: string) {
  const { api, now, radio, signIn, storage } = services;
  const store = createDeskStore(company);
  const cameIntoView = watchForCodes(now);
  const desk = createTapDesk({
    companyId: company.id,
    storage: storage.plain,
    client: doorClient(api, token),
    now: () => Math.floor(now() / 1000),
    newId,
    report: store.setState,
  });

  function open() {
    const close = desk.open();
    const stopListening = radio.recorder.listen((text) => void desk.receive(text, 'nfc'));
    return () => {
      stopListening();
      close();
      if (signIn.getState().credential?.token === token) return;
      // Left or revoked: only the unsent taps stay on the device.
      void Promise.all([forgetPin(storage.secret), forgetRoster(storage.plain, company.id)]);
    };
  }

  function readCode(text: string) {
    // A hidden tab would use the code up, and the one in view would then refuse it.
    if (AppState.currentState === 'background') return;
    if (cameIntoView(text)) void desk.receive(text, 'qr');
  }

  return { store, open, readCode };
}

/** Runs the recorder for as long as its screen is shown. */
export function useTapDesk(setup: RecorderSetup, token: string) {
  const services = useServices();
  const [{ store, open, readCode }] = useState(() => assemble(services, setup, token));
  const state = useStore(store);

  useEffect(() => open(), [open]);

  useEffect(() => {
    if (!state.notice) return;
    const timer = setTimeout(() => store.setState({ notice: null }), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [store, state.notice]);

  return { ...state, readCode };
}
