import type { Reply } from "../api/endpoint";
import type { Plan, PlanDraft, previewPlan } from "../api/plans";
import { allowanceOf, buyingPowerOf, listingOf, type Book, type Market } from "../book/book";
import { livePlanIn, nextRunOf, planRefusal } from "../book/plans";
import { hasAcknowledged } from "../book/prospectus";
import type { PlanRecord } from "../book/records";
import { marketValueYen } from "../book/valuation";
import { isoOf, yearOf } from "../calendar/day";
import { planRunAt } from "../calendar/hours";
import { gainPercent, multiplyDivide, sumOf } from "../money/exact";
import { averageCost } from "../money/value";
import { taxAccountOf } from "../nisa/frames";
import { orderDates } from "../orders/dates";
import { Refusal } from "../refusal";
import { draftPlan, planFrameOf, revisePlan } from "./drafting";
import { comingRuns, goalReachedOn, yearlyCostYen } from "./schedule";

const PREVIEWED_RUNS = 5;

export const monthlyShareOf = (yearlyYen: number): number => multiplyDivide(yearlyYen, 1, 12, "nearest");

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
    runCount: plan.runCount,
    units,
    heldUnits: sumOf(book.holdings, (holding) => (holding.code === plan.fundCode ? holding.units : 0)),
    valueYen,
    gainYen: valueYen - totalInvestedYen,
    gainPct: gainPercent(valueYen - totalInvestedYen, totalInvestedYen),
    avgCost: units > 0 ? averageCost("fund", totalInvestedYen, units) : null,
    createdAt: isoOf(plan.createdAt),
  };
}

/** A draft that breaks a rule gets its refusal in the reply, so the form can show it beside the figures. */
export function previewOf(
  book: Book,
  market: Market,
  draft: PlanDraft & { planId?: string },
): Reply<typeof previewPlan> {
  const before = draft.planId === undefined ? undefined : livePlanIn(book, draft.planId);
  const { calendar } = market;
  const { terms } = listingOf(market, before?.fundCode ?? draft.fundCode);
  const frame = before?.frame ?? planFrameOf(terms, draft.account);
  const known = {
    frame,
    buyingPowerYen: buyingPowerOf(book),
    prospectusAcknowledged: hasAcknowledged(book, terms),
  };
  let plan: PlanRecord;
  try {
    plan = before ? revisePlan(book, market, before, draft) : draftPlan(book, market, draft);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {
      ...known,
      nextRuns: [],
      monthlyYen: 0,
      yearlyYen: 0,
      goalReachedOn: null,
      nisa: null,
      refusal: error.code,
    };
  }

  // A plan paused for good is shown as it would run once resumed.
  const running: PlanRecord = plan.resumeOn === null ? { ...plan, status: "active" } : plan;
  const nextRuns = [];
  for (const { date, amountYen } of comingRuns(running, calendar, terms)) {
    if (nextRuns.push({ date, amountYen }) === PREVIEWED_RUNS) break;
  }
  const { settlementDate } = orderDates(calendar, terms, planRunAt(nextRuns[0]!.date));
  const yearlyYen = yearlyCostYen(running, calendar, terms);
  return {
    ...known,
    nextRuns,
    monthlyYen: monthlyShareOf(yearlyYen),
    yearlyYen,
    goalReachedOn: goalReachedOn(running, calendar, terms),
    nisa:
      frame === "taxable"
        ? null
        : { year: yearOf(settlementDate), remainingYen: allowanceOf(book, frame, settlementDate) },
    refusal: planRefusal(book, market, plan, before),
  };
}
