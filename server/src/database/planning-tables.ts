import type { IsoDate, LeaveStatus, Notice, ShiftType } from '@tallyshift/core';
import type { Generated } from 'kysely';
import type { Timestamp } from './timestamps';

interface TypeColumns {
  company_id: string;
  id: string;
  position: Generated<number>;
  name: string;
  archived: boolean;
}

/** The tables of the schedule, leave and notifications. */
export interface PlanningTables {
  shift_types: TypeColumns & { colour: string; times: ShiftType['times'] };
  off_types: TypeColumns & { paid: boolean; yearly_days: number | null };
  schedule_cells: {
    company_id: string;
    staff_id: string;
    date: IsoDate;
    shift_type_id: string | null;
    off_type_id: string | null;
    leave_request_id: string | null;
    updated_at: Timestamp;
    updated_by: string;
  };
  own_paid_days: {
    company_id: string;
    id: Generated<string>;
    staff_id: string;
    dates: IsoDate[];
    changed_at: Timestamp;
  };
  leave_requests: {
    company_id: string;
    id: string;
    position: Generated<number>;
    staff_id: string;
    off_type_id: string;
    first_date: IsoDate;
    last_date: IsoDate;
    dates: IsoDate[];
    note: string;
    status: LeaveStatus;
    decided_by: string | null;
    decision_note: string | null;
    created_at: Timestamp;
  };
  leave_allowances: {
    company_id: string;
    year: number;
    staff_id: string;
    off_type_id: string;
    days: number;
  };
  calendar_feeds: { company_id: string; staff_id: string; user_id: string; token: string };
  notifications: {
    company_id: string;
    id: Generated<string>;
    position: Generated<number>;
    staff_id: string;
    kind: Notice['kind'];
    ref_id: string;
    title: string;
    text: string;
    parts: Notice['parts'];
    sent_at: Timestamp;
    read: Generated<boolean>;
  };
}
