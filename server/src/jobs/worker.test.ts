import { expect, onTestFinished, test, vi } from 'vitest';
import { withConnection } from '../../../dev/database';
import { signUp } from '../../../dev/scenario';
import { settleJobs } from '../../../test/support/jobs';
import { startRealBackend } from '../../../test/support/real-backend';

/** A server whose worker is in the middle of sending a mail, until `accept` is called. */
async function midSend() {
  let accept;
  const send = vi.fn(() => new Promise((resolve) => (accept = resolve)));
  const backend = await startRealBackend({ mailer: { send } });
  onTestFinished(backend.stop);
  const { api, email } = await signUp(backend);
  await api.mailSignInCode({ email });
  await vi.waitUntil(() => accept, { timeout: 30_000 });
  const query = (text) => withConnection(backend.databaseUrl, (client) => client.query(text));
  return { backend, send, accept, query };
}

const MAIL_JOBS = `select from graphile_worker.jobs where task_identifier = 'sendCode'`;

test('a mail that is being sent while the database connections are cut is not sent again', async () => {
  const { backend, send, accept, query } = await midSend();
  await query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  accept();
  await settleJobs(backend.databaseUrl);
  expect((await query(MAIL_JOBS)).rowCount).toBe(0);
  expect(send).toHaveBeenCalledOnce();
});

test('shutdown waits for a mail that is being sent, and records it', async () => {
  const { backend, accept, query } = await midSend();
  const closed = backend.server.close();
  expect((await query(MAIL_JOBS)).rowCount).toBe(1);
  accept();
  await closed;
  expect((await query(MAIL_JOBS)).rowCount).toBe(0);
});
