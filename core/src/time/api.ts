import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import { idField, idParams, instantField, reasonField, shown } from '../api/fields';
import { pageOf, timeListQuery } from '../api/paging';
import { LIMITS } from '../limits';
import { TAP_VIAS } from './entry';
import { TOO_MANY_BREAKS } from './entry-times';

export const breaksField = z
  .array(z.object({ start: instantField, end: instantField, paid: z.boolean().default(false) }))
  .max(LIMITS.breaksPerEntry, TOO_MANY_BREAKS);

const times = { start: instantField, end: instantField.nullable(), breaks: breaksField };

const newEntryInput = z.object({
  id: idField.optional(),
  staffId: idField,
  start: times.start,
  end: times.end.default(null),
  breaks: times.breaks.default([]),
  editReason: reasonField.nullish().describe('Kept in the entry’s history.'),
});
export type NewEntry = z.output<typeof newEntryInput>;

const entryEditInput = z.object(times).partial().extend({ editReason: reasonField });
export type EntryEdit = z.output<typeof entryEditInput>;

export const timesReply = z.object({
  start: shown.instant,
  end: shown.instant.nullable(),
  breaks: z.array(z.object({ start: shown.instant, end: shown.instant, paid: z.boolean() })),
});

const via = z.enum(TAP_VIAS).nullable();

export const entryReply = z.object({
  id: shown.id,
  staffId: shown.id,
  staffName: z.string(),
  ...timesReply.shape,
  source: z.enum(['nfc', 'manual']),
  startVia: via,
  endVia: via,
  editedBy: shown.id.nullable(),
  editReason: z.string().nullable(),
  state: z.enum(['open', 'closed']),
  missingClockOut: z.boolean(),
  workDate: shown.date,
  workedSeconds: z.number(),
  overtimeSeconds: z.number(),
  unpaidBreakSeconds: z.number(),
});
export type TimeEntry = z.output<typeof entryReply>;

const plannedEntryReply = entryReply.extend({
  plannedEnd: shown.instant.optional().describe('Of the shift that an open entry is for.'),
});
export type EntryWithPlan = z.output<typeof plannedEntryReply>;

export const entryChangeReply = z.object({
  id: shown.id,
  entryId: shown.id,
  staffId: shown.id,
  staffName: z.string(),
  workDate: shown.date,
  at: shown.instant,
  action: z.enum(['created', 'edited', 'deleted']),
  cause: z.enum(['typed', 'tap', 'missed_tap']),
  byId: shown.id
    .nullable()
    .describe('Who made the change. Null for a tap, unless the person handed it in themselves.'),
  byName: z.string().nullable(),
  reason: z.string().nullable(),
  before: timesReply.nullable(),
  after: timesReply.nullable(),
});
export type EntryChange = z.output<typeof entryChangeReply>;

const clockReply = z.object({
  date: shown.date,
  workedSeconds: z.number().describe('Of the closed entries of that date.'),
  running: entryReply.nullable(),
});
export type ClockStatus = z.output<typeof clockReply>;

const oneEntry = { path: '/time-entries/:id', params: idParams } as const;

export const timeEndpoints = inModules(['time'], {
  listEntries: {
    method: 'GET',
    path: '/time-entries',
    summary: 'Entries by workday date, latest start first',
    access: 'member',
    query: timeListQuery,
    status: 200,
    reply: pageOf(entryReply),
  },
  getEntry: {
    ...oneEntry,
    method: 'GET',
    summary: 'One entry',
    access: 'member',
    status: 200,
    reply: plannedEntryReply,
  },
  createEntry: {
    method: 'POST',
    path: '/time-entries',
    summary: 'Type an entry',
    access: 'time',
    body: newEntryInput,
    status: 201,
    reply: entryReply,
  },
  editEntry: {
    ...oneEntry,
    method: 'PATCH',
    summary: 'Edit an entry, with a reason',
    access: 'time',
    body: entryEditInput,
    status: 200,
    reply: entryReply,
  },
  deleteEntry: {
    ...oneEntry,
    method: 'DELETE',
    summary: 'Delete an entry, with a reason; its history stays',
    access: 'time',
    query: z.object({ editReason: reasonField }),
    status: 204,
  },
  getEntryHistory: {
    method: 'GET',
    path: '/time-entries/:id/history',
    summary: 'Every change to an entry, deleted or not, oldest first',
    access: 'member',
    params: idParams,
    status: 200,
    reply: z.object({ items: z.array(entryChangeReply) }),
  },
  listDeletions: {
    method: 'GET',
    path: '/time-entries/deletions',
    summary: 'Deleted entries by workday date, latest deletion first',
    access: 'member',
    query: timeListQuery,
    status: 200,
    reply: pageOf(entryChangeReply),
  },
  getClock: {
    method: 'GET',
    path: '/me/clock',
    summary: 'The caller’s running entry and today’s time',
    access: 'member',
    status: 200,
    reply: clockReply,
  },
} as const satisfies Record<string, Endpoint>);
