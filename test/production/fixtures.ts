import { test as base, expect } from 'vitest';
import { withConnection } from '../../dev/database';
import { settableClock } from '../../dev/scenario';
import { createScratchDatabase } from '../support/scratch-database';
import { startServerProcess } from '../support/server-process';

/** A database for each test, and real server processes on it, which run on the system's clock. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's needs from this pattern
  database: async ({}, provide) => {
    const { url, drop } = await createScratchDatabase();
    const query = async (statement) =>
      (await withConnection(url, (client) => client.query(statement))).rows;
    await provide({ url, query });
    await drop();
  },
  start: async ({ database }, provide) => {
    const started = [];
    await provide(async (settings = {}) => {
      const server = await startServerProcess({ DATABASE_URL: database.url, ...settings });
      started.push(server);
      return { ...server, clock: settableClock(new Date().toISOString()) };
    });
    await Promise.all(started.map((server) => server.stop('SIGKILL')));
  },
});

export const SERVERS_CONNECTIONS = `pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;

export const eventually = (read) => expect.poll(read, { timeout: 30_000 });

/** Does the work while a table is locked. `blocked` resolves once a request is waiting for it. */
export const whileLocked = (database, table, work) =>
  withConnection(database.url, async (client) => {
    await client.query(`begin; lock ${table}`);
    return work(() =>
      eventually(() =>
        database.query(`select from ${SERVERS_CONNECTIONS} and wait_event_type = 'Lock'`),
      ).not.toEqual([]),
    );
  });
