import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

interface Options {
  host?: string;
  /** It offers STARTTLS, or with `secure`, speaks TLS from the start. */
  tls?: Pick<SMTPServerOptions, 'key' | 'cert' | 'secure'>;
}

/** A real SMTP server on this machine, which asks for a password and can go down and come back. */
export async function startSmtpServer({ host = '127.0.0.1', tls }: Options = {}) {
  const mails: (Email & { recipients: string[] })[] = [];
  const logins: { encrypted: boolean }[] = [];
  let server: SMTPServer;

  async function listen(port: number) {
    server = new SMTPServer({
      ...(tls ?? { disabledCommands: ['STARTTLS'] }),
      disableReverseLookup: true,
      onAuth({ username, password }, { secure }, done) {
        logins.push({ encrypted: secure });
        done(password === 'p@ss' ? null : new Error('Wrong password.'), { user: username });
      },
      async onData(stream, { envelope }, done) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        mails.push({ ...(await PostalMime.parse(await buffer(stream))), recipients });
        done();
      },
    });
    // A client that distrusts the certificate hangs up.
    server.on('error', () => {});
    await new Promise<void>((resolve) => server.listen(port, host, resolve));
    return (server.server.address() as AddressInfo).port;
  }

  const port = await listen(0);
  return {
    url: `${tls?.secure ? 'smtps' : 'smtp'}://tallyshift:p%40ss@${host}:${port}`,
    logins,
    mails,
    mailsTo: (address: string) => mails.filter(({ recipients }) => recipients.includes(address)),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
    resume: () => listen(port),
  };
}
