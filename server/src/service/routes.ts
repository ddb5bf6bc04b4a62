import { DONE } from "@kotsubu/core/api/common";
import { getHealth, getService } from "@kotsubu/core/api/service";
import { isoOf } from "@kotsubu/core/calendar/day";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import { route } from "../http/route";

export function serviceRoutes(app: FastifyInstance): void {
  const { clock, db, demo, settings } = app.context;
  route(app, getHealth, async () => {
    await sql`select`.execute(db);
    return DONE;
  });
  route(app, getService, () => ({
    now: isoOf(clock.now()),
    practice: true,
    demo,
    contact: settings.OPERATOR_CONTACT ?? null,
  }));
}
