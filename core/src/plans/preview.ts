import type { Reply } from "../api/endpoint";
import type { PlanDraft, previewPlan } from "../api/plans";
import { buyingPowerOf, listingOf, type Book, type Market } from "../book/book";
import { livePlanIn, planRefusal } from "../book/plans";
import { hasAcknowledged } from "../book/prospectus";
import type { PlanRecord } from "../book/records";
import { addMonths } from "../calendar/day";
import { Refusal } from "../refusal";
import { draftPlan, planFrameOf, revisePlan } from "./drafting";
import { nisaOutlookOf } from "./outlook";
import { comingRuns, goalReachedOn, monthlyShareOf, yearlyCostYen } from "./schedule";

const PREVIEWED_RUNS = 5;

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
  const plans = before
    ? book.plans.map((each) => (each === before ? running : each))
    : [...book.plans, running];
  const nisa = nisaOutlookOf({ ...book, plans }, market, addMonths(nextRuns[0]!.date, 12)).find(
    (each) => each.frame === frame,
  );
  const yearlyYen = yearlyCostYen(running, calendar, terms);
  return {
    ...known,
    nextRuns,
    monthlyYen: monthlyShareOf(yearlyYen),
    yearlyYen,
    goalReachedOn: goalReachedOn(running, calendar, terms),
    nisa: nisa ? { year: nisa.year, remainingYen: nisa.remainingYen, fullOn: nisa.fullOn } : null,
    refusal: planRefusal(book, market, plan, before),
  };
}
