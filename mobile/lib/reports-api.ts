import { WORKBOOK_TYPE, workbookName } from '@tallyshift/core';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from './api/client';
import { handOverFile } from './device/hand-over-file';
import type { TimeSelection } from './time/period-choice';

export const reportQuery = (api: Api, query: TimeSelection) =>
  queryOptions({
    queryKey: ['report', query],
    async queryFn() {
      const [report, { items: days }] = await Promise.all([
        api.getReport({ query }),
        api.getReportDays({ query }),
      ]);
      return { ...report, days };
    },
  });

export async function exportWorkbook(api: Api, selection: TimeSelection) {
  const bytes = await api.download('getReport', { query: { ...selection, format: 'xlsx' } });
  await handOverFile(workbookName(selection), bytes, {
    mimeType: WORKBOOK_TYPE,
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
    dialogTitle: 'Export Excel',
  });
}
