import type { RecorderSetup } from '@/stores/recorder-store';
import { randomHex } from '../random-hex';
import type { Services } from '../services';
import { setPin } from './pin-lock';

/** Trades the sign-in on this device for a recorder's credential. */
export async function becomeRecorder(
  { api, recorder, setCredential, storage }: Services,
  { id, pin, name, camera, company }: RecorderSetup & { id?: string; pin: string },
) {
  const { token } = await api.createRecorder({ body: { id, name, pin } });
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
