import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import {
  checkPeriod,
  checkPeriodOf,
  dateField,
  idField,
  idParams,
  noteField,
  shown,
} from '../api/fields';
import { limitField, pageOf } from '../api/paging';
import { LIMITS } from '../limits';
import { cellsQuery } from '../schedule/cell-api';
import { yearlyDaysField } from '../schedule/type-api';

const leaveStatus = z.enum(['pending', 'approved', 'rejected', 'cancelled']);
export type LeaveStatus = z.output<typeof leaveStatus>;

const span = { from: dateField, to: dateField, staffId: idField.optional() };

export const newLeaveInput = z
  .object({ id: idField.optional(), offTypeId: idField, ...span, note: noteField.default('') })
  .superRefine(checkPeriodOf(LIMITS.leaveDays));
export type NewLeave = z.output<typeof newLeaveInput>;

export const leaveDecisionInput = z.object({
  status: leaveStatus.exclude(['pending']),
  decisionNote: noteField.nullish(),
});
export type LeaveDecision = z.output<typeof leaveDecisionInput>;

const leaveListQuery = z
  .object({ ...span, status: leaveStatus, cursor: idField })
  .partial()
  .extend({ limit: limitField })
  .superRefine(checkPeriod);
export type LeaveListQuery = z.output<typeof leaveListQuery>;

const leaveReply = z.object({
  id: shown.id,
  staffId: shown.id,
  staffName: z.string(),
  offTypeId: shown.id,
  typeName: z.string(),
  from: shown.date,
  to: shown.date,
  days: z.number(),
  dates: z.array(shown.date).describe('The days that counted when it was filed, or else approved.'),
  note: z.string(),
  status: leaveStatus,
  decidedBy: shown.id.nullable(),
  decidedByName: z.string().nullable(),
  decisionNote: z.string().nullable(),
  createdAt: shown.instant,
});
export type LeaveRequest = z.output<typeof leaveReply>;

const leavePreview = z.object({
  dates: z.array(shown.date).describe('The days that would count now.'),
  shifts: z
    .array(z.object({ date: shown.date, name: z.string() }))
    .describe('The shifts that it would replace.'),
  away: z
    .array(
      z.object({ staffId: shown.id, name: z.string(), days: z.number(), pending: z.boolean() }),
    )
    .describe(
      'Who else has or asks for leave on those days. Empty unless the caller approves leave.',
    ),
});
export type LeavePreview = z.output<typeof leavePreview>;

const dayAway = z.object({
  staffId: shown.id,
  date: shown.date,
  offTypeId: shown.id,
  requestId: shown.id.nullable().describe('Null for a day off that was set in the grid.'),
  state: z.enum(['taken', 'planned', 'pending']),
});
export type DayAway = z.output<typeof dayAway>;

const leaveBalance = z.object({
  staffId: shown.id,
  offTypeId: shown.id,
  allowance: z.number().nullable(),
  personal: z.boolean().describe('The allowance was set for this person and year.'),
  taken: z.number(),
  planned: z.number(),
  pending: z.number(),
  left: z.number().nullable().describe('The allowance less taken and planned days.'),
});
export type LeaveBalance = z.output<typeof leaveBalance>;

const BAD_YEAR = 'Choose a year from 2000 to 2100.';
const yearField = z.coerce
  .number<number | string>(BAD_YEAR)
  .int(BAD_YEAR)
  .min(2000, BAD_YEAR)
  .max(2100, BAD_YEAR);

const allowanceInput = z.object({
  staffId: idField,
  offTypeId: idField,
  year: yearField,
  days: yearlyDaysField,
});

const oneRequest = { path: '/leave-requests/:id', params: idParams, access: 'member' } as const;

export const leaveEndpoints = inModules(['leave'], {
  listLeave: {
    method: 'GET',
    path: '/leave-requests',
    summary: 'Requests that touch a period, newest first, with a count of each status',
    access: 'member',
    query: leaveListQuery,
    status: 200,
    reply: pageOf(leaveReply).extend({ counts: z.record(leaveStatus, z.number()) }),
  },
  getLeave: {
    ...oneRequest,
    method: 'GET',
    summary: 'One request',
    status: 200,
    reply: leaveReply,
  },
  previewLeave: {
    method: 'GET',
    path: '/leave-requests/preview',
    summary: 'What leave on these days would count and replace',
    access: 'member',
    query: z.object(span).superRefine(checkPeriodOf(LIMITS.leaveDays)),
    status: 200,
    reply: leavePreview,
  },
  fileLeave: {
    method: 'POST',
    path: '/leave-requests',
    summary: 'Request leave; an approver can file for anyone',
    access: 'member',
    body: newLeaveInput,
    status: 201,
    reply: leaveReply,
  },
  decideLeave: {
    ...oneRequest,
    method: 'PATCH',
    summary: 'Approve, reject, cancel or revoke',
    body: leaveDecisionInput,
    status: 200,
    reply: leaveReply,
  },
  cancelLeave: { ...oneRequest, method: 'DELETE', summary: 'Cancel or revoke', status: 204 },
  getLeaveCalendar: {
    method: 'GET',
    path: '/leave-calendar',
    summary: 'Every day off of a period, and every day asked for',
    access: 'member',
    query: cellsQuery,
    status: 200,
    reply: z.object({ items: z.array(dayAway) }),
  },
  listBalances: {
    method: 'GET',
    path: '/leave-balances',
    summary: 'A year’s days for each person and type that has days or an allowance',
    access: 'member',
    query: z.object({ year: yearField, staffId: idField.optional() }),
    status: 200,
    reply: z.object({ items: z.array(leaveBalance) }),
  },
  setAllowance: {
    method: 'PUT',
    path: '/leave-allowances',
    summary: 'Set a person’s days for a year; null goes back to the type’s',
    access: 'owner',
    body: allowanceInput,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>);
