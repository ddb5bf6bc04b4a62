import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import { changeCommunity } from "./news";
import { notify } from "./notices";
import { canReach, lockOwnPost, updatePost } from "./post-state";
import { admitWriter } from "./standing";

export async function setLiked(
  context: Context,
  userId: string,
  postId: string,
  liked: boolean,
): Promise<void> {
  const { db } = context;
  if (!liked) {
    await db.deleteFrom("likes").where("postId", "=", postId).where("userId", "=", userId).execute();
    return;
  }
  await admitWriter(context, userId);
  if (!(await canReach(db, userId, postId))) throw new Refusal("not_found");
  await db
    .insertInto("likes")
    .values({ postId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function setBestAnswer(
  context: Context,
  askerId: string,
  questionId: string,
  replyId: string | null,
): Promise<void> {
  await admitWriter(context, askerId);
  await changeCommunity(context, async (work) => {
    const question = await lockOwnPost(work.trx, askerId, questionId);
    if (question.kind !== "question") throw new Refusal("best_answer_invalid");
    if (replyId) {
      if (!(await canReach(work.trx, askerId, replyId))) throw new Refusal("not_found");
      const { authorId } = await work.trx
        .selectFrom("posts")
        .select("authorId")
        .where("id", "=", replyId)
        .where("parentId", "=", questionId)
        .where("authorId", "<>", askerId)
        .executeTakeFirstOrThrow(() => new Refusal("best_answer_invalid"));
      await notify(work, [authorId], "best_answer", { actorId: askerId, postId: replyId });
    }
    await updatePost(work, question, { bestAnswerId: replyId });
  });
}
