import { withConnection } from '../../dev/database';

const PATIENCE_MS = 30_000;

/** Waits until no job is running or due. One that failed and awaits its retry is neither. */
export const settleJobs = (databaseUrl: string) =>
  withConnection(databaseUrl, async (client) => {
    const busy = `select from graphile_worker.jobs, pg_sleep(0.005)
      where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`;
    const giveUpAt = Date.now() + PATIENCE_MS;
    while ((await client.query(busy)).rowCount)
      if (Date.now() > giveUpAt) throw new Error('No worker finished the queued jobs.');
  });

async function settleAfter(databaseUrl: string, statement: string) {
  await withConnection(databaseUrl, (client) => client.query(statement));
  await settleJobs(databaseUrl);
}

/** Gives a periodic job its turn now. */
export const runPeriodicJob = (
  databaseUrl: string,
  name: 'queueUnreadCopies' | 'freeStrandedJobs' | 'sweepExpired',
) => settleAfter(databaseUrl, `select graphile_worker.add_job('${name}')`);

/** Skips the wait of every job that has failed. */
export const retryJobs = (databaseUrl: string) =>
  settleAfter(
    databaseUrl,
    'select graphile_worker.reschedule_jobs(array_agg(id), now()) from graphile_worker.jobs',
  );
