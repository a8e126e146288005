import type {
  Break,
  Company,
  CorrectionRequest,
  DatedTerms,
  Entry,
  EntryChange,
  EntryTimes,
  IsoDate,
  Perms,
  TapAnswer,
  TapMark,
  TapReason,
} from '@tallyshift/core';
import type { Generated } from 'kysely';
import type { MailTables } from './mail-tables';
import type { PlanningTables } from './planning-tables';
import type { Timestamp } from './timestamps';

export interface Tables extends PlanningTables, MailTables {
  users: {
    id: string;
    email: string;
    name: string | null;
    password_hash: string;
    email_confirmed: Generated<boolean>;
    mail_copies: Generated<boolean>;
    created_at: Timestamp;
  };
  sign_ins: { id: Generated<string>; token_hash: Buffer; user_id: string; created_at: Timestamp };
  companies: {
    id: string;
    name: string;
    owner_id: string;
    currency: string;
    pay_rules: Company['payRules'];
    locked_through: IsoDate | null;
    hide_pay_from_delegates: boolean;
    time_zone: string;
    work_days: number[] | null;
    modules: Perms;
    recorder_pin_hash: string | null;
    created_at: Timestamp;
  };
  staff: {
    company_id: string;
    id: string;
    name: string;
    user_id: string | null;
    is_owner: boolean;
    perms: Perms;
    terms: DatedTerms[];
    work_days: number[] | null;
    invite_code: string | null;
    invite_expires_at: Timestamp | null;
    archived_at: Timestamp | null;
    /** Rises with every write to the person or to their time. */
    revision: Generated<number>;
  };
  tap_keys: {
    company_id: string;
    staff_id: string;
    public_key: string;
    sign_in_id: string | null;
    position: Generated<number>;
    retired_at: Timestamp | null;
  };
  recorders: {
    company_id: string;
    id: string;
    name: string;
    token_hash: Buffer | null;
    traded_token_hash: Buffer | null;
    created_by: string;
    created_at: Timestamp;
    last_heard_at: Timestamp;
  };
  taps: {
    company_id: string;
    id: string;
    staff_id: string | null;
    recorder_id: string | null;
    sent_by: string | null;
    via: TapMark['via'];
    seen_at: Timestamp;
    seen_on: IsoDate;
    arrived_at: Timestamp;
    nonce: string | null;
    result: TapAnswer['result'];
    reason: TapReason | null;
    entry_id: string | null;
    entry_seconds: number | null;
    needs_review: boolean;
    spent: boolean;
  };
  time_entries: {
    company_id: string;
    id: string;
    staff_id: string;
    starts_at: Timestamp;
    ends_at: Timestamp | null;
    breaks: Break[];
    source: Entry['source'];
    edited_by: string | null;
    edit_reason: string | null;
    start_tap_id: string | null;
    start_via: TapMark['via'] | null;
    end_tap_id: string | null;
    end_via: TapMark['via'] | null;
    work_date: IsoDate;
    worked_seconds: number;
    overtime_seconds: number;
    unpaid_break_seconds: number;
    exact_pay: string;
    overlong: boolean;
  };
  entry_changes: {
    company_id: string;
    entry_id: string;
    position: Generated<number>;
    id: Generated<string>;
    staff_id: string;
    work_date: IsoDate;
    changed_at: Timestamp;
    action: EntryChange['action'];
    cause: EntryChange['cause'];
    by_id: string | null;
    reason: string | null;
    before: EntryTimes | null;
    after: EntryTimes | null;
  };
  correction_requests: Pick<CorrectionRequest, 'id' | 'before' | 'wanted' | 'note' | 'status'> & {
    company_id: string;
    staff_id: string;
    entry_id: string | null;
    work_date: IsoDate;
    decided_by: string | null;
    decision_note: string | null;
    created_at: Timestamp;
  };
  review_dismissals: {
    company_id: string;
    item_id: string;
    item_at: Timestamp;
    dismissed_by: string;
    dismissed_at: Timestamp;
  };
}
