import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import { checkPeriodOf, dateField, idField, shown } from '../api/fields';
import { LIMITS } from '../limits';
import { periodQuery } from '../reports/api';

const cellKind = z.enum(['shift', 'off']);

const cellChange = z
  .object({
    staffId: idField,
    date: dateField,
    kind: cellKind.nullish(),
    typeId: idField.nullable(),
    previousTypeId: idField.nullable().optional(),
  })
  .refine((cell) => cell.typeId === null || cell.kind, {
    path: ['kind'],
    error: 'Say whether this is a shift or a day off.',
  });
export type CellChange = z.output<typeof cellChange>;

const scheduleSaveInput = z.object({
  cells: z
    .array(cellChange)
    .max(LIMITS.cellsPerSave, `One save can hold at most ${LIMITS.cellsPerSave} cells.`),
});

const cellReply = z.object({
  id: z.string(),
  staffId: shown.id,
  date: shown.date,
  kind: cellKind,
  typeId: shown.id,
  leaveRequestId: shown.id.nullable().describe('The approved leave that wrote it.'),
  updatedAt: shown.instant,
  updatedBy: shown.id,
});
export type ScheduleCell = z.output<typeof cellReply>;

const cellGroup = cellReply
  .pick({ staffId: true, typeId: true, leaveRequestId: true })
  .extend({ dates: z.array(shown.date) });
export type CellGroup = z.output<typeof cellGroup>;

const cellParams = z.object({
  id: z
    .string()
    .regex(/^.{36}_/, 'A cell’s id is a staff id, an underscore and a date.')
    .transform((id) => ({ staffId: id.slice(0, 36), date: id.slice(37) }))
    .pipe(z.object({ staffId: idField, date: dateField })),
});

export const cellsQuery = z
  .object({ from: dateField, to: dateField, staffId: idField.optional() })
  .superRefine(checkPeriodOf(LIMITS.cellDays));

const personSummary = z.object({
  staffId: shown.id,
  name: z.string(),
  counts: z.record(z.string(), z.number()).describe('Days by type id.'),
  plannedHours: z.number(),
  overtimeHours: z.number(),
  pay: z.number().optional().describe('Only for those who may see this pay.'),
});
export type PersonSummary = z.output<typeof personSummary>;

const oneCell = { path: '/schedule-cells/:id', params: cellParams } as const;

export const cellEndpoints = inModules(['schedule'], {
  listCells: {
    method: 'GET',
    path: '/schedule-cells',
    summary: 'Every cell of a period',
    access: 'member',
    query: cellsQuery,
    status: 200,
    reply: z.object({ items: z.array(cellReply) }),
  },
  listCellGroups: {
    method: 'GET',
    path: '/schedule-cells/groups',
    summary: 'The cells of a period in short: the dates of each person, type and leave request',
    access: 'member',
    query: cellsQuery,
    status: 200,
    reply: z.object({ items: z.array(cellGroup) }),
  },
  getCell: {
    ...oneCell,
    method: 'GET',
    summary: 'One cell',
    access: 'member',
    status: 200,
    reply: cellReply,
  },
  saveCells: {
    method: 'PUT',
    path: '/schedule-cells',
    summary: 'Save cells, all or nothing, and notify each person once',
    access: 'schedule',
    body: scheduleSaveInput,
    bodyBytes: LIMITS.largeBodyBytes,
    status: 200,
    reply: z.object({ changed: z.number(), notified: z.number() }),
  },
  clearCell: {
    ...oneCell,
    method: 'DELETE',
    summary: 'A save that clears one cell',
    access: 'schedule',
    status: 204,
  },
  listUnseen: {
    method: 'GET',
    path: '/schedule-cells/unseen',
    summary: 'Who has not yet seen their latest change',
    access: 'schedule',
    status: 200,
    reply: z.object({ staffIds: z.array(shown.id) }),
  },
  getScheduleSummary: {
    method: 'GET',
    path: '/schedule-summary',
    summary: 'Counts, hours and estimated pay of each person with a cell, by name',
    access: 'member',
    query: periodQuery,
    status: 200,
    reply: z.object({ people: z.array(personSummary) }),
  },
} as const satisfies Record<string, Endpoint>);
