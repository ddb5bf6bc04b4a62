import { deleteMe } from "@kotsubu/core/api/auth";
import { DONE } from "@kotsubu/core/api/common";
import { cancelPlan } from "@kotsubu/core/book/plans";
import type { FastifyInstance } from "fastify";
import { eraseFavouritesAndAlerts } from "../alerts/favourites";
import { lockMember } from "../auth/members";
import { confirmPassword } from "../auth/sign-in";
import { eraseMember } from "../community/erase";
import { route } from "../http/route";
import { revokeLink, stopPlans } from "./link/unlink";

// Credentials go before sessions, so that a sign-in under way either fails or is caught.
const PERSONAL_TABLES = ["credentials", "sessions", "applications"] as const;

/** The member's row stays, blank, so that the trade records still lead to an ID. */
export function deleteMemberRoute(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock, events } = context;

  route(app, deleteMe, async ({ member, body }) => {
    await confirmPassword(context, member, body.password);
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
