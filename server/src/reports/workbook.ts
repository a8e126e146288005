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
  type CountedEntry,
  type Report,
  type ReportFigures,
  type Seconds,
} from '@tallyshift/core';
import ExcelJS from 'exceljs';
import type { PaidDays } from './queries';
import { addSheet, dayNumber, type Column } from './sheets';

const ROWS_PER_TURN = 25;

interface WorkbookContent {
  report: Report;
  /** Each person of the report in turn, with their entries by start. */
  timesheets: AsyncIterable<{ staffId: string; name: string; entries: CountedEntry[] }>;
  paidDays: PaidDays[];
  zone: string;
  now: Seconds;
}

function noteOn(entry: CountedEntry, now: Seconds): string | null {
  if (isMissingClockOut(entry, now)) return 'Missing clock-out';
  if (entry.end === null) return 'Still clocked in';
  return entry.editReason && `Edited: ${entry.editReason}`;
}

export async function writeWorkbook(
  stream: Writable,
  { report, timesheets, paidDays, zone, now }: WorkbookContent,
) {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  workbook.creator = workbook.lastModifiedBy = 'Tallyshift';
  const name: Column = ['Name', 'text', 28];
  const date: Column = ['Date', 'date', 12];
  const hours: Column = ['Hours', 'amount', 11];
  const overtime: Column = ['Overtime', 'amount', 11];
  const pay: Column = [`Pay (${report.currency})`, 'amount', 18];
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
  const payers = new Map(report.people.map(({ staffId }) => [staffId, rowPayer()]));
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
      // Lets taps and other requests through.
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

  const summary = addSheet(workbook, 'Summary', [
    name,
    hours,
    overtime,
    pay,
    ['Unpaid breaks (h)', 'amount', 18],
    ['Paid days off', 'count', 14],
    ['Missing clock-outs', 'count', 19],
  ]);
  const cellsOf = (figures: ReportFigures) => [
    figures.workedHours,
    figures.overtimeHours,
    figures.pay,
    figures.unpaidBreakHours,
    figures.paidOffDays,
    figures.missingClockOuts,
  ];
  for (const person of report.people) summary.addRow([person.name, ...cellsOf(person)]);
  summary.addTotal(['Total', ...cellsOf(report.totals)]);
  summary.finish();
  await workbook.commit();
}
