import type { RunReason } from "../api/plans";
import type { PlanRecord } from "../book/records";
import type { Calendar } from "../calendar/business";
import {
  addDays,
  addMonths,
  dayInMonth,
  laterOf,
  monthOf,
  weekdayOf,
  yearOf,
  type Day,
} from "../calendar/day";
import type { Terms } from "../market/listing";
import { multiplyDivide } from "../money/exact";
import { dealingCalendar } from "../orders/dates";

export type Schedule = Pick<PlanRecord, "frequency" | "dayOfMonth" | "dayOfWeek" | "startDate">;

export interface Turn {
  date: Day;
  amountYen: number;
  skipReason: RunReason | null;
}

/** The month's own day for the first monthly run on or after `from`, before any move off a closed day. */
function monthlyAnchor(schedule: Schedule, dealing: Calendar, from: Day): Day {
  // Last month's run may have moved into this one, but not from before the plan's first month.
  const isFirstMonth = from.slice(0, 7) === schedule.startDate.slice(0, 7);
  for (let month = monthOf(from) - (isFirstMonth ? 0 : 1); ; month++) {
    const anchor = dayInMonth(yearOf(from), month, schedule.dayOfMonth!);
    if (dealing.onOrAfter(anchor) >= from) return anchor;
  }
}

export function scheduledOnOrAfter(schedule: Schedule, calendar: Calendar, terms: Terms, day: Day): Day {
  const from = laterOf(day, schedule.startDate);
  if (schedule.frequency === "daily") return calendar.onOrAfter(from);
  const dealing = dealingCalendar(calendar, terms);
  if (schedule.frequency === "monthly") return dealing.onOrAfter(monthlyAnchor(schedule, dealing, from));
  const anchor = addDays(from, -((weekdayOf(from) - schedule.dayOfWeek! + 7) % 7));
  const moved = dealing.onOrAfter(anchor);
  return moved >= from ? moved : dealing.onOrAfter(addDays(anchor, 7));
}

/** A closure announced since the date was worked out still moves a weekly or monthly run. */
export function dueDateOf(plan: PlanRecord, calendar: Calendar, terms: Terms): Day {
  return plan.frequency === "daily"
    ? plan.nextDate
    : dealingCalendar(calendar, terms).onOrAfter(plan.nextDate);
}

export function endPauseIfDue(plan: PlanRecord, day: Day): void {
  if (plan.resumeOn === null || plan.resumeOn > day) return;
  plan.status = "active";
  plan.resumeOn = null;
}

function takeBonusYen(plan: PlanRecord, dealing: Calendar, date: Day): number {
  if (!plan.bonus || !dealing.isOpen(date)) return 0;
  const anchor = plan.frequency === "monthly" ? monthlyAnchor(plan, dealing, date) : date;
  const month = anchor.slice(0, 7);
  if (!plan.bonus.months.includes(monthOf(anchor)) || plan.lastBonusMonth === month) return 0;
  plan.lastBonusMonth = month;
  return plan.bonus.amountYen;
}

/** Moves a plan past its next scheduled date, and says what it asks for on that date. */
export function takeTurn(plan: PlanRecord, calendar: Calendar, terms: Terms): Turn {
  const dealing = dealingCalendar(calendar, terms);
  const date = dueDateOf(plan, calendar, terms);
  endPauseIfDue(plan, date);
  while (plan.nextAnniversary <= date) {
    plan.amountYen += plan.stepUpYen;
    plan.nextAnniversary = addMonths(plan.nextAnniversary, 12);
  }
  let skipReason: RunReason | null = null;
  if (!dealing.isOpen(date)) skipReason = calendar.isOpen(date) ? "fund_closed" : "market_closed";
  else if (plan.status === "paused") skipReason = "paused";
  else if (plan.skippedRun !== null && plan.skippedRun <= date) skipReason = "skipped_by_you";
  if (plan.skippedRun !== null && plan.skippedRun <= date) plan.skippedRun = null;
  const amountYen = plan.amountYen + takeBonusYen(plan, dealing, date);
  plan.nextDate = scheduledOnOrAfter(plan, calendar, terms, addDays(date, 1));
  return { date, amountYen, skipReason };
}

/** The turns still to come, up to a day. The plan itself is left as it is. */
export function* comingTurns(
  plan: PlanRecord,
  calendar: Calendar,
  terms: Terms,
  until: Day,
): Generator<Turn> {
  if (plan.status === "cancelled") return;
  const copy = { ...plan };
  while (dueDateOf(copy, calendar, terms) <= until) yield takeTurn(copy, calendar, terms);
}

const MAX_YEARS_AHEAD = 60;

/** Only the turns that will buy. */
export function* comingRuns(
  plan: PlanRecord,
  calendar: Calendar,
  terms: Terms,
  until = addMonths(plan.nextDate, 12 * MAX_YEARS_AHEAD),
): Generator<Turn> {
  if (plan.status === "paused" && plan.resumeOn === null) return;
  for (const turn of comingTurns(plan, calendar, terms, until)) if (!turn.skipReason) yield turn;
}

/** The day on which payments alone reach the goal. */
export function goalReachedOn(plan: PlanRecord, calendar: Calendar, terms: Terms): Day | null {
  let shortYen = (plan.goal?.targetYen ?? 0) - plan.totalInvestedYen - plan.pendingYen;
  if (shortYen <= 0) return null;
  for (const { date, amountYen } of comingRuns(plan, calendar, terms)) {
    shortYen -= amountYen;
    if (shortYen <= 0) return date;
  }
  return null;
}

/** What a plan pays in over the twelve months from its next run. */
export function yearlyCostYen(plan: PlanRecord, calendar: Calendar, terms: Terms): number {
  let totalYen = 0;
  let end: Day | undefined;
  let runCount = 0;
  for (const { date, amountYen } of comingRuns(plan, calendar, terms)) {
    end ??= addMonths(date, 12);
    // Counting by date alone gives 11 or 13 monthly runs when the first or last has moved.
    if (plan.frequency === "monthly" ? runCount === 12 : date >= end) break;
    totalYen += amountYen;
    runCount += 1;
  }
  return totalYen;
}

export const monthlyShareOf = (yearlyYen: number): number => multiplyDivide(yearlyYen, 1, 12, "nearest");
