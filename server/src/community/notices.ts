import type { CommunityNotice } from "@kotsubu/core/api/community-notices";
import { runPrepared } from "../db/prepared";
import type { Work } from "./news";
import type { PostRow } from "./tables";
import { OUT_OF_EARSHOT_SQL } from "./visibility";

const MAX_EARLIER_REPLIERS_TOLD = 20;

interface Cause {
  actorId?: string;
  postId?: string;
}

/** Stores only IDs, so the inbox can check and read each afresh. A member's same act is told once. */
export async function notify(
  { trx, news, now }: Work,
  userIds: string[],
  kind: CommunityNotice["kind"],
  cause: Cause = {},
): Promise<void> {
  const barred = cause.actorId
    ? await runPrepared<{ userId: string }>(trx, OUT_OF_EARSHOT_SQL, [[cause.actorId], ["block", "mute"]])
    : [];
  const rows = userIds
    .filter((id) => id !== cause.actorId && !barred.some(({ userId }) => userId === id))
    .map((userId) => ({ userId, notice: { kind }, createdAt: now, ...cause }));
  if (rows.length === 0) return;
  const added = await trx
    .insertInto("inbox")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning("userId")
    .execute();
  news.tell(
    added.map(({ userId }) => userId),
    { type: "inbox.changed" },
  );
}

/** A reply reaches whoever opened the conversation. Their own reply reaches those who answered before. */
export async function notifyOfReply(work: Work, reply: PostRow, opening: PostRow): Promise<void> {
  const cause = { actorId: reply.authorId, postId: reply.id };
  if (reply.authorId !== opening.authorId) {
    return notify(work, [opening.authorId], opening.kind === "question" ? "answered" : "replied", cause);
  }
  const earlier = await work.trx
    .selectFrom("posts")
    .select("authorId")
    .where("parentId", "=", opening.id)
    .where("status", "=", "visible")
    .orderBy("position", "desc")
    .limit(MAX_EARLIER_REPLIERS_TOLD)
    .execute();
  await notify(work, [...new Set(earlier.map(({ authorId }) => authorId))], "replied", cause);
}

/** The inbox leaves out a reply that has gone; this has those who were told of it look again. */
export async function withdrawNoticesOf({ trx, news }: Work, reply: PostRow): Promise<void> {
  const told = await trx
    .selectFrom("inbox")
    .select("userId")
    .where((row) => row.and({ actorId: reply.authorId, postId: reply.id }))
    .execute();
  news.tell(
    told.map(({ userId }) => userId),
    { type: "inbox.changed" },
  );
}
