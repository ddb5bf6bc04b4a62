import { HOUR_MS } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { Insertable } from "kysely";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { countAttempt } from "../limits/strict";
import type { CommunityTables } from "./tables";

type Standing = Omit<Insertable<CommunityTables["standings"]>, "userId">;

export async function readStanding(db: Db, userId: string): Promise<Required<Standing>> {
  const row = await db
    .selectFrom("standings")
    .select(["termsAcceptedAt", "suspended", "profileHidden"])
    .where("userId", "=", userId)
    .executeTakeFirst();
  return row ?? { termsAcceptedAt: null, suspended: false, profileHidden: false };
}

export async function changeStanding(db: Db, userId: string, changes: Standing): Promise<void> {
  await db
    .insertInto("standings")
    .values({ userId, ...changes })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(changes))
    .execute();
}

type HourlyLimit = "POSTS_PER_HOUR" | "FOLLOWS_PER_HOUR" | "REPORTS_PER_HOUR";

/** Before any act that other members would notice. */
export async function admitWriter(
  { db, settings }: Context,
  userId: string,
  limit?: HourlyLimit,
): Promise<void> {
  if ((await readStanding(db, userId)).suspended) throw new Refusal("suspended");
  if (limit) await countAttempt(db, { key: `${limit}:${userId}`, limit: settings[limit], windowMs: HOUR_MS });
}
