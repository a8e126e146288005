import { found, indexById, toSeconds, type Person, type StaffListQuery } from '@tallyshift/core';
import { sql } from 'kysely';
import { asJson, prepared, type Db } from '../database/connect';
import type { Tables } from '../database/tables';
import { instantOrNull, secondsOrNull } from '../database/timestamps';

type PersonRow = Omit<Tables['staff'], 'revision'> & { email: string };

export const readPerson = (row: PersonRow): Person => ({
  id: row.id,
  companyId: row.company_id,
  name: row.name,
  isOwner: row.is_owner,
  perms: row.perms,
  terms: row.terms,
  workDays: row.work_days,
  account: row.user_id ? { id: row.user_id, email: row.email } : null,
  invite:
    row.invite_code && row.invite_expires_at
      ? { code: row.invite_code, expiresAt: toSeconds(row.invite_expires_at) }
      : null,
  archivedAt: secondsOrNull(row.archived_at),
});

/** The name of the person whose id is in a column. */
export const nameOf = <Name extends string | null = string>(companyId: string, column: string) =>
  sql<Name>`(select name from staff where company_id = ${companyId} and id = ${sql.ref(column)})`;

const email = sql<string>`coalesce((select email from users where users.id = staff.user_id), '')`;

const selectPeople = (db: Db) => db.selectFrom('staff').selectAll().select(email.as('email'));

async function findPerson(
  db: Db,
  match: Partial<Pick<Tables['staff'], 'company_id' | 'id' | 'user_id' | 'invite_code'>>,
) {
  const row = await selectPeople(db)
    .where((where) => where.and(match))
    .executeTakeFirst();
  return row && readPerson(row);
}

export const findInCompany = (db: Db, companyId: string, id: string) =>
  findPerson(db, { company_id: companyId, id });

export const findLinked = (db: Db, userId: string) => findPerson(db, { user_id: userId });

export const findInvited = (db: Db, code: string) => findPerson(db, { invite_code: code });

/** The people whom some records are about, or else everyone, by name. */
export async function readPeople(db: Db, companyId: string, records?: { staffId: string }[]) {
  const everyone = selectPeople(db)
    .where('company_id', '=', companyId)
    .orderBy('name')
    .orderBy('id');
  const ids = [...new Set(records?.map((record) => record.staffId))];
  const rows = await (
    records ? everyone.where(sql<boolean>`id = any(${ids})`) : everyone
  ).execute();
  return indexById(rows.map(readPerson));
}

export async function readApprovers(db: Db, companyId: string) {
  const rows = await selectPeople(db)
    .where(sql<boolean>`company_id = ${companyId} and perms @> '{"leave": true}'`)
    .execute();
  return rows.map(readPerson);
}

/** Every write to a person or to their time takes this lock first. A tap under way sees the new revision. */
export async function lockIfPresent(transaction: Db, companyId: string, id: string) {
  const { rows } = await prepared(sql<PersonRow>`
    update staff set revision = revision + 1 where company_id = ${companyId} and id = ${id}
    returning *, ${email} as email`).execute(transaction);
  return rows[0] && readPerson(rows[0]);
}

export const lockPerson = async (transaction: Db, companyId: string, id: string) =>
  found(await lockIfPresent(transaction, companyId, id));

export async function lockEveryone(transaction: Db, companyId: string) {
  await sql`update staff set revision = revision + 1 where company_id = ${companyId}`.execute(
    transaction,
  );
}

/** Does work on a person in a transaction of its own, under their lock. */
export const withPerson = <Result>(
  db: Db,
  companyId: string,
  id: string,
  work: (transaction: Db, person: Person) => Promise<Result>,
) =>
  db
    .transaction()
    .execute(async (transaction) =>
      work(transaction, await lockPerson(transaction, companyId, id)),
    );

const personRow = (person: Person) => ({
  company_id: person.companyId,
  id: person.id,
  name: person.name,
  user_id: person.account?.id ?? null,
  is_owner: person.isOwner,
  perms: person.perms,
  terms: person.terms,
  work_days: person.workDays,
  invite_code: person.invite?.code ?? null,
  invite_expires_at: instantOrNull(person.invite?.expiresAt ?? null),
  archived_at: instantOrNull(person.archivedAt),
});

export async function savePerson<Saved extends Person>(transaction: Db, person: Saved) {
  const values = { ...personRow(person), terms: asJson(person.terms) };
  await transaction
    .insertInto('staff')
    .values(values)
    .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(values))
    .execute();
  return person;
}

export async function addPeople(transaction: Db, people: Person[]) {
  const rows = people.map((person) => ({ revision: 0, ...personRow(person) }));
  await sql`insert into staff
    select * from json_populate_recordset(null::staff, ${asJson(rows)})`.execute(transaction);
}

export async function countPeople(db: Db, companyId: string) {
  const { count } = await db
    .selectFrom('staff')
    .select(db.fn.countAll<number>().as('count'))
    .where('company_id', '=', companyId)
    .executeTakeFirstOrThrow();
  return count;
}

/** One page and a row to spare. `onlyId` narrows it to that person. */
export async function listPeople(
  db: Db,
  companyId: string,
  { status, limit, cursor }: StaffListQuery,
  onlyId?: string,
) {
  let people = selectPeople(db)
    .where('company_id', '=', companyId)
    .where('archived_at', status === 'archived' ? 'is not' : 'is', null);
  if (status === 'linked') people = people.where('user_id', 'is not', null);
  if (status === 'invited') people = people.where('user_id', 'is', null);
  if (onlyId) people = people.where('id', '=', onlyId);
  if (cursor) {
    people = people.where(
      sql<boolean>`(name, id) > (select name, id from staff where company_id = ${companyId} and id = ${cursor})`,
    );
  }
  const rows = await people
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return rows.map(readPerson);
}
