import {
  cellScope,
  found,
  guardPay,
  planSave,
  saveNotices,
  showCell,
  type CellChange,
  type cellEndpoints,
} from '@tallyshift/core';
import { withCompany, type MemberCall } from '../accounts/company-work';
import { inSnapshot } from '../database/connect';
import type { Routes } from '../http/routes';
import { listUnseenBy } from '../notifications/queries';
import { readPeople } from '../team/queries';
import { selectFor } from '../team/select-for';
import { cellsAt, flagOwnPaidDays, readCellGroups, readCells, storeCells } from './cells';
import { readSummaries } from './summaries';
import { readTypes } from './types';

const save = (call: MemberCall, changes: CellChange[]) =>
  withCompany(call, async (work) => {
    const { transaction, company, actor, today } = work;
    const stored = await readCells(transaction, { companyId: company.id }, cellsAt(changes));
    const people = await readPeople(transaction, company.id, changes);
    const types = await readTypes(transaction, company.id);

    const { cells, ownPaidDates } = planSave(
      { cells: stored, people, types, today, company },
      changes,
      actor,
    );
    await storeCells(work, cells);
    await flagOwnPaidDays(work, ownPaidDates);
    const notices = saveNotices(cells, people, types);
    work.notify(notices);
    return { changed: cells.length, notified: notices.length };
  });

export const cellRoutes: Routes<typeof cellEndpoints> = {
  async listCells({ db, caller, query }) {
    return {
      items: (await readCells(db, await selectFor(db, caller, query, cellScope))).map(showCell),
    };
  },

  listCellGroups: async ({ db, caller, query }) => ({
    items: await readCellGroups(db, await selectFor(db, caller, query, cellScope)),
  }),

  async getCell({ db, caller, params }) {
    const { staffId, date } = params.id;
    const [cell] = await readCells(
      db,
      await selectFor(db, caller, { staffId, from: date, to: date }, cellScope),
    );
    return showCell(found(cell));
  },

  saveCells: (call) => save(call, call.body.cells),

  clearCell: async (call) => void (await save(call, [{ ...call.params.id, typeId: null }])),

  listUnseen: async ({ db, caller }) => ({ staffIds: await listUnseenBy(db, caller.company.id) }),

  getScheduleSummary: ({ db, caller, query }) =>
    inSnapshot(db, async (snapshot) => {
      const people = await readSummaries(
        snapshot,
        caller.company,
        await selectFor(snapshot, caller, query, cellScope),
      );
      return { people: people.map((person) => guardPay(caller, person)) };
    }),
};
