import type { OrderDraft, Ticket } from "../api/orders";
import { fundValueYen, unitsFor } from "../funds/units";
import { fundAmountRefusal, MAX_AMOUNT_YEN, MAX_PAID_IN_YEN, MIN_FUND_YEN } from "../money/amounts";
import { valueYen } from "../money/value";
import { taxAccountOf, type Frame } from "../nisa/frames";
import { Refusal, type RefusalCode } from "../refusal";
import {
  feeYen,
  fundPurchase,
  purchaseRefusal,
  sale,
  sharePurchase,
  totalYenOf,
  type Figures,
} from "./figures";

type Position = Ticket["positions"][number];
type Choice = Pick<OrderDraft, "side" | "account" | "frame" | "units">;

export interface Estimate extends Figures {
  frame: Frame;
  /** Shares or fund units. Null while there is no price or no valid size. */
  units: number | null;
  totalYen: number;
  /** What selling this purchase again would cost at the same price. */
  laterSellingFeeYen: number;
  /** The NISA allowance left after a NISA purchase. */
  nisaLeftYen: number | null;
  refusal: RefusalCode | null;
}

function sizeRefusal(
  ticket: Ticket,
  { side, quantity, amountYen, units, all }: OrderDraft,
): RefusalCode | null {
  const isFund = ticket.class === "fund";
  const given = [quantity, amountYen, units, all || undefined].filter((size) => size !== undefined);
  const allowed = side === "sell" ? [all || undefined, isFund ? units : undefined] : [];
  if (given.length !== 1 || ![...allowed, isFund ? amountYen : quantity].includes(given[0]))
    return "size_invalid";
  if (amountYen !== undefined) return fundAmountRefusal(amountYen);
  const count = quantity ?? units;
  if (count !== undefined && (!Number.isInteger(count) || count < 1)) return "quantity_invalid";
  if (ticket.lastPrice === null) return "no_price";
  const limitYen = side === "buy" ? MAX_AMOUNT_YEN : MAX_PAID_IN_YEN;
  return valueYen(ticket.class, Math.min(count ?? 0, Number.MAX_SAFE_INTEGER), ticket.lastPrice) > limitYen
    ? "amount_too_large"
    : null;
}

function refused(frame: Frame, refusal: RefusalCode): Estimate {
  return {
    ...fundPurchase(0),
    frame,
    units: null,
    totalYen: 0,
    laterSellingFeeYen: 0,
    nisaLeftYen: null,
    refusal,
  };
}

function estimateBuy(ticket: Ticket, draft: OrderDraft): Estimate {
  const { lastPrice, nisa } = ticket;
  const inNisa = draft.account === "nisa";
  const frame = inNisa ? nisa.frame : "taxable";
  const invalid = sizeRefusal(ticket, draft);
  if (invalid) return refused(frame, invalid);
  const units = draft.quantity ?? (lastPrice === null ? null : unitsFor(draft.amountYen!, lastPrice));
  const figures = draft.amountYen
    ? fundPurchase(draft.amountYen)
    : sharePurchase(ticket, ticket.fees, units!, lastPrice!);
  const totalYen = totalYenOf("buy", figures);
  return {
    grossYen: figures.grossYen,
    commissionYen: figures.commissionYen,
    taxYen: 0,
    gainYen: null,
    frame,
    units,
    totalYen,
    laterSellingFeeYen: feeYen(ticket, ticket.fees, "sell", units ?? 0, figures.grossYen),
    nisaLeftYen: inNisa ? Math.max(0, nisa.remainingYen - figures.grossYen) : null,
    refusal:
      (inNisa ? nisa.blocked : null) ??
      purchaseRefusal(totalYen, inNisa ? nisa.remainingYen : Infinity, ticket.buyingPowerYen),
  };
}

function positionsFor(ticket: Ticket, { account, frame }: Choice): Position[] {
  return ticket.positions.filter(
    (position) =>
      position.availableUnits > 0 &&
      taxAccountOf(position.frame) === account &&
      (account === "taxable" || position.frame === (frame ?? position.frame)),
  );
}

function estimateSell(ticket: Ticket, draft: OrderDraft): Estimate {
  const [position, another] = positionsFor(ticket, draft);
  const frame = position?.frame ?? (draft.account === "nisa" ? (draft.frame ?? "growth") : "taxable");
  const invalid = sizeRefusal(ticket, draft) ?? (another ? "frame_required" : null);
  if (invalid || !position) return refused(frame, invalid ?? "exceeds_holding");
  // Whatever is held was once filled, so it has a price.
  const price = ticket.lastPrice!;
  const { availableUnits } = position;
  const { amountYen } = draft;
  if (amountYen && amountYen > fundValueYen(availableUnits, price)) return refused(frame, "exceeds_holding");
  const units = amountYen
    ? Math.min(availableUnits, unitsFor(amountYen, price))
    : (draft.quantity ?? draft.units ?? availableUnits);
  if (units > availableUnits) return refused(frame, "exceeds_holding");
  const figures = sale(ticket, ticket.fees, position, ticket.taxYear, units, price);
  const totalYen = totalYenOf("sell", figures);
  return { ...figures, frame, units, totalYen, laterSellingFeeYen: 0, nisaLeftYen: null, refusal: null };
}

/** What the keypad shows and the server decides on. */
export function estimateOrder(ticket: Ticket, draft: OrderDraft): Estimate {
  const estimate = draft.side === "buy" ? estimateBuy(ticket, draft) : estimateSell(ticket, draft);
  return ticket.blocked ? { ...estimate, refusal: ticket.blocked } : estimate;
}

/** The fee and total for any size, whether or not the caller can afford or holds it. */
export function quoteFor(ticket: Ticket, draft: OrderDraft): { commissionYen: number; estimateYen: number } {
  const count = draft.quantity ?? draft.units;
  const refusal = sizeRefusal(ticket, draft);
  // No size, or a fund asked about by quantity, still gets the price.
  if (refusal === "size_invalid" || refusal === "no_price") return { commissionYen: 0, estimateYen: 0 };
  if (refusal) throw new Refusal(refusal);
  const grossYen = draft.amountYen ?? valueYen(ticket.class, count!, ticket.lastPrice!);
  const commissionYen = feeYen(ticket, ticket.fees, draft.side, count ?? 0, grossYen);
  return { commissionYen, estimateYen: totalYenOf(draft.side, { ...fundPurchase(grossYen), commissionYen }) };
}

/** The largest order that would pass, or 0: shares, or for a fund yen, unless the draft is in units. */
export function mostThatFits(ticket: Ticket, { side, account, frame, units }: Choice): number {
  const fundSize = units === undefined ? "amountYen" : "units";
  const size = ticket.class === "fund" ? fundSize : "quantity";
  const smallest = size === "amountYen" ? MIN_FUND_YEN : 1;
  const fits = (value: number): boolean =>
    !estimateOrder(ticket, { side, account, frame, [size]: value }).refusal;
  if (!fits(smallest)) return 0;
  let low = smallest;
  let high = MAX_AMOUNT_YEN;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fits(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}
