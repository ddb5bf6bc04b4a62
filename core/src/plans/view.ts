import type { Plan } from "../api/plans";
import { listingOf, type Book, type Market } from "../book/book";
import { nextRunOf } from "../book/plans";
import type { PlanRecord } from "../book/records";
import { marketValueYen } from "../book/valuation";
import { isoOf, type Day, type Instant } from "../calendar/day";
import { navKnownAt } from "../calendar/hours";
import type { Listing } from "../market/listing";
import { gainPercent, sumOf } from "../money/exact";
import { averageCost } from "../money/value";
import { taxAccountOf } from "../nisa/frames";
import { goalReachedOn } from "./schedule";

function hasDistributedSince({ actions }: Listing, start: Day, now: Instant): boolean {
  return actions.some(({ kind, day }) => kind === "distribution" && day > start && navKnownAt(day) <= now);
}

export function viewPlan(book: Book, market: Market, plan: PlanRecord, userId: string): Plan {
  const listing = listingOf(market, plan.fundCode);
  const { totalInvestedYen, units, goal } = plan;
  const next = nextRunOf(market, plan);
  const valueYen = marketValueYen(listing, units, book.account.through);
  return {
    id: plan.id,
    userId,
    fundCode: plan.fundCode,
    fundName: listing.terms.name,
    fundNameEn: listing.terms.nameEn ?? null,
    account: taxAccountOf(plan.frame),
    frame: plan.frame,
    amountYen: plan.amountYen,
    frequency: plan.frequency,
    dayOfMonth: plan.dayOfMonth,
    dayOfWeek: plan.dayOfWeek,
    startDate: plan.startDate,
    bonus: plan.bonus,
    stepUpYen: plan.stepUpYen,
    overflow: plan.overflow,
    goal: goal && { ...goal, reachedOn: goalReachedOn(plan, market.calendar, listing.terms) },
    status: plan.status,
    resumeOn: plan.resumeOn,
    skippedRun: plan.skippedRun,
    nextRun: next?.date ?? null,
    nextAmountYen: next?.amountYen ?? null,
    warning: plan.warning,
    totalInvestedYen,
    pendingYen: plan.pendingYen,
    runCount: plan.runCount,
    units,
    heldUnits: sumOf(book.holdings, (holding) => (holding.code === plan.fundCode ? holding.units : 0)),
    leavesOutDistributions: units > 0 && hasDistributedSince(listing, plan.startDate, book.account.through),
    valueYen,
    gainYen: valueYen - totalInvestedYen,
    gainPct: gainPercent(valueYen - totalInvestedYen, totalInvestedYen),
    avgCost: units > 0 ? averageCost("fund", totalInvestedYen, units) : null,
    createdAt: isoOf(plan.createdAt),
  };
}
