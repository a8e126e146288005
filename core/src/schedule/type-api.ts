import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import { idField, idParams, nameField, shown, timeField } from '../api/fields';
import { idListQuery, pageOf } from '../api/paging';
import { typedNumber } from '../api/typed-numbers';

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

const oneShiftType = { path: '/shift-types/:id', params: idParams } as const;
const oneOffType = { path: '/off-types/:id', params: idParams } as const;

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
