import type { ChartRange } from "@kotsubu/core/api/common";
import type { PricePoint } from "@kotsubu/core/api/market";
import { DAY_MS, dayOf, instantOf, isoOf, MINUTE_MS, type Instant } from "@kotsubu/core/calendar/day";
import { rangeStart } from "@kotsubu/core/calendar/range";
import type { Listing } from "@kotsubu/core/market/listing";
import { closeKnownAt, dividedBySplit, latestPrice } from "@kotsubu/core/market/prices";
import { seriesSince, type DailyRange } from "@kotsubu/core/market/series";
import { keptIndexes } from "@kotsubu/core/market/thinning";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";

interface Detail {
  maxDailyPoints: number;
  sessionStepMs: number;
}

const FULL: Detail = { maxDailyPoints: Infinity, sessionStepMs: MINUTE_MS };
const SMALL: Detail = { maxDailyPoints: 48, sessionStepMs: 15 * MINUTE_MS };

// One index look-up for each step, so the cost does not depend on how often the feed ticks.
const SESSION_SQL = `
  select s.code, json_agg(json_build_array(t.at, t.price) order by mark) as ticks
  from unnest($1::text[], $2::bigint[], $3::bigint[]) as s (code, from_at, to_at),
    lateral (select min(at) as first, max(at) as last from ticks where code = s.code and at between from_at and to_at) span,
    generate_series(span.first, span.last + $4::bigint - 1, $4::bigint) as mark,
    lateral (
      select at, price from ticks where code = s.code and at <= least(mark, span.last) order by at desc, id desc limit 1
    ) t
  group by s.code`;

/** Each share's session on the day of its latest price, so a closed day shows the last one. */
async function sessionCharts(
  db: Db,
  listings: Listing[],
  now: Instant,
  stepMs: number,
): Promise<Map<string, PricePoint[]>> {
  const sessions = listings.flatMap((listing) => {
    const latest = listing.terms.class === "fund" ? null : latestPrice(listing, now);
    return latest ? [{ code: listing.terms.code, latest, start: instantOf(latest.day) }] : [];
  });
  const rows = await runPrepared<{ code: string; ticks: [Instant, number][] }>(db, SESSION_SQL, [
    sessions.map(({ code }) => code),
    sessions.map(({ start }) => start),
    sessions.map(({ start }) => Math.min(now, start + DAY_MS - 1)),
    stepMs,
  ]);
  const ticksByCode = new Map(rows.map(({ code, ticks }) => [code, ticks]));
  return new Map(
    sessions.map(({ code, latest }) => {
      const prices = new Map(ticksByCode.get(code));
      const [lastAt = 0, lastPrice] = [...prices].at(-1) ?? [];
      if (lastPrice !== latest.published) prices.set(Math.max(lastAt, latest.at), latest.published);
      return [
        code,
        [...prices].map(([at, price]) => ({
          ts: isoOf(at),
          price: dividedBySplit(price, latest.splitFactor),
        })),
      ];
    }),
  );
}

function dailyChart(listing: Listing, range: DailyRange, now: Instant, maxPoints: number): PricePoint[] {
  const { days, prices } = seriesSince(listing, rangeStart(range, dayOf(now)), now);
  return keptIndexes(prices, maxPoints).map((index) => {
    const at =
      index === days.length - 1
        ? latestPrice(listing, now)!.at
        : closeKnownAt(listing.terms.class, days[index]!);
    return { ts: isoOf(at), price: prices[index]! };
  });
}

async function chartsOf(
  db: Db,
  listings: Listing[],
  range: ChartRange,
  now: Instant,
  detail: Detail,
): Promise<Map<string, PricePoint[]>> {
  if (range === "1D") return sessionCharts(db, listings, now, detail.sessionStepMs);
  return new Map(
    listings.map((listing) => [listing.terms.code, dailyChart(listing, range, now, detail.maxDailyPoints)]),
  );
}

export async function fullChart(
  { db, market, clock }: Context,
  code: string,
  range: ChartRange,
): Promise<PricePoint[]> {
  const listing = await market.listing(db, code);
  return (await chartsOf(db, [listing], range, clock.now(), FULL)).get(code) ?? [];
}

export async function smallCharts(
  { db, market, clock }: Context,
  codes: string[],
  range: ChartRange,
): Promise<Map<string, PricePoint[]>> {
  const listings = await market.listings(db, codes);
  return chartsOf(db, [...listings.values()], range, clock.now(), SMALL);
}
