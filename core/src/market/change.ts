import type { PriceNow } from "../api/market";
import { dayOf, isoOf, type Instant } from "../calendar/day";
import type { Listing } from "./listing";
import { movementBetween } from "./movement";
import { dividedBySplit, indexBefore, latestPrice, splitFactorBetween, type KnownPrice } from "./prices";

const NO_PRICE: PriceNow = {
  lastPrice: null,
  prevClose: null,
  change: null,
  changePct: null,
  updatedAt: null,
};

function closeBefore(listing: Listing, latest: KnownPrice): number | null {
  const { tick } = listing;
  const given = tick !== null && dayOf(tick.at) === latest.day ? tick.prevClose : null;
  const index = indexBefore(listing.days, latest.day);
  if (index < 0) return given === null ? null : dividedBySplit(given, latest.splitFactor);
  const factorSince = splitFactorBetween(listing, listing.days[index]!, latest.day);
  // Feeds differ on whether they divide their previous close by a split, so across one ours is used.
  const close = given !== null && factorSince === 1 ? given : listing.closes[index]!;
  return dividedBySplit(close, factorSince * latest.splitFactor);
}

/** The price and the day's change that every route, socket message and alert shows at `now`. */
export function priceNow(listing: Listing, now: Instant): PriceNow {
  const latest = latestPrice(listing, now);
  if (latest === null) return NO_PRICE;
  const { price: lastPrice } = latest;
  const updatedAt = isoOf(latest.at);
  const prevClose = closeBefore(listing, latest);
  if (!prevClose) return { ...NO_PRICE, lastPrice, updatedAt };
  return { lastPrice, prevClose, ...movementBetween(prevClose, lastPrice), updatedAt };
}
