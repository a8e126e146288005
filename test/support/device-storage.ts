import type { KeyValueStorage } from '../../mobile/lib/adapters';

type Items = [key: string, value: string][];

export function storageInMemory(initial: Items = []): KeyValueStorage {
  const items = new Map(initial);
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** A device's secret storage: empty, or as the app leaves it after this user's sign-in. */
export function secretsOf(user?: { token: string }): Items {
  if (!user) return [];
  const credential = { kind: 'user', token: user.token };
  return [['sign-in', JSON.stringify({ state: { credential }, version: 0 })]];
}
