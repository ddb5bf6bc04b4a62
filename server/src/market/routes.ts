import {
  getInstrument,
  getPrices,
  listInstruments,
  type FundFacts,
  type FundSummary,
  type InstrumentDetail,
} from "@kotsubu/core/api/market";
import { addMonths, dayOf, isoOf, type Day } from "@kotsubu/core/calendar/day";
import { nextTradingInstant } from "@kotsubu/core/calendar/hours";
import type { Listing } from "@kotsubu/core/market/listing";
import { dividedBySplit, splitFactorBetween } from "@kotsubu/core/market/prices";
import type { FastifyInstance } from "fastify";
import { route } from "../http/route";
import { instrumentOf, type Catalogue, type Entry } from "./catalogue";
import { fullChart } from "./charts";
import { Popularity } from "./popularity";
import { InstrumentSearch } from "./search";

const COMING_CLOSED_DAYS_SHOWN = 6;

function payoutsOf(listing: Listing, today: Day): InstrumentDetail["payouts"] {
  const yearAgo = addMonths(today, -12);
  return listing.actions.toReversed().flatMap((action) => {
    if (action.kind === "split" || action.day <= yearAgo || action.day > today) return [];
    const paidYen = action.kind === "dividend" ? action.yenPerShare : action.yenPerBasis;
    return {
      exDate: action.day,
      yen: dividedBySplit(paidYen, splitFactorBetween(listing, action.day, today)),
    };
  });
}

function fundTermsOf({ terms, record }: Entry, comingClosedDays: Day[]): Omit<FundFacts, keyof FundSummary> {
  return {
    purchaseFeeYen: 0,
    retentionPct: terms.retentionPct,
    priceLag: terms.priceLag,
    settlementLag: terms.settlementLag,
    worstFall: record?.worstFall ?? null,
    comingClosedDays: comingClosedDays.slice(0, COMING_CLOSED_DAYS_SHOWN),
    prospectus: { version: terms.prospectusVersion, text: terms.prospectus, textEn: terms.prospectusEn },
  };
}

export function instrumentRoutes(app: FastifyInstance, catalogue: Catalogue): void {
  const { db, clock, market } = app.context;
  const popularity = new Popularity(app.context);
  const search = new InstrumentSearch(app.context, catalogue, popularity);
  // The first count of a large brokerage is made now, so that no member waits for it.
  app.addHook("onReady", async () => void (await popularity.counts()));

  route(app, listInstruments, ({ query }) => search.find(query));
  route(app, getPrices, ({ params, query }) => fullChart(app.context, params.code, query.range));

  route(app, getInstrument, async ({ member, params: { code } }) => {
    const listing = await market.listing(db, code);
    const favourite =
      member &&
      (await db
        .selectFrom("favourites")
        .select("alertsOn")
        .where("userId", "=", member.id)
        .where("code", "=", code)
        .executeTakeFirst());
    const entry = (await catalogue.current()).get(code)!;
    const now = clock.now();
    const today = dayOf(now);
    await catalogue.addFundRecords([entry], now);
    const instrument = instrumentOf(entry, now);
    const comingClosedDays = entry.terms.closedDays.filter(
      (day) => day >= today && market.calendar.isOpen(day),
    );
    const opensAt = nextTradingInstant(market.calendar, now);
    const firstDay = listing.days[0];
    return {
      ...instrument,
      description: entry.terms.description,
      descriptionEn: entry.terms.descriptionEn,
      fund: instrument.fund && { ...instrument.fund, ...fundTermsOf(entry, comingClosedDays) },
      firstPriceDate: instrument.lastPrice === null ? null : (firstDay ?? null),
      marketOpen: opensAt === now,
      nextOpenAt: opensAt === now ? null : isoOf(opensAt),
      payouts: payoutsOf(listing, today),
      favourite: favourite ?? null,
    };
  });
}
