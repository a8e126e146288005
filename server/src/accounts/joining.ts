import { randomUUID } from 'node:crypto';
import {
  checkFreeToJoin,
  FIRST_OFF_TYPES,
  linkPerson,
  newCompany,
  newOffType,
  newOwner,
  Refusal,
  showMe,
  type Endpoints,
  type Seconds,
  type UserCaller,
} from '@tallyshift/core';
import type { Db } from '../database/connect';
import type { Call } from '../http/routes';
import { saveOffType } from '../schedule/types';
import { findInvited, findLinked, lockPerson, savePerson } from '../team/queries';
import { unlink } from '../team/unlink';
import { companyRow, getCompany } from './companies';
import { lockAccount } from './users';

/** The caller as they stand once their other attempts to join a company have finished. */
async function lockJoiner(transaction: Db, caller: UserCaller): Promise<UserCaller> {
  await lockAccount(transaction, { id: caller.user.id });
  const person = await findLinked(transaction, caller.user.id);
  return {
    ...caller,
    member: person ? { person, company: await getCompany(transaction, person.companyId) } : null,
  };
}

async function leaveFormerCompany(transaction: Db, caller: UserCaller, now: Seconds) {
  checkFreeToJoin(caller);
  if (caller.member)
    await unlink(transaction, caller.member.company.id, caller.member.person.id, now);
}

export const createCompany = ({
  db,
  withNotifier,
  caller,
  body,
  now,
}: Call<Endpoints['createCompany']>) =>
  db.transaction().execute(async (transaction) => {
    const founder = await lockJoiner(transaction, caller);
    const { member, user } = founder;
    if (member?.person.isOwner && member.company.id === body.id) return member.company;
    await leaveFormerCompany(transaction, founder, now);
    const company = newCompany(body.id ?? randomUUID(), body, user.id, now);
    await transaction
      .insertInto('companies')
      .values(companyRow(company))
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    const owner = await savePerson(
      transaction,
      newOwner({ id: randomUUID(), companyId: company.id }, user),
    );
    for (const type of FIRST_OFF_TYPES)
      await saveOffType(transaction, company.id, newOffType(randomUUID(), type));
    withNotifier((notifier) => notifier.register(owner.id));
    return company;
  });

export async function redeemInvite({
  db,
  rateLimits,
  withNotifier,
  caller,
  body,
  now,
}: Call<Endpoints['redeemInvite']>) {
  checkFreeToJoin(caller);
  const holder = await rateLimits.guess('invite codes', caller.user.id, () =>
    findInvited(db, body.code),
  );
  return db.transaction().execute(async (transaction) => {
    await leaveFormerCompany(transaction, await lockJoiner(transaction, caller), now);
    const invited = holder && (await lockPerson(transaction, holder.companyId, holder.id));
    const person = linkPerson(
      invited?.invite?.code === body.code ? invited : undefined,
      caller.user,
      now,
    );
    await savePerson(transaction, person);
    withNotifier((notifier) => notifier.register(person.id));
    return showMe(
      caller.user,
      { person, company: await getCompany(transaction, person.companyId) },
      now,
    );
  });
}
