export const mailOwnAccount = `
alter table users
  add email_confirmed boolean not null default false,
  add mail_copies boolean not null default true;

create table mailed_codes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  email text not null,
  purpose text not null,
  -- Null until the job that mails the code has drawn it.
  code_hash text,
  tries integer not null default 0,
  expires_at timestamptz not null
);
create index on mailed_codes (email);
create index on mailed_codes (user_id);

-- A row for each mail that still counts toward a limit.
create table mail_counts (
  id bigint generated always as identity primary key,
  key_hash bytea not null,
  expires_at timestamptz not null
);
create index on mail_counts (key_hash);

-- The notifications that exist already get no mail copy.
alter table notifications add awaits_mail_copy boolean not null default false;
alter table notifications alter awaits_mail_copy set default true;
create index on notifications (sent_at) where awaits_mail_copy;

-- Deleting a company follows each link to staff once for every person.
create index on leave_requests (company_id, decided_by);
create index on leave_allowances (company_id, staff_id);
create index on correction_requests (company_id, decided_by);
create index on review_dismissals (company_id, dismissed_by);
`;
