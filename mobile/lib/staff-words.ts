import type { Staff, Terms } from '@tallyshift/core';
import { appAddress } from './addresses';
import { showHours, showMoney, showNumber } from './display';

export const MODULES = [
  { name: 'time', label: 'Time', icon: 'watch-later' },
  { name: 'schedule', label: 'Schedule', icon: 'calendar-month' },
  { name: 'leave', label: 'Leave', icon: 'beach-access' },
] as const;

export function describeRole({ isOwner, perms }: Staff) {
  if (isOwner) return 'Owner';
  const managed = MODULES.filter(({ name }) => perms[name]).map(({ label }) => label);
  return managed.length > 0 ? `Delegate: ${managed.join(', ')}` : 'Employee';
}

/** In two halves, which are easier to read out and to type. */
export const showInviteCode = (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`;

export const inviteMessage = (invite: {
  name: string;
  company: string;
  code: string;
  until: string;
}) =>
  [
    `${invite.name}, join ${invite.company} on Tallyshift.`,
    `1. Get the app: ${appAddress}`,
    '2. Register, then choose “Enter an invite code”.',
    `3. Enter ${showInviteCode(invite.code)}. It works once, until ${invite.until}.`,
  ].join('\n');

/** $18.50/h · 8 h a day · ×1.5 */
export const describeTerms = (
  { hourlyRate, dailyNormHours, overtimeMultiplier }: Terms,
  currency: string,
) =>
  `${showMoney(hourlyRate, currency)}/h · ${showHours(dailyNormHours)} a day · ×${showNumber(overtimeMultiplier)}`;
