import { Readable } from 'node:stream';
import type { MessagePort } from 'node:worker_threads';
import {
  buildReport,
  checkFitsSheets,
  showReport,
  type Member,
  type Period,
  type Seconds,
} from '@tallyshift/core';
import { readPlanned } from '../attendance/queries';
import { connect, inSnapshot, type Db } from '../database/connect';
import type { Selection } from '../database/selection';
import { xlsxOf } from '../spreadsheet/xlsx';
import { withEntries } from '../time/in-batches';
import { readEntryLines, readPaidDays, sumByPerson } from './queries';
import { workbookSheets } from './workbook';

interface ExportOrder {
  databaseUrl: string;
  viewer: Member;
  selection: Selection & Period;
  now: Seconds;
  /** Gets the file's bytes, and null at their end. Closing it stops the work. */
  port: MessagePort;
}

async function write(
  snapshot: Db,
  { viewer, selection, now, port }: ExportOrder,
  signal: AbortSignal,
) {
  const { company } = viewer;
  const people = await sumByPerson(snapshot, selection, now);
  checkFitsSheets(people);
  const timesheets = withEntries(people, (staffIds) => {
    signal.throwIfAborted();
    return readEntryLines(snapshot, selection, staffIds);
  });
  const sheets = workbookSheets({
    report: showReport(buildReport(selection, company.currency, people), viewer),
    planned: await readPlanned(snapshot, company, selection, now),
    paidDays: await readPaidDays(snapshot, selection),
    // A stream reads ahead, so the database finds the next rows while these are written.
    timesheets: Readable.from(timesheets, { highWaterMark: 4 }),
    entryCount: people.reduce((count, person) => count + person.entryCount, 0),
    zone: company.timeZone,
    now,
  });
  for await (const bytes of xlsxOf(sheets)) port.postMessage(bytes);
  port.postMessage(null);
}

/** Writes a workbook, all of it from one snapshot, on a connection of its own. */
export async function writeExport(order: ExportOrder) {
  const abandoned = new AbortController();
  order.port.once('close', () => abandoned.abort()).start();
  const { db } = connect(order.databaseUrl, 1);
  await inSnapshot(db, (snapshot) => write(snapshot, order, abandoned.signal)).finally(() =>
    db.destroy(),
  );
}
