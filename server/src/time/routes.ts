import { randomUUID } from 'node:crypto';
import {
  addDays,
  cutPage,
  deleteEntry,
  editEntry,
  found,
  localDate,
  Refusal,
  showClock,
  timeCursor,
  timeScope,
  toSeconds,
  typeEntry,
  type Corrector,
  type timeEndpoints,
  type Timesheet,
} from '@tallyshift/core';
import type { MemberCall } from '../accounts/company-work';
import { readPlannedEnds } from '../attendance/planned-ends';
import type { Db } from '../database/connect';
import { pastCursor, workdaysIn } from '../database/selection';
import type { Routes } from '../http/routes';
import { selectFor } from '../team/select-for';
import { correcting } from './correcting';
import { readEntry } from './entry-rows';
import {
  findEntry,
  historyOf,
  selectChanges,
  selectEntries,
  selectNamedEntries,
  showChangeRow,
  showEntryRow,
} from './queries';
import { loadSheet, storeUpdate } from './timesheets';

/** Does work on the timesheet around a stored entry and around where it may move to. */
async function withSheetOf<Result>(
  call: MemberCall & { params: { id: string } },
  newStart: string | undefined,
  work: (transaction: Db, sheet: Timesheet, corrector: Corrector) => Promise<Result>,
) {
  const read = async (source: Db) =>
    found(await findEntry(source, call.caller.company.id, call.params.id, call.now));
  return correcting(call, (await read(call.db)).staffId, async (transaction, person, corrector) => {
    // Read again, since it may have moved while this waited for the lock.
    const { start } = await read(transaction);
    const earliest = Math.min(toSeconds(start), toSeconds(newStart ?? start));
    return work(transaction, await loadSheet(transaction, person, earliest), corrector);
  });
}

export const timeRoutes: Routes<typeof timeEndpoints> = {
  async listEntries({ db, caller, query, now }) {
    const rows = await selectNamedEntries(db, await selectFor(db, caller, query, timeScope))
      .where(pastCursor('e.starts_at', 'e.id', query.cursor))
      .orderBy('e.starts_at', 'desc')
      .orderBy('e.id', 'desc')
      .limit(query.limit + 1)
      .execute();
    const entries = rows.map((row) => showEntryRow(row, now));
    return cutPage(entries, query.limit, (last) => timeCursor(last.start, last.id));
  },

  async getEntry({ db, caller, params, now }) {
    const entry = found(await findEntry(db, caller.company.id, params.id, now));
    timeScope(caller.person, entry.staffId);
    if (entry.end) return entry;
    const plannedEnds = await readPlannedEnds(db, caller.company, [entry]);
    return { ...entry, plannedEnd: plannedEnds.get(entry.id) };
  },

  createEntry: (call) =>
    correcting(call, call.body.staffId, async (transaction, person, corrector) => {
      const { body, now } = call;
      const id = body.id ?? randomUUID();
      const savedBefore =
        body.id && (await historyOf(transaction, person.companyId, id)).length > 0;
      if (!savedBefore) {
        const sheet = await loadSheet(transaction, person, toSeconds(body.start));
        await storeUpdate(transaction, person.companyId, typeEntry(sheet, id, body, corrector));
      }
      const entry = await findEntry(transaction, person.companyId, id, now);
      if (!entry) throw new Refusal('entry_deleted');
      return entry;
    }),

  editEntry: (call) =>
    withSheetOf(call, call.body.start, async (transaction, sheet, corrector) => {
      const { caller, params, body, now } = call;
      await storeUpdate(
        transaction,
        caller.company.id,
        editEntry(sheet, params.id, body, corrector),
      );
      return found(await findEntry(transaction, caller.company.id, params.id, now));
    }),

  deleteEntry: (call) =>
    withSheetOf(call, undefined, (transaction, sheet, corrector) => {
      const { caller, params, query } = call;
      return storeUpdate(
        transaction,
        caller.company.id,
        deleteEntry(sheet, params.id, query.editReason, corrector),
      );
    }),

  async getEntryHistory({ db, caller, params }) {
    const items = await historyOf(db, caller.company.id, params.id);
    timeScope(caller.person, found(items[0]).staffId);
    return { items };
  },

  async listDeletions({ db, caller, query }) {
    const selection = await selectFor(db, caller, query, timeScope);
    const rows = await selectChanges(db, selection.companyId)
      .where('c.action', '=', 'deleted')
      .where(workdaysIn(selection))
      .where(pastCursor('c.changed_at', 'c.id', query.cursor))
      .orderBy('c.changed_at', 'desc')
      .orderBy('c.id', 'desc')
      .limit(query.limit + 1)
      .execute();
    return cutPage(rows.map(showChangeRow), query.limit, (last) => timeCursor(last.at, last.id));
  },

  async getClock({ db, caller, now }) {
    const { company, person } = caller;
    const from = addDays(localDate(now, company.timeZone), -1);
    const rows = await selectEntries(db, {
      companyId: company.id,
      staffId: person.id,
      from,
      to: addDays(from, 1),
    }).execute();
    return showClock(rows.map(readEntry), caller, now);
  },
};
