import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions } from 'graphile-worker';
import type { Pool } from 'pg';
import { CRONTAB, listTasks, type TaskNeeds } from './tasks';

const RESTART_MS = 5000;

/**
 * Migrates the queue and works on it, until the function that it gives is called.
 * It keeps one of the pool's connections to hear of new jobs.
 */
export async function startWorker(pgPool: Pool, log: FastifyBaseLogger, needs: TaskNeeds) {
  const options = (): RunnerOptions => ({
    pgPool,
    concurrency: 2,
    noHandleSignals: true,
    taskList: listTasks(needs),
    crontab: CRONTAB,
    // Only batched results are stored again after a cut connection, and waited for at shutdown.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // The message alone: the details beside it hold the job's payload.
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') log.warn(message);
    }),
  });
  const closing = new AbortController();
  let runner = await run(options());

  // A runner gives up when the database has been away for minutes.
  async function keepRunning() {
    const { signal } = closing;
    while (!signal.aborted) {
      await runner.promise.catch(() => {});
      runner = await setTimeout(RESTART_MS, options(), { signal })
        .then(run)
        .catch(() => runner);
    }
  }
  const kept = keepRunning();
  // It refuses if it has stopped already.
  const stopRunner = () => runner.stop().catch(() => {});

  return async () => {
    closing.abort();
    await Promise.all([stopRunner(), kept.then(stopRunner)]);
  };
}
