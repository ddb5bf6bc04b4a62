import type { FeedPrice } from "@kotsubu/core/api/market-operator";
import { DAY_MS, dayOf, type Instant } from "@kotsubu/core/calendar/day";
import { priceNow } from "@kotsubu/core/market/change";
import type { Listing, Tick } from "@kotsubu/core/market/listing";
import { Refusal } from "@kotsubu/core/refusal";
import { sql } from "kysely";
import { raiseAlerts } from "../alerts/raise";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { daysUsedByOrders, wakeWaitingAccounts } from "../ledger/market-effects";
import { writeCloses, type Close } from "./history";
import { refuseChange } from "./instruments";
import { changeMarket } from "./store";

/** Only the last session is charted. The days before it are kept for orders that still wait to be filled. */
const TICKS_KEPT_MS = 4 * DAY_MS;

export async function announcePrices({ events }: Context, listings: Listing[], now: Instant): Promise<void> {
  const messages = listings.map((listing) => ({
    type: "price" as const,
    code: listing.terms.code,
    ...priceNow(listing, now),
  }));
  await events.publish("everyone", ...messages);
}

async function checkNav(trx: Db, { code, day, price }: Close): Promise<void> {
  if (!Number.isInteger(price)) refuseChange("a NAV is a whole number of yen");
  const stored = await trx
    .selectFrom("dailyPrices")
    .select("price")
    .where("code", "=", code)
    .where("day", "=", day)
    .executeTakeFirst();
  if (!stored || stored.price === price) return;
  const used = await daysUsedByOrders(trx, code, [day]);
  if (used.length > 0) refuseChange(`orders were already filled at the NAV of ${day}`);
}

/** Writes inside `changeMarket`. A tick is also its day's close so far. */
export async function storeTicks(
  trx: Db,
  prices: FeedPrice[],
  { at: now, version, practice }: { at: Instant; version: number; practice: boolean },
): Promise<void> {
  const day = dayOf(now);
  const before = await trx
    .selectFrom("instruments")
    .select(["code", "tick"])
    .where(
      "code",
      "in",
      prices.map(({ code }) => code),
    )
    .execute();
  const earlierTicks = new Map(before.map(({ code, tick }) => [code, tick]));
  const stored = await trx
    .insertInto("ticks")
    .values(prices.map(({ code, price }) => ({ code, at: now, price })))
    .returning(["code", "id"])
    .execute();
  const ids = new Map(stored.map(({ code, id }) => [code, id]));
  const rows = prices.map(({ code, price, prevClose }) => {
    const earlier = earlierTicks.get(code);
    const isFirstToday = !earlier || dayOf(earlier.at) !== day;
    const tick: Tick = {
      id: ids.get(code)!,
      at: now,
      price,
      prevClose: prevClose ?? (isFirstToday ? null : earlier.prevClose),
    };
    return { code, tick, isFirstToday };
  });
  await writeCloses(
    trx,
    prices.map(({ code, price }) => ({ code, day, price })),
  );
  await sql`
    update instruments i set tick = given.tick, practice = ${practice}, version = ${version}, tick_version = ${version},
      history_version = case when "isFirstToday" then ${version} else history_version end
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as given (code text, tick jsonb, "isFirstToday" boolean)
    where i.code = given.code`.execute(trx);
  const opening = rows.filter(({ isFirstToday }) => isFirstToday).map(({ code }) => code);
  if (opening.length > 0) {
    await trx
      .deleteFrom("ticks")
      .where("code", "in", opening)
      .where("at", "<", now - TICKS_KEPT_MS)
      .execute();
  }
}

/** The way in for every price feed. Takes one price for each code, and answers when its alerts are recorded. */
export async function recordTicks(
  context: Context,
  prices: FeedPrice[],
  { practice }: { practice: boolean },
): Promise<void> {
  const { db, market, clock } = context;
  const codes = prices.map(({ code }) => code);
  await market.refresh(db);
  const unknown = codes.find((code) => !market.instruments.has(code));
  if (unknown) throw new Refusal("unknown_instrument", { code: unknown });
  const navs = prices.filter(({ code }) => market.instruments.get(code)!.class === "fund");
  const now = await changeMarket(db, async (trx, version) => {
    // The time is read under the market's lock, so that ticks are stored in its order.
    const at = clock.now();
    for (const { code, price } of navs) await checkNav(trx, { code, day: dayOf(at), price });
    await storeTicks(trx, prices, { at, version, practice });
    return at;
  });
  await wakeWaitingAccounts(db, codes, now);
  const listings = [...(await market.listings(db, codes)).values()];
  await announcePrices(context, listings, clock.now());
  await raiseAlerts(context, listings, now);
}

export async function followPriceSource(context: Context): Promise<void> {
  const { priceSource, clock } = context;
  if (!priceSource) return;
  const prices = await priceSource.newTicks(clock.now());
  if (prices.length > 0) await recordTicks(context, prices, priceSource);
}
