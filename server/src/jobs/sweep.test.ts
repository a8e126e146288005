import { parseCrontab } from 'graphile-worker';
import { expect } from 'vitest';
import { withConnection } from '../../../dev/database';
import { test } from '../../../test/contract/fixtures';
import { runPeriodicJob } from '../../../test/support/jobs';
import { CRONTAB, listTasks } from './tasks';

test('the sweep removes each kind of row once it has expired, and no sooner', async ({
  backend,
  bakery,
  owner,
}) => {
  const query = (text) => withConnection(backend.databaseUrl, (client) => client.query(text));
  async function leftAfter(seconds) {
    backend.clock.advance(seconds);
    await runPeriodicJob(backend.databaseUrl, 'sweepExpired');
    const { rows } = await query(`
      select 'code' as kind from mailed_codes union select 'count' from mail_counts
      union select 'invite' from staff where invite_code is not null
      union select 'job' from graphile_worker.jobs where task_identifier = 'failing' order by 1`);
    return rows.map((row) => row.kind);
  }
  await owner.api.mailSignInCode({ email: owner.email });
  await owner.api.inviteStaff({ id: (await bakery.add('Bob')).id });
  const [job] = (
    await query(`select id from graphile_worker.add_job('failing', run_at => '2100-01-01')`)
  ).rows;

  expect(await leftAfter(599)).toEqual(['code', 'count', 'invite', 'job']);
  await query(`select graphile_worker.permanently_fail_jobs('{${job.id}}')`);
  expect(await leftAfter(1)).toEqual(['count', 'invite']);
  expect(await leftAfter(3000)).toEqual(['invite']);
  expect(await leftAfter(14 * 24 * 3600)).toEqual([]);
});

test('the timetable names the periodic jobs as the worker knows them', () => {
  const timed = parseCrontab(CRONTAB).map((item) => item.task);
  expect(timed).toEqual(Object.keys(listTasks({})).filter((name) => !name.startsWith('send')));
});
