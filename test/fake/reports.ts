import {
  buildReport,
  groupBy,
  groupByPerson,
  isMissingClockOut,
  payForDaysOff,
  showReport,
  timeScope,
  toHours,
  WORKBOOK_TYPE,
  workbookName,
  type CountedEntry,
  type reportEndpoints,
} from '@tallyshift/core';
import { FileReply, type Handlers } from './handlers';
import { byName, scoped, selector } from './lists';
import { all } from './memory';
import { cellsOf } from './schedule';

const total = (entries: CountedEntry[], field: keyof CountedEntry & `${string}Seconds`) =>
  entries.reduce((sum, entry) => sum + entry[field], 0);

export const reportHandlers: Handlers<typeof reportEndpoints> = {
  getReport({ books, caller, query, now }) {
    const entries = groupByPerson(all(books.entries).filter(selector(books, caller, query)));
    const cells = cellsOf(books, scoped(books, caller, query, timeScope));
    const paid = groupByPerson(
      cells.filter((cell) => books.types.off.get(cell.offTypeId ?? '')?.paid),
    );
    const people = all(books.people).filter(({ id }) => entries.has(id) || paid.has(id));
    const sums = people.sort(byName).map(({ id: staffId, name, terms }) => {
      const own = entries.get(staffId) ?? [];
      const paidDates = paid.get(staffId)?.map((cell) => cell.date) ?? [];
      return {
        staffId,
        name,
        workedSeconds: total(own, 'workedSeconds'),
        overtimeSeconds: total(own, 'overtimeSeconds'),
        unpaidBreakSeconds: total(own, 'unpaidBreakSeconds'),
        missingClockOuts: own.filter((entry) => isMissingClockOut(entry, now)).length,
        paidOffDays: paidDates.length,
        pay: own.reduce((sum, entry) => sum + entry.pay, payForDaysOff(paidDates, terms)),
      };
    });
    const report = showReport(buildReport(query, books.company.currency, sums), caller);
    if (query.format !== 'xlsx') return report;
    // The app passes the file on unread, so the report's JSON stands in for a workbook's bytes.
    const bytes = Uint8Array.from(Buffer.from(JSON.stringify(report)));
    return new FileReply(workbookName(query), WORKBOOK_TYPE, bytes);
  },

  getReportDays({ books, caller, query }) {
    const entries = all(books.entries).filter(selector(books, caller, query));
    entries.sort((a, b) => a.workDate.localeCompare(b.workDate));
    const items = [...groupBy(entries, (entry) => entry.workDate)].map(([date, ofDay]) => ({
      date,
      workedHours: toHours(total(ofDay, 'workedSeconds')),
      overtimeHours: toHours(total(ofDay, 'overtimeSeconds')),
    }));
    return { items };
  },
};
