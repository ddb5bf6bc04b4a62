import { profileTextOf } from "@kotsubu/core/community/rules";
import { Refusal } from "@kotsubu/core/refusal";
import type { Db } from "../db/database";
import type { Work } from "./news";
import { notify } from "./notices";
import { recountAnswersBy } from "./post-state";
import { changeStanding, readStanding } from "./standing";

/** Locks a member against other reports and rulings, and gives their name and bio as one text. */
export async function lockProfileText(trx: Db, userId: string): Promise<string> {
  const profile = await trx
    .selectFrom("users")
    .select(["displayName", "bio"])
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal("not_found"));
  return profileTextOf(profile);
}

export async function setProfileHidden(work: Work, userId: string, profileHidden: boolean): Promise<void> {
  if ((await readStanding(work.trx, userId)).profileHidden === profileHidden) return;
  await changeStanding(work.trx, userId, { profileHidden });
  await notify(work, [userId], profileHidden ? "profile_hidden" : "profile_restored");
  await work.news.broadcast([userId], { type: "member.changed", userId });
}

export async function setSuspended(work: Work, userId: string, suspended: boolean): Promise<void> {
  if ((await readStanding(work.trx, userId)).suspended === suspended) return;
  await changeStanding(work.trx, userId, { suspended });
  await recountAnswersBy(work.trx, userId);
  await notify(work, [userId], suspended ? "suspended" : "reinstated");
  await work.news.broadcast([userId], { type: suspended ? "member.removed" : "member.changed", userId });
}
