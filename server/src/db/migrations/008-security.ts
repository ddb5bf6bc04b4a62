export default `
alter table sessions
  add id bigint generated always as identity,
  add device text check (device in ('ios', 'android', 'web')),
  add created_at bigint not null default extract(epoch from now()) * 1000,
  add used_at bigint not null default extract(epoch from now()) * 1000;
update sessions set created_at = expires_at - 30 * 86400000::bigint;

-- Addresses were hashed without a key, and cannot be told from devices.
delete from known_sources;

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
`;
