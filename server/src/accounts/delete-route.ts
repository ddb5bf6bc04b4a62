import { deleteMe } from "@kotsubu/core/api/auth";
import { DONE } from "@kotsubu/core/api/common";
import { cancelPlan } from "@kotsubu/core/book/plans";
import { totalAssetsYen } from "@kotsubu/core/book/valuation";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance } from "fastify";
import { eraseFavouritesAndAlerts } from "../alerts/favourites";
import { confirmIdentity } from "../auth/confirm";
import { lockMember } from "../auth/members";
import { eraseMember } from "../community/erase";
import type { Context } from "../context";
import { route } from "../http/route";
import { readAccount } from "../ledger/change";
import { revokeLink, stopPlans } from "./link/unlink";

// Credentials go before sessions, so that a sign-in under way either fails or is caught.
const PERSONAL_TABLES = ["credentials", "sessions", "applications"] as const;

async function refuseToStrandMoney(context: Context, userId: string): Promise<void> {
  for (const accountId of await context.linking.accountsOnlyOpenedBy(context.db, userId)) {
    const { book, market } = await readAccount(context, accountId, { whole: true });
    const transfer = await context.db
      .selectFrom("unfinishedTransfers")
      .select("kind")
      .where("accountId", "=", accountId)
      .executeTakeFirst();
    const isOwed = transfer !== undefined || book.dividends.some(({ paid }) => !paid);
    if (isOwed || totalAssetsYen(book, market, book.account.through) > 0)
      throw new Refusal("account_not_empty");
  }
}

/** The member's row stays, blank, so that the trade records still lead to an ID. */
export function deleteMemberRoute(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock, events } = context;

  route(app, deleteMe, async ({ member, body }) => {
    await confirmIdentity(context, member, body);
    await refuseToStrandMoney(context, member.id);
    if (member.accountId !== null) await stopPlans(context, member.accountId, cancelPlan);
    const now = clock.now();
    const announce = await db.transaction().execute(async (trx) => {
      await lockMember(trx, member.id);
      await revokeLink(trx, member.id, now);
      for (const table of PERSONAL_TABLES)
        await trx.deleteFrom(table).where("userId", "=", member.id).execute();
      await trx
        .updateTable("users")
        .set({ displayName: "", bio: null, role: "user", deletedAt: now })
        .where("id", "=", member.id)
        .execute();
      await eraseFavouritesAndAlerts(trx, member.id);
      return eraseMember(trx, member.id);
    });
    await events.publish("signedOut", { userId: member.id });
    await announce(events);
    return DONE;
  });
}
