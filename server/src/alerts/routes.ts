import { CodeSchema, DaySchema, DONE } from "@kotsubu/core/api/common";
import type { Reply } from "@kotsubu/core/api/endpoint";
import {
  DEFAULT_THRESHOLD_PCT,
  getAlertSettings,
  listAlerts,
  putAlertSettings,
  registerPush,
} from "@kotsubu/core/api/favourites";
import { isoOf } from "@kotsubu/core/calendar/day";
import type { FastifyInstance } from "fastify";
import { sql, type Expression, type SqlBool } from "kysely";
import { z } from "zod";
import type { Db } from "../db/database";
import { pageFrom, readCursor } from "../http/paging";
import { route } from "../http/route";
import { saveDevice, saveThreshold } from "./favourites";

const CursorSchema = z
  .string()
  .transform((cursor) => cursor.split("~"))
  .pipe(z.tuple([z.string().regex(/^\d{1,15}$/), DaySchema, CodeSchema]));

function olderThan(cursor: string): Expression<SqlBool> {
  const [sentAt, tradingDate, code] = readCursor(CursorSchema, cursor)!;
  return sql`(sent_at, trading_date, alert_events.code) < (${sentAt}::bigint, ${tradingDate}::date, ${code})`;
}

async function settingsOf(db: Db, userId: string): Promise<Reply<typeof getAlertSettings>> {
  const { rows } = await sql<Reply<typeof getAlertSettings>>`
    select
      coalesce((select threshold_pct from alert_settings where user_id = ${userId}), ${DEFAULT_THRESHOLD_PCT})
        as threshold_pct,
      exists (select from push_devices where user_id = ${userId}) as push_granted`.execute(db);
  return rows[0]!;
}

export function alertRoutes(app: FastifyInstance): void {
  const { db } = app.context;

  route(app, getAlertSettings, ({ member }) => settingsOf(db, member.id));

  route(app, putAlertSettings, async ({ member, body }) => {
    await saveThreshold(db, member.id, body.thresholdPct);
    return settingsOf(db, member.id);
  });

  route(app, registerPush, async ({ member, body: { token, permission } }) => {
    if (permission === "granted") {
      await saveDevice(db, { sessionHash: member.tokenHash, userId: member.id, token });
    } else {
      await db
        .deleteFrom("pushDevices")
        .where("userId", "=", member.id)
        .where((device) => device.or({ sessionHash: member.tokenHash, token }))
        .execute();
    }
    return DONE;
  });

  route(app, listAlerts, async ({ member, query: { cursor, limit } }) => {
    const rows = await db
      .selectFrom("alertEvents")
      .innerJoin("instruments", "instruments.code", "alertEvents.code")
      .selectAll("alertEvents")
      .select(["name", "nameEn"])
      .where("userId", "=", member.id)
      .$if(Boolean(cursor), (query) => query.where(olderThan(cursor!)))
      .orderBy("sentAt", "desc")
      .orderBy("tradingDate", "desc")
      .orderBy("alertEvents.code", "desc")
      .limit(limit + 1)
      .execute();
    return pageFrom(
      rows,
      limit,
      (row) => [row.sentAt, row.tradingDate, row.code].join("~"),
      (row) => ({ ...row, sentAt: isoOf(row.sentAt) }),
    );
  });
}
