import {
  cutPage,
  indexById,
  Refusal,
  timeCursor,
  timeScope,
  type reviewEndpoints,
  type ReviewItem,
} from '@tallyshift/core';
import { sql } from 'kysely';
import { readPlannedEnds } from '../attendance/planned-ends';
import { readCorrections } from '../correction-requests/queries';
import { inSnapshot } from '../database/connect';
import { asInstant } from '../database/timestamps';
import type { Routes } from '../http/routes';
import { selectFor } from '../team/select-for';
import { selectChanges, selectNamedEntries, showChangeRow, showEntryRow } from '../time/queries';
import { dismissItem, listOpenItems } from './queries';

export const reviewRoutes: Routes<typeof reviewEndpoints> = {
  // One snapshot, so that an item never lacks the entry that it is about.
  listReviewItems: ({ db, caller, query, now }) =>
    inSnapshot(db, async (snapshot) => {
      const { companyId } = await selectFor(snapshot, caller, query, timeScope);
      const { total, rows } = await listOpenItems(snapshot, caller, query, now);
      const amongEntries = sql<string>`any(${rows.map((row) => row.entry_id)})`;
      const entryRows = await selectNamedEntries(snapshot, { companyId })
        .where('e.id', '=', amongEntries)
        .execute();
      const changeRows = await selectChanges(snapshot, companyId)
        .where('c.entry_id', '=', amongEntries)
        .execute();
      const entries = new Map(entryRows.map((row) => [row.id, showEntryRow(row, now)]));
      const changes = new Map(changeRows.map((row) => [row.id, showChangeRow(row)]));
      const asked = sql`id = any(${rows.map((row) => row.id)})`;
      const corrections = indexById(await readCorrections(snapshot, companyId, asked));
      const open = [...entries.values()].filter((entry) => entry.missingClockOut);
      const plannedEnds = await readPlannedEnds(snapshot, caller.company, open);

      const items = rows.map((row): ReviewItem => ({
        id: row.id,
        kind: row.kind,
        staffId: row.staff_id,
        staffName: row.staff_name,
        at: asInstant(row.at),
        date: row.date,
        entry: entries.get(row.id),
        plannedEnd: plannedEnds.get(row.id),
        correction: corrections.get(row.id),
        change: changes.get(row.id),
        dates: row.dates ?? undefined,
        tap: row.reason ? { reason: row.reason, recorderName: row.recorder_name } : undefined,
      }));
      return { ...cutPage(items, query.limit, (last) => timeCursor(last.at, last.id)), total };
    }),

  async dismissReviewItem({ db, caller, params, now }) {
    if (!(await dismissItem(db, caller, params.id, now))) throw new Refusal('not_found');
  },
};
