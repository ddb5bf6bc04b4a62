import type { Page } from "@kotsubu/core/api/common";
import type { PositionPage } from "@kotsubu/core/api/community";
import type { LogEntry, QueuedPost, QueuedProfile, Report } from "@kotsubu/core/api/moderation";
import { isoOf } from "@kotsubu/core/calendar/day";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import { pageFrom } from "../http/paging";
import { newestFirst, oldestFirst } from "./paging";
import { POST_VIEW_SQL, presentPosts, type ViewRow } from "./post-view";
import type { ReportTarget } from "./tables";
import { suspended } from "./visibility";

type Stored<Item> = Omit<Item, "createdAt"> & { createdAt: number };

function dated<Row extends { createdAt: number }>(row: Row): Omit<Row, "createdAt"> & { createdAt: string } {
  return { ...row, createdAt: isoOf(row.createdAt) };
}

interface Case {
  targetId: string;
  reports: Report[];
}

const CASES_SQL = `
  select target_id, min(id) as position, json_agg(json_build_object(
    'id', id, 'reporterId', reporter_id, 'reason', reason, 'note', note, 'text', text, 'createdAt', created_at
  ) order by id) as reports
  from reports where open and target = $1 and target_id in (
    select target_id from reports where open and target = $1
    group by target_id having min(id) > $2 order by min(id) limit $3)
  group by target_id order by position`;

async function readCases(db: Db, target: ReportTarget, page: PositionPage): Promise<Page<Case>> {
  type Row = { targetId: string; position: number; reports: Stored<Report>[] };
  const rows = await runPrepared<Row>(db, CASES_SQL, [target, ...oldestFirst(page)]);
  return pageFrom(
    rows,
    page.limit,
    (row) => String(row.position),
    ({ targetId, reports }) => ({ targetId, reports: reports.map(dated) }),
  );
}

// A moderator's own blocks and mutes must not hide work from them, so these reads take no viewer.
const POSTS_SQL = `${POST_VIEW_SQL} where p.id = any($2)`;
const POST_CONTEXT_SQL = `
  select p.id, u.display_name, ${suspended("u.id")} as suspended, opening.body as parent_body
  from posts p join users u on u.id = p.author_id left join posts opening on opening.id = p.parent_id
  where p.id = any($1)`;

export async function readQueuedPosts(context: Context, page: PositionPage): Promise<Page<QueuedPost>> {
  const { db } = context;
  const { items, nextCursor } = await readCases(db, "post", page);
  const ids = items.map(({ targetId }) => targetId);
  const posts = await presentPosts(context, await runPrepared<ViewRow>(db, POSTS_SQL, [null, ids]));
  type Around = Pick<QueuedPost, "id" | "suspended" | "parentBody"> & { displayName: string };
  const contexts = await runPrepared<Around>(db, POST_CONTEXT_SQL, [ids]);
  const queued = items.map(({ targetId, reports }) => {
    const post = posts.find(({ id }) => id === targetId)!;
    const { displayName, ...around } = contexts.find(({ id }) => id === targetId)!;
    return { ...post, ...around, author: { ...post.author, displayName }, reports };
  });
  return { items: queued, nextCursor };
}

const PROFILES_SQL = `
  select u.id, u.display_name, u.bio, u.sample, coalesce(s.suspended, false) as suspended,
    case when u.deleted_at is not null then 'deleted' when s.profile_hidden then 'hidden' else 'visible' end as status
  from users u left join standings s on s.user_id = u.id where u.id = any($1)`;

export async function readQueuedProfiles(db: Db, page: PositionPage): Promise<Page<QueuedProfile>> {
  const { items, nextCursor } = await readCases(db, "profile", page);
  const ids = items.map(({ targetId }) => targetId);
  const profiles = await runPrepared<Omit<QueuedProfile, "reports">>(db, PROFILES_SQL, [ids]);
  const queued = items.map(({ targetId, reports }) => ({
    ...profiles.find(({ id }) => id === targetId)!,
    reports,
  }));
  return { items: queued, nextCursor };
}

const LOG_SQL = `
  select l.id, l.action, l.target_id, l.text, l.created_at,
    moderator.display_name as moderator_name, member.display_name as member_name,
    case when p.id is not null then json_build_object('body', p.body, 'revision', p.revision) end as hidden_post,
    coalesce(case l.action
      when 'hide_post' then p.id is not null
      when 'hide_profile' then s.profile_hidden
      when 'suspend' then s.suspended
    end, false) as in_force
  from (select * from moderation_log where id < $1 order by id desc limit $2) l
  join users member on member.id = l.member_id
  left join users moderator on moderator.id = l.moderator_id
  left join standings s on s.user_id = l.member_id
  left join posts p on l.action = 'hide_post' and p.id = l.target_id and p.status = 'hidden'
  order by l.id desc`;

export async function readLog(db: Db, page: PositionPage): Promise<Page<LogEntry>> {
  const rows = await runPrepared<Stored<LogEntry>>(db, LOG_SQL, newestFirst(page));
  return pageFrom(rows, page.limit, (row) => String(row.id), dated);
}
