export default `
create table clock (
  single boolean primary key default true check (single),
  stopped_at bigint,
  offset_ms bigint not null default 0
);
`;
