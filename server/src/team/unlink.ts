import { unlinkPerson, type Seconds } from '@tallyshift/core';
import type { Db } from '../database/connect';
import { retireKeys } from '../taps/keys';
import { lockPerson, savePerson } from './queries';

export async function unlink(transaction: Db, companyId: string, staffId: string, now: Seconds) {
  const person = unlinkPerson(await lockPerson(transaction, companyId, staffId));
  await retireKeys(transaction, { company_id: companyId, staff_id: staffId }, now);
  return savePerson(transaction, person);
}
