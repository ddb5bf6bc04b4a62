import { MINUTE_MS } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import { Mutex } from "async-mutex";
import { LRUCache } from "lru-cache";
import type { Db } from "../db/database";
import { countAttempt, forgetAttempts } from "../limits/strict";

export const GUESS_WINDOW_MS = 15 * MINUTE_MS;
export const GUESSES_FROM_ONE_SOURCE = 10;

export interface Allowance {
  key: string;
  limit: number;
  windowMs?: number;
}

// One guesser's tries take turns on a server, so that a burst of right ones is not mistaken for guessing.
const turns = new LRUCache<string, Mutex>({ max: 10_000, memoMethod: () => new Mutex() });

function askToWait(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  const minutes = Math.ceil(Number(error.values?.retryAfterSeconds) / 60);
  throw new Refusal("too_many_guesses", { ...error.values, minutes });
}

/**
 * Counts a guess at a password or code before checking it, so that a burst cannot outrun the limit. A right guess
 * clears the guesser's own count. That count comes first, so one guesser cannot use up the shared ones.
 */
export function throttleGuess<Found>(
  db: Db,
  [own, ...shared]: [Allowance, ...Allowance[]],
  check: () => Promise<Found>,
): Promise<Found> {
  return turns.memo(own.key).runExclusive(async () => {
    for (const allowance of [own, ...shared]) {
      await countAttempt(db, { windowMs: GUESS_WINDOW_MS, ...allowance }).catch(askToWait);
    }
    const found = await check();
    if (found) await forgetAttempts(db, own.key);
    return found;
  });
}
