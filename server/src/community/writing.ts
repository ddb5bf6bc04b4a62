import { hash } from "node:crypto";
import type { NewPost, Post, PostEdit } from "@kotsubu/core/api/community";
import type { Instant } from "@kotsubu/core/calendar/day";
import { postBodyRefusal } from "@kotsubu/core/community/rules";
import { screenText } from "@kotsubu/core/community/screening";
import { Refusal } from "@kotsubu/core/refusal";
import { tidyText } from "@kotsubu/core/text/characters";
import type { Member } from "../auth/sessions";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { vouchFor } from "./cards";
import { changeCommunity } from "./news";
import { announceNewPost, canReach, ERASED, isPublic, lockOwnPost, lockPost, updatePost } from "./post-state";
import { holdForReview } from "./reports";
import { searchTextOf } from "./search";
import { admitWriter } from "./standing";

export type Author = Pick<Member, "id" | "accountId">;
type Writing = Omit<NewPost, "kind"> & { kind: Post["kind"]; parentId?: string };

function bodyFrom(typed: string): string {
  const refusal = postBodyRefusal(typed);
  if (refusal) throw new Refusal(refusal);
  return tidyText(typed);
}

function requestHashOf(writing: Writing): string {
  const { kind, body, code, tradeId, planId, move, parentId } = writing;
  const fields = [kind, body, code, tradeId, planId, move, parentId, !writing.showAmounts, !writing.private];
  return hash("sha256", JSON.stringify(fields), "base64");
}

async function sentBefore(db: Db, authorId: string, writing: Writing): Promise<string | undefined> {
  const earlier = await db
    .selectFrom("posts")
    .select(["id", "requestHash"])
    .where("authorId", "=", authorId)
    .where("requestId", "=", writing.requestId)
    .executeTakeFirst();
  if (earlier && earlier.requestHash !== requestHashOf(writing)) throw new Refusal("request_reused");
  return earlier?.id;
}

async function lockOpenConversation(trx: Db, authorId: string, id: string): Promise<void> {
  const opening = await lockPost(trx, id);
  if (!(await canReach(trx, authorId, id))) throw new Refusal("not_found");
  if (opening.parentId || !(await isPublic(trx, id))) throw new Refusal("replies_closed");
}

/** Adds a post or reply once for each request ID, and gives its ID. */
export async function writePost(
  context: Context,
  author: Author,
  writing: Writing,
  at?: Instant,
): Promise<string> {
  const repeatedId = await sentBefore(context.db, author.id, writing);
  if (repeatedId) return repeatedId;
  const { requestId, kind, parentId } = writing;
  const body = bodyFrom(writing.body);
  if (writing.private && kind !== "memo") throw new Refusal("private_memo_only");
  const { code, attached, showAmounts } = await vouchFor(context, author.accountId, writing);
  await admitWriter(context, author.id, "POSTS_PER_HOUR");
  const holdReason = writing.private ? null : screenText(body);

  return changeCommunity(
    context,
    async (work) => {
      if (parentId) await lockOpenConversation(work.trx, author.id, parentId);
      const post = await work.trx
        .insertInto("posts")
        .values({
          authorId: author.id,
          parentId,
          kind,
          body,
          code,
          attached: attached && JSON.stringify(attached),
          showAmounts,
          private: writing.private,
          status: holdReason ? "held" : "visible",
          searchText: searchTextOf(context, body, code),
          requestId,
          requestHash: requestHashOf(writing),
          createdAt: work.now,
        })
        .onConflict((conflict) => conflict.columns(["authorId", "requestId"]).doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!post) return (await sentBefore(work.trx, author.id, writing))!;
      if (holdReason) await holdForReview(work, post.id, holdReason, body);
      await announceNewPost(work, post);
      return post.id;
    },
    at,
  );
}

/** An edit can hold a post, but only a moderator can show one that is held or hidden. */
export async function revisePost(
  context: Context,
  authorId: string,
  id: string,
  edit: PostEdit,
): Promise<void> {
  const newBody = edit.body === undefined ? undefined : bodyFrom(edit.body);
  await vouchFor(context, null, { code: edit.code });
  await context.market.refresh(context.db);
  await admitWriter(context, authorId, "POSTS_PER_HOUR");

  await changeCommunity(context, async (work) => {
    const post = await lockOwnPost(work.trx, authorId, id);
    const body = newBody ?? post.body;
    const {
      kind = post.kind,
      code = post.code,
      showAmounts = post.showAmounts,
    } = post.parentId ? post : edit;
    if (post.private && kind !== "memo") throw new Refusal("private_memo_only");
    if (post.attached && code !== post.code) throw new Refusal("tag_mismatch");
    if (body === post.body && kind === post.kind && code === post.code && showAmounts === post.showAmounts)
      return;

    const holdReason = post.private || body === post.body ? null : screenText(body);
    if (holdReason) await holdForReview(work, id, holdReason, body);
    await updatePost(work, post, {
      body,
      kind,
      code,
      showAmounts,
      searchText: searchTextOf(context, body, code),
      revision: post.revision + 1,
      bestAnswerId: kind === "question" ? post.bestAnswerId : null,
      status: holdReason && post.status === "visible" ? "held" : post.status,
    });
  });
}

export function removePost(context: Context, authorId: string, id: string): Promise<void> {
  return changeCommunity(context, async (work) => {
    await updatePost(work, await lockOwnPost(work.trx, authorId, id), ERASED);
  });
}
