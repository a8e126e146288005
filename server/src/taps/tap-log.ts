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

const answeredColumn = (companyId: string, tapId: string) => sql`
  (select json_build_object('result', t.result, 'reason', t.reason, 'entryId', t.entry_id,
     'entrySeconds', t.entry_seconds, 'name', ${nameOf(companyId, 't.staff_id')})
   from taps t where t.company_id = ${companyId} and t.id = ${tapId}) as answered`;

export async function findAnswered(db: Db, companyId: string, tapId: string) {
  const { rows } = await sql<{
    answered: Answered | null;
  }>`select ${answeredColumn(companyId, tapId)}`.execute(db);
  return found(rows[0]).answered;
}

interface AroundRow extends SheetRow {
  answered: Answered | null;
  nonce_used: boolean;
  keys: TapKey[] | null;
  log: LoggedTap[] | null;
  corrected: (EntryTimes | null)[][] | null;
}

/** All that deciding a person's tap needs, in one trip. The caller holds their lock. */
export async function loadAround(
  transaction: Db,
  person: Person,
  tap: { id: string; seenAt: Seconds },
  nonce: string | null,
) {
  const { companyId } = person;
  const theirs = sql`company_id = ${companyId} and staff_id = ${person.id}`;
  const { rows } = await prepared(sql<AroundRow>`
    select ${answeredColumn(companyId, tap.id)}, ${sheetColumns(person, tap.seenAt)},
      exists (select from taps where company_id = ${companyId} and nonce = ${nonce}) as nonce_used,
      (select json_agg(json_build_object('publicKey', public_key,
         'retiredAt', date_part('epoch', retired_at)) order by position desc)
       from tap_keys where ${theirs}) as keys,
      (select json_agg(json_build_object('id', id, 'via', via, 'reason', reason, 'spent', spent,
         'seenAt', date_part('epoch', seen_at)))
       from taps where ${theirs} and result <> 'refused'
         and seen_at >= ${toInstant(firstTapAffected(tap.seenAt))}) as log,
      (select json_agg(json_build_array(before, after))
       from entry_changes where ${theirs} and cause <> 'tap'
         and changed_at >= ${toInstant(tap.seenAt)}) as corrected`).execute(transaction);

  const row = found(rows[0]);
  const scene: TapScene = {
    sheet: readSheet(person, tap.seenAt, row),
    log: row.log ?? [],
    correctedMeanwhile: row.corrected?.flat().filter((times) => times !== null) ?? [],
  };
  const signer = { archivedAt: person.archivedAt, keys: row.keys ?? [] };
  return { answered: row.answered, nonceUsed: row.nonce_used, signer, scene };
}

/** Appends a tap to the log and stores what it did, in one statement. */
export async function storeTap(
  transaction: Db,
  sender: Admitted['door'],
  { record, update }: TapEffect,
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
  await prepared(sql`${storing(row.company_id, update)}
    insert into taps select * from json_populate_record(null::taps, ${JSON.stringify(row)})`).execute(
    transaction,
  );
}

export async function sendToReview(db: Db, companyId: string, tapId: string) {
  await db
    .updateTable('taps')
    .set({ needs_review: true })
    .where('company_id', '=', companyId)
    .where('id', '=', tapId)
    .execute();
}
