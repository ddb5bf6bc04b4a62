import { yearOf, type Day } from "../calendar/day";
import { navKnownAt } from "../calendar/hours";
import { splitDistribution } from "../funds/principal";
import { namesOf, type CorporateAction, type Listing } from "../market/listing";
import { closeOn } from "../market/prices";
import { valueYen } from "../money/value";
import { fundPurchase } from "../orders/figures";
import { Refusal } from "../refusal";
import { taxOnYen } from "../tax/withholding";
import { allowanceOf, frameRefusal, listingOf, nextId, notify, type Book, type Market } from "./book";
import { fillOrder } from "./fills";
import { post } from "./ledger";
import { openOrder } from "./orders";
import type { DividendRecord, HoldingRecord } from "./records";

type Payment = Pick<DividendRecord, "kind" | "rate" | "grossYen" | "specialYen" | "reinvested" | "paidOn">;

export function nextActionOf(holding: HoldingRecord, listing: Listing): CorporateAction | undefined {
  return holding.units > 0 ? listing.actions.find(({ day }) => day > holding.actionsThrough) : undefined;
}

/** The day whose NAV a distribution is paid at. If the market was closed on its own day, none will ever come. */
export function navDayOf({ calendar }: Market, listing: Listing, day: Day): Day {
  return closeOn(listing, day) === null ? calendar.onOrAfter(day) : day;
}

function split(book: Book, holding: HoldingRecord, ratio: number): void {
  const { code, frame } = holding;
  post(book, {
    kind: "split",
    source: "market",
    target: "holding",
    yen: 0,
    units: holding.units * (ratio - 1),
    code,
    frame,
  });
  holding.reservedUnits *= ratio;
  for (const order of book.orders) {
    if (order.state === "open" && order.side === "sell" && order.code === code && order.frame === frame)
      order.units! *= ratio;
  }
}

function entitle(
  book: Book,
  market: Market,
  holding: HoldingRecord,
  payment: Payment,
): DividendRecord | null {
  if (payment.grossYen === 0) return null;
  const { code, frame, units: quantity } = holding;
  const taxYen = frame === "taxable" ? taxOnYen(payment.grossYen - payment.specialYen) : 0;
  const dividend = { ...payment, id: nextId(book, market), code, frame, quantity, taxYen, paid: false };
  book.dividends.push(dividend);
  return dividend;
}

export function payDividend(book: Book, market: Market, dividend: DividendRecord): void {
  const { id: causeId, code, frame, grossYen, specialYen, taxYen } = dividend;
  const about = { code, frame, year: yearOf(dividend.paidOn), causeId };
  post(book, { ...about, kind: "principal", source: "holding", target: "cash", yen: specialYen });
  post(book, { ...about, kind: "income", source: "market", target: "cash", yen: grossYen - specialYen });
  post(book, { ...about, kind: "income_tax", source: "cash", target: "tax", yen: taxYen });
  dividend.paid = true;
  const names = namesOf(listingOf(market, code).terms);
  notify(book, { kind: "dividend_paid", dividendId: causeId, ...names, amountYen: grossYen - taxYen });
}

function distribute(book: Book, market: Market, holding: HoldingRecord, day: Day, rate: number): void {
  const listing = listingOf(market, holding.code);
  const nav = closeOn(listing, day)!;
  const { special, principalAfter } = splitDistribution(holding.principal, nav, rate);
  holding.principal = principalAfter;
  const dividend = entitle(book, market, holding, {
    kind: "distribution",
    rate,
    grossYen: valueYen("fund", holding.units, rate, "down"),
    specialYen: Math.min(holding.costYen, valueYen("fund", holding.units, special, "down")),
    // Reinvesting under a sale of everything would leave crumbs behind.
    reinvested: holding.reinvest && holding.reservedUnits < holding.units,
    paidOn: day,
  });
  if (!dividend) return;
  payDividend(book, market, dividend);
  if (!dividend.reinvested) return;

  const amountYen = dividend.grossYen - dividend.taxYen;
  const fits =
    !frameRefusal(book, listing.terms, holding.frame, day) &&
    amountYen <= allowanceOf(book, holding.frame, day);
  const frame = fits ? holding.frame : "taxable";
  const what = {
    code: holding.code,
    side: "buy",
    frame,
    origin: "reinvestment",
    planId: null,
    amountYen,
    units: null,
  } as const;
  const at = navKnownAt(day);
  const order = openOrder(
    book,
    market,
    what,
    { acceptedAt: at, pricingDate: day, settlementDate: day },
    fundPurchase(amountYen),
  );
  fillOrder(book, market, order, { price: nav, at });
}

/** Applies one day's actions to a holding. A dividend is counted on the shares before that day's split. */
export function applyActions(book: Book, market: Market, holding: HoldingRecord, day: Day): void {
  const listing = listingOf(market, holding.code);
  const actions = listing.actions.filter((action) => action.day === day);
  holding.actionsThrough = day;
  for (const action of actions) {
    if (action.kind === "distribution")
      distribute(book, market, holding, navDayOf(market, listing, day), action.yenPerBasis);
    if (action.kind === "dividend") {
      const { yenPerShare: rate, payDay: paidOn } = action;
      const grossYen = valueYen("jp_stock", holding.units, rate, "down");
      entitle(book, market, holding, {
        kind: "dividend",
        rate,
        grossYen,
        specialYen: 0,
        reinvested: false,
        paidOn,
      });
    }
  }
  for (const action of actions) if (action.kind === "split") split(book, holding, action.ratio);
}

export function chooseReinvestment(book: Book, code: string, reinvest: boolean): void {
  const holdings = book.holdings.filter((holding) => holding.code === code);
  if (holdings.length === 0) throw new Refusal("not_found");
  for (const holding of holdings) holding.reinvest = reinvest;
}
