import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '@/lib/adapters';

/** A store that is kept on the device. It resolves once what was kept has been read back. */
export async function keptStore<State>(storage: KeyValueStorage, name: string, initial: State) {
  const store = createStore<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
