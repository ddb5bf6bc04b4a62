import type { FastifyBaseLogger } from "fastify";
import type { PushSender } from "./alerts/push";
import type { MarketClock } from "./cycle/clock";
import type { Db } from "./db/database";
import type { EventBus } from "./events/bus";
import type { Dealing } from "./firm/dealing";
import type { Custody, Linking } from "./firm/linking";
import type { Onboarding } from "./firm/onboarding";
import type { PriceSource } from "./firm/prices";
import type { KeyUses } from "./keys/keys";
import type { MarketStore } from "./market/store";
import type { Settings } from "./settings";

/** What every route and background step works with. */
export interface Context {
  db: Db;
  clock: MarketClock;
  dealing: Dealing;
  linking: Linking;
  custody: Custody;
  onboarding: Onboarding;
  events: EventBus;
  keys: KeyUses;
  market: MarketStore;
  settings: Settings;
  log: FastifyBaseLogger;
  demo: boolean;
  /** These two are set by a feature, where the operator has a feed or push credentials. */
  priceSource?: PriceSource;
  pushSender?: PushSender;
}

declare module "fastify" {
  interface FastifyInstance {
    context: Context;
  }
}
