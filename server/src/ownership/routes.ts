import {
  COMPANY_DATA_TYPE,
  companyDataName,
  handOver,
  localDate,
  ownCompany,
  Refusal,
  type ownershipEndpoints,
} from '@tallyshift/core';
import { withCompany, type MemberCall } from '../accounts/company-work';
import type { Db } from '../database/connect';
import { Download, type Routes } from '../http/routes';
import { checkOwnPassword, type GraveCall } from '../own-account/own-password';
import { lockEveryone, lockPerson, savePerson } from '../team/queries';
import { startCompanyData } from './company-data';

type OwnerCall = GraveCall & MemberCall & { params: { id: string } };

async function checkOwner(call: OwnerCall) {
  ownCompany(call.caller.company, call.params.id);
  await checkOwnPassword(call);
}

async function asOwner(
  call: OwnerCall,
  work: (transaction: Db, companyId: string) => Promise<void>,
) {
  await checkOwner(call);
  await withCompany(call, async ({ transaction, company }) => {
    // The company may have been handed over while this call waited for the lock.
    if (company.ownerId !== call.caller.user.id) throw new Refusal('no_access');
    await work(transaction, company.id);
  });
}

export const ownershipRoutes: Routes<typeof ownershipEndpoints> = {
  handOverCompany: (call) =>
    asOwner(call, async (transaction, companyId) => {
      const { ownerId, people } = handOver(
        await lockPerson(transaction, companyId, call.caller.person.id),
        await lockPerson(transaction, companyId, call.body.staffId),
      );
      for (const person of people) await savePerson(transaction, person);
      await transaction
        .updateTable('companies')
        .set({ owner_id: ownerId })
        .where('id', '=', companyId)
        .execute();
    }),

  async downloadCompanyData(call) {
    await checkOwner(call);
    const { id, timeZone } = call.caller.company;
    return new Download(
      companyDataName(localDate(call.now, timeZone)),
      COMPANY_DATA_TYPE,
      await startCompanyData(call.companyDataDb, id),
    );
  },

  eraseCompany: (call) =>
    asOwner(call, async (transaction, companyId) => {
      // Taps under way finish first. Their locks come in the other order than the deletion's.
      await lockEveryone(transaction, companyId);
      await transaction.deleteFrom('companies').where('id', '=', companyId).execute();
    }),
};
