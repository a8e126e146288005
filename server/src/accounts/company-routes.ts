import {
  changeCompany,
  checkNoneRunning,
  firstDateOutdated,
  ownCompany,
  type companyEndpoints,
} from '@tallyshift/core';
import type { Routes } from '../http/routes';
import { lockEveryone } from '../team/queries';
import { listRunning } from '../time/queries';
import { recountCompany } from '../time/recount-company';
import { companyRow } from './companies';
import { withCompany } from './company-work';
import { createCompany } from './joining';

export const companyRoutes: Routes<typeof companyEndpoints> = {
  createCompany,

  getCompany: async ({ caller, params }) => ownCompany(caller.company, params.id),

  changeCompany: (call) =>
    withCompany(call, async ({ transaction, company: before }) => {
      const company = changeCompany(ownCompany(before, call.params.id), call.body, call.now);
      await transaction
        .updateTable('companies')
        .set(companyRow(company))
        .where('id', '=', company.id)
        .execute();
      const outdatedFrom = firstDateOutdated(before, company);
      if (outdatedFrom) await recountCompany(transaction, company, outdatedFrom, call.now);
      if (company.lockedThrough !== before.lockedThrough) {
        // Taps and edits under way finish first, and later ones see the lock.
        await lockEveryone(transaction, company.id);
        checkNoneRunning(company, await listRunning(transaction, company.id, call.now));
      }
      return company;
    }),
};
