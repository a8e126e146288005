import {
  balancesOf,
  found,
  leaveScope,
  localDate,
  yearPeriod,
  type Endpoints,
} from '@tallyshift/core';
import { withCompany } from '../accounts/company-work';
import { inSnapshot } from '../database/connect';
import type { Call } from '../http/routes';
import { readOffTypes } from '../schedule/types';
import { findInCompany, readPeople } from '../team/queries';
import { selectFor } from '../team/select-for';
import { countDaysAway } from './queries';

export const listBalances = ({ db, caller, query, now }: Call<Endpoints['listBalances']>) =>
  inSnapshot(db, async (snapshot) => {
    const { companyId, staffId, year } = await selectFor(snapshot, caller, query, leaveScope);
    const people = await readPeople(snapshot, companyId, staffId ? [{ staffId }] : undefined);
    const types = await readOffTypes(snapshot, companyId);
    const days = await countDaysAway(
      snapshot,
      { companyId, staffId, ...yearPeriod(year) },
      localDate(now, caller.company.timeZone),
    );
    const allowances = await snapshot
      .selectFrom('leave_allowances')
      .select(['staff_id as staffId', 'off_type_id as offTypeId', 'days'])
      .where((where) => where.and({ company_id: companyId, year, staff_id: staffId }))
      .execute();
    return { items: balancesOf([...people.values()], [...types.values()], days, allowances) };
  });

export const setAllowance = (call: Call<Endpoints['setAllowance']>) =>
  withCompany(call, async ({ transaction, company }) => {
    const { staffId, offTypeId, year, days } = call.body;
    found(await findInCompany(transaction, company.id, staffId));
    found((await readOffTypes(transaction, company.id)).get(offTypeId));
    const key = { company_id: company.id, year, staff_id: staffId, off_type_id: offTypeId };
    await transaction
      .deleteFrom('leave_allowances')
      .where((where) => where.and(key))
      .execute();
    if (days === null) return;
    await transaction
      .insertInto('leave_allowances')
      .values({ ...key, days })
      .execute();
  });
