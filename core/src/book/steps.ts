import { HOUR_MS, instantOf, type Instant } from "../calendar/day";
import { navKnownAt, planRunAt } from "../calendar/hours";
import { closeKnownAt } from "../market/prices";
import { dueDateOf } from "../plans/schedule";
import { applyActions, navDayOf, nextActionOf, payDividend } from "./actions";
import { listingOf, type Book, type Market } from "./book";
import { fillOrder, settleSale } from "./fills";
import { noteUnpriced, usableFill, withUnpricedDistributions, type Holdups } from "./late-prices";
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

function isHeldUp(holdups: Holdups, code: string, at: Instant): boolean {
  const day = holdups.get(code);
  return day !== undefined && at >= navKnownAt(day);
}

function actionStep(book: Book, market: Market, holding: HoldingRecord, holdups: Holdups): Step {
  const listing = listingOf(market, holding.code);
  const action = nextActionOf(holding, listing)!;
  const at =
    action.kind === "distribution"
      ? navKnownAt(navDayOf(market, listing, action.day))
      : instantOf(action.day);
  if (isHeldUp(holdups, holding.code, at)) return { at, code: holding.code };
  return { at, run: () => applyActions(book, market, holding, action.day) };
}

function orderStep(book: Book, market: Market, order: OrderRecord, holdups: Holdups): Step {
  const { code } = order;
  if (order.state === "executed")
    return { at: instantOf(order.settlementDate), run: () => settleSale(book, order) };
  const fill = usableFill(book, market, order);
  if (!fill) return { at: closeKnownAt(listingOf(market, code).terms.class, order.pricingDate), code };
  if (isHeldUp(holdups, code, fill.at)) return { at: fill.at, code };
  return { at: fill.at, run: () => fillOrder(book, market, order, fill) };
}

/** A NISA distribution may be reinvested in the taxable holding, so that one is counted first. */
function rankOf({ code, frame }: HoldingRecord): string {
  return `${frame === "taxable" ? 0 : 1} ${code} ${frame}`;
}

/** Those of `orders` that have something to do. The ones with no price are noted in `holdups`. */
function pricedAmong(book: Book, market: Market, orders: OrderRecord[], holdups: Holdups): OrderRecord[] {
  return orders.filter((order) => {
    if (order.state !== "open" || usableFill(book, market, order)) return order.active;
    noteUnpriced(holdups, market, order);
    return false;
  });
}

/** Listed in the order in which steps of the same instant run. */
function stepsOf(book: Book, market: Market, orders: OrderRecord[], behindOrders: Holdups): Step[] {
  const holdups = withUnpricedDistributions(book, market, behindOrders);
  const steps = book.holdings
    .filter((holding) => holding.units > 0 && nextActionOf(holding, listingOf(market, holding.code)))
    .sort((a, b) => (rankOf(a) < rankOf(b) ? -1 : 1))
    .map((holding) => actionStep(book, market, holding, holdups));
  for (const dividend of book.dividends) {
    if (!dividend.paid)
      steps.push({ at: instantOf(dividend.paidOn), run: () => payDividend(book, market, dividend) });
  }
  for (const order of orders) steps.push(orderStep(book, market, order, holdups));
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
  const holdups: Holdups = new Map();
  for (;;) {
    // No price arrives during a run, so an order without one is not looked at again.
    const added = pricedAmong(book, market, book.orders.slice(seenCount), holdups);
    orders = orders.filter((order) => order.active).concat(added);
    seenCount = book.orders.length;
    const steps = stepsOf(book, market, orders, holdups).filter((step) => step.run && step.at <= now);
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
  const holdups: Holdups = new Map();
  pricedAmong(book, market, orders, holdups);
  let nextAt = Infinity;
  const waitingFor = new Set<string>();
  for (const step of stepsOf(book, market, orders, holdups)) {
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
