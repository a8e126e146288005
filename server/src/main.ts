import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildServer } from './build-server';
import { smtpMailer } from './mail/smtp-mailer';
import { readSettings } from './settings';

const webRoot = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

try {
  const settings = readSettings(process.env);
  const { SMTP_URL, MAIL_FROM } = settings;
  const app = await buildServer({
    databaseUrl: settings.DATABASE_URL,
    trustProxy: settings.TRUST_PROXY,
    webRoot: existsSync(`${webRoot}/index.html`) ? webRoot : undefined,
    mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : undefined,
    publicUrl: settings.PUBLIC_URL,
    logger: true,
  });
  await app.listen({ port: settings.PORT, host: settings.HOST });
  // A signal to the whole process group comes twice, since npm passes its own on.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void app.close());
} catch (error) {
  console.error(
    `Tallyshift could not start.\n${error instanceof AggregateError ? error.errors.join('\n') : error}`,
  );
  process.exit(1);
}
