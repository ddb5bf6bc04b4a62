import type { OrderDraft, Ticket } from "../api/orders";
import { isoOf, yearOf } from "../calendar/day";
import { namesOf } from "../market/listing";
import { latestPrice } from "../market/prices";
import { USED } from "../nisa/allowance";
import { orderDates, type OrderDates } from "../orders/dates";
import { estimateOrder } from "../orders/estimate";
import type { Figures } from "../orders/figures";
import { Refusal, type RefusalCode } from "../refusal";
import {
  allowanceOf,
  buyingPowerOf,
  findHolding,
  frameRefusal,
  listingOf,
  nextId,
  todayOf,
  yearRecordOf,
  type Book,
  type Market,
} from "./book";
import { acknowledgeProspectus, hasAcknowledged } from "./prospectus";
import type { OrderRecord } from "./records";

type NewOrder = Pick<OrderRecord, "code" | "side" | "frame" | "origin" | "planId" | "amountYen" | "units">;

export function ticketFor(book: Book, market: Market, code: string): Ticket {
  const listing = listingOf(market, code);
  const { terms } = listing;
  const now = book.account.through;
  const today = todayOf(book);
  const known = latestPrice(listing, now);
  const { acceptedAt, pricingDate, settlementDate } = orderDates(market.calendar, terms, now);
  const year = yearOf(settlementDate);
  const taxYear = book.years.find((each) => each.year === year);
  const isTradable = terms.class === "fund" || terms.class === "jp_stock";
  const notYet = today < book.account.tradesFrom ? "trading_not_started" : null;
  return {
    code,
    ...namesOf(terms),
    class: terms.class,
    unitSize: terms.unitSize,
    lastPrice: known?.price ?? null,
    priceDate: known?.day ?? null,
    fees: market.fees,
    retentionPct: terms.retentionPct,
    acceptedAt: isoOf(acceptedAt),
    cancellable: now < acceptedAt,
    pricingDate,
    settlementDate,
    buyingPowerYen: buyingPowerOf(book),
    blocked: isTradable ? notYet : "not_tradable",
    prospectusAcknowledged: hasAcknowledged(book, terms),
    nisa: {
      frame: "growth",
      year,
      remainingYen: allowanceOf(book, "growth", settlementDate),
      blocked: frameRefusal(book, terms, "growth", today),
    },
    positions: book.holdings
      .filter((holding) => holding.code === code && holding.units > 0)
      .map(({ frame, units, reservedUnits, costYen }) => ({
        frame,
        units,
        availableUnits: units - reservedUnits,
        costYen,
      })),
    taxYear: { gainYen: taxYear?.gainYen ?? 0, taxYen: taxYear?.taxYen ?? 0 },
  };
}

/** Takes (1) or gives back (-1) the cash, allowance or units that an open order holds. */
export function reserve(book: Book, order: OrderRecord, sign: 1 | -1): void {
  const { frame, grossYen, planId } = order;
  if (order.side === "sell") {
    findHolding(book, order.code, frame)!.reservedUnits += sign * order.units!;
    return;
  }
  book.account.heldYen += sign * (grossYen + order.commissionYen);
  if (frame !== "taxable") yearRecordOf(book, yearOf(order.settlementDate))[USED[frame]] += sign * grossYen;
  if (planId !== null) book.plans.find(({ id }) => id === planId)!.pendingYen += sign * grossYen;
}

/** Adds an order that has already passed its checks. */
export function openOrder(
  book: Book,
  market: Market,
  what: NewOrder,
  dates: OrderDates,
  figures: Figures,
): OrderRecord {
  const order: OrderRecord = {
    id: nextId(book, market),
    code: what.code,
    side: what.side,
    frame: what.frame,
    origin: what.origin,
    planId: what.planId,
    amountYen: what.amountYen,
    units: what.units,
    acceptedAt: dates.acceptedAt,
    pricingDate: dates.pricingDate,
    settlementDate: dates.settlementDate,
    grossYen: figures.grossYen,
    commissionYen: figures.commissionYen,
    taxYen: figures.taxYen,
    gainYen: figures.gainYen,
    state: "open",
    active: true,
    fillPrice: null,
    reason: null,
    createdAt: book.account.through,
    closedAt: null,
    afterTickId: listingOf(market, what.code).tick?.id ?? null,
  };
  reserve(book, order, 1);
  book.orders.push(order);
  return order;
}

export function closeOrder(
  book: Book,
  order: OrderRecord,
  state: OrderRecord["state"],
  reason?: RefusalCode,
): void {
  order.state = state;
  order.reason = reason ?? null;
  order.closedAt = book.account.through;
  order.active = state === "executed" && order.side === "sell";
}

export function placeOrder(
  book: Book,
  market: Market,
  draft: OrderDraft & { code: string; acceptProspectus?: boolean },
): OrderRecord {
  const { code, side, amountYen = null } = draft;
  const { terms } = listingOf(market, code);
  const estimate = estimateOrder(ticketFor(book, market, code), draft);
  if (estimate.refusal) throw new Refusal(estimate.refusal);
  if (side === "buy") acknowledgeProspectus(book, terms, draft.acceptProspectus);
  const units = side === "buy" && amountYen !== null ? null : estimate.units;
  const what = {
    code,
    side,
    frame: estimate.frame,
    origin: "order",
    planId: null,
    amountYen,
    units,
  } as const;
  return openOrder(book, market, what, orderDates(market.calendar, terms, book.account.through), estimate);
}

/** Cancelling again changes nothing, so a lost reply can be retried. */
export function cancelOrder(book: Book, orderId: string): OrderRecord {
  const order = book.orders.find(({ id }) => id === orderId);
  if (!order) throw new Refusal("not_found");
  if (order.state === "cancelled") return order;
  if (order.state !== "open" || book.account.through >= order.acceptedAt)
    throw new Refusal("not_cancellable");
  reserve(book, order, -1);
  closeOrder(book, order, "cancelled");
  return order;
}
