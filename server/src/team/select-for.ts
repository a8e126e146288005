import { found, type Member, type Scope } from '@tallyshift/core';
import type { Db } from '../database/connect';
import { findInCompany } from './queries';

/** Narrows a query to what the caller may see. */
export async function selectFor<Query extends { staffId?: string }>(
  db: Db,
  { company, person }: Member,
  query: Query,
  scope: Scope,
) {
  if (query.staffId && query.staffId !== person.id)
    found(await findInCompany(db, company.id, query.staffId));
  return { ...query, companyId: company.id, staffId: scope(person, query.staffId) };
}
