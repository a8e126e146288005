import { toInstant, type Seconds } from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';

/** Removes what can never be used again. The rate counters' library sweeps its own table. */
export async function sweepExpired(db: Db, now: Seconds) {
  for (const table of ['mailed_codes', 'mail_counts'] as const)
    await db.deleteFrom(table).where('expires_at', '<=', toInstant(now)).execute();
  // A person who is being written to is left for the next sweep, so that this holds up no tap.
  await sql`
    update staff set invite_code = null, invite_expires_at = null
    where invite_code in (
      select invite_code from staff where invite_expires_at <= ${toInstant(now)} for update skip locked
    )`.execute(db);
  await sql`
    select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
    where attempts >= max_attempts and locked_at is null`.execute(db);
}
