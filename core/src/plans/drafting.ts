import type { PlanChoices, PlanDraft } from "../api/plans";
import { listingOf, nextId, todayOf, type Book, type Market } from "../book/book";
import type { PlanRecord } from "../book/records";
import { addDays, addMonths, dayOfMonthOf, isWeekend, weekdayOf, type Day } from "../calendar/day";
import type { Terms } from "../market/listing";
import type { Frame, TaxAccount } from "../nisa/frames";
import { dealingCalendar } from "../orders/dates";
import { Refusal } from "../refusal";
import { tidyLine } from "../text/characters";
import { choicesRefusal } from "./choices";
import { scheduledOnOrAfter } from "./schedule";

const MONDAY = 1;
const MAX_MONTHS_AHEAD = 60;

export function refuseDistantDay(book: Book, day: Day): void {
  if (day > addMonths(todayOf(book), MAX_MONTHS_AHEAD)) throw new Refusal("plan_date_too_late");
}

export function planFrameOf(terms: Terms, account: TaxAccount): Frame {
  if (account === "taxable") return "taxable";
  return terms.tsumitate ? "tsumitate" : "growth";
}

/** Checked and complete. A weekly or monthly plan with no day takes that of `defaultDay`. */
function settleChoices(typed: PlanChoices, defaultDay: Day): Pick<PlanRecord, keyof PlanChoices> {
  const { amountYen, frequency, bonus, goal } = typed;
  const choices = {
    amountYen,
    frequency,
    dayOfMonth: frequency === "monthly" ? (typed.dayOfMonth ?? dayOfMonthOf(defaultDay)) : null,
    dayOfWeek:
      frequency === "weekly"
        ? (typed.dayOfWeek ?? (isWeekend(defaultDay) ? MONDAY : weekdayOf(defaultDay)))
        : null,
    bonus: bonus
      ? { months: [...new Set(bonus.months)].sort((a, b) => a - b), amountYen: bonus.amountYen }
      : null,
    stepUpYen: typed.stepUpYen ?? 0,
    overflow: typed.overflow ?? "none",
    goal: goal ? { name: tidyLine(goal.name), targetYen: goal.targetYen } : null,
  };
  const refusal = choicesRefusal(choices);
  if (refusal) throw new Refusal(refusal);
  return choices;
}

/** A new plan that is not yet in the book. */
export function draftPlan(book: Book, market: Market, draft: PlanDraft): PlanRecord {
  const { terms } = listingOf(market, draft.fundCode);
  if (terms.class !== "fund") throw new Refusal("plan_needs_fund");
  const tomorrow = addDays(todayOf(book), 1);
  const startDate = draft.startDate ?? tomorrow;
  if (startDate < tomorrow) throw new Refusal("plan_start_too_early");
  refuseDistantDay(book, startDate);
  const choices = settleChoices(draft, startDate);
  return {
    ...choices,
    id: nextId(book, market),
    fundCode: draft.fundCode,
    frame: planFrameOf(terms, draft.account),
    startDate,
    status: "active",
    resumeOn: null,
    skippedRun: null,
    warning: null,
    nextDate: scheduledOnOrAfter({ ...choices, startDate }, market.calendar, terms, startDate),
    nextAnniversary: addMonths(startDate, 12),
    lastBonusMonth: null,
    totalInvestedYen: 0,
    pendingYen: 0,
    runCount: 0,
    units: 0,
    createdAt: book.account.through,
  };
}

/** A copy of a plan with these changes. */
export function revisePlan(
  book: Book,
  market: Market,
  plan: PlanRecord,
  changes: Partial<PlanChoices>,
): PlanRecord {
  const revised = { ...plan, ...settleChoices({ ...plan, ...changes }, plan.nextDate) };
  const keepsSchedule = (["frequency", "dayOfMonth", "dayOfWeek"] as const).every(
    (key) => revised[key] === plan[key],
  );
  if (keepsSchedule) return revised;
  const today = todayOf(book);
  const from = plan.nextDate === today ? today : addDays(today, 1);
  const { terms } = listingOf(market, plan.fundCode);
  const nextDate = scheduledOnOrAfter(revised, market.calendar, terms, from);
  // Someone who asked to skip the next run still means the next run.
  return {
    ...revised,
    nextDate,
    skippedRun: plan.skippedRun && dealingCalendar(market.calendar, terms).onOrAfter(nextDate),
  };
}
