import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import { checkPeriod, dateField, idField, shown } from '../api/fields';
import type { Period } from '../calendar/dates';

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const workbookName = ({ from, to }: Period) => `tallyshift-${from}-to-${to}.xlsx`;

const selection = { from: dateField, to: dateField, staffId: idField.optional() };

export const periodQuery = z.object(selection).superRefine(checkPeriod);

const reportQuery = z
  .object({ ...selection, format: z.enum(['json', 'xlsx']).optional() })
  .superRefine(checkPeriod);

const figures = z.object({
  workedHours: z.number(),
  overtimeHours: z.number(),
  unpaidBreakHours: z.number(),
  paidOffDays: z.number(),
  missingClockOuts: z.number(),
  pay: z.number().optional().describe('Only for those who may see all the pay that it holds.'),
});
export type ReportFigures = z.output<typeof figures>;

const reportReply = z.object({
  from: shown.date,
  to: shown.date,
  currency: z.string(),
  people: z.array(z.object({ staffId: shown.id, name: z.string(), ...figures.shape })),
  totals: figures,
});
export type Report = z.output<typeof reportReply>;

const reportDay = z.object({
  date: shown.date,
  workedHours: z.number(),
  overtimeHours: z.number(),
});
export type ReportDay = z.output<typeof reportDay>;

export const reportEndpoints = inModules(['time'], {
  getReport: {
    method: 'GET',
    path: '/reports',
    summary: 'Hours and pay per person; with format=xlsx, the workbook',
    access: 'member',
    query: reportQuery,
    status: 200,
    reply: reportReply,
    sendsFile: WORKBOOK_TYPE,
  },
  getReportDays: {
    method: 'GET',
    path: '/reports/days',
    summary: 'Hours on each date that has an entry, oldest first',
    access: 'member',
    query: periodQuery,
    status: 200,
    reply: z.object({ items: z.array(reportDay) }),
  },
} as const satisfies Record<string, Endpoint>);
