import type { Reply } from "../api/endpoint";
import type { getOutlook } from "../api/plans";
import { buyingPowerOf, listingOf, todayOf, type Book, type Market } from "../book/book";
import type { PlanRecord } from "../book/records";
import { marketValueYen } from "../book/valuation";
import { addDays, addMonths, dayOf, type Day } from "../calendar/day";
import { MAX_AMOUNT_YEN, MIN_FUND_YEN } from "../money/amounts";
import { gainPercent, multiplyDivide, sumOf } from "../money/exact";
import { remainingAllowanceYen } from "../nisa/allowance";
import { NISA_FRAMES, type NisaFrame } from "../nisa/frames";
import { nisaYearOfRun } from "../orders/dates";
import { warningDayFor } from "./cash-watch";
import { ENDLESS_CASH_YEN, firstCashShortfall, project } from "./projection";
import { comingRuns, monthlyShareOf, yearlyCostYen } from "./schedule";

type Outlook = Reply<typeof getOutlook>;

interface Run {
  plan: PlanRecord;
  date: Day;
  amountYen: number;
  nisaYear: number;
}

const MONTHS_AHEAD = 13;
const DEPOSIT_STEP_YEN = 100;

const totalOf = (runs: Run[]): number => sumOf(runs, (run) => run.amountYen);

function runsUntil(book: Book, market: Market, until: Day): Run[] {
  const { calendar } = market;
  const runs = book.plans.flatMap((plan) => {
    const { terms } = listingOf(market, plan.fundCode);
    return Array.from(comingRuns(plan, calendar, terms, until), ({ date, amountYen }) => {
      const nisaYear = nisaYearOfRun(calendar, terms, date);
      return { plan, date, amountYen, nisaYear };
    });
  });
  return runs.sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
}

function cashOutlook(book: Book, market: Market, runs: Run[], until: Day): Outlook["cash"] {
  const runsOutOn = firstCashShortfall(project(book, market, until));
  if (!runsOutOn) return null;
  const lastCovered = addDays(addMonths(runsOutOn, 1), -1);
  const monthYen = totalOf(runs.filter(({ date }) => date >= runsOutOn && date <= lastCovered));
  return {
    runsOutOn,
    isSoon: warningDayFor(market.calendar, runsOutOn) <= todayOf(book),
    suggestedDepositYen: Math.min(
      MAX_AMOUNT_YEN,
      multiplyDivide(monthYen, 1, DEPOSIT_STEP_YEN, "up") * DEPOSIT_STEP_YEN,
    ),
  };
}

/** Changes the plan with the most runs left, since its amount can come nearest to the limit. */
function fillFor(runs: Run[], remainingYen: number): Outlook["nisa"][number]["fill"] {
  const counts = new Map<PlanRecord, number>();
  for (const { plan } of runs) counts.set(plan, (counts.get(plan) ?? 0) + 1);
  const [plan, runCount] = [...counts].sort((first, second) => second[1] - first[1])[0]!;
  const roomYen = remainingYen - (totalOf(runs) - plan.amountYen * runCount);
  if (roomYen < MIN_FUND_YEN * runCount) return null;
  const amountYen = multiplyDivide(roomYen, 1, runCount, "down");
  return { planId: plan.id, amountYen, runCount, leftoverYen: roomYen - amountYen * runCount };
}

function firstMisfit(funded: Book, frame: NisaFrame, now: number): Day | null {
  const planIds = new Set(funded.plans.filter((plan) => plan.frame === frame).map(({ id }) => id));
  const failed = funded.missedRuns.filter((run) => planIds.has(run.planId) && run.reason === "exceeds_nisa");
  const overflowed = funded.orders.filter(
    (order) => order.createdAt > now && planIds.has(order.planId!) && order.frame !== frame,
  );
  return (
    [...failed.map(({ date }) => date), ...overflowed.map(({ createdAt }) => dayOf(createdAt))].sort()[0] ??
    null
  );
}

function nisaOutlook(book: Book, market: Market, allRuns: Run[]): Outlook["nisa"] {
  return NISA_FRAMES.flatMap((frame) => {
    const runs = allRuns.filter(({ plan }) => plan.frame === frame);
    if (runs.length === 0) return [];
    const year = runs.reduce((earliest, run) => Math.min(earliest, run.nisaYear), Infinity);
    const thisYear = runs.filter((run) => run.nisaYear === year);
    const remainingYen = remainingAllowanceYen(book.years, frame, year);
    const funded = project(book, market, thisYear.at(-1)!.date, ENDLESS_CASH_YEN);
    return {
      frame,
      year,
      remainingYen,
      plannedYen: totalOf(thisYear),
      fullOn: firstMisfit(funded, frame, book.account.through),
      nextYearFrom: runs.find((run) => run.nisaYear > year)?.date ?? null,
      fill: fillFor(thisYear, remainingYen),
    };
  });
}

export function nisaOutlookOf(book: Book, market: Market, until: Day): Outlook["nisa"] {
  return nisaOutlook(book, market, runsUntil(book, market, until));
}

/** The book must be whole, with its cancelled plans too. */
export function outlookOf(book: Book, market: Market): Outlook {
  const { plans, account } = book;
  const until = addMonths(todayOf(book), MONTHS_AHEAD);
  const runs = runsUntil(book, market, addMonths(until, 1));
  const nextDate = runs[0]?.date;
  const totalInvestedYen = sumOf(plans, (plan) => plan.totalInvestedYen);
  const valueYen = sumOf(plans, (plan) =>
    marketValueYen(listingOf(market, plan.fundCode), plan.units, account.through),
  );
  const active = plans.filter((plan) => plan.status === "active");
  const yearlyYen = sumOf(active, (plan) =>
    yearlyCostYen(plan, market.calendar, listingOf(market, plan.fundCode).terms),
  );
  return {
    activeCount: active.length,
    totalInvestedYen,
    valueYen,
    gainYen: valueYen - totalInvestedYen,
    gainPct: gainPercent(valueYen - totalInvestedYen, totalInvestedYen),
    monthlyYen: monthlyShareOf(yearlyYen),
    buyingPowerYen: buyingPowerOf(book),
    nextRun: nextDate
      ? { date: nextDate, amountYen: totalOf(runs.filter(({ date }) => date === nextDate)) }
      : null,
    cash: cashOutlook(book, market, runs, until),
    nisa: nisaOutlook(book, market, runs),
  };
}
