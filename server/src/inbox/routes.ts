import { DONE } from "@kotsubu/core/api/common";
import { listInbox, markInboxRead } from "@kotsubu/core/api/inbox";
import type { FastifyInstance } from "fastify";
import { route } from "../http/route";
import { readInbox } from "./read";

export function inboxRoutes(app: FastifyInstance): void {
  const { db, events } = app.context;

  route(app, listInbox, ({ member, query }) => readInbox(db, member.id, query));

  route(app, markInboxRead, async ({ member, body }) => {
    const { numUpdatedRows } = await db
      .updateTable("inbox")
      .set({ read: true })
      .where("userId", "=", member.id)
      .where("id", "<=", body.upToId)
      .where("read", "=", false)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) await events.tellMembers([member.id], { type: "inbox.changed" });
    return DONE;
  });
}
