import { dayOf, laterOf, yearOf } from "../calendar/day";
import { principalAfterBuying } from "../funds/principal";
import { unitsFor } from "../funds/units";
import { namesOf, type Terms } from "../market/listing";
import { settlementDateOf } from "../orders/dates";
import { purchaseRefusal, sale, sharePurchase, totalYenOf } from "../orders/figures";
import type { RefusalCode } from "../refusal";
import {
  allowanceOf,
  buyingPowerOf,
  findHolding,
  listingOf,
  notify,
  yearRecordOf,
  type Book,
  type Fill,
  type Market,
} from "./book";
import { post } from "./ledger";
import { closeOrder, reserve } from "./orders";
import type { HoldingRecord, OrderRecord } from "./records";

function holdingFor(book: Book, { code, frame, pricingDate }: OrderRecord): HoldingRecord {
  let holding = findHolding(book, code, frame);
  if (!holding) {
    holding = {
      code,
      frame,
      units: 0,
      reservedUnits: 0,
      costYen: 0,
      principal: 0,
      reinvest: book.holdings.find((other) => other.code === code)?.reinvest ?? true,
      firstDay: pricingDate,
      actionsThrough: pricingDate,
    };
    book.holdings.push(holding);
  }
  holding.actionsThrough = laterOf(holding.actionsThrough, pricingDate);
  return holding;
}

function fillBuy(book: Book, market: Market, order: OrderRecord, terms: Terms, price: number): void {
  const { id: causeId, code, frame, amountYen, settlementDate } = order;
  const units = amountYen === null ? order.units! : unitsFor(amountYen, price);
  const figures = amountYen === null ? sharePurchase(terms, market.fees, units, price) : order;
  const holding = holdingFor(book, order);
  holding.principal = principalAfterBuying(holding.principal, holding.units, price, units);
  order.units = units;
  order.grossYen = figures.grossYen;
  order.commissionYen = figures.commissionYen;
  const year = yearOf(settlementDate);
  post(book, {
    kind: "buy",
    source: "cash",
    target: "holding",
    yen: order.grossYen,
    units,
    code,
    frame,
    year,
    causeId,
  });
  // Commission is part of the cost for tax, but not of NISA's book cost.
  const target = frame === "taxable" ? "holding" : "fees";
  post(book, { kind: "commission", source: "cash", target, yen: order.commissionYen, code, frame, causeId });
}

function fillSell(book: Book, market: Market, order: OrderRecord, terms: Terms, price: number): void {
  const holding = holdingFor(book, order);
  const year = yearOf(order.settlementDate);
  const taxYear = yearRecordOf(book, year);
  // If the NAV has fallen so far that the amount is more than is left, all of it is sold.
  const units = order.amountYen
    ? Math.min(unitsFor(order.amountYen, price), holding.units - holding.reservedUnits)
    : order.units!;
  const { bookCostYen, ...figures } = sale(terms, market.fees, holding, taxYear, units, price);
  Object.assign(order, figures, { units });
  if (order.frame === "taxable") {
    taxYear.gainYen += figures.gainYen;
    taxYear.taxYen += figures.taxYen;
  }
  const about = { code: order.code, frame: order.frame, year, causeId: order.id };
  post(book, { ...about, kind: "sell", source: "holding", target: "incoming", yen: bookCostYen, units });
  post(book, {
    ...about,
    kind: "gain",
    source: "market",
    target: "incoming",
    yen: figures.grossYen - bookCostYen,
  });
  post(book, {
    ...about,
    kind: "commission",
    source: "incoming",
    target: "fees",
    yen: figures.commissionYen,
  });
  post(book, { ...about, kind: "gain_tax", source: "incoming", target: "tax", yen: figures.taxYen });
}

function overdraftOf(
  book: Book,
  market: Market,
  order: OrderRecord,
  terms: Terms,
  price: number,
): RefusalCode | null {
  if (order.side === "sell") return null;
  const costYen =
    order.amountYen ?? totalYenOf("buy", sharePurchase(terms, market.fees, order.units!, price));
  return purchaseRefusal(costYen, allowanceOf(book, order.frame, order.settlementDate), buyingPowerOf(book));
}

/** Counts a bought run, and says whether it is news: a daily plan tells only of its first. */
function creditPlan(book: Book, order: OrderRecord): boolean {
  const plan = book.plans.find(({ id }) => id === order.planId)!;
  const wasShort = plan.goal !== null && plan.totalInvestedYen < plan.goal.targetYen;
  plan.totalInvestedYen += order.grossYen;
  plan.units += order.units!;
  plan.runCount += 1;
  if (wasShort && plan.totalInvestedYen >= plan.goal!.targetYen) {
    notify(book, { kind: "goal_reached", planId: plan.id, name: plan.goal!.name });
  }
  return plan.frequency !== "daily" || plan.runCount === 1;
}

/** Executes an open order at the firm's price, or rejects it if that would overdraw cash or allowance. */
export function fillOrder(book: Book, market: Market, order: OrderRecord, fill: Fill): void {
  const { terms } = listingOf(market, order.code);
  const { id: orderId, side } = order;
  reserve(book, order, -1);
  const hasMoved = dayOf(fill.at) !== order.pricingDate;
  if (hasMoved) {
    order.pricingDate = dayOf(fill.at);
    order.settlementDate = settlementDateOf(market.calendar, terms, order.pricingDate);
  }
  // A fund order on its own dates costs just what it held.
  const reason =
    hasMoved || terms.class !== "fund" ? overdraftOf(book, market, order, terms, fill.price) : null;
  if (reason) {
    closeOrder(book, order, "rejected", reason);
    notify(book, { kind: "order_rejected", orderId, ...namesOf(terms), side, reason });
    return;
  }
  (side === "buy" ? fillBuy : fillSell)(book, market, order, terms, fill.price);
  order.fillPrice = fill.price;
  closeOrder(book, order, "executed");
  if (order.origin === "plan" ? creditPlan(book, order) : order.origin === "order") {
    notify(book, {
      kind: "order_executed",
      orderId,
      ...namesOf(terms),
      side,
      totalYen: totalYenOf(side, order),
    });
  }
}

export function settleSale(book: Book, order: OrderRecord): void {
  post(book, {
    kind: "settlement",
    source: "incoming",
    target: "cash",
    yen: totalYenOf("sell", order),
    causeId: order.id,
  });
  order.active = false;
}
