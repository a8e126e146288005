import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { endpoints, LIMITS, Refusal, type Notifier } from '@tallyshift/core';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { connect } from './database/connect';
import { migrate } from './database/migrate';
import { answerError } from './http/errors';
import { readBodiesAsJson } from './http/json-bodies';
import { publishOpenApi } from './http/openapi';
import { createRateLimits } from './http/rate-limits';
import { addRoutes } from './http/routes';
import { serveWebApp } from './http/web-app';
import { openDoorbell } from './notifications/doorbell';
import { notifying } from './notifications/notifier';
import { routes } from './routes';

export interface ServerOptions {
  databaseUrl: string;
  /** Milliseconds since 1970. */
  clock?: () => number;
  /** The folder of the exported browser app. */
  webRoot?: string;
  /** The addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: boolean | string;
  logger?: boolean;
  notifier?: Notifier;
}

/** Migrates the database and gives a server that is ready to listen. */
export async function buildServer(options: ServerOptions) {
  const { databaseUrl, clock = Date.now, webRoot, trustProxy = false, logger = false } = options;
  const { db, pool } = connect(databaseUrl, 10);
  const forExports = connect(databaseUrl, 2);
  const disconnect = () => Promise.all([pool.end(), forExports.pool.end()]);
  await migrate(db).catch(async (error: unknown) => {
    await disconnect();
    throw error;
  });

  const app = Fastify({
    logger,
    trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: answerError,
  });
  app.addHook('onClose', disconnect);
  app.setErrorHandler(answerError);
  readBodiesAsJson(app);
  // Phones and recorders correct their own clocks by this.
  app.addHook(
    'onSend',
    async (_, reply) => void reply.header('Server-Time', new Date(clock()).toISOString()),
  );
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The QR decoder is WebAssembly, and upgrading requests would break plain HTTP on a LAN.
      directives: { scriptSrc: ["'self'", "'wasm-unsafe-eval'"], upgradeInsecureRequests: null },
    },
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await publishOpenApi(app);

  app.get('/health', { schema: { summary: '200 while the database answers' } }, async () => {
    await sql`select 1`.execute(db).catch(() => Promise.reject(new Refusal('unavailable')));
    return { status: 'ok' };
  });
  const doorbell = await openDoorbell(databaseUrl);
  // Before the server waits for requests in flight, so that the waiting ones answer at once.
  app.addHook('preClose', doorbell.close);
  const services = {
    db,
    exportDb: forExports.db,
    rateLimits: createRateLimits(pool),
    doorbell,
    withNotifier: notifying(options.notifier, app.log),
  };
  addRoutes(app, endpoints, routes, services, () => Math.floor(clock() / 1000));
  await serveWebApp(app, webRoot);
  return app;
}
