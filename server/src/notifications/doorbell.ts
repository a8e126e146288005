import { EventEmitter } from 'node:events';
import pg from 'pg';

export const CHANNEL = 'tallyshift_notifications';

const RECONNECT_MS = 1000;
const EVERYONE = 'everyone';

/** Wakes the requests that wait for a person's notifications. All of them share one connection. */
export async function openDoorbell(databaseUrl: string) {
  const rings = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnect: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen() {
    const own = (client = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      connectionTimeoutMillis: 10_000,
    }));
    own.on('notification', ({ payload = '' }) => rings.emit(payload));
    // Every failure ends the connection, and that is where it is mended.
    own.on('error', () => {});
    own.once('end', () => closed || (reconnect = setTimeout(listen, RECONNECT_MS)));
    try {
      await own.connect();
      await own.query(`listen ${CHANNEL}`);
      // Rows may have been stored while nobody was listening.
      rings.emit(EVERYONE);
    } catch {
      await own.end();
    }
  }
  await listen();

  return {
    /** Reads, and if that gives nothing, reads once more after a ring or when the time is up. */
    async readOrWait<Page extends { items: unknown[] }>(
      staffId: string,
      seconds: number,
      read: () => Promise<Page>,
    ) {
      let wake = () => {};
      const woken = new Promise<void>((resolve) => (wake = resolve));
      // Listening starts before the read, or a row stored between the two would ring unheard.
      rings.on(staffId, wake).on(EVERYONE, wake);
      const timer = setTimeout(wake, seconds * 1000);
      try {
        const page = await read();
        if (page.items.length > 0 || seconds === 0 || closed) return page;
        await woken;
        return await read();
      } finally {
        clearTimeout(timer);
        rings.off(staffId, wake).off(EVERYONE, wake);
      }
    },

    async close() {
      closed = true;
      clearTimeout(reconnect);
      rings.emit(EVERYONE);
      await client.end();
    },
  };
}

export type Doorbell = Awaited<ReturnType<typeof openDoorbell>>;
