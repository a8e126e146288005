import * as z from '@tallyshift/core/zod';
import type { Endpoint } from '../api/endpoint';
import {
  dateField,
  idField,
  idParams,
  moduleFlags,
  nameField,
  shown,
  workDaysField,
} from '../api/fields';
import { idListQuery, pageOf } from '../api/paging';
import { typedNumber } from '../api/typed-numbers';
import { LIMITS } from '../limits';
import { WORKBOOK_TYPE } from '../reports/api';
import { hasFourDecimals } from '../reports/money';
import { USUAL_TERMS } from './terms';

const exactNumber = (min: number, max: number) =>
  typedNumber
    .refine(
      (value) => value >= min && value <= max,
      `Enter a number from ${min} to ${max.toLocaleString('en')}.`,
    )
    .refine(hasFourDecimals, 'Use at most 4 decimals.');

const terms = {
  hourlyRate: exactNumber(0, LIMITS.hourlyRate),
  overtimeMultiplier: exactNumber(LIMITS.overtimeMultiplier.min, LIMITS.overtimeMultiplier.max),
  dailyNormHours: typedNumber.refine(
    (hours) => hours > 0 && hours <= LIMITS.dailyNormHours,
    `Enter more than 0 hours, and at most ${LIMITS.dailyNormHours}.`,
  ),
};

const perms = moduleFlags;
export type Perms = z.output<typeof perms>;

export const newStaffInput = z.object({
  id: idField.optional(),
  name: nameField,
  hourlyRate: terms.hourlyRate,
  overtimeMultiplier: terms.overtimeMultiplier.default(USUAL_TERMS.overtimeMultiplier),
  dailyNormHours: terms.dailyNormHours.default(USUAL_TERMS.dailyNormHours),
  perms: perms.partial().optional(),
  workDays: workDaysField.optional(),
});
export type NewStaff = z.output<typeof newStaffInput>;

const staffChangeInput = z
  .object({
    name: nameField,
    ...terms,
    perms: perms.partial(),
    workDays: workDaysField,
    termsFrom: dateField,
  })
  .partial();
export type StaffChange = z.output<typeof staffChangeInput>;

const staffStatus = z.enum(['invited', 'linked', 'archived']);
export type StaffStatus = z.output<typeof staffStatus>;

const termsReply = z.object({
  hourlyRate: z.number(),
  overtimeMultiplier: z.number(),
  dailyNormHours: z.number(),
});

export const staffReply = z.object({
  id: shown.id,
  companyId: shown.id,
  userId: shown.id.nullable(),
  name: z.string(),
  perms,
  isOwner: z.boolean(),
  status: staffStatus,
  workDays: z.array(z.number()).nullable().describe('Null for the company’s.'),
  ...termsReply.partial().shape,
  terms: z
    .array(termsReply.extend({ from: shown.date }))
    .optional()
    .describe(
      'All dated terms, oldest first. Like today’s terms, only for those who may see this pay.',
    ),
  email: z.string().nullable().describe('The linked account, for the owner and the person.'),
  inviteCode: z.string().nullable().describe('For the owner, while it can be redeemed.'),
  inviteExpiresAt: shown.instant.nullable(),
});
export type Staff = z.output<typeof staffReply>;

const staffListQuery = idListQuery.extend({ status: staffStatus.optional() });
export type StaffListQuery = z.output<typeof staffListQuery>;

const importedPerson = termsReply.extend({
  name: z.string(),
  row: z.number(),
  onTeam: z.boolean().describe('The team has this name already, so the row adds nobody.'),
});
export type ImportedPerson = z.output<typeof importedPerson>;

const byOwner = { access: 'owner', params: idParams } as const;

export const teamEndpoints = {
  listStaff: {
    method: 'GET',
    path: '/staff',
    summary: 'Staff by name; archived staff only when asked for',
    access: 'member',
    query: staffListQuery,
    status: 200,
    reply: pageOf(staffReply),
  },
  getStaff: {
    method: 'GET',
    path: '/staff/:id',
    summary: 'One staff record',
    access: 'member',
    params: idParams,
    status: 200,
    reply: staffReply,
  },
  createStaff: {
    method: 'POST',
    path: '/staff',
    summary: 'Add a person',
    access: 'owner',
    body: newStaffInput,
    status: 201,
    reply: staffReply,
  },
  importStaff: {
    method: 'POST',
    path: '/staff/import',
    summary:
      'Add the people in a CSV file or workbook, all or none; errors are in `fields`, as `row.7`',
    access: 'owner',
    query: z.object({
      dryRun: z.union([z.boolean(), z.stringbool()], 'Pass true or false.').default(false),
    }),
    body: z.custom<Uint8Array>(ArrayBuffer.isView, 'Send the file as the request’s body.'),
    takesFile: ['text/csv', WORKBOOK_TYPE],
    bodyBytes: LIMITS.largeBodyBytes,
    status: 200,
    reply: z.object({ items: z.array(importedPerson) }),
  },
  changeStaff: {
    ...byOwner,
    method: 'PATCH',
    path: '/staff/:id',
    summary: 'Change a name, permissions, or terms from a date',
    body: staffChangeInput,
    status: 200,
    reply: staffReply,
  },
  archiveStaff: {
    ...byOwner,
    method: 'DELETE',
    path: '/staff/:id',
    summary: 'Archive a person and keep their history',
    status: 204,
  },
  restoreStaff: {
    ...byOwner,
    method: 'POST',
    path: '/staff/:id/restore',
    summary: 'Bring an archived person back',
    status: 200,
    reply: staffReply,
  },
  inviteStaff: {
    ...byOwner,
    method: 'POST',
    path: '/staff/:id/invite',
    summary: 'Make an invite code, in place of any earlier one',
    status: 201,
    reply: z.object({ inviteCode: z.string(), inviteExpiresAt: shown.instant }),
  },
  unlinkStaff: {
    ...byOwner,
    method: 'POST',
    path: '/staff/:id/unlink',
    summary: 'Take the account and its tap keys off a staff record',
    status: 200,
    reply: staffReply,
  },
} as const satisfies Record<string, Endpoint>;
