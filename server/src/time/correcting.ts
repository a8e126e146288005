import type { Corrector, Person } from '@tallyshift/core';
import { withCompany, type MemberCall } from '../accounts/company-work';
import type { Db } from '../database/connect';
import { lockPerson } from '../team/queries';

/** A manager's change to someone's time. It can reach any date, so it waits for the company's lock. */
export const correcting = <Result>(
  call: MemberCall,
  staffId: string,
  work: (transaction: Db, person: Person, corrector: Corrector) => Promise<Result>,
) =>
  withCompany(call, async ({ transaction, company, actor, now }) =>
    work(transaction, await lockPerson(transaction, company.id, staffId), {
      byId: actor.id,
      at: now,
    }),
  );
