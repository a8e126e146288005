import type { CorrectionRequest } from '@tallyshift/core';
import type { RawBuilder } from 'kysely';
import type { Db } from '../database/connect';
import { allOf } from '../database/selection';
import { asInstant } from '../database/timestamps';

/** Newest first. */
export async function readCorrections(
  db: Db,
  companyId: string,
  condition: RawBuilder<unknown>,
  limit?: number,
): Promise<CorrectionRequest[]> {
  const rows = await db
    .selectFrom('correction_requests')
    .select(['id', 'staff_id as staffId', 'entry_id as entryId', 'work_date as workDate'])
    .select(['before', 'wanted', 'note', 'status', 'created_at as createdAt'])
    .select(['decided_by as decidedBy', 'decision_note as decisionNote'])
    .where('company_id', '=', companyId)
    .where(allOf(condition))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit ?? null)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: asInstant(row.createdAt) }));
}

export async function saveCorrection(db: Db, companyId: string, request: CorrectionRequest) {
  const { id, before, wanted, note, status } = request;
  const decided = {
    status,
    entry_id: request.entryId,
    decided_by: request.decidedBy,
    decision_note: request.decisionNote,
  };
  await db
    .insertInto('correction_requests')
    .values({
      company_id: companyId,
      id,
      staff_id: request.staffId,
      work_date: request.workDate,
      before,
      wanted,
      note,
      created_at: request.createdAt,
      ...decided,
    })
    .onConflict((conflict) => conflict.constraint('correction_requests_pkey').doUpdateSet(decided))
    .execute();
  return request;
}
