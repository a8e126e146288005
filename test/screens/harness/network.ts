import type { Transport } from '@/lib/api/transport';
import type { Wire, WireRequest } from '../../../dev/scenario';

/** The way from a device to the backend, which a test can cut or slow down. */
export function networkTo(wire: Wire, online: boolean) {
  const network = {
    online,
    /** How long each reply takes to come back. The backend has acted by then. */
    replyDelayMs: 0,
    /** Every request that reached the backend. */
    requests: [] as WireRequest[],
  };
  const transport: Transport = async ({ method, path, query, body, token, signal }) => {
    if (!network.online) throw new Error('The network is cut.');
    const request = { method, path, query, body, token };
    network.requests.push(request);
    const reply = await wire(request);
    if (signal.aborted) throw new Error('The request was given up.');
    if (network.replyDelayMs === 0) return reply;
    return new Promise((resolve, reject) => {
      setTimeout(() => resolve(reply), network.replyDelayMs);
      signal.addEventListener('abort', () => reject(new Error('The request was given up.')));
    });
  };
  return { network, transport };
}
