import { hash } from "node:crypto";
import { MINUTE_MS } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import { sql } from "kysely";
import type { Db } from "../db/database";

const WINDOW_MS = 15 * MINUTE_MS;

/** Tries that are counted together, across all servers. */
export interface Bucket {
  name: string[];
  triesPerWindow: number;
}

// People type passwords into ID fields, so a bucket's name is not stored as it is.
const hashOf = (bucket: Bucket): string => hash("sha256", JSON.stringify(bucket.name));

/** Counts one try in each bucket in turn, and refuses at the first that is full. */
export async function spendTry(db: Db, buckets: Bucket[]): Promise<void> {
  for (const bucket of buckets) {
    const now = Date.now();
    const lapsed = sql`attempts.expires_at <= ${now}`;
    const { count, expiresAt } = await db
      .insertInto("attempts")
      .values({ bucketHash: hashOf(bucket), count: 1, expiresAt: now + WINDOW_MS })
      .onConflict((conflict) =>
        conflict.column("bucketHash").doUpdateSet({
          count: sql`case when ${lapsed} then 1 else least(attempts.count, ${bucket.triesPerWindow}) + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else attempts.expires_at end`,
        }),
      )
      .returning(["count", "expiresAt"])
      .executeTakeFirstOrThrow();
    if (count > bucket.triesPerWindow) {
      throw new Refusal("too_many_attempts", { minutes: Math.ceil((expiresAt - now) / MINUTE_MS) });
    }
  }
}

/** Counts a guess before it is checked, so that a burst cannot outrun the limit, and gives a right one back. */
export async function throttleGuess<Found>(
  db: Db,
  buckets: Bucket[],
  check: () => Promise<Found>,
): Promise<Found> {
  await spendTry(db, buckets);
  const found = await check();
  for (const bucket of found ? buckets : []) {
    await db
      .updateTable("attempts")
      .set({ count: sql`greatest(count - 1, 0)` })
      .where("bucketHash", "=", hashOf(bucket))
      .execute();
  }
  return found;
}
