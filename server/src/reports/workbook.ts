import type { Writable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  dayOffPay,
  found,
  isMissingClockOut,
  MINUTE,
  normSeconds,
  rowPayer,
  termsOn,
  toHours,
  toSeconds,
  wallClock,
  type PlannedReport,
  type Report,
  type Seconds,
} from '@tallyshift/core';
import ExcelJS from 'exceljs';
import type { EntryLine, PaidDays } from './queries';
import { addSheet, dayNumber, sharedColumns } from './sheets';
import { addSummary } from './summary-sheet';

const ROWS_PER_TURN = 80;

interface WorkbookContent {
  /** A person whose pay it leaves out gets empty Pay cells. */
  report: Report;
  planned: PlannedReport;
  /** Each person of the report in turn, with their entries by start. */
  timesheets: AsyncIterable<{ staffId: string; name: string; entries: EntryLine[] }>;
  paidDays: PaidDays[];
  zone: string;
  now: Seconds;
}

function noteOn(entry: EntryLine, now: Seconds): string | null {
  if (isMissingClockOut(entry, now)) return 'Missing clock-out';
  if (entry.end === null) return 'Still clocked in';
  return entry.editReason && `Edited: ${entry.editReason}`;
}

export async function writeWorkbook(
  stream: Writable,
  { report, planned, timesheets, paidDays, zone, now }: WorkbookContent,
) {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
    zip: { zlib: { level: 3, chunkSize: 2 ** 16 } },
  });
  workbook.creator = workbook.lastModifiedBy = 'Tallyshift';
  const { name, date, hours, overtime, pay } = sharedColumns(report.currency);
  const companyTime = (at: Seconds) => dayNumber(wallClock(at, zone));

  const entrySheet = addSheet(workbook, 'Entries', [
    name,
    date,
    ['Start', 'dateTime', 18],
    ['End', 'dateTime', 18],
    ['Breaks (unpaid minutes)', 'count', 24],
    hours,
    overtime,
    pay,
    ['Note', 'text', 36],
  ]);
  const payers = new Map(
    report.people.map((person) => [
      person.staffId,
      person.pay === undefined ? () => null : rowPayer(),
    ]),
  );
  let written = 0;
  for await (const person of timesheets) {
    const payOf = found(payers.get(person.staffId));
    for (const entry of person.entries) {
      entrySheet.addRow([
        person.name,
        dayNumber(toSeconds(entry.workDate)),
        companyTime(entry.start),
        entry.end === null ? null : companyTime(entry.end),
        Math.round((entry.unpaidBreakSeconds * 100) / MINUTE) / 100,
        toHours(entry.workedSeconds),
        toHours(entry.overtimeSeconds),
        payOf(entry.pay),
        noteOn(entry, now),
      ]);
      // Lets the zipping keep up, or the rows would pile up in memory.
      if (++written % ROWS_PER_TURN === 0) await nextTurn();
    }
  }
  entrySheet.finish();

  const daySheet = addSheet(workbook, 'Paid days off', [
    name,
    date,
    ['Type', 'text', 20],
    hours,
    pay,
  ]);
  for (const person of paidDays) {
    const payOf = found(payers.get(person.staffId));
    for (const [day, typeName] of person.days) {
      const terms = termsOn(person.terms, day);
      daySheet.addRow([
        person.name,
        dayNumber(toSeconds(day)),
        typeName,
        toHours(normSeconds(terms)),
        payOf(dayOffPay(terms)),
      ]);
    }
    await nextTurn();
  }
  daySheet.finish();

  addSummary(workbook, report, planned);
  await workbook.commit();
}
