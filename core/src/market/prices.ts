import { addDays, dayOf, type Day, type Instant } from "../calendar/day";
import { marketClosesAt, navKnownAt } from "../calendar/hours";
import { DECIMAL_SCALE, multiplyDivide, scaled } from "../money/exact";
import type { AssetClass, Listing } from "./listing";

export interface KnownPrice {
  /** Divided by any split since. */
  price: number;
  day: Day;
  at: Instant;
  published: number;
  splitFactor: number;
}

export function closeKnownAt(assetClass: AssetClass, day: Day): Instant {
  return assetClass === "fund" ? navKnownAt(day) : marketClosesAt(day);
}

/** The position of the last day that is not after `day`, or -1. It searches instants alike. */
export function indexOnOrBefore<When extends Day | Instant>(days: readonly When[], day: When): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (days[middle]! <= day) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** The position of the last day before `day`, or -1. */
export function indexBefore(days: readonly Day[], day: Day): number {
  return indexOnOrBefore(days, addDays(day, -1));
}

/** The position of the last close that is known by `now`, or -1. */
export function lastKnownIndex(listing: Listing, now: Instant): number {
  const today = dayOf(now);
  const known = now >= closeKnownAt(listing.terms.class, today) ? today : addDays(today, -1);
  return indexOnOrBefore(listing.days, known);
}

/** That very day's close or NAV, never another day's. */
export function closeOn(listing: Listing, day: Day): number | null {
  const index = indexOnOrBefore(listing.days, day);
  return listing.days[index] === day ? listing.closes[index]! : null;
}

/** How many shares on `to` one share on `from` has become. */
export function splitFactorBetween(listing: Listing, from: Day, to: Day): number {
  let factor = 1;
  for (const action of listing.actions) {
    if (action.kind === "split" && action.day > from && action.day <= to) factor *= action.ratio;
  }
  return factor;
}

export function dividedBySplit(price: number, factor: number): number {
  return factor === 1 ? price : multiplyDivide(scaled(price), 1, factor, "nearest") / DECIMAL_SCALE;
}

/** The one price that every screen and rule uses at `now`. */
export function latestPrice(listing: Listing, now: Instant): KnownPrice | null {
  const index = lastKnownIndex(listing, now);
  const closeDay = listing.days[index];
  const { tick } = listing;
  const isLive = tick !== null && tick.at <= now && dayOf(tick.at) > (closeDay ?? "");
  const day = isLive ? dayOf(tick.at) : closeDay;
  if (day === undefined) return null;
  const published = isLive ? tick.price : listing.closes[index]!;
  const at = isLive ? tick.at : closeKnownAt(listing.terms.class, day);
  const splitFactor = splitFactorBetween(listing, day, dayOf(now));
  return { price: dividedBySplit(published, splitFactor), day, at, published, splitFactor };
}
