import * as z from '@tallyshift/core/zod';
import { emailField, newPasswordField, tokenReply } from '../accounts/api';
import type { Endpoint } from '../api/endpoint';
import { idParams } from '../api/fields';
import { MAILED_CODE } from './codes';

const BAD_CODE = `Enter the ${MAILED_CODE.digits} digits from the mail.`;
const codeField = z
  .string(BAD_CODE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${MAILED_CODE.digits}}$`), BAD_CODE);

export const addressInput = z.object({ email: emailField });

export const mailedCodeInput = z.object({ code: codeField });

export const mailEndpoints = {
  mailSignInCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Mail a sign-in code. The answer is the same for an address without an account.',
    access: 'public',
    body: addressInput,
    status: 202,
  },
  redeemSignInCode: {
    method: 'POST',
    path: '/auth/codes/redeem',
    summary: 'Sign in with a mailed code. A new password ends all other sign-ins.',
    access: 'public',
    body: addressInput.extend({ code: codeField, newPassword: newPasswordField.optional() }),
    status: 200,
    reply: tokenReply,
  },
  mailConfirmationCode: {
    method: 'POST',
    path: '/me/email/codes',
    summary: 'Mail a code that confirms the caller’s address',
    access: 'user',
    status: 202,
  },
  confirmAddress: {
    method: 'POST',
    path: '/me/email/confirm',
    summary: 'Confirm the caller’s address with that code',
    access: 'user',
    body: mailedCodeInput,
    status: 204,
  },
  mailInvite: {
    method: 'POST',
    path: '/staff/:id/invite/mail',
    summary: 'Mail a person’s open invite code. The owner’s own address must be confirmed.',
    access: 'owner',
    params: idParams,
    body: addressInput,
    status: 202,
  },
} as const satisfies Record<string, Endpoint>;
