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
  type ExactPay,
  type PlannedReport,
  type Report,
  type Seconds,
} from '@tallyshift/core';
import { dayNumber, type Sheet } from '../spreadsheet/sheet';
import { sharedColumns } from './columns';
import type { EntryLine, PaidDays } from './queries';
import { summarySheet } from './summary-sheet';

interface WorkbookContent {
  /** A person whose pay it leaves out gets empty Pay cells. */
  report: Report;
  planned: PlannedReport;
  /** Each person of the report in turn, with their entries by start. */
  timesheets: AsyncIterable<{ staffId: string; name: string; entries: EntryLine[] }>;
  entryCount: number;
  paidDays: PaidDays[];
  zone: string;
  now: Seconds;
}

/** By person. Their entries and then their paid days off go through it, in the order of the rows. */
type Payers = Map<string, (pay: ExactPay) => number | null>;

function noteOn(entry: EntryLine, now: Seconds): string | null {
  if (isMissingClockOut(entry, now)) return 'Missing clock-out';
  if (entry.end === null) return 'Still clocked in';
  return entry.editReason && `Edited: ${entry.editReason}`;
}

function entrySheet(
  { report, timesheets, entryCount, zone, now }: WorkbookContent,
  payers: Payers,
): Sheet {
  const { name, date, hours, overtime, pay } = sharedColumns(report.currency);
  const companyTime = (at: Seconds) => dayNumber(wallClock(at, zone));
  async function* rows() {
    for await (const person of timesheets) {
      const payOf = found(payers.get(person.staffId));
      yield person.entries.map((entry) => [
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
    }
  }
  return {
    name: 'Entries',
    columns: [
      name,
      date,
      ['Start', 'dateTime', 18],
      ['End', 'dateTime', 18],
      ['Breaks (unpaid minutes)', 'count', 24],
      hours,
      overtime,
      pay,
      ['Note', 'text', 36],
    ],
    rows: rows(),
    rowCount: entryCount,
  };
}

function paidDaySheet({ report, paidDays }: WorkbookContent, payers: Payers): Sheet {
  const { name, date, hours, pay } = sharedColumns(report.currency);
  function* rows() {
    for (const person of paidDays) {
      const payOf = found(payers.get(person.staffId));
      yield person.days.map(([day, typeName]) => {
        const terms = termsOn(person.terms, day);
        return [
          person.name,
          dayNumber(toSeconds(day)),
          typeName,
          toHours(normSeconds(terms)),
          payOf(dayOffPay(terms)),
        ];
      });
    }
  }
  return {
    name: 'Paid days off',
    columns: [name, date, ['Type', 'text', 20], hours, pay],
    rows: rows(),
    rowCount: report.totals.paidOffDays,
  };
}

export function workbookSheets(content: WorkbookContent): Sheet[] {
  const { report, planned } = content;
  const payers: Payers = new Map(
    report.people.map((person) => [
      person.staffId,
      person.pay === undefined ? () => null : rowPayer(),
    ]),
  );
  return [
    entrySheet(content, payers),
    paidDaySheet(content, payers),
    summarySheet(report, planned),
  ];
}
