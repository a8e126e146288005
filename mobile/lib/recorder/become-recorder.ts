import type { RecorderSetup } from '@/stores/recorder-store';
import { randomHex } from '../random-hex';
import type { Services } from '../services';
import { setPin } from './pin-lock';

type Order = RecorderSetup & { id?: string; pin: string };

async function trade(
  { api, recorder, setCredential, storage }: Services,
  { id, pin, name, camera, company }: Order,
  signInToken: string | undefined,
) {
  const { token } = await api.createRecorder({ body: { id, name, pin }, token: signInToken });
  await setPin(storage.secret, pin, randomHex(16));
  await recorder.setState({
    setup: {
      name,
      camera,
      company: { id: company.id, name: company.name, timeZone: company.timeZone },
    },
  });
  // Last, so that a device is never a recorder without its PIN.
  await setCredential({ kind: 'recorder', token });
}

/** Trades the sign-in on this device for a recorder's credential. */
export function becomeRecorder(services: Services, order: Order) {
  const signInToken = services.signIn.getState().credential?.token;
  // If the answer is lost, the next call finds the sign-in ended. Asking again then gets the token.
  services.ifSignedOut(() => trade(services, order, signInToken).catch(() => {}));
  return trade(services, order, signInToken);
}
