import { hash } from "node:crypto";
import { Refusal } from "@kotsubu/core/refusal";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";

export interface LimitTables {
  attempts: { keyHash: string; count: number; resetsAt: number };
}

interface StrictLimit {
  /** What is counted and for whom, such as `post:${userId}`. Only its hash is stored. */
  key: string;
  limit: number;
  windowMs: number;
}

const COUNT_SQL = `
  insert into attempts as a (key_hash, count, resets_at) values ($1, 1, $3)
  on conflict (key_hash) do update set
    count = case when a.resets_at <= $2 then 1 else a.count + 1 end,
    resets_at = case when a.resets_at <= $2 then $3 else a.resets_at end
  returning count, resets_at`;

export function tooManyRequests(waitMs: number): Refusal {
  return new Refusal("too_many_requests", { retryAfterSeconds: Math.ceil(waitMs / 1000) });
}

/** Counts one attempt, exactly and across all servers, by the real clock. Refuses those past the limit. */
export async function countAttempt(db: Db, { key, limit, windowMs }: StrictLimit): Promise<void> {
  const now = Date.now();
  const values = [hash("sha256", key), now, now + windowMs];
  const [counted] = await runPrepared<{ count: number; resetsAt: number }>(db, COUNT_SQL, values);
  if (counted!.count > limit) throw tooManyRequests(counted!.resetsAt - now);
}

export async function forgetAttempts(db: Db, key: string): Promise<void> {
  await db.deleteFrom("attempts").where("keyHash", "=", hash("sha256", key)).execute();
}
