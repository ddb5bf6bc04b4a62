import type { ModerationAction } from "@kotsubu/core/api/moderation";
import { Refusal } from "@kotsubu/core/refusal";
import type { Insertable } from "kysely";
import { memberNamed } from "../auth/members";
import type { Context } from "../context";
import { changeCommunity, type Work } from "./news";
import { lockPost, updatePost } from "./post-state";
import { lockProfileText, setProfileHidden, setSuspended } from "./profile-state";
import type { CommunityTables } from "./tables";

type Entry = Omit<Insertable<CommunityTables["moderationLog"]>, "createdAt">;

async function record({ trx, news, now }: Work, entry: Entry): Promise<void> {
  await trx
    .insertInto("moderationLog")
    .values({ ...entry, createdAt: now })
    .execute();
  await news.tellModerators();
}

/** Gives the text of the last report that it settles. */
async function settleReports({ trx }: Work, targetId: string): Promise<string | undefined> {
  const settled = await trx
    .updateTable("reports")
    .set({ open: false })
    .where((row) => row.and({ targetId, open: true }))
    .returning("text")
    .execute();
  return settled.at(-1)?.text;
}

interface PostRuling {
  moderatorId: string;
  postId: string;
  hide: boolean;
  /** The revision that the moderator read. */
  revision?: number;
}

/** A ruling on a deleted post settles its reports and leaves it deleted. */
export function ruleOnPost(
  context: Context,
  { moderatorId, postId, hide, revision }: PostRuling,
): Promise<void> {
  return changeCommunity(context, async (work) => {
    const post = await lockPost(work.trx, postId);
    const reportedText = await settleReports(work, postId);
    if (post.private || (post.status === "deleted" && !reportedText)) throw new Refusal("not_found");
    if (revision !== undefined && revision !== post.revision) throw new Refusal("edited_since_review");
    const status = hide ? "hidden" : "visible";
    if (post.status !== "deleted" && post.status !== status) await updatePost(work, post, { status });
    await record(work, {
      action: hide ? "hide_post" : "restore_post",
      moderatorId,
      targetId: postId,
      memberId: post.authorId,
      text: hide ? (reportedText ?? post.body) : post.body || reportedText,
    });
  });
}

export function ruleOnMember(
  context: Context,
  moderatorId: string,
  userId: string,
  action: Extract<ModerationAction, "hide_profile" | "restore_profile" | "suspend" | "reinstate">,
): Promise<void> {
  if (action === "suspend" && userId.toLowerCase() === moderatorId) throw new Refusal("not_yourself");
  return changeCommunity(context, async (work) => {
    const profileText = await lockProfileText(work.trx, userId);
    const isAboutProfile = action === "hide_profile" || action === "restore_profile";
    if (isAboutProfile) await setProfileHidden(work, userId, action === "hide_profile");
    else await setSuspended(work, userId, action === "suspend");
    const text = isAboutProfile ? ((await settleReports(work, userId)) ?? profileText) : null;
    await record(work, { action, moderatorId, targetId: userId, memberId: userId, text });
  });
}

/** `member` is a member's ID or their login ID. */
export function grantRole(
  context: Context,
  member: string,
  role: "user" | "moderator",
): Promise<{ userId: string; displayName: string }> {
  return changeCommunity(context, async (work) => {
    const { trx, news } = work;
    const changed = await trx
      .updateTable("users")
      .set({ role })
      .where("id", "=", await memberNamed(trx, member))
      .where("deletedAt", "is", null)
      .returning(["id as userId", "displayName"])
      .executeTakeFirstOrThrow(() => new Refusal("unknown_member"));
    const { userId } = changed;
    const action = role === "moderator" ? "grant_role" : "revoke_role";
    await record(work, { action, moderatorId: null, targetId: userId, memberId: userId });
    news.tell([userId], { type: "account.changed" });
    return changed;
  });
}
