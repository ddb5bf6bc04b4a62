import { dayOf, type Day } from "../calendar/day";
import { closeOn } from "../market/prices";
import { navDayOf, nextActionOf } from "./actions";
import { listingOf, todayOf, type Book, type Fill, type Market } from "./book";
import type { OrderRecord } from "./records";

/** For each fund, the day of a distribution that cannot be paid yet. Nothing from that day on may pass it. */
export type Holdups = Map<string, Day>;

function holdUp(holdups: Holdups, code: string, day: Day): void {
  if (day < (holdups.get(code) ?? "9999")) holdups.set(code, day);
}

/** An order that waits for its NAV still decides how many units the next distribution is owed on. */
export function noteUnpriced(holdups: Holdups, market: Market, { code, pricingDate }: OrderRecord): void {
  const { actions } = listingOf(market, code);
  if (actions.length === 0) return;
  const pricedOn = market.calendar.onOrAfter(pricingDate);
  const next = actions.find(({ kind, day }) => kind === "distribution" && day > pricedOn);
  if (next) holdUp(holdups, code, next.day);
}

/** Adds the distributions that wait for their own NAV. Reinvestment crosses frames, so a fund waits as a whole. */
export function withUnpricedDistributions(book: Book, market: Market, behindOrders: Holdups): Holdups {
  const holdups = new Map(behindOrders);
  for (const holding of book.holdings) {
    if (holding.units === 0) continue;
    const listing = listingOf(market, holding.code);
    const action = nextActionOf(holding, listing);
    if (action?.kind === "distribution" && closeOn(listing, navDayOf(market, listing, action.day)) === null)
      holdUp(holdups, holding.code, action.day);
  }
  return holdups;
}

/** A share's price from before a split or dividend that has already taken effect comes too late to trade at. */
export function usableFill(book: Book, market: Market, order: OrderRecord): Fill | null {
  const listing = listingOf(market, order.code);
  const fill = market.fillOf(order, listing);
  if (!fill || listing.terms.class === "fund") return fill;
  const passed = listing.actions.filter(({ day }) => day > dayOf(fill.at) && day <= todayOf(book)).pop();
  return passed ? market.fillOf({ ...order, pricingDate: passed.day }, listing) : fill;
}
