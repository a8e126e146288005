import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../../../test/support/scratch-database';
import { connect } from './connect';
import { migrate } from './migrate';

let database, db;
beforeAll(async () => {
  database = await createScratchDatabase();
  ({ db } = connect(database.url, 4));
  // As when several processes start together on an empty database.
  await Promise.all([migrate(db), migrate(db), migrate(db)]);
});
afterAll(async () => {
  await db.destroy();
  await database.drop();
});

const OUTSIDE_COMPANIES = [
  'users',
  'sign_ins',
  'rate_counters',
  'mailed_codes',
  'mail_counts',
  'companies',
  'kysely_migration',
  'kysely_migration_lock',
];

test('every key of a company’s tables leads with the company, so no link can cross companies', async () => {
  const { rows } = await sql`
    select conname as name, conrelid::regclass::text as source, confrelid::regclass::text as target, attname as first
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype in ('p', 'f') and connamespace = 'public'::regnamespace`.execute(db);
  const keys = rows.filter(
    ({ source, target }) => ![source, target].some((table) => OUTSIDE_COMPANIES.includes(table)),
  );
  expect(keys.map((key) => key.name)).toContain('time_entries_pkey');
  expect(keys.filter((key) => key.first !== 'company_id')).toEqual([]);
});
