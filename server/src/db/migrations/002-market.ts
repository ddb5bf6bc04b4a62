export default `
create table market_state (
  single boolean primary key default true check (single),
  version bigint not null default 0,
  closures jsonb not null default '[]'
);
insert into market_state default values;

create table instruments (
  code text primary key,
  name text not null,
  class text not null,
  unit_size integer not null default 100,
  categories text[] not null default '{}',
  price_lag integer not null default 0,
  settlement_lag integer not null default 2,
  tsumitate boolean not null default false,
  growth boolean not null default true,
  closed_days jsonb not null default '[]',
  retention_pct numeric(8, 4) not null default 0,
  prospectus_version integer not null default 1,
  name_en text,
  aliases text[] not null default '{}',
  description text,
  description_en text,
  prominence integer not null default 0,
  practice boolean not null default false,
  trust_fee_pct numeric(9, 6),
  region text,
  asset_kind text,
  risk_level integer,
  prospectus text,
  prospectus_en text,
  tick jsonb,
  tick_version bigint not null default 0,
  version bigint not null,
  history_version bigint not null default 0
);
create index on instruments (version);

-- Instruments are never deleted, and a foreign key here would slow every import and tick.
create table daily_prices (
  code text not null,
  day date not null,
  price numeric(14, 4) not null check (price > 0),
  primary key (code, day)
);

create table ticks (
  code text not null,
  at bigint not null,
  id bigint generated always as identity,
  price numeric(14, 4) not null check (price > 0),
  primary key (code, at, id)
);

create table demo (
  single boolean primary key default true check (single),
  started_at bigint not null,
  simulated_through bigint not null,
  ready boolean not null
);

create table corporate_actions (
  code text not null references instruments,
  day date not null,
  kind text not null,
  action jsonb not null,
  primary key (code, day, kind)
);
`;
