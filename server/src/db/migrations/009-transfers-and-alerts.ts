export default `
create table unfinished_transfers (
  account_id bigint not null,
  request_id uuid not null,
  kind text not null,
  amount_yen bigint not null check (amount_yen > 0),
  retry_at bigint not null default 0,
  primary key (account_id, request_id, kind)
);

alter table favourites add column armed_at bigint not null default 0;
create index on favourites (code, armed_at) where alerts_on;

alter table practice_logins drop column drifts;
`;
