import { buildServer } from '@tallyshift/server';
import pg from 'pg';
import { administer, withConnection } from '../database';
import { DEMO_DOMAIN } from '../demo/logins';
import { settableClock, wireTo, type Backend } from '../scenario';

export async function createIfMissing(databaseUrl: string) {
  const name = new pg.Client(databaseUrl).database ?? '';
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (!rowCount) await administer(`create database ${pg.escapeIdentifier(name)}`);
}

/**
 * Migrates the database and seeds it if it has no accounts. A table marks a seed under way, so that
 * one that was cut short is wiped and done again. Answers whether the demo is there.
 */
export async function seedOnce(databaseUrl: string, seed: (backend: Backend) => Promise<void>) {
  const clock = settableClock();
  const server = await buildServer({ databaseUrl, clock: clock.now });
  return withConnection(databaseUrl, async (db) => {
    const { rows } = await db.query(
      `select to_regclass('unfinished_demo') is not null as unfinished,
         exists (select from users where email like $1) as demo,
         exists (select from users where email not like $1) as others`,
      [`%@${DEMO_DOMAIN}`],
    );
    const { unfinished, demo, others } = rows[0] as Record<string, boolean>;
    if (others || (demo && !unfinished)) return Boolean(demo);

    await db.query('create table if not exists unfinished_demo (); truncate users cascade');
    await seed({ clock, wire: wireTo(server) });
    await db.query('drop table unfinished_demo');
    return true;
  }).finally(() => server.close());
}
