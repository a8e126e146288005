import { sql } from 'kysely';
import type { Db } from '../database/connect';

/**
 * Frees the jobs of a process that was killed, which the queue itself does only after 4 hours.
 * A living process has given up on a silent mail server long before, and a code is still good then.
 */
export async function freeStrandedJobs(db: Db) {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
    where locked_at < now() - interval '3 minutes'`.execute(db);
}
