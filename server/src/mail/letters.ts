import {
  localDate,
  MAILED_CODE,
  type CodePurpose,
  type Company,
  type Notice,
  type Person,
} from '@tallyshift/core';

/** What a mail says, all of it plain text. */
export interface Letter {
  to: string;
  subject: string;
  paragraphs: string[];
  code?: string;
  items?: Pick<Notice, 'title' | 'text'>[];
  /** Whether it ends in a link to the app. */
  opensApp?: boolean;
  smallPrint: string;
}

const CODE_WORDS = {
  'sign-in': ['Your Tallyshift sign-in code', 'to sign in or to choose a new password'],
  confirmation: ['Confirm your e-mail for Tallyshift', 'to confirm that this address is yours'],
} as const;

export function codeLetter(to: string, purpose: CodePurpose, code: string): Letter {
  const [subject, aim] = CODE_WORDS[purpose];
  return {
    to,
    subject,
    paragraphs: [`Enter this code in the app ${aim}.`],
    code,
    smallPrint: `It works once, within ${MAILED_CODE.minutes} minutes of being asked for. Give it to nobody. If you did not ask for it, ignore this mail.`,
  };
}

interface Invitation {
  to: string;
  sender: string;
  name: string;
  company: Company;
  invite: NonNullable<Person['invite']>;
}

const LONG_DATE = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export function inviteLetter({ to, sender, name, company, invite }: Invitation): Letter {
  const lastDay = LONG_DATE.format(new Date(localDate(invite.expiresAt, company.timeZone)));
  return {
    to,
    subject: `Join ${company.name} on Tallyshift`,
    paragraphs: [
      `Hello ${name},`,
      `${company.name} keeps its hours, schedule and leave in Tallyshift. Register in the app, then enter this invite code.`,
    ],
    code: invite.code,
    opensApp: true,
    smallPrint: `The code works once and expires on ${lastDay}. ${sender} asked us to send it. If you do not know them, ignore this mail.`,
  };
}

const NOTICES_LISTED = 10;

/** `notices` are newest first. */
export function unreadLetter(
  to: string,
  companyName: string,
  notices: NonNullable<Letter['items']>,
): Letter {
  const { length } = notices;
  const news = length === 1 ? notices[0]?.title : `${length} unread notifications`;
  const rest = length > NOTICES_LISTED ? ` These are the newest ${NOTICES_LISTED}.` : '';
  return {
    to,
    subject: `${companyName}: ${news}`,
    paragraphs: [`You have not seen this in the app yet.${rest}`],
    items: notices.slice(0, NOTICES_LISTED),
    opensApp: true,
    smallPrint: 'To stop these mails, turn off “Mail unread notifications” under Account.',
  };
}

export const passwordChangedLetter = (to: string): Letter => ({
  to,
  subject: 'Your Tallyshift password was changed',
  paragraphs: ['Your account has a new password, and its other devices were signed out.'],
  smallPrint: 'If this was not you, choose “Forgot password?” on the sign-in screen now.',
});

export const addressChangedLetter = (to: string, newAddress: string): Letter => ({
  to,
  subject: 'Your Tallyshift e-mail was changed',
  paragraphs: [`Your account now signs in with ${newAddress}, and its mail goes there.`],
  smallPrint: 'If this was not you, tell whoever runs Tallyshift at your workplace now.',
});
