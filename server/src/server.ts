import Fastify, { type FastifyInstance } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { MarketClock } from "./cycle/clock";
import { openDatabase } from "./db/database";
import { migrate } from "./db/migrate";
import { EventBus } from "./events/bus";
import { FEATURES } from "./features";
import { answerErrors } from "./http/errors";
import { serveWebApp } from "./http/web-app";
import { openKeys } from "./keys/keys";
import { MarketStore } from "./market/store";
import type { Settings } from "./settings";

/** A server that is ready to listen. Closing it closes its database. */
export async function createServer(settings: Settings, demo = false): Promise<FastifyInstance> {
  const database = await openDatabase(settings);
  const { db } = database;
  await migrate(db);
  const keys = await openKeys(db, settings);
  const events = await EventBus.open(database);
  const clock = await MarketClock.open(db, events, settings.PRACTICE_NOW);

  const app = Fastify({ logger: { level: settings.LOG_LEVEL } });
  app.decorate("context", {
    db,
    clock,
    events,
    keys,
    market: new MarketStore(),
    settings,
    log: app.log,
    demo,
  });
  app.decorateRequest("member", null);
  app.addHook("onClose", () => database.close());
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  answerErrors(app);
  await serveWebApp(app);
  for (const feature of FEATURES) await feature(app);
  return app;
}
