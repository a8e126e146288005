import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './connect';
import { accountsTeamTime } from './migrations/001-accounts-team-time';
import { scheduleLeave } from './migrations/002-schedule-leave';
import { payRulesLockCorrections } from './migrations/003-pay-rules-lock-corrections';
import { mailOwnAccount } from './migrations/004-mail-own-account';
import { notificationParts } from './migrations/005-notification-parts';
import { tradedSignIns } from './migrations/006-traded-sign-ins';
import { personRevisions } from './migrations/007-person-revisions';

const script = (text: string): Migration => ({
  up: async (db) => void (await sql.raw(text).execute(db)),
});

/** A released migration never changes. They run in the order of their names. */
const migrations = {
  '001-accounts-team-time': script(accountsTeamTime),
  '002-schedule-leave': script(scheduleLeave),
  '003-pay-rules-lock-corrections': script(payRulesLockCorrections),
  '004-mail-own-account': script(mailOwnAccount),
  '005-notification-parts': script(notificationParts),
  '006-traded-sign-ins': script(tradedSignIns),
  '007-person-revisions': script(personRevisions),
};

/** Runs under a database lock, so that processes may start together. */
export async function migrate(db: Db) {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
