import {
  checkQuota,
  codeExpiry,
  codeQuota,
  codeRefusal,
  drawMailedCode,
  found,
  inviteQuotas,
  inviteToMail,
  MAILED_CODE,
  type CodePurpose,
  type mailEndpoints,
  type MailQuota,
  type Seconds,
} from '@tallyshift/core';
import { randomInt } from 'node:crypto';
import { signIn } from './accounts';
import type { Handlers } from './handlers';
import type { Memory } from './memory';
import { accountOf, storePassword } from './own-account';

function spendQuotas({ mailCounts }: Memory, quotas: MailQuota[], now: Seconds) {
  for (const quota of quotas) checkQuota(quota, mailCounts.get(quota.key) ?? [], now);
  for (const { key, window } of quotas)
    mailCounts.set(key, [...(mailCounts.get(key) ?? []), now + window]);
}

function mailCode(memory: Memory, email: string, purpose: CodePurpose, now: Seconds) {
  spendQuotas(memory, [codeQuota(email)], now);
  const account = memory.accounts.get(email);
  if (!account) return;
  const code = drawMailedCode(randomInt);
  account.codes.push({ code, purpose, tries: 0, expiresAt: codeExpiry(now) });
  memory.mails.push({ to: email, text: code });
}

function spendCode(
  memory: Memory,
  email: string,
  purpose: CodePurpose,
  code: string,
  now: Seconds,
) {
  const account = memory.accounts.get(email);
  const live = (account?.codes ?? []).filter(
    (each) => each.purpose === purpose && now < each.expiresAt && each.tries < MAILED_CODE.tries,
  );
  for (const each of live) each.tries += 1;
  if (!account || !live.some((each) => each.code === code)) throw codeRefusal(purpose);
  account.codes = account.codes.filter((each) => each.purpose !== purpose);
  account.emailConfirmed = true;
  return account.user;
}

export const mailHandlers: Handlers<typeof mailEndpoints> = {
  mailSignInCode: ({ memory, body, now }) => mailCode(memory, body.email, 'sign-in', now),

  redeemSignInCode({ memory, body, now }) {
    const user = spendCode(memory, body.email, 'sign-in', body.code, now);
    if (body.newPassword) storePassword(memory, { user }, body.newPassword, now);
    return signIn(memory, user);
  },

  mailConfirmationCode: ({ memory, caller, now }) =>
    mailCode(memory, caller.user.email, 'confirmation', now),

  confirmAddress: ({ memory, caller, body, now }) =>
    spendCode(memory, caller.user.email, 'confirmation', body.code, now),

  mailInvite({ memory, books, caller, params, body, now }) {
    const person = found(books.people.get(params.id));
    const { code } = inviteToMail(person, accountOf(memory, caller), now);
    spendQuotas(memory, inviteQuotas(caller.user.id, body.email), now);
    memory.mails.push({ to: body.email, text: code });
  },
};
