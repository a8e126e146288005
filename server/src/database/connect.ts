import { Kysely, PostgresDialect, sql, type PostgresPoolClient, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
// Left to itself, pg reads a date in the process's zone and a count as text.
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, String);
types.setTypeParser(INT8, Number);

const PREPARED = '/* prepared */';

/** Marks a statement of fixed text that runs so often that each connection should plan it only once. */
export const prepared = <Row>(statement: RawBuilder<Row>) =>
  sql<Row>`${sql.raw(PREPARED)} ${statement}`;

const statementNames = new Map<string, string>();

function statementName(text: string) {
  if (!statementNames.has(text)) statementNames.set(text, `tallyshift_${statementNames.size}`);
  return statementNames.get(text);
}

// Kysely names no statement, and pg prepares only named ones.
const naming = (client: pg.PoolClient) =>
  ({
    query: (text: string, values: unknown[]) =>
      client.query(text.startsWith(PREPARED) ? { name: statementName(text), text } : text, values),
    release: (broken?: boolean) => client.release(broken),
  }) as unknown as PostgresPoolClient;

export function connect(databaseUrl: string, connections: number, setUp?: string) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: connections,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    // A machine that vanishes in mid-write must not keep a person locked.
    idle_in_transaction_session_timeout: 120_000,
    types,
    onConnect: setUp ? (client) => client.query(setUp) : undefined,
  });
  // A cut connection fails its query and the pool replaces it. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const dialect = new PostgresDialect({
    pool: { connect: async () => naming(await pool.connect()), end: () => pool.end() },
  });
  return { db: new Kysely<Tables>({ dialect }), pool };
}

export const isDuplicate = (error: unknown) =>
  error instanceof pg.DatabaseError && error.code === '23505';

/** Runs work again if a simultaneous request took a unique value first. The second run sees that. */
export async function retryOnDuplicate<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (isDuplicate(error)) return work();
    throw error;
  }
}

/** Runs reads that must agree with each other. */
export const inSnapshot = <Result>(db: Db, read: (snapshot: Db) => Promise<Result>) =>
  db.transaction().setIsolationLevel('repeatable read').execute(read);

/** For a list in a JSON column, which pg would send as an SQL array. */
export const asJson = <Value>(value: Value) => sql<Value>`${JSON.stringify(value)}`;
