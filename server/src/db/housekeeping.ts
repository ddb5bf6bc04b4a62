import { HOUR_MS } from "@kotsubu/core/calendar/day";
import type { FastifyInstance } from "fastify";
import { forgetLapsedSignIns } from "../auth/sessions";
import { keepUp } from "./embedded/upkeep";

function repeat(app: FastifyInstance, everyMs: number, chore: () => Promise<void>): void {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= chore()
      .catch((error: unknown) => app.log.error({ err: error }, "Housekeeping failed"))
      .finally(() => (running = undefined));
  }, everyMs).unref();
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await running;
  });
}

export function housekeeping(app: FastifyInstance): void {
  const { db, settings } = app.context;
  repeat(app, HOUR_MS, async () => {
    await db.deleteFrom("attempts").where("resetsAt", "<=", Date.now()).execute();
    await db.deleteFrom("sessions").where("expiresAt", "<=", Date.now()).execute();
  });
  repeat(app, 600_000, () => forgetLapsedSignIns(db));
  if (!settings.DATABASE_URL) repeat(app, 3_000, () => keepUp(db));
}
