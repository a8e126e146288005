import { Refusal, toInstant, type Caller, type Roster, type Seconds } from '@tallyshift/core';
import { sql } from 'kysely';
import { getCompany } from '../accounts/companies';
import type { Db } from '../database/connect';
import { asInstant } from '../database/timestamps';
import { nameOf } from '../team/queries';

const updateRecorder = (db: Db, companyId: string, id: string) =>
  db.updateTable('recorders').where('company_id', '=', companyId).where('id', '=', id);

export async function markHeard(db: Db, companyId: string, id: string, now: Seconds) {
  await updateRecorder(db, companyId, id)
    .set({ last_heard_at: toInstant(now) })
    .execute();
}

export async function revokeRecorder(db: Db, companyId: string, id: string) {
  await updateRecorder(db, companyId, id)
    .set({ token_hash: null })
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export async function findTraded(db: Db, tokenHash: Buffer): Promise<Caller | null> {
  const row = await db
    .selectFrom('recorders')
    .select(['id', 'company_id'])
    .where('traded_token_hash', '=', tokenHash)
    .where('token_hash', 'is not', null)
    .executeTakeFirst();
  if (!row) return null;
  return { kind: 'traded', recorderId: row.id, company: await getCompany(db, row.company_id) };
}

/** One page and a row to spare. */
export async function listRecorders(
  db: Db,
  companyId: string,
  { limit, cursor }: { limit: number; cursor?: string },
) {
  let recorders = db
    .selectFrom('recorders as r')
    .select([
      'id',
      'name',
      'created_at',
      'last_heard_at',
      nameOf(companyId, 'r.created_by').as('createdByName'),
    ])
    .where('company_id', '=', companyId)
    .where('token_hash', 'is not', null);
  if (cursor) {
    recorders = recorders.where(sql<boolean>`(created_at, id) >
      (select created_at, id from recorders where company_id = ${companyId} and id = ${cursor})`);
  }
  const rows = await recorders
    .orderBy('created_at')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return rows.map(({ id, name, createdByName, ...row }) => ({
    id,
    name,
    createdByName,
    createdAt: asInstant(row.created_at),
    lastHeardAt: asInstant(row.last_heard_at),
  }));
}

export async function listSigners(db: Db, companyId: string) {
  const { rows } = await sql<Roster['people'][number]>`
    select s.id as "staffId", s.name, date_part('epoch', s.archived_at) as "archivedAt",
      (select coalesce(json_agg(json_build_object('publicKey', k.public_key, 'retiredAt', null)
         order by k.position desc), '[]')
       from tap_keys k
       where k.company_id = s.company_id and k.staff_id = s.id and k.retired_at is null) as keys
    from staff s where s.company_id = ${companyId} order by s.name, s.id`.execute(db);
  return rows;
}
