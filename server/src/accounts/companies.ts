import { found, type Company } from '@tallyshift/core';
import type { Db } from '../database/connect';
import type { Tables } from '../database/tables';
import { asInstant } from '../database/timestamps';

export const readCompany = (row: Tables['companies']): Company => ({
  id: row.id,
  name: row.name,
  ownerId: row.owner_id,
  currency: row.currency,
  weekStart: row.week_start,
  timeZone: row.time_zone,
  hasRecorderPin: row.recorder_pin_hash !== null,
  createdAt: asInstant(row.created_at),
});

const selectCompany = (db: Db, id: string) =>
  db.selectFrom('companies').selectAll().where('id', '=', id);

export const getCompany = async (db: Db, id: string) =>
  readCompany(found(await selectCompany(db, id).executeTakeFirst()));

/** Taken before any person's lock, by whatever concerns the whole team. */
export const lockCompany = async (transaction: Db, id: string) =>
  readCompany(found(await selectCompany(transaction, id).forNoKeyUpdate().executeTakeFirst()));
