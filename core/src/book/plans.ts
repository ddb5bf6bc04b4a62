import type { PlanChoices, PlanDraft } from "../api/plans";
import type { Day } from "../calendar/day";
import { draftPlan, refuseDistantDay, revisePlan } from "../plans/drafting";
import { comingRuns, type Turn } from "../plans/schedule";
import { Refusal, type RefusalCode } from "../refusal";
import { listingOf, todayOf, type Book, type Market } from "./book";
import { acknowledgeProspectus } from "./prospectus";
import type { PlanRecord } from "./records";
import { decideRun } from "./runs";

const MAX_PLANS = 100;

export function planIn(book: Book, planId: string): PlanRecord {
  const plan = book.plans.find(({ id }) => id === planId);
  if (!plan) throw new Refusal("not_found");
  return plan;
}

export function livePlanIn(book: Book, planId: string): PlanRecord {
  const plan = planIn(book, planId);
  if (plan.status === "cancelled") throw new Refusal("plan_cancelled");
  return plan;
}

export function nextRunOf(market: Market, plan: PlanRecord): Turn | undefined {
  const [turn] = comingRuns(plan, market.calendar, listingOf(market, plan.fundCode).terms);
  return turn;
}

/** Why a new or changed plan is turned down. Cash is no reason, since it can still be paid in. */
export function planRefusal(
  book: Book,
  market: Market,
  plan: PlanRecord,
  before?: PlanRecord,
): RefusalCode | null {
  if (!before && book.plans.filter(({ status }) => status !== "cancelled").length >= MAX_PLANS)
    return "plan_limit";
  const turn = nextRunOf(market, plan);
  // With a full frame, a change that asks for no more than before must still go through.
  if (!turn || (before && turn.amountYen <= (nextRunOf(market, before)?.amountYen ?? 0))) return null;
  const { refusal } = decideRun(book, market, plan, listingOf(market, plan.fundCode).terms, turn);
  return refusal === "insufficient_cash" ? null : refusal;
}

export function createPlan(
  book: Book,
  market: Market,
  draft: PlanDraft & { acceptProspectus?: boolean },
): PlanRecord {
  const plan = draftPlan(book, market, draft);
  const refusal = planRefusal(book, market, plan);
  if (refusal) throw new Refusal(refusal);
  acknowledgeProspectus(book, listingOf(market, plan.fundCode).terms, draft.acceptProspectus);
  book.plans.push(plan);
  return plan;
}

export function editPlan(
  book: Book,
  market: Market,
  planId: string,
  changes: Partial<PlanChoices>,
): PlanRecord {
  const plan = livePlanIn(book, planId);
  const revised = revisePlan(book, market, plan, changes);
  const refusal = planRefusal(book, market, revised, plan);
  if (refusal) throw new Refusal(refusal);
  return Object.assign(plan, revised);
}

export function pausePlan(book: Book, planId: string, resumeOn: Day | null = null): PlanRecord {
  const plan = livePlanIn(book, planId);
  if (resumeOn !== null && resumeOn <= todayOf(book)) throw new Refusal("plan_pause_too_short");
  if (resumeOn !== null) refuseDistantDay(book, resumeOn);
  return Object.assign(plan, { status: "paused", resumeOn, skippedRun: null, warning: null });
}

export function resumePlan(book: Book, market: Market, planId: string): PlanRecord {
  const plan = livePlanIn(book, planId);
  const resumed = { ...plan, status: "active", resumeOn: null } as const;
  // A pause with an end is tested like any other, not against the run that follows it.
  const refusal = planRefusal(book, market, resumed, { ...plan, resumeOn: null });
  if (refusal) throw new Refusal(refusal);
  return Object.assign(plan, resumed);
}

export function cancelPlan(book: Book, planId: string): PlanRecord {
  return Object.assign(planIn(book, planId), {
    status: "cancelled",
    resumeOn: null,
    skippedRun: null,
    warning: null,
  });
}

export function skipNextRun(book: Book, market: Market, planId: string, skip: boolean): PlanRecord {
  const plan = livePlanIn(book, planId);
  if (plan.status !== "active") throw new Refusal("plan_not_active");
  plan.skippedRun = skip ? (plan.skippedRun ?? nextRunOf(market, plan)!.date) : null;
  return plan;
}
