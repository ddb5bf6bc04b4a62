import { Refusal } from "@kotsubu/core/refusal";
import type { Updateable } from "kysely";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import type { Work } from "./news";
import { notify, notifyOfReply, withdrawNoticesOf } from "./notices";
import type { CommunityTables, PostRow } from "./tables";
import { inPublic, reachable, suspended } from "./visibility";

const LOCK_SQL = "select * from posts where id = $1 for no key update";
const REACHABLE_SQL = `select from posts p where p.id = $2 and ${reachable("p")}`;
const PUBLIC_SQL = `select from posts p where p.id = $1 and ${inPublic("p")}`;

const ANSWERED_SQL = `
  update posts q set answered = not answered
  where q.id = any($1) and q.answered <> exists (
    select from posts r where r.parent_id = q.id and r.author_id <> q.author_id
      and r.status = 'visible' and not ${suspended("r.author_id")})`;

/** Every change to a post or its reports starts here, so that they happen one at a time. */
export async function lockPost(trx: Db, id: string): Promise<PostRow> {
  const [post] = await runPrepared<PostRow>(trx, LOCK_SQL, [id]);
  if (!post) throw new Refusal("not_found");
  return post;
}

export async function canReach(db: Db, viewerId: string, id: string): Promise<boolean> {
  return (await runPrepared(db, REACHABLE_SQL, [viewerId, id])).length > 0;
}

export async function lockOwnPost(trx: Db, authorId: string, id: string): Promise<PostRow> {
  const post = await lockPost(trx, id);
  if (post.authorId !== authorId || post.status === "deleted") throw new Refusal("not_found");
  return post;
}

export async function isPublic(db: Db, id: string): Promise<boolean> {
  return (await runPrepared(db, PUBLIC_SQL, [id])).length > 0;
}

/** After all of a member's replies have come or gone at once. */
export async function recountAnswersBy(trx: Db, authorId: string): Promise<void> {
  const openings = await trx
    .selectFrom("posts")
    .select("id")
    .where("id", "in", trx.selectFrom("posts").select("parentId").where("authorId", "=", authorId))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  await runPrepared(trx, ANSWERED_SQL, [openings.map(({ id }) => id)]);
}

async function settleConversation(work: Work, reply: PostRow, isNowPublic: boolean): Promise<void> {
  const opening = await lockPost(work.trx, reply.parentId!);
  await runPrepared(work.trx, ANSWERED_SQL, [[opening.id]]);
  await (isNowPublic ? notifyOfReply(work, reply, opening) : withdrawNoticesOf(work, reply));
}

export async function announceNewPost(work: Work, post: PostRow): Promise<void> {
  const shown = await isPublic(work.trx, post.id);
  if (post.parentId) await settleConversation(work, post, shown);
  if (post.status === "held") await notify(work, [post.authorId], "post_held", { postId: post.id });
  await work.news.aboutPost("post.created", post, shown);
}

const STATUS_EVENTS = {
  visible: "post.restored",
  held: "post.hidden",
  hidden: "post.hidden",
  deleted: "post.deleted",
} as const;

const STATUS_NOTICES = { visible: "post_restored", held: "post_held", hidden: "post_hidden" } as const;

/** Changes a locked post, and tells its readers and, of a change of status, its author. */
export async function updatePost(
  work: Work,
  before: PostRow,
  changes: Updateable<CommunityTables["posts"]>,
): Promise<void> {
  const { trx, news } = work;
  const wasPublic = await isPublic(trx, before.id);
  const post = await trx
    .updateTable("posts")
    .set(changes)
    .where("id", "=", before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (post.status === before.status) return news.aboutPost("post.edited", post, wasPublic);

  const shown = await isPublic(trx, post.id);
  if (post.parentId) await settleConversation(work, post, shown);
  if (post.status !== "deleted") {
    await notify(work, [post.authorId], STATUS_NOTICES[post.status], { postId: post.id });
  }
  await news.aboutPost(STATUS_EVENTS[post.status], post, wasPublic || shown);
}

/** Reports keep their own copy of the text. The row stays, so that a resent request cannot post it again. */
export const ERASED = { status: "deleted", body: "", searchText: "", code: null, attached: null } as const;
