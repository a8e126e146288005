import { randomUUID } from 'node:crypto';
import {
  changeOffType,
  changeShiftType,
  found,
  hasOtherTimes,
  newOffType,
  newShiftType,
  newTimesNotices,
  pageAfter,
  storedType,
  type offTypeEndpoints,
  type shiftTypeEndpoints,
} from '@tallyshift/core';
import { sql } from 'kysely';
import { withCompany } from '../accounts/company-work';
import type { Routes } from '../http/routes';
import { readPeople } from '../team/queries';
import { flagOwnPaidDays, readCells } from './cells';
import {
  readOffTypes,
  readShiftTypes,
  readTypes,
  retireType,
  saveOffType,
  saveShiftType,
} from './types';

export const shiftTypeRoutes: Routes<typeof shiftTypeEndpoints> = {
  listShiftTypes: async ({ db, caller, query }) =>
    pageAfter([...(await readShiftTypes(db, caller.company.id)).values()], query),

  getShiftType: async ({ db, caller, params }) =>
    found((await readShiftTypes(db, caller.company.id)).get(params.id)),

  createShiftType: (call) =>
    withCompany(call, async ({ transaction, company }) => {
      const id = call.body.id ?? randomUUID();
      const stored = storedType(await readTypes(transaction, company.id), 'shift', id);
      return stored ?? saveShiftType(transaction, company.id, newShiftType(id, call.body));
    }),

  changeShiftType: (call) =>
    withCompany(call, async ({ transaction, company: { id: companyId }, today, notify }) => {
      const before = found((await readShiftTypes(transaction, companyId)).get(call.params.id));
      const type = changeShiftType(before, call.body, today);
      if (hasOtherTimes(before, type)) {
        const upcoming = await readCells(
          transaction,
          { companyId, from: today },
          sql`c.shift_type_id = ${type.id} and c.off_type_id is null`,
        );
        notify(newTimesNotices(upcoming, await readPeople(transaction, companyId, upcoming), type));
      }
      return saveShiftType(transaction, companyId, type);
    }),

  deleteShiftType: (call) =>
    withCompany(call, ({ transaction, company }) =>
      retireType(transaction, company.id, 'shift', call.params.id),
    ),
};

export const offTypeRoutes: Routes<typeof offTypeEndpoints> = {
  listOffTypes: async ({ db, caller, query }) =>
    pageAfter([...(await readOffTypes(db, caller.company.id)).values()], query),

  getOffType: async ({ db, caller, params }) =>
    found((await readOffTypes(db, caller.company.id)).get(params.id)),

  createOffType: (call) =>
    withCompany(call, async ({ transaction, company }) => {
      const id = call.body.id ?? randomUUID();
      const stored = storedType(await readTypes(transaction, company.id), 'off', id);
      return stored ?? saveOffType(transaction, company.id, newOffType(id, call.body));
    }),

  changeOffType: (call) =>
    withCompany(call, async (work) => {
      const { transaction, company, actor, today } = work;
      const before = found((await readOffTypes(transaction, company.id)).get(call.params.id));
      const flipped =
        call.body.paid === !before.paid
          ? await readCells(
              transaction,
              { companyId: company.id },
              sql`c.off_type_id = ${before.id}`,
            )
          : [];
      const type = changeOffType(
        before,
        call.body,
        flipped.map((cell) => cell.date),
        today,
      );
      await flagOwnPaidDays(
        work,
        flipped.flatMap((cell) => (cell.staffId === actor.id ? cell.date : [])),
      );
      return saveOffType(transaction, company.id, type);
    }),

  deleteOffType: (call) =>
    withCompany(call, ({ transaction, company }) =>
      retireType(transaction, company.id, 'off', call.params.id),
    ),
};
