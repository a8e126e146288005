import { found, leaveScope, type Company, type Period, type Person } from '@tallyshift/core';
import type { Db } from '../database/connect';
import { readCells } from '../schedule/cells';
import { findInCompany } from '../team/queries';

/** The person that a span is about, who is the viewer unless it names someone. */
export async function readAbsentee(
  db: Db,
  company: Company,
  viewer: Person,
  span: Period & { staffId?: string },
) {
  const person = found(await findInCompany(db, company.id, span.staffId ?? viewer.id));
  const selection = {
    companyId: company.id,
    staffId: leaveScope(viewer, person.id),
    from: span.from,
    to: span.to,
  };
  return { company, person, selection, cells: await readCells(db, selection) };
}
