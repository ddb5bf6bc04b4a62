import { hash } from "node:crypto";
import { advance, mustBeWhole, scheduleVisit } from "@kotsubu/core/book/advance";
import type { Book, Market } from "@kotsubu/core/book/book";
import type { Instant } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import type { Db } from "../db/database";
import type { LoadedBook, Wanted } from "./load";
import { isStaleWrite } from "./save-sql";
import { inTurn, loadBook, saveBook } from "./together";

interface Options extends Omit<Wanted, "accountId" | "now" | "requestId"> {
  /** The market's time unless given. */
  now?: Instant;
  /** Makes the change happen once. A repeat must have the same `content`, and gets the first result. */
  request?: { id: string; content: unknown };
}

async function openBook(
  context: Context,
  db: Db,
  accountId: number,
  options: Options,
): Promise<{ held: LoadedBook; market: Market }> {
  const { now = context.clock.now(), codes, recordId, request, whole, endedPlans } = options;
  const { held, market } = await loadBook(db, {
    context,
    accountId,
    now,
    codes,
    recordId,
    requestId: request?.id,
    whole,
    endedPlans,
  });
  if (mustBeWhole(held.book, market, now))
    return openBook(context, db, accountId, { ...options, whole: true });
  advance(held.book, market, now);
  return { held, market };
}

/** An account as it stands now, with any steps that the cycle has yet to save. Nothing is written. */
export async function readAccount(
  context: Context,
  accountId: number,
  options: Options = {},
): Promise<{ book: Book; market: Market }> {
  const { held, market } = await openBook(context, context.db, accountId, options);
  return { book: held.book, market };
}

/** Tries a command without saving, and throws its refusal. False if the request has been seen before. */
export async function wouldChangeAccount(
  context: Context,
  accountId: number,
  options: Options,
  command: (book: Book, market: Market) => unknown,
): Promise<boolean> {
  const { held, market } = await openBook(context, context.db, accountId, options);
  if (!held.request) command(held.book, market);
  return !held.request;
}

/** Reads an account, lets `command` decide, and saves the result in one write. `command` may run twice. */
export async function changeAccount<Result>(
  context: Context,
  accountId: number,
  options: Options,
  command: (book: Book, market: Market) => Result,
): Promise<Result> {
  const { request } = options;
  const fingerprint = request && hash("sha256", JSON.stringify(request.content), "base64url");

  async function attempt(db: Db): Promise<{ result: Result; held: LoadedBook }> {
    const { held, market } = await openBook(context, db, accountId, options);
    if (held.request) {
      if (held.request.fingerprint !== fingerprint) throw new Refusal("request_reused");
      return { result: held.request.reply as Result, held };
    }
    const result = command(held.book, market);
    scheduleVisit(held.book, market);
    if (request) held.request = { id: request.id, fingerprint: fingerprint!, reply: result };
    await saveBook(db, held);
    return { result, held };
  }

  // Most changes meet no other, so only a second try pays for a lock.
  const { result, held } = await inTurn(context, accountId, () =>
    attempt(context.db).catch((error: unknown) => {
      if (!isStaleWrite(error)) throw error;
      return context.db.transaction().execute(async (trx) => {
        await trx.selectFrom("accounts").select("id").where("id", "=", accountId).forUpdate().execute();
        return attempt(trx);
      });
    }),
  );
  if (held.userId) context.events.accountChangedSoon(held.userId);
  return result;
}
