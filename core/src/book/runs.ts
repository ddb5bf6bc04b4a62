import type { RunReason } from "../api/plans";
import { planRunAt } from "../calendar/hours";
import { namesOf, type Terms } from "../market/listing";
import type { Frame } from "../nisa/frames";
import { orderDates, type OrderDates } from "../orders/dates";
import { fundPurchase, purchaseRefusal } from "../orders/figures";
import { takeTurn, type Turn } from "../plans/schedule";
import type { RefusalCode } from "../refusal";
import { allowanceOf, buyingPowerOf, frameRefusal, listingOf, notify, type Book, type Market } from "./book";
import { openOrder } from "./orders";
import type { PlanRecord } from "./records";

interface RunDecision {
  frame: Frame;
  dates: OrderDates;
  refusal: Extract<RunReason, RefusalCode> | null;
}

/** Where a run would go, and what would stop it. A run that overflows moves whole. */
export function decideRun(
  book: Book,
  market: Market,
  plan: PlanRecord,
  terms: Terms,
  turn: Turn,
): RunDecision {
  const dates = orderDates(market.calendar, terms, planRunAt(turn.date));
  const refusalIn = (frame: Frame): RunDecision["refusal"] =>
    frameRefusal(book, terms, frame, turn.date) ??
    purchaseRefusal(turn.amountYen, allowanceOf(book, frame, dates.settlementDate), buyingPowerOf(book));
  const refusal = refusalIn(plan.frame);
  if (refusal !== "exceeds_nisa" || plan.overflow === "none") return { frame: plan.frame, dates, refusal };
  return { frame: plan.overflow, dates, refusal: refusalIn(plan.overflow) };
}

export function runPlan(book: Book, market: Market, plan: PlanRecord): void {
  const { id: planId, fundCode: code } = plan;
  const { terms } = listingOf(market, code);
  const turn = takeTurn(plan, market.calendar, terms);
  const { date, amountYen, skipReason } = turn;
  if (skipReason) {
    book.missedRuns.push({ planId, date, outcome: "skipped", reason: skipReason, amountYen });
    return;
  }
  const { frame, dates, refusal } = decideRun(book, market, plan, terms, turn);
  const reason = book.linkActive ? refusal : "link_expired";
  if (reason) {
    book.missedRuns.push({ planId, date, outcome: "failed", reason, amountYen });
    if (plan.warning === null) notify(book, { kind: "run_failed", planId, ...namesOf(terms), reason });
  } else {
    const what = { code, side: "buy", frame, origin: "plan", planId, amountYen, units: null } as const;
    openOrder(book, market, what, dates, fundPurchase(amountYen));
  }
  plan.warning = reason;
}
