import { unlinkBroker } from "@kotsubu/core/api/auth";
import { DONE } from "@kotsubu/core/api/common";
import { beginLink, expireLink, getConsent, returnFromConsent } from "@kotsubu/core/api/link";
import { pausePlan } from "@kotsubu/core/book/plans";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance } from "fastify";
import { lockMember } from "../../auth/members";
import { route } from "../../http/route";
import { addNotices } from "../../inbox/notices";
import { networkOf } from "../../limits/network";
import { readLink } from "../links";
import { beginConsent, finishConsent, readConsent } from "./consent";
import { renderOutcome } from "./page";
import { revokeLink, stopPlans } from "./unlink";

export function linkRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock, events } = context;

  route(app, beginLink, async ({ member, body, request }) => {
    const { consentId, path } = await beginConsent(context, member, {
      ...body,
      address: networkOf(request.ip),
    });
    return { consentId, consentUrl: `${request.protocol}://${request.host}${path}` };
  });

  route(app, getConsent, async ({ member, params }) => {
    const consent = await readConsent(db, params.id);
    if (consent?.userId !== member.id) throw new Refusal("not_found");
    return { status: consent.status };
  });

  route(app, returnFromConsent, async ({ params, query, reply }) =>
    renderOutcome(reply, query, await finishConsent(context, params.id)),
  );

  route(app, unlinkBroker, async ({ member }) => {
    await stopPlans(context, member.accountId, pausePlan);
    const link = await db.transaction().execute(async (trx) => {
      await lockMember(trx, member.id);
      const current = await readLink(trx, member.id, clock.now());
      if (!current) throw new Refusal("link_required");
      await revokeLink(trx, member.id, clock.now());
      return current;
    });
    await events.tellMembers([member.id], { type: "account.changed" });
    return { ...link, status: "revoked" as const };
  });

  route(app, expireLink, async ({ params: { id: userId } }) => {
    await db.transaction().execute(async (trx) => {
      await lockMember(trx, userId);
      const link = await readLink(trx, userId, clock.now());
      if (!link) throw new Refusal("not_found");
      if (link.status === "expired") return;
      await trx.updateTable("brokerLinks").set({ status: "expired" }).where("userId", "=", userId).execute();
      await addNotices(trx, [{ userId, notice: { kind: "link_expired" } }], clock.now());
    });
    await events.tellMembers([userId], { type: "account.changed" });
    return DONE;
  });
}
