import { buyingPowerOf, notify, todayOf, type Book, type Market } from "../book/book";
import type { Calendar } from "../calendar/business";
import type { Day, Instant } from "../calendar/day";
import { planRunAt } from "../calendar/hours";
import { sumOf } from "../money/exact";
import { firstCashShortfall, project } from "./projection";

const WARNING_BUSINESS_DAYS = 3;

export function warningDayFor(calendar: Calendar, runsOutOn: Day): Day {
  return calendar.shift(runsOutOn, -WARNING_BUSINESS_DAYS);
}

/** Looks only as far as the next run's visit cannot: that run, and the warning's span after it. */
function nearShortfall(book: Book, market: Market): Day | null {
  const plans = book.plans.filter((plan) => plan.status !== "cancelled");
  const mostPerDayYen = sumOf(
    plans,
    (plan) => plan.amountYen + plan.stepUpYen + (plan.bonus?.amountYen ?? 0),
  );
  if (buyingPowerOf(book) >= mostPerDayYen * (WARNING_BUSINESS_DAYS + 1)) return null;
  const nextDate = plans.map((plan) => plan.nextDate).sort()[0]!;
  return firstCashShortfall(project(book, market, market.calendar.shift(nextDate, WARNING_BUSINESS_DAYS)));
}

/** Warns once when cash is about to run out. Gives the instant at which a warning will fall due, or Infinity. */
export function watchCash(book: Book, market: Market): Instant {
  const { account } = book;
  const runsOutOn = nearShortfall(book, market);
  const warningDay = runsOutOn && warningDayFor(market.calendar, runsOutOn);
  if (!warningDay || warningDay > todayOf(book)) {
    account.cashWarned = false;
    return warningDay ? planRunAt(warningDay) : Infinity;
  }
  const hasFailed = book.plans.some((plan) => plan.warning === "insufficient_cash");
  if (!account.cashWarned && !hasFailed) notify(book, { kind: "cash_low", runsOutOn });
  account.cashWarned = true;
  return Infinity;
}
