import { setTimeout } from "node:timers/promises";
import { advance, scheduleVisit } from "@kotsubu/core/book/advance";
import { HOUR_MS, type Instant } from "@kotsubu/core/calendar/day";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import { loadBooks, type LoadedBook } from "../ledger/load";
import { saveBooks } from "../ledger/save";

// Batches are small enough that requests get their turn. On the embedded database each query waits for a whole batch.
const ON_POSTGRES = { batchAccounts: 250, workerCount: 4 };
const ON_EMBEDDED = { batchAccounts: 40, workerCount: 1 };
// After long downtime each account has many days to write, so a batch ends early.
const BATCH_SNAPSHOTS = 5_000;
const OTHER_SERVER_WAIT_MS = 20;
const FAULTY_RETRY_MS = HOUR_MS;

/** An account's place in the queue. */
interface Due {
  dueAt: Instant;
  id: number;
}

const FRONT: Due = { dueAt: Number.MIN_SAFE_INTEGER, id: 0 };

const DUE_SQL = "select due_at, id from accounts where due_at <= $1";
const ANY_DUE_SQL = `${DUE_SQL} order by due_at, id limit 1`;
// Visited accounts leave dead entries at the index's front. Starting there each time would slow a long queue.
const QUEUE_SQL = `${DUE_SQL} and (due_at, id) >= ($2, $3) order by due_at, id`;
const CLAIM_ONE_SQL = `${DUE_SQL} and id = $2 for update skip locked`;

function paceOf({ settings }: Context): typeof ON_POSTGRES {
  return settings.DATABASE_URL ? ON_POSTGRES : ON_EMBEDDED;
}

/** Gives the members whose accounts it has saved. */
async function visit(context: Context, trx: Db, ids: number[], now: Instant): Promise<string[]> {
  if (ids.length === 0) return [];
  const { loaded, market } = await loadBooks(
    context,
    trx,
    ids.map((accountId) => ({ accountId, now, whole: true })),
  );
  const visited: LoadedBook[] = [];
  let snapshotCount = 0;
  for (const held of loaded) {
    advance(held.book, market, now);
    scheduleVisit(held.book, market);
    visited.push(held);
    snapshotCount += held.book.snapshots.length;
    if (snapshotCount > BATCH_SNAPSHOTS) break;
  }
  const userIds = visited.flatMap(({ userId }) => userId ?? []);
  // Returned and not awaited, so that the books are garbage while the write is under way.
  return saveBooks(trx, visited).then(() => userIds);
}

/** A fault in one account's data or steps, as against the database being away or out of room. */
function isOwnFault(error: unknown): boolean {
  const { code } = error as { code?: string };
  return (
    error instanceof TypeError || error instanceof RangeError || /^2[23]|^unknown_instrument/.test(code ?? "")
  );
}

/** Gives the first account claimed. The claim is a statement of its own, so that the read sees what the lock waited for. */
async function runBatch(context: Context, now: Instant, from: Due, alone = false): Promise<Due | undefined> {
  const { db, events, log } = context;
  const claimSql = `${QUEUE_SQL} limit ${paceOf(context).batchAccounts} for update skip locked`;
  let claimed: Due[] = [];
  try {
    const userIds = await db.transaction().execute(async (trx) => {
      claimed = await (alone
        ? runPrepared<Due>(trx, CLAIM_ONE_SQL, [now, from.id])
        : runPrepared<Due>(trx, claimSql, [now, from.dueAt, from.id]));
      const ids = claimed.map(({ id }) => id);
      return visit(context, trx, ids, now);
    });
    await events.tellMembers(userIds, { type: "account.changed" });
  } catch (error) {
    if (!isOwnFault(error) || claimed.length === 0) throw error;
    if (!alone) {
      for (const due of claimed) await runBatch(context, now, due, true);
    } else {
      log.error(
        { err: error, accountId: from.id },
        "An account's steps failed; the others go on, and it is tried again in an hour",
      );
      await db
        .updateTable("accounts")
        .set({ dueAt: now + FAULTY_RETRY_MS })
        .where("id", "=", from.id)
        .execute();
    }
  }
  return claimed[0];
}

/** Returns once no account is due, whichever servers did the work, or as soon as `signal` asks. */
export async function runDueAccounts(context: Context, now: Instant, signal?: AbortSignal): Promise<void> {
  const { workerCount } = paceOf(context);
  async function work(): Promise<void> {
    let from: Due | undefined = FRONT;
    while (from && !signal?.aborted) from = await runBatch(context, now, from);
  }
  for (let round = 0; !signal?.aborted; round++) {
    if ((await runPrepared(context.db, ANY_DUE_SQL, [now])).length === 0) return;
    if (round > 0) await setTimeout(OTHER_SERVER_WAIT_MS);
    const outcomes = await Promise.allSettled(Array.from({ length: workerCount }, work));
    for (const outcome of outcomes) if (outcome.status === "rejected") throw outcome.reason;
  }
}
