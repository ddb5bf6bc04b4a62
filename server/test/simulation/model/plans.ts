import type { Account } from "./account";
import {
  at,
  dateOf,
  datesOf,
  dayAt,
  dealsOn,
  isBusinessDay,
  monthOf,
  nameOf,
  weekdayOf,
  yearOf,
} from "./calendar";
import { openOrder, refuseIf } from "./orders";

function isChosenDay(plan, day: number) {
  if (plan.frequency === "weekly") return weekdayOf(day) === plan.dayOfWeek;
  return dateOf(day) === plan.dayOfMonth || (dateOf(day + 1) === 1 && dateOf(day) < plan.dayOfMonth);
}

/** The day that a run on `day` stands for, or nothing if it has no run. */
function chosenDayFor(plan, day: number) {
  if (day < plan.from) return undefined;
  if (plan.frequency === "daily") return isBusinessDay(day) ? day : undefined;
  if (!dealsOn(plan.fund, day)) return undefined;
  const earliest = plan.frequency === "monthly" ? plan.start - dateOf(plan.start) + 1 : 0;
  for (let chosen = day; chosen >= earliest && (chosen === day || !dealsOn(plan.fund, chosen)); chosen--)
    if (isChosenDay(plan, chosen)) return plan.frequency === "monthly" ? chosen : day;
}

const firstUnrunDay = (account: Account) => dayAt(account.now + at(0, 16));

function anniversariesBy(plan, day: number) {
  const early = nameOf(day).slice(5) < nameOf(plan.start).slice(5).replace("02-29", "02-28");
  return Math.max(0, yearOf(day) - yearOf(plan.start) - Number(early));
}

/** Takes a plan through a day, and gives that day's run if it has one. */
function live(plan, day: number) {
  const chosen = chosenDayFor(plan, day);
  if (!chosen) return undefined;
  const steps = anniversariesBy(plan, day);
  const stepUp = plan.stepUp * BigInt(steps - plan.steps);
  Object.assign(plan, { steps, amount: plan.amount + stepUp });
  if (!dealsOn(plan.fund, day)) return { day, skipped: "fund_closed" };
  const month = nameOf(chosen).slice(0, 7);
  const hasBonus = plan.bonus?.months.includes(monthOf(chosen)) && plan.bonusMonth !== month;
  if (hasBonus) plan.bonusMonth = month;
  const isPaused = plan.status === "paused" && !(plan.resumeOn <= day);
  const skipped = isPaused ? "paused" : plan.skips && "skipped_by_you";
  plan.skips = false;
  return { day, skipped, stepUp, hasBonus, yen: plan.amount + (hasBonus ? plan.bonus.amount : 0n) };
}

export function nextPurchase(account: Account, plan) {
  if (plan.status !== "active" && !plan.resumeOn) return undefined;
  const copy = { ...plan };
  for (let day = firstUnrunDay(account); ; day++) {
    const run = live(copy, day);
    if (run && !run.skipped) return run;
  }
}

function frameWithRoom(account: Account, plan, { day, yen }) {
  const year = yearOf(datesOf(plan.fund, at(day, 8)).settlesOn);
  const frames = plan.overflow === "none" ? [plan.frame] : [plan.frame, plan.overflow];
  return frames.find((frame) => account.fits(frame, year, yen));
}

/** Whether its next run asks for more than `yenBefore`, and more than there is room for. */
function overreaches(account: Account, plan, yenBefore = 0n) {
  const run = nextPurchase(account, plan);
  return run?.yen > yenBefore && !frameWithRoom(account, plan, run);
}

export function createPlan(account: Account, fund, { nisa, accept, start, ...choices }) {
  const tomorrow = dayAt(account.now) + 1;
  start ??= tomorrow;
  const frame = !nisa ? "taxable" : fund.tsumitate ? "tsumitate" : "growth";
  const plan = { fund, frame, start, from: start, status: "active", steps: 0, runs: [], ...choices };
  refuseIf({
    below_minimum: plan.amount < 100n,
    plan_start_too_early: start < tomorrow,
    nisa_not_eligible: nisa && !fund[frame],
    prospectus_required: !accept && !account.acknowledged.has(fund.code),
    exceeds_nisa: overreaches(account, plan),
  });
  account.acknowledged.add(fund.code);
  account.plans.push(plan);
  return plan;
}

function change(plan, changes, broken) {
  refuseIf({ plan_cancelled: plan.status === "cancelled" });
  refuseIf(broken({ ...plan, ...changes }));
  Object.assign(plan, changes);
}

export function editPlan(account: Account, plan, changes) {
  const dayField = { weekly: "dayOfWeek", monthly: "dayOfMonth" }[changes.frequency];
  const isRescheduled =
    changes.frequency && (changes.frequency !== plan.frequency || changes[dayField] !== plan[dayField]);
  const today = dayAt(account.now);
  // A new schedule adds no run to a day that had none.
  const from = isRescheduled && !chosenDayFor(plan, today) ? Math.max(plan.start, today + 1) : plan.from;
  change(plan, { ...changes, from }, (changed) => ({
    below_minimum: changed.amount < 100n,
    exceeds_nisa: overreaches(account, changed, nextPurchase(account, plan)?.yen),
  }));
}

export function pausePlan(account: Account, plan, resumeOn?: number) {
  change(plan, { status: "paused", resumeOn, skips: false }, () => ({
    plan_pause_too_short: resumeOn <= dayAt(account.now),
  }));
}

export function resumePlan(account: Account, plan) {
  change(plan, { status: "active", resumeOn: undefined }, (changed) => ({
    exceeds_nisa: plan.status === "paused" && overreaches(account, changed),
  }));
}

export function skipRun(plan, skips: boolean) {
  change(plan, { skips }, () => ({ plan_not_active: plan.status === "paused" }));
}

export function cancelPlan(plan) {
  Object.assign(plan, { status: "cancelled", resumeOn: undefined });
}

export function endPause(account: Account, plan, day: number) {
  if (plan.resumeOn !== day) return;
  Object.assign(plan, { status: "active", resumeOn: undefined });
  account.saw("pause that ended by itself");
}

function attempt(account: Account, plan, run) {
  if (run.skipped) return { outcome: "skipped", reason: run.skipped };
  const frame = frameWithRoom(account, plan, run);
  if (!frame) return { outcome: "failed", reason: "exceeds_nisa" };
  if (run.yen > account.buyingPower) return { outcome: "failed", reason: "insufficient_cash" };
  if (frame !== plan.frame) account.saw(`overflow into ${frame}`);
  if (run.hasBonus) account.saw("bonus");
  if (run.stepUp) account.saw("step-up");
  const terms = { instrument: plan.fund, side: "buy", origin: "plan", frame, gross: run.yen, plan };
  return { order: openOrder(account, terms) };
}

export function runPlan(account: Account, plan, day: number) {
  const run = live(plan, day);
  if (!run) return;
  const record = attempt(account, plan, run);
  if (record.reason) account.saw(`run ${record.outcome} as ${record.reason}`);
  plan.runs.push({ day, ...record });
}
