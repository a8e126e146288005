import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished } from 'vitest';
import { signUp } from '../../../dev/scenario';
import { test } from '../../../test/production/fixtures';
import { runPeriodicJob } from '../../../test/support/jobs';
import { startSmtpServer } from '../../../test/support/smtp';
import { connect } from '../database/connect';
import { freeStrandedJobs } from './stranded';

const MAIL_FROM = 'time@example.com';
const TAKEN = `select from graphile_worker.jobs where task_identifier = 'sendCode' and locked_at is not null`;

test('a mail whose process was killed in mid-send goes out after three minutes', async ({
  database,
  start,
}) => {
  const smtp = await startSmtpServer();
  const silent = createServer().listen(0, '127.0.0.1');
  const { db } = connect(database.url, 1);
  onTestFinished(() => Promise.all([smtp.stop(), silent.close(), db.destroy()]));
  const pass = (time) =>
    database.query(
      `update graphile_worker._private_jobs set locked_at = locked_at - interval '${time}'`,
    );

  await once(silent, 'listening');
  const killed = await start({ SMTP_URL: `smtp://127.0.0.1:${silent.address().port}`, MAIL_FROM });
  const { api, email } = await signUp(killed);
  await Promise.all([once(silent, 'connection'), api.mailSignInCode({ email })]);
  await killed.stop('SIGKILL');

  await pass('2 minutes');
  await freeStrandedJobs(db);
  expect(await database.query(TAKEN)).toHaveLength(1);

  await pass('1 minute');
  await start({ SMTP_URL: smtp.url, MAIL_FROM });
  await runPeriodicJob(database.url, 'freeStrandedJobs');
  expect(smtp.mailsTo(email)).toHaveLength(1);
});
