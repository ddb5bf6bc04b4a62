import type { FeeSchedule } from "../api/orders";
import type { PlanChoices, ProgressPoint } from "../api/plans";
import { emptyBook, newAccount, type Market } from "../book/book";
import { marketValueYen } from "../book/valuation";
import type { Calendar } from "../calendar/business";
import { addDays, instantOf, type Day } from "../calendar/day";
import { navKnownAt } from "../calendar/hours";
import { fundFill } from "../funds/fill";
import type { Listing } from "../market/listing";
import { draftPlan } from "./drafting";
import { progressOf, type Purchase } from "./progress";
import { ENDLESS_CASH_YEN, rehearse } from "./projection";

export interface WhatIf {
  runCount: number;
  totalInvestedYen: number;
  units: number;
  valueYen: number;
  worst: ProgressPoint | null;
  points: ProgressPoint[];
}

const FREE = { percent: 0, minimumYen: 0 };
const NO_FEES: FeeSchedule = { buyBelowUnit: FREE, sellBelowUnit: FREE, standard: FREE };

const lossOf = (point: ProgressPoint | null): number => (point ? point.paidInYen - point.valueYen : 0);

/** A real plan, in a taxable account that never runs short, over past NAVs. Distributions are reinvested after tax. */
export function whatIf(
  listing: Listing,
  calendar: Calendar,
  choices: PlanChoices & { from: Day; to: Day },
): WhatIf {
  const { code } = listing.terms;
  const { from, to } = choices;
  const account = newAccount({ nisaFromYear: null, tradesFrom: from }, instantOf(addDays(from, -1)));
  const book = emptyBook({ ...account, cashYen: ENDLESS_CASH_YEN });
  const market: Market = {
    calendar,
    listings: new Map([[code, listing]]),
    fees: NO_FEES,
    fillOf: (order) => fundFill(calendar, listing, order.pricingDate),
    newId: () => "",
  };
  const plan = draftPlan(book, market, { ...choices, fundCode: code, account: "taxable", startDate: from });
  book.plans.push(plan);
  rehearse(book, market, to);

  const purchases = book.orders
    .filter((order) => order.state === "executed")
    .map((order): Purchase => [order.pricingDate, order.origin === "plan" ? order.grossYen : 0, order.units!])
    .sort(([first], [second]) => Number(first > second) - Number(first < second));
  const points = progressOf(listing, purchases, navKnownAt(to));
  const units = book.holdings[0]?.units ?? 0;
  return {
    runCount: plan.runCount,
    totalInvestedYen: plan.totalInvestedYen,
    units,
    valueYen: marketValueYen(listing, units, navKnownAt(to)),
    worst: points.reduce<ProgressPoint | null>(
      (worst, point) => (lossOf(point) > lossOf(worst) ? point : worst),
      null,
    ),
    points,
  };
}
