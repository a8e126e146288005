import { act } from 'expo-router/testing-library';
import type { RadioAvailability, SendOutcome, TapRadio } from '@/lib/tap-radio';

/** A radio whose other end is the test. */
export function handRadio(availability: RadioAvailability) {
  const listeners = new Set<(token: string) => void>();
  let sending: { token: string; finish: (outcome: SendOutcome) => void } | undefined;

  function finishSending(outcome: SendOutcome) {
    sending?.finish(outcome);
    sending = undefined;
  }

  const controls = {
    availability,
    openSettings: jest.fn(),

    /** Ends the phone's waiting send, and gives the token that it offered. */
    async finishSend(outcome: SendOutcome = 'sent') {
      if (!sending) throw new Error('The phone is not sending.');
      const { token } = sending;
      await act(async () => finishSending(outcome));
      return token;
    },

    /** Holds a phone with this token to the recorder. */
    async receive(token: string) {
      if (listeners.size === 0) throw new Error('No recorder is listening.');
      await act(async () => listeners.forEach((listener) => listener(token)));
    },
  };

  const radio: TapRadio = {
    phone: {
      availability: async () => controls.availability,
      send: (token) => new Promise((finish) => (sending = { token, finish })),
      cancel: () => finishSending('cancelled'),
      openSettings: controls.openSettings,
    },
    recorder: {
      availability: async () => controls.availability,
      listen(onToken) {
        listeners.add(onToken);
        return () => listeners.delete(onToken);
      },
    },
  };
  return { radio, controls };
}
