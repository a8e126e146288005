import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import type { Mailer } from './mailer';

// The library would wait minutes for a silent server, and shutdown would wait with it.
const PATIENCE = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/** The library would send the password in the clear to a server that offers no STARTTLS. */
function needsTls(url: string) {
  const { password, hostname } = new URL(url);
  return password !== '' && !THIS_MACHINE.includes(hostname);
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, requireTLS: needsTls(url), ...PATIENCE });
  return {
    async send({ to, subject, ...content }) {
      await transport.sendMail({
        ...content,
        from,
        // Left as it is, a name that looks like an encoded word would be decoded by the reader.
        subject: subject.includes('=?') ? encodeWord(subject, 'B', 52) : subject,
        // As plain text, an address with a comma in it would be read as two.
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
