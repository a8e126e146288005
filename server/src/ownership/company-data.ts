import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { inSnapshot, type Db } from '../database/connect';
import { zipOf } from '../zip';

const ROWS_PER_READ = 250;
const STALLED_AFTER_MS = 60_000;

/** A column with one of these words in its name stays out of the download, as does a binary one. */
const SECRET_COLUMN = '(^|_)(hash|token|secret|password|pin|code)($|_)';

interface CompanyTable {
  name: string;
  columns: string[];
}

/** Asks the catalogue, so that a table which a later migration adds is never forgotten. */
async function listCompanyTables(db: Db) {
  const { rows } = await sql<CompanyTable>`
    select table_name as name, json_agg(column_name order by ordinal_position)
      filter (where column_name !~ ${SECRET_COLUMN} and data_type <> 'bytea') as columns
    from information_schema.columns where table_schema = current_schema()
    group by table_name having table_name = 'companies' or bool_or(column_name = 'company_id')
    order by table_name`.execute(db);
  return rows;
}

/** A JSON array in pieces, with a row on each line. */
async function* readAsJson(snapshot: Db, companyId: string, { name, columns }: CompanyTable) {
  await sql`
    declare company_rows no scroll cursor for select row_to_json(kept)::text as json from (
      select ${sql.join(columns.map((column) => sql.id(column)))} from ${sql.id(name)}
      where ${sql.id(name === 'companies' ? 'id' : 'company_id')} = ${companyId}
    ) kept`.execute(snapshot);
  const next = sql<{ json: string }>`fetch ${sql.lit(ROWS_PER_READ)} from company_rows`;
  yield '[';
  for (let separator = '\n'; ; separator = ',\n') {
    const { rows } = await next.execute(snapshot);
    if (rows.length === 0) break;
    yield separator + rows.map((row) => row.json).join(',\n');
  }
  await sql`close company_rows`.execute(snapshot);
  yield '\n]\n';
}

async function writeZip(snapshot: Db, companyId: string, download: PassThrough) {
  await sql`set local time zone 'UTC'`.execute(snapshot);
  const zip = zipOf(
    (await listCompanyTables(snapshot)).map((table) => ({
      path: `${table.name}.json`,
      text: readAsJson(snapshot, companyId, table),
    })),
  );
  const stalled = setTimeout(() => download.destroy(), STALLED_AFTER_MS);
  zip.on('data', () => stalled.refresh());
  await pipeline(zip, download).finally(() => clearTimeout(stalled));
}

/**
 * Starts a zip of every row that a company has, all from one snapshot. It has no limit of size,
 * so it is written at the reader's pace, and a reader who stops loses it.
 */
export const startCompanyData = (db: Db, companyId: string) =>
  new Promise<PassThrough>((resolve, reject) => {
    const download = new PassThrough().on('error', reject);
    inSnapshot(db, (snapshot) => {
      resolve(download);
      return writeZip(snapshot, companyId, download);
    }).catch((error: Error) => download.destroy(error));
  });
