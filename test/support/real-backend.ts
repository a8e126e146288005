import { buildServer } from '@tallyshift/server';
import { settableClock, wireTo } from '../../dev/scenario';
import { createScratchDatabase } from './scratch-database';

/** The real server, in this process, on a scratch database and a clock that the test sets. */
export async function startRealBackend({ webRoot }: { webRoot?: string } = {}) {
  const database = await createScratchDatabase();
  const clock = settableClock();
  const server = await buildServer({ databaseUrl: database.url, clock: clock.now, webRoot }).catch(
    async (error) => {
      await database.drop();
      throw error;
    },
  );
  return {
    server,
    clock,
    wire: wireTo(server),
    databaseUrl: database.url,
    async stop() {
      await server.close();
      await database.drop();
    },
  };
}
