export const accountsTeamTime = `
create extension if not exists btree_gist;

create table users (
  id uuid primary key,
  email text not null unique,
  name text,
  password_hash text not null,
  created_at timestamptz not null
);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on sign_ins (user_id);

-- The shape that rate-limiter-flexible expects.
create table rate_counters (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table companies (
  id uuid primary key,
  name text not null,
  owner_id uuid not null references users,
  currency text not null,
  week_start smallint not null,
  time_zone text not null,
  recorder_pin_hash text,
  created_at timestamptz not null
);

create table staff (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  name text collate "und-x-icu" not null,
  user_id uuid unique references users,
  is_owner boolean not null,
  perms jsonb not null,
  terms jsonb not null,
  invite_code text unique,
  invite_expires_at timestamptz,
  archived_at timestamptz,
  primary key (company_id, id)
);
create index on staff (company_id, name, id);

create table tap_keys (
  company_id uuid not null,
  staff_id uuid not null,
  public_key text not null,
  sign_in_id uuid references sign_ins on delete set null,
  position bigint generated always as identity,
  retired_at timestamptz,
  primary key (company_id, staff_id, public_key),
  foreign key (company_id, staff_id) references staff on delete cascade
);
create index on tap_keys (sign_in_id);

create table recorders (
  company_id uuid not null,
  id uuid not null,
  name text not null,
  -- Null once it is revoked or has left recorder mode.
  token_hash bytea unique,
  created_by uuid not null,
  created_at timestamptz not null,
  last_heard_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, created_by) references staff on delete cascade
);

create table taps (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  staff_id uuid,
  recorder_id uuid,
  sent_by uuid,
  via text not null,
  seen_at timestamptz not null,
  seen_on date not null,
  arrived_at timestamptz not null,
  nonce text collate "C",
  result text not null,
  reason text,
  entry_id uuid,
  entry_seconds integer,
  needs_review boolean not null,
  spent boolean not null,
  primary key (company_id, id),
  unique (company_id, nonce),
  foreign key (company_id, staff_id) references staff on delete cascade,
  foreign key (company_id, sent_by) references staff on delete cascade,
  foreign key (company_id, recorder_id) references recorders on delete cascade
);
create index on taps (company_id, staff_id, seen_at);
create index on taps (company_id, seen_at) where needs_review;
create index on taps (company_id, sent_by) where sent_by is not null;

create table time_entries (
  company_id uuid not null,
  id uuid not null,
  staff_id uuid not null,
  starts_at timestamptz not null,
  work_date date not null,
  worked_seconds integer not null,
  overtime_seconds integer not null,
  unpaid_break_seconds integer not null,
  ends_at timestamptz check (ends_at > starts_at),
  exact_pay numeric not null,
  overlong boolean not null,
  breaks jsonb not null,
  source text not null,
  edited_by uuid,
  edit_reason text,
  start_tap_id uuid,
  start_via text,
  end_tap_id uuid,
  end_via text,
  primary key (company_id, id),
  foreign key (company_id, staff_id) references staff on delete cascade,
  foreign key (company_id, edited_by) references staff on delete cascade,
  -- An open entry takes up only its first instant. Deferrable, so that one statement can move several.
  constraint time_entries_never_overlap exclude using gist (
    staff_id with =,
    company_id with =,
    tstzrange(starts_at, coalesce(ends_at, starts_at), case when ends_at is null then '[]' else '[)' end) with &&
  ) deferrable
);
create index on time_entries (company_id, starts_at, id);
create index on time_entries (company_id, staff_id, starts_at);
create index on time_entries (company_id, starts_at) where ends_at is null or overlong;
create index on time_entries (company_id, edited_by) where edited_by is not null;

create table entry_changes (
  company_id uuid not null,
  entry_id uuid not null,
  position bigint generated always as identity,
  id uuid not null default gen_random_uuid(),
  staff_id uuid not null,
  work_date date not null,
  changed_at timestamptz not null,
  action text not null,
  cause text not null,
  by_id uuid,
  reason text,
  before jsonb,
  after jsonb,
  primary key (company_id, entry_id, position),
  foreign key (company_id, staff_id) references staff on delete cascade,
  foreign key (company_id, by_id) references staff on delete cascade
);
create index on entry_changes (company_id, staff_id, changed_at);
create index on entry_changes (company_id, by_id) where by_id is not null;
create index on entry_changes (company_id, changed_at) where action = 'deleted';

-- The item's time is part of the key, so that an entry which changes again comes back for review.
create table review_dismissals (
  company_id uuid not null,
  item_id uuid not null,
  item_at timestamptz not null,
  dismissed_by uuid not null,
  dismissed_at timestamptz not null,
  primary key (company_id, item_id, item_at),
  foreign key (company_id, dismissed_by) references staff on delete cascade
);

create function refuse_rewrite() returns trigger language plpgsql as
  $$ begin raise exception 'The rows of % are never rewritten', tg_table_name; end $$;
create trigger never_rewritten before update on entry_changes execute function refuse_rewrite();
`;
