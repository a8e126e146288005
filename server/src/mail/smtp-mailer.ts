import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

// The library would wait minutes for a silent server, and shutdown would wait with it.
const PATIENCE = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...PATIENCE });
  return {
    async send({ to, ...content }) {
      await transport.sendMail({
        ...content,
        from,
        // As plain text, an address with a comma in it would be read as two.
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
