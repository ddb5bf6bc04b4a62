import type { ProgressPoint } from "../api/plans";
import { type Day, type Instant } from "../calendar/day";
import { fundValueYen } from "../funds/units";
import type { Listing } from "../market/listing";
import { indexBefore, lastKnownIndex } from "../market/prices";

export type Purchase = [pricingDate: Day, paidYen: number, units: number];

/** Paid in against value on each NAV day from the first purchase. Purchases come oldest first. */
export function progressOf(listing: Listing, purchases: Purchase[], now: Instant): ProgressPoint[] {
  if (!purchases[0]) return [];
  const points: ProgressPoint[] = [];
  const last = lastKnownIndex(listing, now);
  let paidInYen = 0;
  let units = 0;
  let counted = 0;
  for (let index = indexBefore(listing.days, purchases[0][0]) + 1; index <= last; index++) {
    const date = listing.days[index]!;
    for (let next = purchases[counted]; next && next[0] <= date; next = purchases[++counted]) {
      paidInYen += next[1];
      units += next[2];
    }
    points.push({ date, paidInYen, valueYen: fundValueYen(units, listing.closes[index]!) });
  }
  return points;
}
