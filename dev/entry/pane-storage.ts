import type { DeviceStorage, KeyValueStorage } from '@/lib/adapters';

/** Frames of one origin share their storage, so each pane keeps to keys that start with its name. */
export function paneStorage(pane: string, { plain, secret }: DeviceStorage): DeviceStorage {
  const prefixed = (storage: KeyValueStorage): KeyValueStorage => ({
    getItem: (key) => storage.getItem(`${pane}.${key}`),
    setItem: (key, value) => storage.setItem(`${pane}.${key}`, value),
    removeItem: (key) => storage.removeItem(`${pane}.${key}`),
  });
  return { plain: prefixed(plain), secret: prefixed(secret) };
}
