import {
  found,
  inviteQuotas,
  inviteToMail,
  openInvite,
  type Endpoints,
  type Seconds,
} from '@tallyshift/core';
import { getCompany } from '../accounts/companies';
import type { Db } from '../database/connect';
import type { Call } from '../http/routes';
import { readOwnAccount } from '../own-account/queries';
import { findInCompany, findInvited } from '../team/queries';
import { inviteLetter } from './letters';
import { checkSendsMail, queueMail, spendQuota, type MailJobs } from './queue';

export async function mailInvite(call: Call<Endpoints['mailInvite']>) {
  const { db, caller, params, body, now } = call;
  const person = found(await findInCompany(db, caller.company.id, params.id));
  checkSendsMail(call);
  const { code } = inviteToMail(person, await readOwnAccount(db, caller), now);
  await db.transaction().execute(async (transaction) => {
    for (const quota of inviteQuotas(caller.user.id, body.email))
      await spendQuota(transaction, quota, now);
    const job = { to: body.email, sender: caller.user.email, inviteCode: code };
    await queueMail(transaction, 'sendInvite', job);
  });
}

/** Gives nothing if the code was used or replaced while the mail waited. */
export async function writeInviteLetter(db: Db, job: MailJobs['sendInvite'], now: Seconds) {
  const person = await findInvited(db, job.inviteCode);
  const invite = person && openInvite(person, now);
  if (!invite) return undefined;
  const company = await getCompany(db, person.companyId);
  return inviteLetter({ ...job, name: person.name, company, invite });
}
