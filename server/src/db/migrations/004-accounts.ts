export default `
create table revoked_links (
  user_id uuid not null references users,
  account_id bigint not null references accounts,
  revoked_at bigint not null,
  primary key (user_id, account_id)
);

create table consents (
  id uuid primary key,
  user_id uuid not null references users,
  token_hash text not null references sessions on delete cascade,
  status text not null check (status in ('waiting', 'linked', 'failed')),
  expires_at bigint not null
);
create index on consents (user_id);
create index on consents (token_hash);

create table outside_valuation (
  single boolean primary key default true check (single),
  valued_on date not null
);
insert into outside_valuation (valued_on) values ('1900-01-01');

create table applications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users,
  status text not null check (status in ('draft', 'submitted', 'under_review', 'approved', 'rejected')),
  sealed_answers bytea,
  submitted_at bigint,
  received_at bigint,
  decided_at bigint,
  reason text,
  check ((status = 'rejected') = (reason is not null))
);
create index on applications (status, submitted_at, id);

create table id_photos (
  application_id uuid primary key references applications on delete cascade,
  sealed_jpeg bytea not null
);

create table practice_logins (
  login_id text primary key,
  password_hash text not null,
  account_id bigint not null unique references accounts,
  holdings jsonb not null
);

create table practice_consents (
  ticket_hash text primary key,
  consent_id uuid not null unique references consents on delete cascade,
  account_id bigint not null references accounts,
  return_path text not null,
  allowed boolean
);
`;
