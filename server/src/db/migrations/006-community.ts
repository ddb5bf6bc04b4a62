export default `
alter table inbox add actor_id uuid, add post_id uuid;
create index on inbox (user_id, id) where not read;
`;
