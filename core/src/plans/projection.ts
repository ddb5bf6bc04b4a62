import { emptyBook, type Book, type Market } from "../book/book";
import { runSteps } from "../book/steps";
import { dayOf, type Day } from "../calendar/day";
import { navKnownAt } from "../calendar/hours";
import { closeKnownAt, latestPrice } from "../market/prices";

export const ENDLESS_CASH_YEN = 2 ** 50;

/** Runs the real steps, with no snapshots, on a book that will never be saved. */
export function rehearse(book: Book, market: Market, until: Day): void {
  const { account } = book;
  runSteps(book, market, navKnownAt(until), (at) => (account.through = Math.max(account.through, at)));
}

/** A copy of a book as it would stand on a later day if prices stayed as they are and nobody touched it. */
export function project(book: Book, market: Market, until: Day, extraCashYen = 0): Book {
  const now = book.account.through;
  const copies = <Row extends object>(rows: Row[]): Row[] => rows.map((row) => ({ ...row }));
  const copy: Book = {
    ...emptyBook({ ...book.account, cashYen: book.account.cashYen + extraCashYen }),
    holdings: copies(book.holdings),
    years: copies(book.years),
    plans: copies(book.plans),
    orders: copies(book.orders.filter((order) => order.active)),
    dividends: copies(book.dividends),
  };
  const codes = [...book.holdings, ...book.orders, ...book.dividends].map(({ code }) => code);
  const listings = new Map(
    [...codes, ...book.plans.map((plan) => plan.fundCode)].flatMap((code) => {
      const listing = market.listings.get(code);
      if (!listing) return [];
      // A distribution is not known before its day, whatever a file has already said.
      const actions = listing.actions.filter(
        (action) => action.kind !== "distribution" || action.day < dayOf(now),
      );
      return [[code, { ...listing, actions }] as const];
    }),
  );
  const fillOf: Market["fillOf"] = (order, listing) => {
    const known = latestPrice(listing, now);
    return known && { price: known.price, at: closeKnownAt(listing.terms.class, order.pricingDate) };
  };
  rehearse(copy, { ...market, listings, fillOf, newId: () => "" }, until);
  return copy;
}

export function firstCashShortfall(projected: Book): Day | null {
  return projected.missedRuns.find(({ reason }) => reason === "insufficient_cash")?.date ?? null;
}
