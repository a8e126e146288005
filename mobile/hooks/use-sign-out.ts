import { useServices } from './use-services';
import { useWrite } from './use-write';

/** Needs a connection, because only the server can end the token and retire this device's tap key. */
export function useSignOut() {
  const { api, setCredential } = useServices();
  return useWrite(() => api.logout().then(() => setCredential(null)));
}
