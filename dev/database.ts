import pg from 'pg';

export const databaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/tallyshift_dev';

/** The address of another database on the same server. */
export function siblingUrl(name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = encodeURIComponent(name);
  return url.href;
}

function unreachable(address: string, cause: NodeJS.ErrnoException): Error {
  const url = new URL(address);
  url.password &&= '***';
  url.search = '';
  return new Error(
    `Cannot connect to PostgreSQL at ${url.href} (${cause.message || cause.code}).\n` +
      'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/tallyshift_dev, ' +
      'with a role that may create databases.',
  );
}

export async function withConnection<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause) => Promise.reject(unreachable(url, cause)));
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Runs a statement in the server's maintenance database, where others are made and dropped. */
export const administer = (statement: string, values?: string[]) =>
  withConnection(siblingUrl('postgres'), (client) => client.query(statement, values));
