import type { Book } from "@kotsubu/core/book/book";
import type { Instant } from "@kotsubu/core/calendar/day";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { changeAccount } from "../../ledger/change";

/** Stops every plan, so that none buys, fails daily or resumes by itself while nobody can see it. */
export function stopPlans(
  context: Context,
  accountId: number,
  stop: (book: Book, planId: string) => unknown,
): Promise<void> {
  return changeAccount(context, accountId, {}, (book) => {
    for (const plan of book.plans) if (plan.status !== "cancelled") stop(book, plan.id);
  });
}

/** The account, its money and its open orders stay at the firm. */
export async function revokeLink(trx: Db, userId: string, revokedAt: Instant): Promise<void> {
  await trx.deleteFrom("consents").where("userId", "=", userId).execute();
  const link = await trx
    .deleteFrom("brokerLinks")
    .where("userId", "=", userId)
    .returning("accountId")
    .executeTakeFirst();
  if (!link) return;
  await trx
    .insertInto("revokedLinks")
    .values({ userId, accountId: link.accountId, revokedAt })
    .onConflict((conflict) => conflict.columns(["userId", "accountId"]).doUpdateSet({ revokedAt }))
    .execute();
}
