import { buildServer } from '@tallyshift/server';
import { localNotifier } from '../local-notifier';
import { databaseUrl } from '../database';
import { API_PORT, LOOPBACK } from './ports';

const server = await buildServer({
  databaseUrl,
  notifier: localNotifier(console.log),
  logger: true,
});
server.log.level = 'warn';
await server.listen({ host: LOOPBACK, port: API_PORT });
