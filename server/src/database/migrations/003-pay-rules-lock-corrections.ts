export const payRulesLockCorrections = `
alter table companies
  add pay_rules jsonb,
  add locked_through date,
  add hide_pay_from_delegates boolean not null default false;
update companies set pay_rules = jsonb_build_array(jsonb_build_object(
  'from', '2000-01-01', 'weekStart', week_start, 'weeklyOvertimeHours', null, 'autoBreak', null));
alter table companies alter pay_rules set not null, drop week_start;

create table correction_requests (
  company_id uuid not null,
  id uuid not null,
  staff_id uuid not null,
  entry_id uuid,
  work_date date not null,
  before jsonb,
  wanted jsonb not null,
  note text not null,
  status text not null,
  decided_by uuid,
  decision_note text,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, staff_id) references staff on delete cascade,
  foreign key (company_id, decided_by) references staff on delete cascade
);
create index on correction_requests (company_id, staff_id, created_at);
create index on correction_requests (company_id) where status = 'pending';

create table calendar_feeds (
  company_id uuid not null,
  staff_id uuid not null,
  user_id uuid not null references users on delete cascade,
  token text not null unique,
  primary key (company_id, staff_id),
  foreign key (company_id, staff_id) references staff on delete cascade
);
`;
