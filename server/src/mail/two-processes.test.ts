import { afterAll, beforeAll, expect, test } from 'vitest';
import { withConnection } from '../../../dev/database';
import { clientOf, openCompany, settableClock, signUp } from '../../../dev/scenario';
import { runPeriodicJob, settleJobs } from '../../../test/support/jobs';
import { codeMailedTo, confirmAddressOf, otherThan } from '../../../test/support/mailbox';
import { createScratchDatabase } from '../../../test/support/scratch-database';
import { startServerProcess } from '../../../test/support/server-process';
import { startSmtpServer } from '../../../test/support/smtp';

let smtp, database, servers, backend;
beforeAll(async () => {
  [smtp, database] = await Promise.all([startSmtpServer(), createScratchDatabase()]);
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'time@example.com',
  };
  servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
  let turn = 0;
  backend = {
    clock: settableClock(),
    wire: (request) => servers[turn++ % 2].wire(request),
    mailsTo: (address) => settleJobs(database.url).then(() => smtp.mailsTo(address)),
  };
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await Promise.all([smtp.stop(), database.drop()]);
});

const atOnce = (length, path, body) =>
  Promise.all(Array.from({ length }, () => clientOf(backend.wire).send('POST', path, body)));

test('two processes share the limits on codes, send each once and log none', async () => {
  const { api, email } = await signUp(backend);
  const asked = await atOnce(12, '/auth/codes', { email });
  expect(asked.filter(({ status }) => status === 202)).toHaveLength(5);
  expect(asked.filter(({ headers }) => headers['retry-after'] > 0)).toHaveLength(7);
  expect(await backend.mailsTo(email)).toHaveLength(5);

  const code = await codeMailedTo(backend, email);
  await atOnce(5, '/auth/codes/redeem', { email, code: otherThan(code) });
  await expect(api.redeemSignInCode({ email, code })).rejects.toMatchObject({ status: 401 });
  for (const server of servers) {
    expect(server.log()).toContain('/auth/codes/redeem');
    expect(server.log()).not.toMatch(new RegExp(`\\b${code}\\b`));
  }
});

test('two processes mail an unread notification once', async () => {
  const { owner } = await openCompany(backend);
  await confirmAddressOf(backend, owner);
  const [{ id: offTypeId }] = (await owner.api.listOffTypes()).items;
  await owner.api.fileLeave({ offTypeId, from: '2026-03-10', to: '2026-03-10' });
  await withConnection(database.url, (client) =>
    client.query(`update notifications set sent_at = sent_at - interval '15 minutes'`),
  );
  await Promise.all([1, 2, 3, 4].map(() => runPeriodicJob(database.url, 'queueUnreadCopies')));
  expect(smtp.mailsTo(owner.email).map((mail) => mail.subject)).toEqual([
    'Confirm your e-mail for Tallyshift',
    'Bakery: Leave request from Olivia',
  ]);
});
