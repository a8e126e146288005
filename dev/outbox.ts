import type { Mail, Mailer } from '@tallyshift/server';

/** A mailer that keeps what it is given, oldest first, and delivers nothing. */
export function createOutbox(): Mailer & { mails: Mail[] } {
  const mails: Mail[] = [];
  return { mails, send: async (mail) => void mails.push(mail) };
}
