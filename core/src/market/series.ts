import type { ChartRange } from "../api/common";
import { dayOf, type Day, type Instant } from "../calendar/day";
import type { Listing } from "./listing";
import { dividedBySplit, indexBefore, lastKnownIndex, latestPrice, splitFactorBetween } from "./prices";

export type DailyRange = Exclude<ChartRange, "1D">;

export interface Series {
  days: Day[];
  prices: number[];
}

/** Split-adjusted prices from `from` on. It always ends on the latest price, even one older than `from`. */
export function seriesSince(listing: Listing, from: Day, now: Instant): Series {
  const latest = latestPrice(listing, now);
  if (latest === null) return { days: [], prices: [] };
  const today = dayOf(now);
  const start = indexBefore(listing.days, from) + 1;
  const days = listing.days.slice(start, lastKnownIndex(listing, now) + 1);
  let prices = listing.closes.slice(start, start + days.length);
  if (splitFactorBetween(listing, from, today) > 1) {
    prices = prices.map((close, index) =>
      dividedBySplit(close, splitFactorBetween(listing, days[index]!, today)),
    );
  }
  if (days.at(-1) !== latest.day) {
    days.push(latest.day);
    prices.push(latest.price);
  }
  return { days, prices };
}
