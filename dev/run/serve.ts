import { buildServer } from '@tallyshift/server';
import { localNotifier } from '../local-notifier';
import { databaseUrl } from '../database';
import { createOutbox } from '../outbox';
import { mailPage } from '../stage/mail-page';
import { API_PORT, LOOPBACK, ORIGIN } from './ports';

const outbox = createOutbox();
const server = await buildServer({
  databaseUrl,
  notifier: localNotifier(console.log),
  mailer: outbox,
  publicUrl: ORIGIN,
  logger: true,
});
server.log.level = 'warn';
server.get('/dev/mail', { schema: { hide: true } }, (_, reply) =>
  reply.type('text/html').send(mailPage(outbox.mails)),
);
await server.listen({ host: LOOPBACK, port: API_PORT });
