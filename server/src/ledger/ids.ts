import { randomFillSync } from "node:crypto";
import type { Instant } from "@kotsubu/core/calendar/day";
import { v7 } from "uuid";

const ID_BYTES = 16;
// Asking the system for each ID's bytes would take longer than the rest of a plan's run.
const pool = new Uint8Array(ID_BYTES * 256);
let usedBytes = pool.length;

/** Sorts by market time and then by the account's sequence, so one index serves look-up, paging and date filters. */
export function newRecordId(at: Instant, sequence: number): string {
  if (usedBytes === pool.length) {
    randomFillSync(pool);
    usedBytes = 0;
  }
  return v7({ msecs: at, seq: sequence, random: pool.subarray(usedBytes, (usedBytes += ID_BYTES)) });
}

/** Below every ID made at or after this instant. */
export function lowestIdAt(at: Instant): string {
  return v7({ msecs: Math.max(0, at), seq: 0, random: new Uint8Array(ID_BYTES) });
}
