import { execFileSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtpServer } from '../../../test/support/smtp';
import { smtpMailer } from './smtp-mailer';

const SELF_SIGN = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout -
  -subj /CN=tallyshift -addext subjectAltName=IP:127.0.0.1`;
const pem = execFileSync('openssl', SELF_SIGN.split(/\s+/), { encoding: 'utf8', stdio: 'pipe' });
const [key, cert] = pem.split(/(?=-----BEGIN CERTIFICATE)/);
const TRUSTING = `?tls.ca=${encodeURIComponent(cert)}`;

const KINDS = [
  { kind: 'smtps', secure: true },
  { kind: 'STARTTLS', secure: false },
];

async function smtpWith(options) {
  const smtp = await startSmtpServer(options);
  onTestFinished(smtp.stop);
  return smtp;
}

const sendBy = (url) =>
  smtpMailer(url, 'time@example.com').send({
    to: 'ana@example.com',
    subject: 'Hello',
    text: 'Hi',
    html: 'Hi',
  });

test.for(KINDS)('$kind carries the password and the mail encrypted', async ({ secure }) => {
  const smtp = await smtpWith({ tls: { key, cert, secure } });
  await sendBy(smtp.url + TRUSTING);
  expect(smtp.logins).toEqual([{ encrypted: true }]);
  expect(smtp.mailsTo('ana@example.com')).toMatchObject([{ subject: 'Hello' }]);
});

test.for(KINDS)('$kind gives no password to an unknown certificate', async ({ secure }) => {
  const smtp = await smtpWith({ tls: { key, cert, secure } });
  await expect(sendBy(smtp.url)).rejects.toThrow(/self.signed certificate/);
  expect(smtp.logins).toEqual([]);
});

// Only Linux answers on this second loopback address, which stands for another machine.
test.runIf(process.platform === 'linux')(
  'another machine without TLS gets no password',
  async () => {
    const smtp = await smtpWith({ host: '127.0.0.2' });
    await expect(sendBy(smtp.url)).rejects.toThrow(/STARTTLS/);
    expect(smtp.logins).toEqual([]);
  },
);
