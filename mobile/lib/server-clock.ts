import { keptStore } from '@/stores/kept-store';
import type { Adapters } from './adapters';

/** The device's clock, corrected by the server's. The correction outlives a restart. */
export async function openServerClock({ clock, storage }: Adapters) {
  const store = await keptStore(storage.plain, 'clock', { offset: 0 });
  return {
    /** In milliseconds. */
    now: () => clock() + store.getState().offset,

    /**
     * The server read its time between a request and the reply, which bounds the true offset. Only an
     * offset outside those bounds is moved, so a slow reply cannot spoil a good one.
     */
    startReading() {
      const sent = clock();
      return (serverTime: number) => {
        const { offset } = store.getState();
        const least = serverTime - clock();
        if (offset < least || offset > serverTime - sent) store.setState({ offset: least });
      };
    },
  };
}

export type ServerClock = Awaited<ReturnType<typeof openServerClock>>;
