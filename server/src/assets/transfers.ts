import type { Reply } from "@kotsubu/core/api/endpoint";
import type { deposit } from "@kotsubu/core/api/assets";
import { buyingPowerOf } from "@kotsubu/core/book/book";
import { depositCash, withdrawCash } from "@kotsubu/core/book/cash";
import type { TransferRecord } from "@kotsubu/core/book/records";
import { MINUTE_MS } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import type { Db } from "../db/database";
import type { CashTransfer } from "../firm/dealing";
import { changeAccount, wouldChangeAccount } from "../ledger/change";

// A transfer has two halves, the bank's and the ledger's. It is noted in `unfinished_transfers` no later than the first
// and struck off after the second, so the cycle can finish whatever a crash or a silent bank left between them.

type Kind = TransferRecord["kind"];
type Receipt = Reply<typeof deposit>;

/** By the real clock. Whoever takes a transfer up has it to themselves for this long. */
const CLAIM_MS = MINUTE_MS / 2;
const MOST_CLAIMED_AT_ONCE = 20;

function requestOf(kind: Kind, transfer: CashTransfer): { request: { id: string; content: unknown } } {
  return { request: { id: transfer.requestId, content: [kind, transfer.amountYen] } };
}

async function strikeOff(db: Db, kind: Kind, { accountId, requestId }: CashTransfer): Promise<void> {
  await db
    .deleteFrom("unfinishedTransfers")
    .where((row) => row.and({ accountId, requestId, kind }))
    .execute();
}

async function collect({ db, dealing }: Context, transfer: CashTransfer): Promise<void> {
  try {
    await dealing.collect(transfer);
  } catch (error) {
    // Only a refusal says for certain that no money came.
    if (error instanceof Refusal) await strikeOff(db, "deposit", transfer);
    throw error;
  }
}

async function credit(context: Context, transfer: CashTransfer): Promise<Receipt> {
  const { accountId, amountYen } = transfer;
  const receipt = await changeAccount(context, accountId, requestOf("deposit", transfer), (book) => {
    depositCash(book, amountYen);
    return { amountYen, buyingPowerYen: buyingPowerOf(book) };
  });
  await strikeOff(context.db, "deposit", transfer);
  return receipt;
}

async function finish(context: Context, kind: Kind, transfer: CashTransfer): Promise<void> {
  if (kind === "deposit") {
    await collect(context, transfer);
    await credit(context, transfer);
  } else {
    await context.dealing.payOut(transfer);
    await strikeOff(context.db, kind, transfer);
  }
}

/** Takes up the transfers that nobody is working on, or only the one named. */
export async function finishTransfers(
  context: Context,
  only?: Pick<CashTransfer, "accountId" | "requestId">,
): Promise<void> {
  const { db, log } = context;
  const claimed = await db
    .with(
      (name) => name("due").materialized(),
      (query) =>
        query
          .selectFrom("unfinishedTransfers")
          .select(["accountId", "requestId", "kind"])
          .where("retryAt", "<=", Date.now())
          .where((row) => row.and(only ?? {}))
          .orderBy("retryAt")
          .limit(MOST_CLAIMED_AT_ONCE)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable("unfinishedTransfers as taken")
    .from("due")
    .set({ retryAt: Date.now() + CLAIM_MS })
    .whereRef("taken.accountId", "=", "due.accountId")
    .whereRef("taken.requestId", "=", "due.requestId")
    .whereRef("taken.kind", "=", "due.kind")
    .returning(["taken.kind", "taken.accountId", "taken.requestId", "taken.amountYen"])
    .execute();
  await Promise.all(
    claimed.map(({ kind, ...transfer }) =>
      finish(context, kind, transfer).catch((error: unknown) =>
        log.error({ err: error, accountId: transfer.accountId }, `A ${kind} could not be finished`),
      ),
    ),
  );
}

export async function depositFromBank(context: Context, transfer: CashTransfer): Promise<Receipt> {
  const { accountId, amountYen } = transfer;
  const options = requestOf("deposit", transfer);
  // The bank is asked only for a deposit that will be credited.
  if (await wouldChangeAccount(context, accountId, options, (book) => depositCash(book, amountYen))) {
    const retryAt = Date.now() + CLAIM_MS;
    const noted = await context.db
      .insertInto("unfinishedTransfers")
      .values({ ...transfer, kind: "deposit", retryAt })
      .onConflict((conflict) => conflict.columns(["accountId", "requestId", "kind"]).doUpdateSet({ retryAt }))
      .returning("amountYen")
      .executeTakeFirstOrThrow();
    if (noted.amountYen !== amountYen) throw new Refusal("request_reused");
    await collect(context, transfer);
  }
  return credit(context, transfer);
}

/** Once it is debited it stands, so a bank that does not answer is the cycle's concern and not the member's. */
export async function withdrawToBank(context: Context, transfer: CashTransfer): Promise<Receipt> {
  const { accountId, requestId, amountYen } = transfer;
  const receipt = await changeAccount(context, accountId, requestOf("withdrawal", transfer), (book) => {
    withdrawCash(book, amountYen);
    book.unfinishedTransfers.push({ requestId, kind: "withdrawal", amountYen });
    return { amountYen, buyingPowerYen: buyingPowerOf(book) };
  });
  await finishTransfers(context, { accountId, requestId });
  return receipt;
}
