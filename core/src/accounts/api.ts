import * as z from '@tallyshift/core/zod';
import type { Endpoint } from '../api/endpoint';
import { nameField, shown } from '../api/fields';
import { LIMITS } from '../limits';
import { staffReply } from '../team/api';
import { INVITE_CODE_LENGTH } from '../team/invite-code';
import { companyReply } from './company-api';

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

const userReply = z.object({ id: shown.id, email: z.string(), name: z.string().nullable() });
export type User = z.output<typeof userReply>;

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
