import {
  found,
  indexById,
  type OffType,
  type ScheduleTypes,
  type ShiftType,
} from '@tallyshift/core';
import { sql } from 'kysely';
import { asJson, type Db } from '../database/connect';

export async function readShiftTypes(db: Db, companyId: string) {
  const rows = await db
    .selectFrom('shift_types')
    .select(['id', 'name', 'colour', 'times', 'archived'])
    .where('company_id', '=', companyId)
    .orderBy('position')
    .execute();
  return indexById(
    rows.map((row): ShiftType => {
      const { start, end, unpaidBreakMin } = found(row.times.at(-1));
      return { ...row, start, end, unpaidBreakMin };
    }),
  );
}

export async function readOffTypes(db: Db, companyId: string) {
  return indexById<OffType>(
    await db
      .selectFrom('off_types')
      .select(['id', 'name', 'paid', 'yearly_days as yearlyDays', 'archived'])
      .where('company_id', '=', companyId)
      .orderBy('position')
      .execute(),
  );
}

export const readTypes = async (db: Db, companyId: string): Promise<ScheduleTypes> => ({
  shift: await readShiftTypes(db, companyId),
  off: await readOffTypes(db, companyId),
});

export async function saveShiftType(db: Db, companyId: string, type: ShiftType) {
  const values = {
    name: type.name,
    colour: type.colour,
    times: asJson(type.times),
    archived: type.archived,
  };
  await db
    .insertInto('shift_types')
    .values({ company_id: companyId, id: type.id, ...values })
    .onConflict((conflict) => conflict.constraint('shift_types_pkey').doUpdateSet(values))
    .execute();
  return type;
}

export async function saveOffType(db: Db, companyId: string, type: OffType) {
  const values = {
    name: type.name,
    paid: type.paid,
    yearly_days: type.yearlyDays,
    archived: type.archived,
  };
  await db
    .insertInto('off_types')
    .values({ company_id: companyId, id: type.id, ...values })
    .onConflict((conflict) => conflict.constraint('off_types_pkey').doUpdateSet(values))
    .execute();
  return type;
}

/** Deletes a type, or archives it if a cell or a request has it. */
export async function retireType(
  transaction: Db,
  companyId: string,
  kind: 'shift' | 'off',
  id: string,
) {
  const table = `${kind}_types` as const;
  const isThis = sql<boolean>`company_id = ${companyId} and id = ${id}`;
  const unused = sql<boolean>`
    not exists (select from schedule_cells where company_id = ${companyId} and ${sql.ref(`${kind}_type_id`)} = ${id})
    and not exists (select from leave_requests where company_id = ${companyId} and off_type_id = ${id})`;
  found(
    await transaction
      .updateTable(table)
      .set({ archived: true })
      .where(isThis)
      .returning('id')
      .executeTakeFirst(),
  );
  await transaction.deleteFrom(table).where(isThis).where(unused).execute();
}
