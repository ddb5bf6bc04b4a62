import type { Page } from "@kotsubu/core/api/common";
import type { PositionPage } from "@kotsubu/core/api/community";
import type { ListedPerson, Profile } from "@kotsubu/core/api/people";
import { isoOf } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import { pageFrom } from "../http/paging";
import { newestFirst } from "./paging";
import type { TieKind } from "./tables";
import { hasProfile, hears, profileText, sees } from "./visibility";

const RECENT_POSTS_WEIGHED = 500;
const SUGGESTION_COUNT = 10;

const tied = (kind: TieKind): string =>
  `exists (select from ties where user_id = $1::uuid and kind = '${kind}' and other_id = u.id)`;

const PERSON_COLUMNS = `u.id, u.sample, ${profileText("u", "display_name")} as display_name,
  ${profileText("u", "bio")} as bio, ${tied("follow")} as followed`;

const PROFILE_SQL = `
  select ${PERSON_COLUMNS}, ${tied("mute")} as muted, u.created_at,
    (select count(*) from ties t where t.other_id = u.id and t.kind = 'follow' and ${sees("t.user_id")}) as follower_count,
    (select count(*) from ties t where t.user_id = u.id and t.kind = 'follow' and ${sees("t.other_id")}) as following_count,
    (select count(*) from posts where author_id = u.id and listed) as post_count
  from users u where u.id = $2 and ${hasProfile("u")}`;

const CAN_SEE_SQL = `select from users u where u.id = $2 and ${hasProfile("u")}`;

export async function canSee(db: Db, viewerId: string | null, userId: string): Promise<boolean> {
  return (await runPrepared(db, CAN_SEE_SQL, [viewerId, userId])).length > 0;
}

export async function readProfile(db: Db, viewerId: string | null, userId: string): Promise<Profile> {
  type Row = Omit<Profile, "createdAt"> & { createdAt: number };
  const [row] = await runPrepared<Row>(db, PROFILE_SQL, [viewerId, userId]);
  if (!row) throw new Refusal("not_found");
  return { ...row, createdAt: isoOf(row.createdAt) };
}

function tiesSql(kind: TieKind, owner: string, listed: string, condition = sees(`t.${listed}`)): string {
  return `
    select ${PERSON_COLUMNS}, page.position from (
      select t.${listed} as id, t.position from ties t
      where t.${owner} = $4 and t.kind = '${kind}' and t.position < $2 and ${condition}
      order by t.position desc limit $3
    ) page join users u using (id) order by page.position desc`;
}

const PEOPLE_SQL = {
  followers: tiesSql("follow", "other_id", "user_id"),
  following: tiesSql("follow", "user_id", "other_id"),
  blocked: tiesSql("block", "user_id", "other_id", "true"),
  muted: tiesSql("mute", "user_id", "other_id"),
};

export async function readPeople(
  db: Db,
  viewerId: string | null,
  list: keyof typeof PEOPLE_SQL,
  ownerId: string,
  page: PositionPage,
): Promise<Page<ListedPerson>> {
  if (!(await canSee(db, viewerId, ownerId))) throw new Refusal("not_found");
  const values = [viewerId, ...newestFirst(page), ownerId];
  const rows = await runPrepared<ListedPerson & { position: number }>(db, PEOPLE_SQL[list], values);
  return pageFrom(
    rows,
    page.limit,
    (row) => String(row.position),
    ({ id, displayName, sample, bio, followed }) => ({ id, displayName, sample, bio, followed }),
  );
}

// Being chosen as best answer counts for most. Posting a lot counts for little, so flooding earns nothing.
const SUGGESTIONS_SQL = `
  with recent as (
    select author_id, best_answer_id from posts where listed order by position desc limit ${RECENT_POSTS_WEIGHED}
  ), points as (
    select author_id, least(count(*), 3) as points from recent group by author_id
    union all
    select author_id, 3 from posts where id = any(array(select best_answer_id from recent)) and status = 'visible'
  )
  select ${PERSON_COLUMNS}
  from (select author_id as id, sum(points) as points from points group by author_id) ranked join users u using (id)
  where u.id is distinct from $1::uuid and not ${tied("follow")} and ${hears("u.id")}
    and ${profileText("u", "display_name")} is not null
  order by ranked.points desc, u.id limit ${SUGGESTION_COUNT}`;

export function suggestPeople(db: Db, viewerId: string | null): Promise<ListedPerson[]> {
  return runPrepared<ListedPerson>(db, SUGGESTIONS_SQL, [viewerId]);
}
