import type { Seconds } from '@tallyshift/core';
import type { Task } from 'graphile-worker';
import type { Db } from '../database/connect';
import { writeCodeLetter } from '../mail/codes';
import { writeInviteLetter } from '../mail/invites';
import { layOut } from '../mail/layout';
import type { Letter } from '../mail/letters';
import type { Mailer } from '../mail/mailer';
import type { MailJobs } from '../mail/queue';
import { queueUnreadCopies, writeUnreadLetter } from '../mail/unread-copies';
import { freeStrandedJobs } from './stranded';
import { sweepExpired } from './sweep';

export interface TaskNeeds {
  db: Db;
  clock: () => Seconds;
  mailer?: Mailer;
  publicUrl?: string;
}

/** Each runs once however many processes there are. A failed one waits for its next turn. */
export const CRONTAB = `
* * * * * queueUnreadCopies ?max=1
* * * * * freeStrandedJobs ?max=1
17 * * * * sweepExpired ?max=1`;

export function listTasks({ db, clock, mailer, publicUrl }: TaskNeeds) {
  const sending =
    <Job>(write: (db: Db, job: Job, now: Seconds) => Promise<Letter | undefined>): Task =>
    async (payload) => {
      const letter = await write(db, payload as Job, clock());
      // Without a mailer it is dropped, or setting one up later would bring a flood of old news.
      if (letter) await mailer?.send(layOut(letter, publicUrl));
    };
  const mailTasks: Record<keyof MailJobs, Task> = {
    sendCode: sending(writeCodeLetter),
    sendInvite: sending(writeInviteLetter),
    sendUnread: sending(writeUnreadLetter),
    sendLetter: sending(async (_, letter: Letter) => letter),
  };
  return {
    ...mailTasks,
    queueUnreadCopies: () => queueUnreadCopies(db, clock()),
    freeStrandedJobs: () => freeStrandedJobs(db),
    sweepExpired: () => sweepExpired(db, clock()),
  };
}
