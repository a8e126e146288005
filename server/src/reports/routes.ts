import {
  buildReport,
  showReport,
  timeScope,
  WORKBOOK_TYPE,
  workbookName,
  type reportEndpoints,
} from '@tallyshift/core';
import { Download, type Routes } from '../http/routes';
import { selectFor } from '../team/select-for';
import { startExport } from './export';
import { sumByDate, sumByPerson } from './queries';

export const reportRoutes: Routes<typeof reportEndpoints> = {
  async getReport(call) {
    const { db, caller, query, now } = call;
    const selection = await selectFor(db, caller, query, timeScope);
    if (query.format === 'xlsx') {
      return new Download(workbookName(query), WORKBOOK_TYPE, await startExport(call, selection));
    }
    const sums = await sumByPerson(db, selection, now);
    return showReport(buildReport(query, caller.company.currency, sums), caller);
  },

  async getReportDays({ db, caller, query }) {
    return { items: await sumByDate(db, await selectFor(db, caller, query, timeScope)) };
  },
};
