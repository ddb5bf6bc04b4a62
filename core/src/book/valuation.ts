import type { Instant } from "../calendar/day";
import type { Listing } from "../market/listing";
import { latestPrice } from "../market/prices";
import { DECIMAL_SCALE, multiplyDivide, scaled, sumOf } from "../money/exact";
import { priceBasisOf } from "../money/value";
import { listingOf, type Book, type Market } from "./book";

/** At the last known price. A split since then divides the exact product, so it moves no value. */
export function marketValueYen(listing: Listing, units: number, at: Instant): number {
  const known = latestPrice(listing, at);
  if (!known) return 0;
  const divisor = priceBasisOf(listing.terms.class) * DECIMAL_SCALE * known.splitFactor;
  return multiplyDivide(units, scaled(known.published), divisor, "nearest");
}

export function totalAssetsYen({ account, holdings }: Book, market: Market, at: Instant): number {
  const holdingsYen = sumOf(holdings, ({ code, units }) =>
    units === 0 ? 0 : marketValueYen(listingOf(market, code), units, at),
  );
  return (
    account.cashYen +
    account.incomingYen +
    holdingsYen +
    sumOf(account.outside ?? [], (each) => each.valueYen)
  );
}

export function totalPaidInYen({ account }: Book): number {
  return account.paidInYen + account.outsidePaidInYen;
}

export function notePeakPaidIn(book: Book): void {
  book.account.peakPaidInYen = Math.max(book.account.peakPaidInYen, totalPaidInYen(book));
}
