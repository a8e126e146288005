import { toInstant, toSeconds, type CountedEntry, type TapMark } from '@tallyshift/core';
import type { Tables } from '../database/tables';
import { instantOrNull, secondsOrNull } from '../database/timestamps';

export type EntryRow = Tables['time_entries'];

const tapMark = (id: string | null, via: TapMark['via'] | null) => (id && via ? { id, via } : null);

export const readEntry = (row: EntryRow): CountedEntry => ({
  id: row.id,
  staffId: row.staff_id,
  start: toSeconds(row.starts_at),
  end: secondsOrNull(row.ends_at),
  breaks: row.breaks,
  source: row.source,
  editedBy: row.edited_by,
  editReason: row.edit_reason,
  startTap: tapMark(row.start_tap_id, row.start_via),
  endTap: tapMark(row.end_tap_id, row.end_via),
  workDate: row.work_date,
  workedSeconds: row.worked_seconds,
  overtimeSeconds: row.overtime_seconds,
  unpaidBreakSeconds: row.unpaid_break_seconds,
  pay: BigInt(row.exact_pay),
  overlong: row.overlong,
});

/** The columns that counting an entry gives. */
export const figuresRow = (entry: CountedEntry) => ({
  id: entry.id,
  work_date: entry.workDate,
  worked_seconds: entry.workedSeconds,
  overtime_seconds: entry.overtimeSeconds,
  unpaid_break_seconds: entry.unpaidBreakSeconds,
  exact_pay: String(entry.pay),
  overlong: entry.overlong,
});

export const entryRow = (companyId: string, entry: CountedEntry): EntryRow => ({
  company_id: companyId,
  staff_id: entry.staffId,
  starts_at: toInstant(entry.start),
  ends_at: instantOrNull(entry.end),
  breaks: entry.breaks,
  source: entry.source,
  edited_by: entry.editedBy,
  edit_reason: entry.editReason,
  start_tap_id: entry.startTap?.id ?? null,
  start_via: entry.startTap?.via ?? null,
  end_tap_id: entry.endTap?.id ?? null,
  end_via: entry.endTap?.via ?? null,
  ...figuresRow(entry),
});
