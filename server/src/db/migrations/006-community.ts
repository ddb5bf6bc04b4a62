export default `
create table standings (
  user_id uuid primary key references users,
  terms_accepted_at bigint,
  suspended boolean not null default false,
  profile_hidden boolean not null default false
);
create index on standings (user_id) where suspended;
create index on users (id) where role = 'moderator';

create table posts (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity unique,
  author_id uuid not null references users,
  parent_id uuid references posts,
  kind text not null check (kind in ('opinion', 'question', 'memo', 'reply')),
  status text not null check (status in ('visible', 'held', 'hidden', 'deleted')),
  private boolean not null default false check (kind = 'memo' or not private),
  listed boolean not null generated always as (status = 'visible' and not private and parent_id is null) stored,
  answered boolean not null default false,
  show_amounts boolean not null default false,
  revision integer not null default 0,
  best_answer_id uuid,
  created_at bigint not null,
  request_id uuid not null,
  request_hash text not null,
  code text references instruments,
  attached jsonb,
  body text not null,
  search_text text not null,
  unique (author_id, request_id),
  check ((kind = 'reply') = (parent_id is not null))
);
create index on posts (position) where listed;
create index on posts (position) where listed and kind = 'question';
create index on posts (position) where listed and kind = 'question' and not answered;
create index on posts (code, position) where listed and code is not null;
create index on posts (author_id, position) where listed;
create index on posts (author_id, position) where parent_id is null;
create index on posts (parent_id, position) where parent_id is not null;

-- Japanese has no spaces, so text is indexed by each pair of characters, each kanji and each three Latin letters.
-- A key also holds its post's shelf (65,536 posts), so that a search reads the newest shelves only.
create function search_keys(shelf bigint, folded text) returns integer[]
language plpgsql immutable strict parallel safe cost 10000 as $$
declare
  keys integer[] := '{}';
  base integer := shelf << 16;
  letter text;
  this bigint;
  last bigint := 32;
  before_last bigint := 32;
begin
  foreach letter in array string_to_array(folded, null) loop
    this := ascii(letter);
    if this > 32 and last > 32 then
      keys := keys || (base + (last * 40503 + this) % 65521)::integer;
      if before_last > 32 and greatest(this, last, before_last) < 128 then
        keys := keys || (base + (before_last * 7919 + last * 40503 + this) % 65521)::integer;
      end if;
    end if;
    if this >= 13312 then
      keys := keys || (base + this % 65521)::integer;
    end if;
    before_last := last;
    last := this;
  end loop;
  return keys;
end $$;
create index posts_search on posts using gin (search_keys(position >> 16, search_text))
  with (fastupdate = off) where listed;

create table likes (
  post_id uuid not null references posts,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);
create index on likes (user_id);

create table ties (
  user_id uuid not null references users,
  kind text not null check (kind in ('follow', 'block', 'mute')),
  other_id uuid not null references users check (other_id <> user_id),
  position bigint generated always as identity,
  created_at bigint not null,
  primary key (user_id, kind, other_id)
);
create index on ties (other_id, kind, position) include (user_id);

create table reports (
  id bigint generated always as identity primary key,
  target text not null check (target in ('post', 'profile')),
  target_id uuid not null,
  reporter_id uuid references users,
  reason text not null,
  note text,
  text text not null,
  text_hash text not null,
  open boolean not null default true,
  created_at bigint not null,
  unique (target_id, reporter_id, text_hash)
);
create index on reports (target_id, target) where open;

create table moderation_log (
  id bigint generated always as identity primary key,
  action text not null,
  moderator_id uuid references users,
  target_id uuid not null,
  member_id uuid not null references users,
  text text,
  created_at bigint not null
);

alter table inbox add actor_id uuid, add post_id uuid;
create index on inbox (user_id, id) where not read;
create unique index on inbox (actor_id, user_id, post_id, (notice ->> 'kind')) nulls not distinct
  where actor_id is not null;
`;
