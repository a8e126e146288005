import * as z from '@tallyshift/core/zod';
import { emailField, loginInput, newPasswordField } from '../accounts/api';
import type { Endpoint } from '../api/endpoint';

/** What a grave step asks for, in case someone else is holding the phone. */
export const ownPasswordInput = loginInput.pick({ password: true });

export const passwordChangeInput = ownPasswordInput.extend({ newPassword: newPasswordField });

export const addressChangeInput = ownPasswordInput.extend({ email: emailField });

const mailCopies = z.boolean().describe('Whether notifications that stay unread are mailed.');

const ownAccountReply = z.object({
  email: z.string(),
  emailConfirmed: z.boolean(),
  mailCopies,
  serverSendsMail: z.boolean(),
  otherSignIns: z.number(),
});
export type OwnAccount = z.output<typeof ownAccountReply>;

const step = { method: 'POST', access: 'user', status: 204 } as const;

export const ownAccountEndpoints = {
  getOwnAccount: {
    method: 'GET',
    path: '/me/account',
    summary: 'The caller’s address, mail setting and number of other sign-ins',
    access: 'user',
    status: 200,
    reply: ownAccountReply,
  },
  setMailCopies: {
    ...step,
    method: 'PUT',
    path: '/me/mail-copies',
    summary: 'Turn the mail copy of unread notifications on or off',
    body: z.object({ mailCopies }),
  },
  replacePassword: {
    ...step,
    path: '/me/password',
    summary: 'Change the password, and end all other sign-ins',
    body: passwordChangeInput,
  },
  replaceAddress: {
    ...step,
    path: '/me/email',
    summary: 'Change the e-mail address. The new one starts unconfirmed.',
    body: addressChangeInput,
  },
  endOtherSignIns: {
    ...step,
    path: '/auth/logout-others',
    summary: 'End the caller’s other sign-ins, and retire their tap keys',
  },
  eraseAccount: {
    ...step,
    path: '/me/delete',
    summary: 'Delete the account. The company keeps the staff record and its history.',
    body: ownPasswordInput,
  },
} as const satisfies Record<string, Endpoint>;
