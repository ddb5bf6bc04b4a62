import { DONE } from "@kotsubu/core/api/common";
import { listInbox, markInboxRead, MAX_UNREAD_COUNT, type Notice } from "@kotsubu/core/api/inbox";
import { isoOf } from "@kotsubu/core/calendar/day";
import type { FastifyInstance } from "fastify";
import { route } from "../http/route";

export function inboxRoutes(app: FastifyInstance): void {
  const { db, events } = app.context;

  route(app, listInbox, async ({ member, query }) => {
    const own = db.selectFrom("inbox").where("userId", "=", member.id);
    const rows = await own
      .select(["id", "notice", "createdAt", "read"])
      .$if(query.cursor !== undefined, (page) => page.where("id", "<", Number(query.cursor) || 0))
      .orderBy("id", "desc")
      .limit(query.limit + 1)
      .execute();
    const unread = await own.select("id").where("read", "=", false).limit(MAX_UNREAD_COUNT).execute();
    const items = rows
      .slice(0, query.limit)
      .map((row) => ({ ...row, notice: row.notice as Notice, createdAt: isoOf(row.createdAt) }));
    const nextCursor = rows.length > query.limit ? String(items.at(-1)!.id) : null;
    return { items, nextCursor, unreadCount: unread.length };
  });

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
