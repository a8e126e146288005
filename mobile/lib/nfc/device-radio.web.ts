import type { TapRadio } from '../tap-radio';

/** A browser can neither speak ISO-DEP nor pose as a tag, so taps there go by QR code. */
export const deviceRadio: TapRadio = {
  phone: {
    availability: async () => 'missing',
    send: async () => 'failed',
    cancel() {},
  },
  recorder: {
    availability: async () => 'missing',
    listen: () => () => {},
  },
};
