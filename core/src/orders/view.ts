import type { Order } from "../api/orders";
import type { PlanRun, RunReason } from "../api/plans";
import type { OrderRecord } from "../book/records";
import { dayOf, isoOf, yearOf, type Instant } from "../calendar/day";
import { namesOf, type Terms } from "../market/listing";
import { closeKnownAt } from "../market/prices";
import { taxAccountOf } from "../nisa/frames";
import { totalYenOf } from "./figures";

export function viewOrder(order: OrderRecord, terms: Terms, userId: string, now: Instant): Order {
  const { state, amountYen, units, closedAt } = order;
  const isFund = terms.class === "fund";
  const isExecuted = state === "executed";
  const openStatus = now < order.acceptedAt ? "pending" : "accepted";
  const closedIso = closedAt === null ? null : isoOf(closedAt);
  return {
    id: order.id,
    userId,
    code: order.code,
    ...namesOf(terms),
    class: terms.class,
    side: order.side,
    origin: order.origin,
    planId: order.planId,
    account: taxAccountOf(order.frame),
    frame: order.frame,
    quantity: isFund ? null : units,
    amountYen,
    units: isFund && (isExecuted || amountYen === null) ? units : null,
    status: state === "open" ? openStatus : state,
    reason: order.reason,
    waitingForPrice: state === "open" && now >= closeKnownAt(terms.class, order.pricingDate),
    fillPrice: order.fillPrice,
    grossYen: order.grossYen,
    commissionYen: order.commissionYen,
    taxYen: order.taxYen,
    totalYen: totalYenOf(order.side, order),
    gainYen: order.gainYen,
    createdAt: isoOf(order.createdAt),
    acceptedAt: isoOf(order.acceptedAt),
    pricingDate: order.pricingDate,
    settlementDate: order.settlementDate,
    settled: isExecuted && dayOf(now) >= order.settlementDate,
    executedAt: isExecuted ? closedIso : null,
    endedAt: isExecuted ? null : closedIso,
  };
}

const OUTCOMES = { open: "ordered", executed: "bought", cancelled: "skipped", rejected: "failed" } as const;

/** A plan's order is the record of that day's run. */
export function viewOrderedRun(order: OrderRecord): PlanRun {
  return {
    date: dayOf(order.createdAt),
    outcome: OUTCOMES[order.state],
    reason: order.state === "cancelled" ? "order_cancelled" : (order.reason as RunReason | null),
    amountYen: order.grossYen,
    orderId: order.id,
    frame: order.frame,
    nisaYear: order.frame === "taxable" ? null : yearOf(order.settlementDate),
    units: order.units,
    nav: order.fillPrice,
  };
}
