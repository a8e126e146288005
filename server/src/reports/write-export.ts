import { Readable, Writable } from 'node:stream';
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
import { withEntries } from '../time/in-batches';
import { readEntryLines, readPaidDays, sumByPerson } from './queries';
import { writeWorkbook } from './workbook';

interface ExportOrder {
  databaseUrl: string;
  viewer: Member;
  selection: Selection & Period;
  now: Seconds;
  /** Gets the file's bytes, and null at their end. Closing it stops the work. */
  port: MessagePort;
}

async function write(snapshot: Db, { viewer, selection, now }: ExportOrder, file: Writable) {
  const { company } = viewer;
  const people = await sumByPerson(snapshot, selection, now);
  checkFitsSheets(people);
  const timesheets = withEntries(people, (staffIds) => {
    if (file.destroyed) throw new Error('The download was abandoned.');
    return readEntryLines(snapshot, selection, staffIds);
  });
  await writeWorkbook(file, {
    report: showReport(buildReport(selection, company.currency, people), viewer),
    planned: await readPlanned(snapshot, company, selection),
    paidDays: await readPaidDays(snapshot, selection),
    // A stream reads ahead, so the database finds the next rows while these are written.
    timesheets: Readable.from(timesheets, { highWaterMark: 4 }),
    zone: company.timeZone,
    now,
  });
}

/** Writes a workbook, all of it from one snapshot, on a connection of its own. */
export async function writeExport(order: ExportOrder) {
  const { port } = order;
  const file = new Writable({
    write(bytes, _, done) {
      port.postMessage(bytes);
      done();
    },
  });
  port.once('close', () => file.destroy()).start();
  const { db } = connect(order.databaseUrl, 1);
  await inSnapshot(db, (snapshot) => write(snapshot, order, file)).finally(() => db.destroy());
  port.postMessage(null);
}
