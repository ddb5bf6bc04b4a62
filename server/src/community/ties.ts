import { MAX_FOLLOWING } from "@kotsubu/core/community/rules";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { changeCommunity, type News } from "./news";
import { notify } from "./notices";
import { canSee } from "./profiles";
import { admitWriter } from "./standing";
import type { TieKind } from "./tables";

export interface Tie {
  userId: string;
  kind: TieKind;
  otherId: string;
}

async function deleteTie(trx: Db, tie: Tie): Promise<boolean> {
  const { numDeletedRows } = await trx
    .deleteFrom("ties")
    .where((row) => row.and(tie))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

/** Locks both members in one order, so that a follow cannot slip in beside a block. */
async function lockPair(trx: Db, { userId, otherId }: Tie): Promise<void> {
  const members = await trx
    .selectFrom("users")
    .select("id")
    .where("id", "in", [userId, otherId])
    .where("deletedAt", "is", null)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  if (members.length < 2) throw new Refusal("not_found");
}

async function checkRoomToFollow(trx: Db, { userId, otherId }: Tie): Promise<void> {
  const { count } = await trx
    .selectFrom("ties")
    .select((row) => row.fn.countAll<number>().as("count"))
    .where((row) => row.and({ userId, kind: "follow" }))
    .where("otherId", "<>", otherId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_FOLLOWING) throw new Refusal("following_full");
}

/** Nobody learns that they were muted. */
function announce(news: News, { userId, kind, otherId }: Tie, made: boolean): void {
  const type = kind === "block" && made ? "member.removed" : "member.changed";
  news.tell([userId], { type, userId: otherId });
  if (kind === "block") news.tell([otherId], { type, userId });
  if (kind === "follow") news.tell([otherId], { type: "followers.changed", userId: otherId });
}

/** Doing it twice counts once. Anyone can be blocked, even by one whom they have blocked. */
export async function makeTie(context: Context, tie: Tie): Promise<void> {
  const { userId, kind, otherId } = tie;
  if (userId === otherId.toLowerCase()) throw new Refusal("not_yourself");
  if (kind === "follow") await admitWriter(context, userId, "FOLLOWS_PER_HOUR");
  await changeCommunity(context, async (work) => {
    const { trx, news, now } = work;
    await lockPair(trx, tie);
    if (kind === "block") {
      await deleteTie(trx, { userId, kind: "follow", otherId });
      await deleteTie(trx, { userId: otherId, kind: "follow", otherId: userId });
    } else if (!(await canSee(trx, userId, otherId))) throw new Refusal("not_found");
    if (kind === "follow") {
      await checkRoomToFollow(trx, tie);
      await notify(work, [otherId], "followed", { actorId: userId });
    }
    const added = await trx
      .insertInto("ties")
      .values({ ...tie, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning("position")
      .executeTakeFirst();
    if (added) announce(news, tie, true);
  });
}

export function endTie(context: Context, tie: Tie): Promise<void> {
  return changeCommunity(context, async ({ trx, news }) => {
    if (await deleteTie(trx, tie)) announce(news, tie, false);
  });
}
