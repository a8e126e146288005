import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import { checkPeriodOf, dateField, idField, shown } from '../api/fields';
import { LIMITS } from '../limits';
import { periodQuery } from '../reports/api';
import { timesReply } from '../time/api';

const presence = z.object({
  staffId: shown.id,
  name: z.string(),
  status: z.enum(['in', 'late', 'absent', 'due', 'left', 'leave']),
  at: shown.instant.nullable().describe('Since when they are in, or when they left.'),
  entryId: shown.id.nullable(),
  shift: z.object({ name: z.string(), start: shown.instant, end: shown.instant }).nullable(),
  lateSeconds: z.number(),
});
export type Presence = z.output<typeof presence>;

const fillInput = z
  .object({
    staffId: idField,
    from: dateField,
    to: dateField,
    skip: z.array(dateField).max(LIMITS.fillDays).default([]),
    dryRun: z.boolean().default(false),
  })
  .superRefine(checkPeriodOf(LIMITS.fillDays));

const filledShift = timesReply.extend({
  date: shown.date,
  name: z.string(),
  problem: z.string().nullable().describe('Why it gives no entry.'),
});
export type FilledShift = z.output<typeof filledShift>;

const plannedFigures = z.object({
  plannedHours: z.number(),
  dueHours: z.number().describe('The planned hours of the shifts that are over.'),
});
export type PlannedFigures = z.output<typeof plannedFigures>;

const plannedReply = plannedFigures.extend({
  people: z.array(plannedFigures.extend({ staffId: shown.id, name: z.string() })),
});
export type PlannedReport = z.output<typeof plannedReply>;

/** Where time meets the schedule. With Schedule switched off, these know of no shifts. */
export const attendanceEndpoints = inModules(['time'], {
  getToday: {
    method: 'GET',
    path: '/attendance/today',
    summary: 'Who is in, late, absent, due, gone or on leave, by name',
    access: 'time',
    status: 200,
    reply: z.object({ date: shown.date, people: z.array(presence) }),
  },
  getPlanned: {
    method: 'GET',
    path: '/attendance/planned',
    summary: 'The planned hours of each person with a shift, to set beside a report',
    access: 'member',
    query: periodQuery,
    status: 200,
    reply: plannedReply,
  },
  fillFromSchedule: {
    method: 'POST',
    path: '/attendance/fill',
    summary: 'Type a person’s finished shifts as entries; safe to repeat',
    access: 'time',
    body: fillInput,
    status: 200,
    reply: z.object({ items: z.array(filledShift) }),
  },
} as const satisfies Record<string, Endpoint>);
