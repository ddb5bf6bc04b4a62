import type { Market } from "@kotsubu/core/book/book";
import type { Context } from "../context";
import { batched } from "../db/batch";
import { DatabaseUnavailable } from "../db/dialect";
import { loadBooks, type LoadedBook, type Wanted } from "./load";
import { saveBooks } from "./save";

/** Requests that arrive together share one read. */
export const loadBook = batched<Wanted & { context: Context }, { held: LoadedBook; market: Market }>(
  async (db, wanted) => {
    const { loaded, market } = await loadBooks(wanted[0]!.context, db, wanted);
    return loaded.map((held) => ({ held, market }));
  },
);

/** They share one write too, and so one flush to disk. If it is turned down, each is tried alone and gets its own answer. */
export const saveBook = batched<LoadedBook, unknown>(async (db, books) => {
  try {
    // Locking in one order keeps two writes from deadlocking.
    await saveBooks(
      db,
      books.toSorted((first, second) => first.id - second.id),
    );
    return books.map(() => undefined);
  } catch (error) {
    // After a lost connection nobody knows whether it was written, so it must not be tried again here.
    if (books.length === 1 || error instanceof DatabaseUnavailable) throw error;
    return Promise.all(books.map((book) => saveBooks(db, [book]).catch((own: Error) => own)));
  }
});

const lastInLine = new WeakMap<Context, Map<number, Promise<unknown>>>();

/** One server's changes to one account take turns, since all but the first of them would fail its version check. */
export async function inTurn<Result>(
  context: Context,
  accountId: number,
  change: () => Promise<Result>,
): Promise<Result> {
  const lines = lastInLine.get(context) ?? new Map<number, Promise<unknown>>();
  const turn = lines.get(accountId)?.then(change, change) ?? change();
  lastInLine.set(context, lines.set(accountId, turn));
  try {
    return await turn;
  } finally {
    if (lines.get(accountId) === turn) lines.delete(accountId);
  }
}
