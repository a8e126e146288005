import { PassThrough } from 'node:stream';
import {
  buildReport,
  LIMITS,
  Refusal,
  showReport,
  type CountedEntry,
  type Member,
  type Period,
  type Seconds,
} from '@tallyshift/core';
import { sql } from 'kysely';
import { readPlanned } from '../attendance/queries';
import { inSnapshot, type Db } from '../database/connect';
import type { Selection } from '../database/selection';
import { readEntry } from '../time/entry-rows';
import { selectEntries } from '../time/queries';
import { readPaidDays, sumByPerson, type CountedSums } from './queries';
import { writeWorkbook } from './workbook';

const ROWS_PER_READ = 500;

function* inBatches(people: CountedSums[]) {
  let batch: CountedSums[] = [];
  let rows = 0;
  for (const person of people) {
    batch.push(person);
    rows += person.entryCount;
    if (rows < ROWS_PER_READ) continue;
    yield batch;
    batch = [];
    rows = 0;
  }
  yield batch;
}

async function* readTimesheets(
  db: Db,
  selection: Selection,
  people: CountedSums[],
  isWanted: () => boolean,
) {
  for (const batch of inBatches(people)) {
    if (!isWanted()) throw new Error('The download was abandoned.');
    const timesheets = new Map(
      batch.map(({ staffId, name }) => [staffId, { staffId, name, entries: [] as CountedEntry[] }]),
    );
    const rows = await selectEntries(db, selection)
      .where(sql<boolean>`e.staff_id = any(${[...timesheets.keys()]})`)
      .orderBy('e.starts_at')
      .execute();
    for (const row of rows) timesheets.get(row.staff_id)?.entries.push(readEntry(row));
    yield* timesheets.values();
  }
}

/**
 * Starts a workbook, all of it from one snapshot. Resolves once nothing can refuse it any more.
 * Writing does not wait for the reader, so a slow one holds the zipped bytes and no connection.
 */
export function startExport(db: Db, viewer: Member, selection: Selection & Period, now: Seconds) {
  const { company } = viewer;
  return new Promise<PassThrough>((resolve, reject) => {
    const stream = new PassThrough().on('error', reject);
    const write = async (snapshot: Db) => {
      const people = await sumByPerson(snapshot, selection, now);
      const rowsOf = (sheet: 'entryCount' | 'paidOffDays') =>
        people.reduce((rows, person) => rows + person[sheet], 0);
      if (Math.max(rowsOf('entryCount'), rowsOf('paidOffDays')) > LIMITS.exportRows)
        throw new Refusal('export_too_large');
      resolve(stream);
      const zipped = new PassThrough()
        .on('data', (chunk) => stream.destroyed || stream.write(chunk))
        .on('end', () => stream.end());
      await writeWorkbook(zipped, {
        report: showReport(buildReport(selection, company.currency, people), viewer),
        planned: await readPlanned(snapshot, company, selection),
        timesheets: readTimesheets(snapshot, selection, people, () => !stream.destroyed),
        paidDays: await readPaidDays(snapshot, selection),
        zone: company.timeZone,
        now,
      });
    };
    inSnapshot(db, write).catch((error: Error) => stream.destroy(error));
  });
}
