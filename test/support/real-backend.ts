import { buildServer, type ServerOptions } from '@tallyshift/server';
import { createOutbox } from '../../dev/outbox';
import { settableClock, wireTo } from '../../dev/scenario';
import { settleJobs } from './jobs';
import { createScratchDatabase } from './scratch-database';

/** The real server, in this process, on a scratch database and a clock that the test sets. */
export async function startRealBackend(options: Partial<ServerOptions> = {}) {
  const database = await createScratchDatabase();
  const clock = settableClock();
  const outbox = createOutbox();
  const server = await buildServer({
    databaseUrl: database.url,
    clock: clock.now,
    mailer: outbox,
    ...options,
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  return {
    server,
    clock,
    wire: wireTo(server),
    databaseUrl: database.url,
    async mailsTo(address: string) {
      await settleJobs(database.url);
      return outbox.mails.filter(({ to }) => to === address);
    },
    async stop() {
      await server.close();
      await database.drop();
    },
  };
}
