import * as z from '@tallyshift/core/zod';
import type { Endpoint } from '../api/endpoint';
import {
  dateField,
  idField,
  idParams,
  moduleFlags,
  nameField,
  shown,
  weekdayField,
  workDaysField,
} from '../api/fields';
import { typedNumber } from '../api/typed-numbers';
import { isTimeZone } from '../calendar/zones';

const BAD_CURRENCY = 'Enter a currency’s 3 letters, such as USD.';
const BAD_ZONE = 'Choose a time zone, such as Europe/Berlin.';
const settings = {
  name: nameField,
  currency: z
    .string(BAD_CURRENCY)
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, BAD_CURRENCY),
  weekStart: weekdayField,
  workDays: workDaysField,
  modules: moduleFlags.partial(),
  weeklyOvertimeHours: typedNumber
    .refine((hours) => hours > 0 && hours <= 168, 'Enter more than 0 hours, and at most 168.')
    .nullable(),
  autoBreak: z
    .object({
      afterHours: typedNumber.refine(
        (hours) => hours > 0 && hours <= 24,
        'Enter more than 0 hours, and at most 24.',
      ),
      minutes: typedNumber.refine(
        (minutes) => Number.isInteger(minutes) && minutes >= 1 && minutes <= 480,
        'Enter whole minutes, from 1 to 480.',
      ),
    })
    .nullable(),
  lockedThrough: dateField.nullable(),
  hidePayFromDelegates: z.boolean(),
  timeZone: z.string(BAD_ZONE).trim().refine(isTimeZone, BAD_ZONE),
};

export const newCompanyInput = z.object({
  id: idField.optional(),
  name: settings.name,
  currency: settings.currency.default('USD'),
  weekStart: settings.weekStart.default(1),
  timeZone: settings.timeZone.default('UTC'),
  workDays: settings.workDays.default(null),
});
export type NewCompany = z.output<typeof newCompanyInput>;

// Strict, because a setting that was dropped in silence would leave pay other than the owner meant.
export const companyChangeInput = z.strictObject({ ...settings, termsFrom: dateField }).partial();
export type CompanyChange = z.output<typeof companyChangeInput>;

const payRulesReply = z.object({
  weekStart: z.number(),
  weeklyOvertimeHours: z.number().nullable(),
  autoBreak: z.object({ afterHours: z.number(), minutes: z.number() }).nullable(),
});

export const companyReply = z.object({
  id: shown.id,
  name: z.string(),
  ownerId: shown.id.describe('The owner’s user id.'),
  currency: z.string(),
  ...payRulesReply.shape,
  payRules: z
    .array(payRulesReply.extend({ from: shown.date }))
    .describe('Those three from each date on, oldest first. The fields above show the last.'),
  lockedThrough: shown.date.nullable(),
  hidePayFromDelegates: z.boolean(),
  timeZone: z.string(),
  workDays: z.array(z.number()).nullable().describe('The usual working weekdays. Null for all.'),
  modules: moduleFlags,
  hasRecorderPin: z.boolean(),
  createdAt: shown.instant,
});
export type Company = z.output<typeof companyReply>;

export const companyEndpoints = {
  createCompany: {
    method: 'POST',
    path: '/companies',
    summary: 'Create a company and become its owner',
    access: 'user',
    body: newCompanyInput,
    status: 201,
    reply: companyReply,
  },
  getCompany: {
    method: 'GET',
    path: '/companies/:id',
    summary: 'The caller’s company',
    access: 'member',
    params: idParams,
    status: 200,
    reply: companyReply,
  },
  changeCompany: {
    method: 'PATCH',
    path: '/companies/:id',
    summary: 'Change the company’s settings',
    access: 'owner',
    params: idParams,
    body: companyChangeInput,
    status: 200,
    reply: companyReply,
  },
} as const satisfies Record<string, Endpoint>;
