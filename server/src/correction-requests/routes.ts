import { randomUUID } from 'node:crypto';
import {
  askCorrection,
  correctionNotices,
  cutPage,
  decideCorrection,
  earliestStart,
  found,
  Refusal,
  timeCursor,
  timeScope,
  type correctionEndpoints,
  type Person,
} from '@tallyshift/core';
import { sql } from 'kysely';
import { withCompany } from '../accounts/company-work';
import type { Db } from '../database/connect';
import { allOf, pastCursor, workdaysIn } from '../database/selection';
import type { Routes } from '../http/routes';
import { lockPerson } from '../team/queries';
import { selectFor } from '../team/select-for';
import { findEntry } from '../time/queries';
import { loadSheet, storeUpdate } from '../time/timesheets';
import { readCorrections, saveCorrection } from './queries';

async function findFor(db: Db, viewer: Person, id: string) {
  const [request] = await readCorrections(db, viewer.companyId, sql`id = ${id}`);
  if (request) timeScope(viewer, request.staffId);
  return request;
}

export const correctionRoutes: Routes<typeof correctionEndpoints> = {
  async listCorrections({ db, caller, query }) {
    const selection = await selectFor(db, caller, query, timeScope);
    const wanted = allOf(workdaysIn(selection), pastCursor('created_at', 'id', query.cursor));
    const requests = await readCorrections(db, selection.companyId, wanted, query.limit + 1);
    return cutPage(requests, query.limit, (last) => timeCursor(last.createdAt, last.id));
  },

  getCorrection: async ({ db, caller, params }) =>
    found(await findFor(db, caller.person, params.id)),

  askCorrection: (call) =>
    withCompany(call, async ({ transaction, company, actor, now }) => {
      const { id = randomUUID(), entryId, start, end } = call.body;
      const stored = await findFor(transaction, actor, id);
      if (stored) return stored;
      const before = entryId ? found(await findEntry(transaction, company.id, entryId, now)) : null;
      if (before && before.staffId !== actor.id) throw new Refusal('no_access');
      const sheet = await loadSheet(
        transaction,
        actor,
        earliestStart({ before, wanted: { start, end, breaks: [] } }),
      );
      return saveCorrection(transaction, company.id, askCorrection(sheet, id, call.body, now));
    }),

  decideCorrection: (call) =>
    withCompany(call, async ({ transaction, company, actor, now, notify }) => {
      const stored = found(await findFor(transaction, actor, call.params.id));
      const person = await lockPerson(transaction, company.id, stored.staffId);
      const sheet = await loadSheet(transaction, person, earliestStart(stored));
      const { request, update } = decideCorrection(sheet, stored, call.body, {
        decider: actor,
        now,
        newId: randomUUID,
      });
      await storeUpdate(transaction, company.id, update);
      notify(correctionNotices(request));
      return saveCorrection(transaction, company.id, request);
    }),
};
