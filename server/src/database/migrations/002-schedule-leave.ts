export const scheduleLeave = `
alter table companies
  add work_days smallint[],
  add modules jsonb not null default '{"time": true, "schedule": true, "leave": true}';
alter table staff add work_days smallint[];

create table shift_types (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  position bigint generated always as identity,
  name text not null,
  colour text not null,
  times jsonb not null,
  archived boolean not null,
  primary key (company_id, id)
);

create table off_types (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  position bigint generated always as identity,
  name text not null,
  paid boolean not null,
  yearly_days real,
  archived boolean not null,
  primary key (company_id, id)
);

insert into off_types (company_id, id, name, paid, archived)
select id, gen_random_uuid(), usual.name, usual.paid, false
from companies, (values ('Vacation', true), ('Sick leave', true), ('Unpaid leave', false), ('Day off', false))
  as usual (name, paid);

create table leave_requests (
  company_id uuid not null,
  id uuid not null,
  position bigint generated always as identity,
  staff_id uuid not null,
  off_type_id uuid not null,
  first_date date not null,
  last_date date not null,
  dates text[] not null,
  note text not null,
  status text not null,
  decided_by uuid,
  decision_note text,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, staff_id) references staff on delete cascade,
  foreign key (company_id, decided_by) references staff on delete cascade,
  foreign key (company_id, off_type_id) references off_types deferrable initially deferred,
  constraint leave_never_overlaps exclude using gist (
    staff_id with =, company_id with =, daterange(first_date, last_date, '[]') with &&
  ) where (status in ('pending', 'approved'))
);
create index on leave_requests (company_id, position);
create index on leave_requests (company_id, staff_id);

create table leave_allowances (
  company_id uuid not null,
  year smallint not null,
  staff_id uuid not null,
  off_type_id uuid not null,
  days real not null,
  primary key (company_id, year, staff_id, off_type_id),
  foreign key (company_id, staff_id) references staff on delete cascade,
  foreign key (company_id, off_type_id) references off_types on delete cascade
);

-- The links to types are checked at commit, so that a whole company can go in one statement.
create table schedule_cells (
  company_id uuid not null,
  staff_id uuid not null,
  date date not null,
  shift_type_id uuid,
  off_type_id uuid,
  leave_request_id uuid,
  updated_at timestamptz not null,
  updated_by uuid not null,
  primary key (company_id, staff_id, date),
  foreign key (company_id, staff_id) references staff on delete cascade,
  foreign key (company_id, shift_type_id) references shift_types deferrable initially deferred,
  foreign key (company_id, off_type_id) references off_types deferrable initially deferred,
  foreign key (company_id, leave_request_id) references leave_requests on delete cascade,
  check (case when leave_request_id is null then num_nonnulls(shift_type_id, off_type_id) = 1
    else off_type_id is not null end)
);
create index on schedule_cells (company_id, date);
create index on schedule_cells (company_id, off_type_id, date) include (staff_id) where off_type_id is not null;
create index on schedule_cells (company_id, leave_request_id) where leave_request_id is not null;

-- Paid days off that a delegate gave or took from themselves, for the owner to review.
create table own_paid_days (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  staff_id uuid not null,
  dates text[] not null,
  changed_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, staff_id) references staff on delete cascade
);

create table notifications (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  position bigint generated always as identity,
  staff_id uuid not null,
  kind text not null,
  ref_id text not null,
  title text not null,
  text text not null,
  sent_at timestamptz not null,
  read boolean not null default false,
  primary key (company_id, id),
  foreign key (company_id, staff_id) references staff on delete cascade
);
create index on notifications (company_id, staff_id, position);
create index on notifications (company_id, staff_id) where not read;
`;
