import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import {
  checkPeriodOf,
  dateField,
  idField,
  idParams,
  nameField,
  shown,
  timeField,
} from '../api/fields';
import { idListQuery, pageOf } from '../api/paging';
import { typedNumber } from '../api/typed-numbers';
import { LIMITS } from '../limits';
import { periodQuery } from '../reports/api';

const BAD_COLOUR = 'Choose a colour, written as #RRGGBB.';
const shiftFields = z.object({
  name: nameField,
  start: timeField,
  end: timeField,
  unpaidBreakMin: typedNumber.refine(
    (minutes) => Number.isInteger(minutes) && minutes >= 0,
    'Enter whole minutes.',
  ),
  colour: z.string(BAD_COLOUR).regex(/^#[0-9a-fA-F]{6}$/, BAD_COLOUR),
});

export const yearlyDaysField = typedNumber
  .refine(
    (days) => days >= 0 && days <= 366 && Number.isInteger(days * 2),
    'Enter whole or half days, from 0 to 366.',
  )
  .nullable();

const offFields = z.object({ name: nameField, paid: z.boolean(), yearlyDays: yearlyDaysField });

const restorable = { archived: z.boolean() };

export const newShiftTypeInput = shiftFields.extend({
  id: idField.optional(),
  unpaidBreakMin: shiftFields.shape.unpaidBreakMin.default(0),
});
export type NewShiftType = z.output<typeof newShiftTypeInput>;
const shiftTypeChangeInput = shiftFields.extend(restorable).partial();
export type ShiftTypeChange = z.output<typeof shiftTypeChangeInput>;

export const newOffTypeInput = offFields.extend({
  id: idField.optional(),
  yearlyDays: yearlyDaysField.default(null),
});
export type NewOffType = z.output<typeof newOffTypeInput>;
const offTypeChangeInput = offFields.extend(restorable).partial();
export type OffTypeChange = z.output<typeof offTypeChangeInput>;

const shiftTimes = z.object({ start: z.string(), end: z.string(), unpaidBreakMin: z.number() });
export type ShiftTimes = z.output<typeof shiftTimes>;

const typeReply = z.object({ id: shown.id, name: z.string(), archived: z.boolean() });

const shiftTypeReply = typeReply.extend({
  ...shiftTimes.shape,
  colour: z.string(),
  times: z
    .array(shiftTimes.extend({ from: shown.date }))
    .describe('Its times from each date on, oldest first.'),
});
export type ShiftType = z.output<typeof shiftTypeReply>;

const offTypeReply = typeReply.extend({ paid: z.boolean(), yearlyDays: z.number().nullable() });
export type OffType = z.output<typeof offTypeReply>;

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

const cellParams = z.object({
  id: z
    .string()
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

const oneShiftType = { path: '/shift-types/:id', params: idParams } as const;
const oneOffType = { path: '/off-types/:id', params: idParams } as const;
const oneCell = { path: '/schedule-cells/:id', params: cellParams } as const;

export const shiftTypeEndpoints = inModules(['schedule'], {
  listShiftTypes: {
    method: 'GET',
    path: '/shift-types',
    summary: 'Shift types, oldest first, archived ones too',
    access: 'member',
    query: idListQuery,
    status: 200,
    reply: pageOf(shiftTypeReply),
  },
  getShiftType: {
    ...oneShiftType,
    method: 'GET',
    summary: 'One shift type',
    access: 'member',
    status: 200,
    reply: shiftTypeReply,
  },
  createShiftType: {
    method: 'POST',
    path: '/shift-types',
    summary: 'Add a shift type',
    access: 'schedule',
    body: newShiftTypeInput,
    status: 201,
    reply: shiftTypeReply,
  },
  changeShiftType: {
    ...oneShiftType,
    method: 'PATCH',
    summary: 'Change a shift type; new times hold from today',
    access: 'schedule',
    body: shiftTypeChangeInput,
    status: 200,
    reply: shiftTypeReply,
  },
  deleteShiftType: {
    ...oneShiftType,
    method: 'DELETE',
    summary: 'Delete a shift type, or archive one that is in use',
    access: 'schedule',
    status: 204,
  },
} as const satisfies Record<string, Endpoint>);

export const offTypeEndpoints = inModules(['schedule', 'leave'], {
  listOffTypes: {
    method: 'GET',
    path: '/off-types',
    summary: 'Day-off types, oldest first, archived ones too',
    access: 'member',
    query: idListQuery,
    status: 200,
    reply: pageOf(offTypeReply),
  },
  getOffType: {
    ...oneOffType,
    method: 'GET',
    summary: 'One day-off type',
    access: 'member',
    status: 200,
    reply: offTypeReply,
  },
  createOffType: {
    method: 'POST',
    path: '/off-types',
    summary: 'Add a day-off type',
    access: 'planner',
    body: newOffTypeInput,
    status: 201,
    reply: offTypeReply,
  },
  changeOffType: {
    ...oneOffType,
    method: 'PATCH',
    summary: 'Change a day-off type',
    access: 'planner',
    body: offTypeChangeInput,
    status: 200,
    reply: offTypeReply,
  },
  deleteOffType: {
    ...oneOffType,
    method: 'DELETE',
    summary: 'Delete a day-off type, or archive one that is in use',
    access: 'planner',
    status: 204,
  },
} as const satisfies Record<string, Endpoint>);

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
