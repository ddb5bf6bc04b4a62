import type { FastifyInstance } from "fastify";
import { MarketClock } from "./cycle/clock";
import { openDatabase } from "./db/database";
import { housekeeping } from "./db/housekeeping";
import { migrate } from "./db/migrate";
import { EventBus } from "./events/bus";
import { FEATURES } from "./features";
import { guardRoutes } from "./http/access";
import { createApp } from "./http/app";
import { serveOpenApi } from "./http/openapi";
import { serveWebApp } from "./http/web-app";
import { openKeys } from "./keys/keys";
import { MarketStore } from "./market/store";
import { PRACTICE_CUSTODY } from "./practice/custody";
import { PRACTICE_DEALING } from "./practice/dealing";
import { PRACTICE_LINKING } from "./practice/linking";
import { PRACTICE_ONBOARDING } from "./practice/onboarding";
import type { Settings } from "./settings";
import { socketRoutes } from "./sockets/routes";

/** A server that is ready to listen. Closing it closes its database. */
export async function createServer(settings: Settings, demo = false): Promise<FastifyInstance> {
  const app = createApp(settings);
  const database = await openDatabase(settings);
  const { db } = database;
  try {
    await migrate(db);
    const keys = await openKeys(db, settings, app.log);
    const events = await EventBus.open(database, app.log);
    const clock = await MarketClock.open(db, events, settings.PRACTICE_NOW);
    events.on("reconnected", () => clock.refresh());

    app.decorate("context", {
      db,
      clock,
      dealing: PRACTICE_DEALING,
      linking: PRACTICE_LINKING,
      custody: PRACTICE_CUSTODY,
      onboarding: PRACTICE_ONBOARDING,
      events,
      keys,
      market: new MarketStore(),
      settings,
      log: app.log,
      demo,
    });
    // Hooks on closing run last to first.
    app.addHook("onClose", () => events.close().then(database.close));
    guardRoutes(app);
    for (const part of [serveOpenApi, socketRoutes, serveWebApp, housekeeping, ...FEATURES]) await part(app);
    return app;
  } catch (error) {
    // Features that have started have timers, which must stop before the database does.
    await (app.hasDecorator("context") ? app.close() : database.close());
    throw error;
  }
}
