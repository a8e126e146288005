import type { Adapters } from '@/lib/adapters';
import { becomeRecorder } from '@/lib/recorder/become-recorder';
import { openServices } from '@/lib/services';
import { loginOf, RECORDER_PIN as pin } from '../demo/logins';
import { PANES, type PaneName } from '../stage/panes';

const VISITED = 'visited';

/** Signs a pane in to the demo bakery, once. After that it is a device like any other. */
export async function signInOnFirstVisit(pane: PaneName, adapters: Adapters) {
  const { plain } = adapters.storage;
  if (await plain.getItem(VISITED)) return;

  const services = await openServices(adapters);
  const { api, setCredential } = services;
  await setCredential({ kind: 'user', ...(await api.login({ body: loginOf(PANES[pane].user) })) });
  if (pane === 'recorder') {
    const { company } = await api.getRoster();
    await becomeRecorder(services, { name: 'Shop door', pin, camera: false, company });
  }
  await plain.setItem(VISITED, 'yes');
}
