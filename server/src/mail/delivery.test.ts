import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { withConnection } from '../../../dev/database';
import { openCompany, signUp } from '../../../dev/scenario';
import { retryJobs, runPeriodicJob, settleJobs } from '../../../test/support/jobs';
import { codeMailedTo, confirmAddressOf } from '../../../test/support/mailbox';
import { startRealBackend } from '../../../test/support/real-backend';
import { startSmtpServer } from '../../../test/support/smtp';
import { smtpMailer } from './smtp-mailer';

const publicUrl = 'https://time.example.com';

let smtp, backend;
beforeAll(async () => {
  smtp = await startSmtpServer();
  const mailer = smtpMailer(smtp.url, 'Tallyshift <time@example.com>');
  backend = await startRealBackend({ mailer, publicUrl });
  backend.mailsTo = (address) => settleJobs(backend.databaseUrl).then(() => smtp.mailsTo(address));
});
afterAll(() => backend.stop().then(smtp.stop));

const query = async (text) =>
  (await withConnection(backend.databaseUrl, (client) => client.query(text))).rows;

async function whileSmtpIsDown(work) {
  await smtp.stop();
  await work();
  await settleJobs(backend.databaseUrl);
  await smtp.resume();
  await retryJobs(backend.databaseUrl);
}

test('a code arrives by SMTP, as text and as HTML, and signs in', async () => {
  const { api, email } = await signUp(backend);
  await api.mailSignInCode({ email });
  const code = await codeMailedTo(backend, email);
  expect(smtp.mailsTo(email)).toMatchObject([
    {
      from: { name: 'Tallyshift', address: 'time@example.com' },
      recipients: [email],
      subject: 'Your Tallyshift sign-in code',
      html: expect.stringContaining(`>${code}<`),
    },
  ]);
  expect(await api.redeemSignInCode({ email, code })).toHaveProperty('token');
});

test('SMTP down and then back gives exactly one mail, and no code waits in the database', async () => {
  const { api, email } = await signUp(backend);
  await whileSmtpIsDown(async () => {
    await api.mailSignInCode({ email });
    await settleJobs(backend.databaseUrl);
    await retryJobs(backend.databaseUrl);
    const [{ id, code_hash }] = await query(`select * from mailed_codes where email = '${email}'`);
    expect(code_hash).toMatch(/^\$argon2id\$/);
    expect(
      await query(
        'select payload, last_error from graphile_worker._private_jobs where last_error is not null',
      ),
    ).toEqual([{ payload: { id }, last_error: expect.stringContaining('ECONNREFUSED') }]);
  });
  await retryJobs(backend.databaseUrl);
  expect(smtp.mailsTo(email)).toHaveLength(1);
  await api.redeemSignInCode({ email, code: await codeMailedTo(backend, email) });
});

test('a code that expired, and an invite that was replaced, while SMTP was down are not sent', async () => {
  const { owner, add } = await openCompany(backend);
  const { email } = await signUp(backend);
  const { id } = await add('Bob');
  await confirmAddressOf(backend, owner);
  await owner.api.inviteStaff({ id });
  await whileSmtpIsDown(async () => {
    await owner.api.mailSignInCode({ email });
    await owner.api.mailInvite({ id, email });
    await owner.api.inviteStaff({ id });
    backend.clock.advance(600);
  });
  expect(smtp.mailsTo(email)).toEqual([]);
});

test.for([
  ['=1+1', '=1+1', '=1+1'],
  ['<b>x</b>', '<b>x</b>', '&lt;b&gt;x&lt;/b&gt;'],
  ['Zoë 🥐\r\nBcc: thief@example.com', 'Zoë 🥐 Bcc: thief@example.com', 'Zoë 🥐 Bcc'],
  ['=?utf-8?Q?Boss?=', '=?utf-8?Q?Boss?=', '=?utf-8?Q?Boss?='],
])('the name %j stays text', async ([name, asText, asHtml]) => {
  const { owner, add } = await openCompany(backend, { name });
  const { id } = await add(name);
  await confirmAddressOf(backend, owner);
  await owner.api.inviteStaff({ id });
  await owner.api.mailInvite({ id, email: owner.email });
  await settleJobs(backend.databaseUrl);
  const [{ id: offTypeId }] = (await owner.api.listOffTypes()).items;
  await owner.api.fileLeave({ staffId: id, offTypeId, from: '2026-03-10', to: '2026-03-10' });
  backend.clock.advance(900);
  await runPeriodicJob(backend.databaseUrl, 'queueUnreadCopies');

  const [, ...mails] = smtp.mailsTo(owner.email);
  expect(mails.map((mail) => mail.subject)).toEqual([
    `Join ${asText} on Tallyshift`,
    `${asText}: Leave request from ${asText}`,
  ]);
  for (const { recipients, text, html } of mails) {
    expect(recipients).toEqual([owner.email]);
    expect(text).toContain(asText);
    expect(html).toContain(asHtml);
    expect(html).toContain(`href="${publicUrl}"`);
    expect(html).not.toContain('<b>');
  }
});

test('an address with a comma in it does not reach another mailbox', async () => {
  const { api } = await signUp(backend, { email: 'ana,bob@example.com' });
  await api.mailConfirmationCode();
  await settleJobs(backend.databaseUrl);
  expect(smtp.mailsTo('bob@example.com')).toEqual([]);
});

test('a confirmed address hears of a changed password and a changed address', async () => {
  const account = await signUp(backend);
  const { api, email, password } = account;
  await confirmAddressOf(backend, account);
  await api.replacePassword({ password, newPassword: password });
  expect((await backend.mailsTo(email)).at(-1).subject).toBe(
    'Your Tallyshift password was changed',
  );
  await api.replaceAddress({ password, email: `new.${email}` });
  expect((await backend.mailsTo(email)).at(-1).text).toContain(`new.${email}`);
  await api.replacePassword({ password, newPassword: password });
  expect(await backend.mailsTo(`new.${email}`)).toEqual([]);
});

test('without a mailer, the calls that need mail answer 503 and the others work', async () => {
  const mailless = await startRealBackend({ mailer: undefined });
  onTestFinished(mailless.stop);
  const { api, id, email, password } = (await openCompany(mailless)).owner;
  for (const call of ['mailSignInCode', 'mailConfirmationCode', 'mailInvite'])
    await expect(api[call]({ id, email })).rejects.toMatchObject({ status: 503, code: 'no_mail' });
  await api.replaceAddress({ password, email: 'new@example.com' });
  expect(await api.getOwnAccount()).toMatchObject({
    email: 'new@example.com',
    serverSendsMail: false,
  });
});
