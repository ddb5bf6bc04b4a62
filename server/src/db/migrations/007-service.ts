export default `
create table clock (
  single boolean primary key default true check (single),
  stopped_at bigint,
  offset_ms bigint not null default 0
);

create table server_key (
  single boolean primary key default true check (single),
  fingerprint text not null
);

create table attempts (
  key_hash text primary key,
  count integer not null,
  resets_at bigint not null
);
`;
