import { besidePlan, WORKBOOK_TYPE, workbookName } from '@tallyshift/core';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from './api/client';
import { handOverFile } from './device/hand-over-file';
import type { TimeSelection } from './time/period-choice';

async function readReport(api: Api, query: TimeSelection) {
  const [report, { items: days }] = await Promise.all([
    api.getReport({ query }),
    api.getReportDays({ query }),
  ]);
  return { ...report, days };
}

export const reportQuery = (api: Api, query: TimeSelection) =>
  queryOptions({ queryKey: ['report', query], queryFn: () => readReport(api, query) });

async function readReportWithPlan(api: Api, query: TimeSelection) {
  const [report, planned] = await Promise.all([readReport(api, query), api.getPlanned({ query })]);
  const { from, to, currency, days } = report;
  return { from, to, currency, days, ...besidePlan(report, planned) };
}

export type ReportWithPlan = Awaited<ReturnType<typeof readReportWithPlan>>;
export type PersonFigures = ReportWithPlan['people'][number];

export const reportWithPlanQuery = (api: Api, query: TimeSelection) =>
  queryOptions({
    queryKey: ['report-with-plan', query],
    queryFn: () => readReportWithPlan(api, query),
  });

export async function exportWorkbook(api: Api, selection: TimeSelection) {
  const bytes = await api.download('getReport', { query: { ...selection, format: 'xlsx' } });
  await handOverFile(workbookName(selection), bytes, {
    mimeType: WORKBOOK_TYPE,
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
    dialogTitle: 'Export Excel',
  });
}
