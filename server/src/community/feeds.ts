import type { Page } from "@kotsubu/core/api/common";
import type { Feed, FeedRequest, PositionPage, Post } from "@kotsubu/core/api/community";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import { newestFirst, oldestFirst } from "./paging";
import { pageSql, readPage, readPost } from "./post-view";
import { searchSql, searchValues } from "./search";
import { hears, inConversation, inFeeds, readable } from "./visibility";

// In each query `$1` is the viewer, `$2` the cursor and `$3` the number of rows.

const FEED_FILTERS: Record<Feed, string> = {
  latest: "true",
  following: "f.author_id in (select other_id from ties where user_id = $1 and kind = 'follow')",
  questions: "f.kind = 'question'",
  unanswered: "f.kind = 'question' and not f.answered",
};

// Only the members whose next posts are the newest can have any post on this page. So the work is one index
// probe for each followed member and a page from a few of them, however many posts there are.
const FOLLOWING_SQL = pageSql(`
  with heads as materialized (
    select t.other_id, head.position
    from ties t cross join lateral (
      select position from posts where author_id = t.other_id and listed and position < $2
      order by position desc limit 1
    ) head
    where t.user_id = $1 and t.kind = 'follow' and ${hears("t.other_id")}
    order by head.position desc limit $3
  )
  select f.position from heads cross join lateral (
    select position from posts
    where author_id = heads.other_id and listed and position <= heads.position
      and position >= (select case when count(*) = $3 then min(position) else 0 end from heads)
    order by position desc limit $3
  ) f
  order by f.position desc limit $3`);

function newestSql(condition: string): string {
  return pageSql(`select f.position from posts f where ${condition} and f.position < $2
    order by f.position desc limit $3`);
}

export function readFeed(
  context: Context,
  viewerId: string | null,
  request: FeedRequest,
): Promise<Page<Post>> {
  const { feed, code, q } = request;
  if (feed === "following" && viewerId === null) throw new Refusal("signed_out");
  const values = [viewerId, ...newestFirst(request), ...(code ? [code] : [])];
  const condition = `${inFeeds("f")} and ${FEED_FILTERS[feed]} ${code ? "and f.code = $4" : ""}`;
  if (q?.trim()) {
    const text = pageSql(searchSql(condition, values.length + 1));
    return readPage(context, text, [...values, ...searchValues(q)], request);
  }
  return readPage(
    context,
    feed === "following" && !code ? FOLLOWING_SQL : newestSql(condition),
    values,
    request,
  );
}

const MEMBER_POSTS_SQL = newestSql(
  `f.author_id = $4 and f.parent_id is null and ${readable("f")} and f.kind = coalesce($5, f.kind)`,
);

export function readMemberPosts(
  context: Context,
  viewerId: string | null,
  authorId: string,
  page: PositionPage & { kind?: Post["kind"] },
): Promise<Page<Post>> {
  return readPage(context, MEMBER_POSTS_SQL, [viewerId, ...newestFirst(page), authorId, page.kind], page);
}

const REPLIES_SQL = pageSql(
  `select f.position from posts f where f.parent_id = $4 and ${inConversation("f")} and f.position > $2
   order by f.position limit $3`,
  "asc",
);

export async function readReplies(
  context: Context,
  viewerId: string | null,
  postId: string,
  page: PositionPage,
): Promise<Page<Post>> {
  await readPost(context, viewerId, postId);
  return readPage(context, REPLIES_SQL, [viewerId, ...oldestFirst(page), postId], page);
}
