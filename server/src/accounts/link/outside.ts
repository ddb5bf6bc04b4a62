import { revalueOutside } from "@kotsubu/core/book/outside";
import { dayOf } from "@kotsubu/core/calendar/day";
import type { Context } from "../../context";
import type { Statement } from "../../firm/linking";
import { changeAccount } from "../../ledger/change";

function enter(context: Context, { accountId, holdings }: Statement): Promise<void> {
  return changeAccount(context, accountId, {}, (book) => {
    // Without a live link there is no consent to read them, and the last valuation stands.
    if (book.linkActive) revalueOutside(book, holdings);
  });
}

export async function valueOutsideHoldings(context: Context, accountId: number): Promise<void> {
  await enter(context, { accountId, holdings: await context.custody.holdingsOf(context, accountId) });
}

/** Once a day, on whichever server claims the day first. */
export async function valueOutsideHoldingsDaily(context: Context): Promise<void> {
  const today = dayOf(context.clock.now());
  const claimed = await context.db
    .updateTable("outsideValuation")
    .set({ valuedOn: today })
    .where("valuedOn", "<", today)
    .returning("valuedOn")
    .executeTakeFirst();
  if (!claimed) return;
  let statements = await context.custody.statementsAfter(context, 0);
  while (statements.length > 0) {
    for (const statement of statements) await enter(context, statement);
    statements = await context.custody.statementsAfter(context, statements.at(-1)!.accountId);
  }
}
