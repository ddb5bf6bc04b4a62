export default `
create table users (
  id uuid primary key default gen_random_uuid(),
  display_name text not null,
  bio text,
  role text not null default 'user' check (role in ('user', 'moderator')),
  sample boolean not null default false,
  created_at bigint not null,
  deleted_at bigint
);

create table credentials (
  user_id uuid primary key references users,
  login_id text not null unique,
  password_hash text not null
);

create table second_steps (
  user_id uuid primary key references credentials on delete cascade,
  sealed_key bytea not null,
  active boolean not null default false,
  last_period bigint not null default 0
);

create table recovery_codes (
  user_id uuid not null references second_steps on delete cascade,
  code_hash text not null,
  primary key (user_id, code_hash)
);

create table reset_codes (
  user_id uuid primary key references credentials on delete cascade,
  code_hash text not null unique,
  expires_at bigint not null
);

create table known_sources (
  user_id uuid not null references credentials on delete cascade,
  source_hash text not null,
  expires_at bigint not null,
  primary key (user_id, source_hash)
);

create table sessions (
  token_hash text primary key,
  id bigint generated always as identity,
  user_id uuid not null references users,
  device text check (device in ('ios', 'android', 'web')),
  created_at bigint not null,
  used_at bigint not null,
  expires_at bigint not null
);
create index on sessions (user_id);
create index on sessions (expires_at);
create index on known_sources (expires_at);

create table broker_links (
  user_id uuid primary key references users,
  account_id bigint not null unique,
  status text not null check (status in ('active', 'expired')),
  linked_at bigint not null
);

create table inbox (
  user_id uuid not null,
  id bigint generated always as identity,
  notice jsonb not null,
  created_at bigint not null,
  read boolean not null default false,
  primary key (user_id, id)
);
`;
