import { found, withPayRules, type Company } from '@tallyshift/core';
import { asJson, type Db } from '../database/connect';
import type { Tables } from '../database/tables';
import { asInstant } from '../database/timestamps';

export const readCompany = (row: Tables['companies']): Company => ({
  id: row.id,
  name: row.name,
  ownerId: row.owner_id,
  currency: row.currency,
  ...withPayRules(row.pay_rules),
  lockedThrough: row.locked_through,
  hidePayFromDelegates: row.hide_pay_from_delegates,
  timeZone: row.time_zone,
  workDays: row.work_days,
  modules: row.modules,
  hasRecorderPin: row.recorder_pin_hash !== null,
  createdAt: asInstant(row.created_at),
});

export const companyRow = (company: Company) => ({
  id: company.id,
  name: company.name,
  owner_id: company.ownerId,
  currency: company.currency,
  pay_rules: asJson(company.payRules),
  locked_through: company.lockedThrough,
  hide_pay_from_delegates: company.hidePayFromDelegates,
  time_zone: company.timeZone,
  work_days: company.workDays,
  modules: company.modules,
  created_at: company.createdAt,
});

const selectCompany = (db: Db, id: string) =>
  db.selectFrom('companies').selectAll().where('id', '=', id);

export const getCompany = async (db: Db, id: string) =>
  readCompany(found(await selectCompany(db, id).executeTakeFirst()));

/** Taken before any person's lock, by whatever concerns the whole team. */
export const lockCompany = async (transaction: Db, id: string) =>
  readCompany(found(await selectCompany(transaction, id).forNoKeyUpdate().executeTakeFirst()));
