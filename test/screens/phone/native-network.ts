import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type { Wire } from '../../../dev/scenario';

export const SERVER = 'https://time.example.com';

async function answer(wire: Wire, id: number, { method, url, headers, data, responseType }) {
  const { origin, pathname: path, searchParams } = new URL(url);
  const body = data.base64 ? Buffer.from(data.base64, 'base64') : JSON.parse(data.string ?? 'null');
  expect(origin).toBe(SERVER);
  // Android refuses a body without a type, and the server a type without a body.
  expect('content-type' in headers).toBe(body !== null);

  const reply = await wire({
    method,
    path,
    query: Object.fromEntries(searchParams),
    body: body ?? undefined,
    token: headers.authorization?.replace('Bearer ', ''),
  });
  const bytes = Buffer.from(
    ArrayBuffer.isView(reply.body) ? reply.body : (JSON.stringify(reply.body) ?? ''),
  );
  const content = bytes.toString(responseType === 'base64' ? 'base64' : 'utf8');
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, reply.status, reply.headers, url]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [id, content]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, null]);
}

let lastId = 0;

/** Puts a backend behind React Native's own XMLHttpRequest. */
export function connectTo(wire: Wire) {
  NativeModules.Networking.sendRequest.mockImplementation(
    Platform.select({
      ios(request, tellId) {
        tellId(++lastId);
        answer(wire, lastId, request).catch(console.error);
      },
      android(method, url, id, pairs, data, responseType) {
        const headers = Object.fromEntries(pairs);
        answer(wire, id, { method, url, headers, data, responseType }).catch(console.error);
      },
    }),
  );
}
