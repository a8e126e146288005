import {
  localDate,
  type Company,
  type IsoDate,
  type Member,
  type Notice,
  type Person,
  type Seconds,
} from '@tallyshift/core';
import type { Db } from '../database/connect';
import type { Services } from '../http/routes';
import { storeNotices } from '../notifications/queries';
import { lockCompany } from './companies';

export type MemberCall = Services & { caller: Member; now: Seconds };

export interface CompanyWork {
  transaction: Db;
  /** As it stands under the lock. */
  company: Company;
  actor: Person;
  now: Seconds;
  today: IsoDate;
  /** These are stored with the work, or not at all. */
  notify(notices: Notice[]): void;
}

/** Corrections, schedule, leave and settings go one request at a time in a company. Taps do not wait for this lock. */
export async function withCompany<Result>(
  { db, companyTurns, withNotifier, caller, now }: MemberCall,
  work: (scene: CompanyWork) => Promise<Result>,
) {
  let notices: Notice[] = [];
  const notify = (more: Notice[]) => void (notices = notices.concat(more));
  async function underLock(transaction: Db) {
    const company = await lockCompany(transaction, caller.company.id);
    const today = localDate(now, company.timeZone);
    const done = await work({ transaction, company, actor: caller.person, now, today, notify });
    await storeNotices(transaction, company.id, notices, now);
    return done;
  }
  const result = await companyTurns.acquire(caller.company.id, () =>
    db.transaction().execute(underLock),
  );
  for (const { staffId, kind, refId } of notices)
    withNotifier((notifier) => notifier.send(staffId, kind, refId));
  return result;
}
