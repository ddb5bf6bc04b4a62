import type { Page } from "@kotsubu/core/api/common";
import type { PositionPage, Post } from "@kotsubu/core/api/community";
import { isoOf } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import { runPrepared } from "../db/prepared";
import { pageFrom } from "../http/paging";
import { drawSubjects } from "./cards";
import type { PostRow } from "./tables";
import { audible, profileText, reachable, sees } from "./visibility";

export type ViewRow = Pick<PostRow, "attached" | "showAmounts" | "createdAt"> &
  Omit<Post, "author" | "instrument" | "tradeId" | "attachment" | "createdAt"> &
  Omit<Post["author"], "id">;

/** Posts `p` by authors `u`, with their counts as the viewer `$1` sees them. The caller adds which posts. */
export const POST_VIEW_SQL = `
  select p.id, p.position, p.author_id, p.parent_id, p.kind, p.body, p.code, p.attached, p.show_amounts,
    p.status, p.private, p.revision, p.created_at, u.sample, ${profileText("u", "display_name")} as display_name,
    replies.reply_count, replies.best_answer_id, liking.like_count, liking.liked,
    (select count(distinct reporter_id) from reports where target = 'post' and target_id = p.id and open)
      as report_count
  from posts p
  cross join lateral (select * from users where id = p.author_id offset 0) u
  cross join lateral (
    select count(*) as reply_count, (array_agg(r.id) filter (where r.id = p.best_answer_id))[1] as best_answer_id
    from posts r where r.parent_id = p.id and ${audible("r")}
  ) replies
  cross join lateral (
    select count(*) as like_count, coalesce(bool_or(l.user_id = $1::uuid), false) as liked
    from likes l where l.post_id = p.id and ${sees("l.user_id")}
  ) liking`;

export async function presentPosts(context: Context, rows: ViewRow[]): Promise<Post[]> {
  const draw = await drawSubjects(context, rows);
  return rows.map(({ attached, showAmounts, displayName, sample, createdAt, ...row }) => ({
    ...row,
    ...draw({ code: row.code, attached, showAmounts }),
    author: { id: row.authorId, displayName, sample },
    tradeId: attached?.type === "trade" ? attached.orderId : null,
    createdAt: isoOf(createdAt),
  }));
}

/** Chooses and reads in one statement, so a post that is hidden meanwhile cannot leave a page short. */
export function pageSql(positionsSql: string, order: "asc" | "desc" = "desc"): string {
  return `${POST_VIEW_SQL} where p.position = any(array(${positionsSql})) order by p.position ${order}`;
}

export async function readPage(
  context: Context,
  text: string,
  values: unknown[],
  page: PositionPage,
): Promise<Page<Post>> {
  const rows = await runPrepared<ViewRow>(context.db, text, values);
  const { items, nextCursor } = pageFrom(
    rows,
    page.limit,
    (row) => String(row.position),
    (row) => row,
  );
  return { items: await presentPosts(context, items), nextCursor };
}

const ONE_POST_SQL = `${POST_VIEW_SQL} where p.id = $2 and ${reachable("p")}`;
const WRITTEN_POST_SQL = `${POST_VIEW_SQL} where p.id = $2 and p.author_id = $1`;

async function readOne(context: Context, text: string, values: unknown[]): Promise<Post> {
  const [post] = await presentPosts(context, await runPrepared<ViewRow>(context.db, text, values));
  if (!post) throw new Refusal("not_found");
  return post;
}

export function readPost(context: Context, viewerId: string | null, id: string): Promise<Post> {
  return readOne(context, ONE_POST_SQL, [viewerId, id]);
}

/** The answer to a write, whatever has become of the post since. */
export function readWrittenPost(context: Context, authorId: string, id: string): Promise<Post> {
  return readOne(context, WRITTEN_POST_SQL, [authorId, id]);
}
