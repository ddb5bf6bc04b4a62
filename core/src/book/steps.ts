import { HOUR_MS, instantOf, type Instant } from "../calendar/day";
import { navKnownAt, planRunAt } from "../calendar/hours";
import { closeKnownAt, closeOn } from "../market/prices";
import { dueDateOf } from "../plans/schedule";
import { applyActions, nextActionOf, payDividend } from "./actions";
import { findHolding, listingOf, type Book, type Market } from "./book";
import { fillOrder, settleSale } from "./fills";
import type { HoldingRecord, OrderRecord } from "./records";
import { runPlan } from "./runs";

/** A new price wakes the accounts that wait for it. This is the net under that. */
const RETRY_WAITING_MS = HOUR_MS;

interface Step {
  at: Instant;
  /** Absent while the price that it needs is missing. */
  run?: () => void;
  code?: string;
}

export interface Remaining {
  nextAt: Instant;
  waitingFor: string[];
}

function actionStep(book: Book, market: Market, holding: HoldingRecord): Step | undefined {
  if (holding.units === 0) return undefined;
  const listing = listingOf(market, holding.code);
  const action = nextActionOf(holding, listing);
  if (!action) return undefined;
  const run = (): void => applyActions(book, market, holding, action.day);
  if (action.kind !== "distribution") return { at: instantOf(action.day), run };
  const at = navKnownAt(action.day);
  return closeOn(listing, action.day) === null ? { at, code: holding.code } : { at, run };
}

function orderStep(book: Book, market: Market, order: OrderRecord): Step {
  if (order.state === "executed")
    return { at: instantOf(order.settlementDate), run: () => settleSale(book, order) };
  const listing = listingOf(market, order.code);
  const fill = market.fillOf(order, listing);
  if (!fill) return { at: closeKnownAt(listing.terms.class, order.pricingDate), code: order.code };
  // A distribution that waits for its NAV is owed on the units held before this order.
  const holding = listing.actions.length > 0 && findHolding(book, order.code, order.frame);
  const action = holding && actionStep(book, market, holding);
  if (action && !action.run && action.at <= fill.at) return { at: fill.at, code: order.code };
  return { at: fill.at, run: () => fillOrder(book, market, order, fill) };
}

/** Listed in the order in which steps of the same instant run. */
function stepsOf(book: Book, market: Market, orders: OrderRecord[]): Step[] {
  const steps: Step[] = [];
  for (const holding of book.holdings) {
    const step = actionStep(book, market, holding);
    // A NISA distribution may be reinvested in the taxable holding, so that one is counted first.
    if (step) steps.splice(holding.frame === "taxable" ? 0 : steps.length, 0, step);
  }
  for (const dividend of book.dividends) {
    if (!dividend.paid)
      steps.push({ at: instantOf(dividend.paidOn), run: () => payDividend(book, market, dividend) });
  }
  for (const order of orders) steps.push(orderStep(book, market, order));
  for (const plan of book.plans) {
    if (plan.status === "cancelled") continue;
    const date = dueDateOf(plan, market.calendar, listingOf(market, plan.fundCode).terms);
    steps.push({ at: planRunAt(date), run: () => runPlan(book, market, plan) });
  }
  return steps;
}

/** Runs every step due by `now`, each once and in order. `moveTo` brings the book's time up to each. */
export function runSteps(book: Book, market: Market, now: Instant, moveTo: (at: Instant) => void): void {
  let orders: OrderRecord[] = [];
  let seenCount = 0;
  for (;;) {
    // No price arrives during a run, so an order without one is not looked at again.
    const added = book.orders
      .slice(seenCount)
      .filter((order) => order.state !== "open" || market.fillOf(order, listingOf(market, order.code)));
    orders = orders.concat(added).filter((order) => order.active);
    seenCount = book.orders.length;
    const steps = stepsOf(book, market, orders).filter((step) => step.run && step.at <= now);
    if (steps.length === 0) return;
    const at = steps.reduce((earliest, step) => Math.min(earliest, step.at), Infinity);
    moveTo(at);
    // A run or a fill never makes another step of its own instant stale, so they all go together.
    for (const step of steps) if (step.at === at) step.run!();
  }
}

/** When the book next needs a visit, and the prices that it waits for. */
export function remainingSteps(book: Book, market: Market, now: Instant): Remaining {
  const orders = book.orders.filter((order) => order.active);
  let nextAt = Infinity;
  const waitingFor = new Set<string>();
  for (const step of stepsOf(book, market, orders)) {
    const isOverdue = !step.run && step.at <= now;
    nextAt = Math.min(nextAt, isOverdue ? now + RETRY_WAITING_MS : step.at);
    if (isOverdue) waitingFor.add(step.code!);
  }
  // Any tick may fill a share order sooner than the close.
  for (const { state, code } of orders) {
    if (state === "open" && listingOf(market, code).terms.class !== "fund") waitingFor.add(code);
  }
  return { nextAt, waitingFor: [...waitingFor] };
}
