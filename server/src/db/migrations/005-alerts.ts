export default `
-- For the ranking of what members bought lately. Plans' orders, which are nearly all, stay out of it.
create index orders_picked on orders (created_at) where plan_id is null and side = 'buy';

create table favourites (
  user_id uuid not null references users,
  code text not null references instruments,
  alerts_on boolean not null default false,
  threshold_pct numeric(3, 1) not null,
  added_at bigint not null,
  armed_at bigint not null default 0,
  id bigint generated always as identity,
  primary key (user_id, code)
);
create index on favourites (code, threshold_pct) where alerts_on;
create index on favourites (code, armed_at) where alerts_on;

create table alert_settings (
  user_id uuid primary key references users,
  threshold_pct numeric(3, 1) not null
);

create table push_devices (
  session_hash text primary key references sessions on delete cascade,
  user_id uuid not null,
  token text not null
);
create index on push_devices (user_id);

create table alert_events (
  user_id uuid not null,
  trading_date date not null,
  code text not null,
  id uuid not null default gen_random_uuid(),
  pct_move double precision not null,
  sent_at bigint not null,
  primary key (user_id, trading_date, code)
);
`;
