import { addDays, dayOf, type Day, type Instant } from "../calendar/day";
import { rangeStart } from "../calendar/range";
import { priceNow } from "../market/change";
import type { Listing } from "../market/listing";
import { movementBetween } from "../market/movement";
import { dividedBySplit, indexBefore, latestPrice, splitFactorBetween } from "../market/prices";
import { seriesSince } from "../market/series";
import { keptIndexes } from "../market/thinning";
import type { MoveRange } from "./rules";

const MAX_POINTS = 32;

export interface PriceLine {
  day: Day;
  series: number[];
  changePct: number | null;
}

function lineOf(day: Day, prices: number[]): PriceLine {
  return {
    day,
    series: keptIndexes(prices, MAX_POINTS).map((index) => prices[index]!),
    changePct: prices.length > 1 ? movementBetween(prices[0]!, prices.at(-1)!).changePct : null,
  };
}

/** The price from `day` until now, in today's shares. A trade's line starts at the price that was `paid`. */
export function priceLineSince(listing: Listing, day: Day, now: Instant, paid?: number | null): PriceLine {
  const { days, prices } = seriesSince(listing, paid ? addDays(day, 1) : day, now);
  if ((days[0] ?? "") < day) return lineOf(day, []);
  const start = paid ? [dividedBySplit(paid, splitFactorBetween(listing, day, dayOf(now)))] : [];
  return lineOf(day, [...start, ...prices]);
}

/** The move that the chart shows for this range; null with fewer than two prices. */
export function priceMove(
  listing: Listing,
  range: MoveRange,
  now: Instant,
): (PriceLine & { lastDay: Day }) | null {
  const latest = latestPrice(listing, now);
  if (!latest) return null;
  const lastDay = latest.day;
  if (range === "1D") {
    const { prevClose } = priceNow(listing, now);
    const day = listing.days[indexBefore(listing.days, lastDay)] ?? lastDay;
    return prevClose === null ? null : { ...lineOf(day, [prevClose, latest.price]), lastDay };
  }
  const { days, prices } = seriesSince(listing, rangeStart(range, dayOf(now)), now);
  return prices.length > 1 ? { ...lineOf(days[0]!, prices), lastDay } : null;
}
