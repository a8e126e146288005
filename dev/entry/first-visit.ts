import type { Adapters } from '@/lib/adapters';
import { randomHex } from '@/lib/random-hex';
import { setPin } from '@/lib/recorder/pin-lock';
import { openServices } from '@/lib/services';
import { loginOf, RECORDER_PIN as pin } from '../demo/logins';
import { PANES, type PaneName } from '../stage/panes';

const VISITED = 'visited';

/** Signs a pane in to the demo bakery, once. After that it is a device like any other. */
export async function signInOnFirstVisit(pane: PaneName, adapters: Adapters) {
  const { plain, secret } = adapters.storage;
  if (await plain.getItem(VISITED)) return;

  const { api, recorder, setCredential } = await openServices(adapters);
  const user = await api.login({ body: loginOf(PANES[pane].user) });
  if (pane === 'recorder') {
    const name = 'Shop door';
    const { token } = await api.createRecorder({ token: user.token, body: { name, pin } });
    const { company } = await api.getRoster({ token });
    await setPin(secret, pin, randomHex(16));
    await recorder.setState({ setup: { name, camera: false, company } });
    await setCredential({ kind: 'recorder', token });
  } else {
    await setCredential({ kind: 'user', token: user.token });
  }
  await plain.setItem(VISITED, 'yes');
}
