import {
  firstTapAffected,
  found,
  localDate,
  toInstant,
  type Admitted,
  type EntryTimes,
  type LoggedTap,
  type Person,
  type Seconds,
  type TapEffect,
  type TapKey,
  type TapOutcome,
  type TapScene,
} from '@tallyshift/core';
import { sql } from 'kysely';
import { prepared, type Db } from '../database/connect';
import type { Tables } from '../database/tables';
import { nameOf } from '../team/queries';
import { readSheet, sheetColumns, storing, type SheetRow } from '../time/timesheets';

/** The first answer to a tap, and whose tap it was. */
type Answered = TapOutcome & { name: string | null };

/** Stands for the person where a token names nobody in the company. */
const NOBODY = '00000000-0000-0000-0000-000000000000';

interface AroundRow extends SheetRow {
  answered: Answered | null;
  nonce_used: boolean;
  person: (Pick<Person, 'id' | 'name' | 'terms' | 'archivedAt'> & { revision: number }) | null;
  keys: TapKey[] | null;
  log: LoggedTap[] | null;
  corrected: (EntryTimes | null)[][] | null;
}

/** All that deciding a tap needs. It is one statement, so all of it is of the person's revision. */
export async function loadAround(
  db: Db,
  { companyId, staffId }: { companyId: string; staffId: string | null },
  tap: { id: string; seenAt: Seconds },
  nonce: string | null = null,
) {
  const theirs = sql`company_id = ${companyId} and staff_id = ${staffId}`;
  const { rows } = await prepared(sql<AroundRow>`
    select ${sheetColumns({ companyId, id: staffId ?? NOBODY }, tap.seenAt)},
      (select json_build_object('result', t.result, 'reason', t.reason, 'entryId', t.entry_id,
         'entrySeconds', t.entry_seconds, 'name', ${nameOf(companyId, 't.staff_id')})
       from taps t where t.company_id = ${companyId} and t.id = ${tap.id}) as answered,
      exists (select from taps where company_id = ${companyId} and nonce = ${nonce}) as nonce_used,
      (select json_build_object('id', id, 'name', name, 'terms', terms, 'revision', revision,
         'archivedAt', date_part('epoch', archived_at))
       from staff where company_id = ${companyId} and id = ${staffId}) as person,
      (select json_agg(json_build_object('publicKey', public_key,
         'retiredAt', date_part('epoch', retired_at)) order by position desc)
       from tap_keys where ${theirs}) as keys,
      (select json_agg(json_build_object('id', id, 'via', via, 'reason', reason, 'spent', spent,
         'seenAt', date_part('epoch', seen_at)))
       from taps where ${theirs} and result <> 'refused'
         and seen_at >= ${toInstant(firstTapAffected(tap.seenAt))}) as log,
      (select json_agg(json_build_array(before, after))
       from entry_changes where ${theirs} and cause <> 'tap'
         and changed_at >= ${toInstant(tap.seenAt)}) as corrected`).execute(db);

  const row = found(rows[0]);
  const person = row.person
    ? {
        keys: row.keys ?? [],
        scene: {
          sheet: readSheet(row.person, tap.seenAt, row),
          log: row.log ?? [],
          correctedMeanwhile: row.corrected?.flat().filter((times) => times !== null) ?? [],
        } satisfies TapScene,
        ...row.person,
      }
    : undefined;
  return { answered: row.answered, nonceUsed: row.nonce_used, person };
}

/**
 * Appends a tap to the log and stores what it did, in one statement. If its person has moved on from
 * the revision that it was decided on, this stores nothing and gives false.
 */
export async function storeTap(
  db: Db,
  sender: Admitted['door'],
  { record, update }: TapEffect,
  revision: number | null = null,
) {
  const row: Tables['taps'] = {
    company_id: sender.company.id,
    recorder_id: sender.kind === 'recorder' ? sender.recorderId : null,
    sent_by: sender.kind === 'recorder' ? null : sender.person.id,
    id: record.id,
    staff_id: record.staffId,
    via: record.via,
    seen_at: toInstant(record.seenAt),
    seen_on: localDate(record.seenAt, sender.company.timeZone),
    arrived_at: toInstant(record.arrivedAt),
    nonce: record.nonce,
    result: record.result,
    reason: record.reason,
    entry_id: record.entryId,
    entry_seconds: record.entrySeconds,
    needs_review: record.needsReview,
    spent: record.spent,
  };
  const claimed = sql`exists (select from claim)`;
  const { numAffectedRows } = await prepared(sql`
    with claim as (
      update staff set revision = revision + 1
      where company_id = ${row.company_id} and id = ${row.staff_id} and revision = ${revision}
      returning id
    ), ${storing(row.company_id, update, claimed)}
    insert into taps select * from json_populate_record(null::taps, ${JSON.stringify(row)})
    where ${claimed} or staff_id is null`).execute(db);
  return numAffectedRows === 1n;
}

export async function sendToReview(db: Db, companyId: string, tapId: string) {
  await db
    .updateTable('taps')
    .set({ needs_review: true })
    .where('company_id', '=', companyId)
    .where('id', '=', tapId)
    .execute();
}
