import { signOut, signOutEverywhere } from "@kotsubu/core/api/auth";
import { DONE } from "@kotsubu/core/api/common";
import { listSessions, revokeSession, signOutMember } from "@kotsubu/core/api/security";
import { isoOf } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance } from "fastify";
import { newestFirst } from "../community/paging";
import { pageFrom } from "../http/paging";
import { route } from "../http/route";
import { memberNamed } from "./members";
import { revokeTokens } from "./sessions";

export function sessionRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db } = context;

  route(app, listSessions, async ({ member, query }) => {
    const [before, rowCount] = newestFirst(query);
    const rows = await db
      .selectFrom("sessions")
      .selectAll()
      .where("userId", "=", member.id)
      .where("expiresAt", ">", Date.now())
      .where("id", "<", before)
      .orderBy("id", "desc")
      .limit(rowCount)
      .execute();
    return pageFrom(
      rows,
      query.limit,
      (row) => String(row.id),
      ({ id, device, tokenHash, createdAt, usedAt }) => ({
        id,
        device,
        current: tokenHash === member.tokenHash,
        signedInAt: isoOf(createdAt),
        usedAt: isoOf(usedAt),
      }),
    );
  });

  route(app, revokeSession, async ({ member, params }) => {
    const { tokenHash } = await db
      .selectFrom("sessions")
      .select("tokenHash")
      .where("userId", "=", member.id)
      .where("id", "=", params.id)
      .executeTakeFirstOrThrow(() => new Refusal("not_found"));
    await revokeTokens(context, member.id, tokenHash);
    return DONE;
  });

  route(app, signOut, async ({ member }) => {
    await revokeTokens(context, member.id, member.tokenHash);
    return DONE;
  });

  route(app, signOutEverywhere, async ({ member }) => {
    await revokeTokens(context, member.id);
    return DONE;
  });

  route(app, signOutMember, async ({ body, request }) => {
    const userId = (request.subjectId = await memberNamed(db, body.member));
    await revokeTokens(context, userId);
    return { userId };
  });
}
