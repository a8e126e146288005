import { MINUTE, toSeconds, type Caller, type Seconds, type User } from '@tallyshift/core';
import { sql } from 'kysely';
import { prepared, type Db } from '../database/connect';
import type { Tables } from '../database/tables';
import { findTraded, markHeard } from '../recorders/queries';
import { readPerson } from '../team/queries';
import { readCompany } from './companies';
import { hashToken } from './secrets';

type CallerRow =
  | { id: string; user: User; staff: Tables['staff'] | null; company: Tables['companies'] | null }
  | {
      id: string;
      user: null;
      company: Tables['companies'];
      created_by: string;
      last_heard_at: string;
    };

/** Read afresh on every request, so that a changed permission holds at once. */
export async function findCaller(db: Db, token: string, now: Seconds): Promise<Caller | null> {
  if (!token) return null;
  const tokenHash = hashToken(token);
  const { rows } = await prepared(sql<CallerRow>`
    select r.id, r.created_by, r.last_heard_at, to_json(c) as company,
      null::json as "user", null::json as staff
    from recorders r join companies c on c.id = r.company_id
    where r.token_hash = ${tokenHash}
    union all
    select i.id, null, null, to_json(c),
      json_build_object('id', u.id, 'email', u.email, 'name', u.name), to_json(s)
    from sign_ins i join users u on u.id = i.user_id
    left join staff s on s.user_id = u.id
    left join companies c on c.id = s.company_id
    where i.token_hash = ${tokenHash}
    limit 1`).execute(db);

  const [row] = rows;
  if (!row) return findTraded(db, tokenHash);
  if (row.user === null) {
    const company = readCompany(row.company);
    if (now - toSeconds(row.last_heard_at) >= MINUTE) await markHeard(db, company.id, row.id, now);
    return { kind: 'recorder', recorderId: row.id, createdBy: row.created_by, company };
  }
  const { user, staff, company } = row;
  const member = staff &&
    company && {
      company: readCompany(company),
      person: readPerson({ ...staff, email: user.email }),
    };
  return { kind: 'user', signInId: row.id, user, member };
}
