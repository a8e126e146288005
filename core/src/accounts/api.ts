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
import { LIMITS } from '../limits';
import { staffReply } from '../team/api';
import { INVITE_CODE_LENGTH } from '../team/invite-code';

const BAD_EMAIL = 'Enter an e-mail address, such as name@example.com.';
export const emailField = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, { error: BAD_EMAIL, abort: true })
  .regex(/^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u, BAD_EMAIL);

const { min, max } = LIMITS.passwordLength;
const passwordField = z.string('Enter a password.').max(max, `Use at most ${max} characters.`);

export const newPasswordField = passwordField.min(min, `Use at least ${min} characters.`);

export const registerInput = z.object({
  email: emailField,
  password: newPasswordField,
  name: nameField.optional(),
});

export const loginInput = z.object({
  email: emailField,
  password: passwordField.min(1, 'Enter your password.'),
});

const BAD_CODE = `Enter the ${INVITE_CODE_LENGTH} letters and digits of your code.`;
export const redeemInput = z.object({
  code: z
    .string(BAD_CODE)
    .overwrite((code) => code.replace(/[\s\-‐-―]/g, '').toUpperCase())
    .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), BAD_CODE),
});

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

const userReply = z.object({ id: shown.id, email: z.string(), name: z.string().nullable() });
export type User = z.output<typeof userReply>;

const payRulesReply = z.object({
  weekStart: z.number(),
  weeklyOvertimeHours: z.number().nullable(),
  autoBreak: z.object({ afterHours: z.number(), minutes: z.number() }).nullable(),
});

const companyReply = z.object({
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

const meReply = z.object({
  user: userReply,
  company: companyReply.nullable(),
  staff: staffReply.nullable(),
});
export type Me = z.output<typeof meReply>;

export const tokenReply = z.object({ token: z.string() });

export const accountEndpoints = {
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    access: 'public',
    body: registerInput,
    status: 201,
    reply: tokenReply,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: loginInput,
    status: 200,
    reply: tokenReply,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this token, and retire the tap keys that it enrolled',
    access: 'token',
    status: 204,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The caller’s account, company and staff record',
    access: 'user',
    status: 200,
    reply: meReply,
  },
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
  redeemInvite: {
    method: 'POST',
    path: '/invites/redeem',
    summary: 'Link this account to the staff record that an invite code belongs to',
    access: 'user',
    body: redeemInput,
    status: 200,
    reply: meReply,
  },
} as const satisfies Record<string, Endpoint>;
