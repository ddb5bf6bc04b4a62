import { DaySchema } from "@kotsubu/core/api/common";
import * as api from "@kotsubu/core/api/plans";
import { listingOf, type Book, type Market } from "@kotsubu/core/book/book";
import { planIn } from "@kotsubu/core/book/plans";
import type { PlanRecord } from "@kotsubu/core/book/records";
import { addDays, addMonths, dayOf, isWeekend, laterOf } from "@kotsubu/core/calendar/day";
import { firstOfMonth } from "@kotsubu/core/calendar/month";
import { lastKnownIndex } from "@kotsubu/core/market/prices";
import { nisaYearOfRun } from "@kotsubu/core/orders/dates";
import { refuseDistantDay } from "@kotsubu/core/plans/drafting";
import { progressOf } from "@kotsubu/core/plans/progress";
import { comingTurns } from "@kotsubu/core/plans/schedule";
import { whatIf } from "@kotsubu/core/plans/whatif";
import type { FastifyInstance } from "fastify";
import { pageFrom, readCursor } from "../http/paging";
import { route, type Holder } from "../http/route";
import { readAccount } from "../ledger/change";
import { marketFor } from "../ledger/load";
import { purchasesOf, runsBetween } from "./runs";

const MOST_DAYS_IN_MONTH = 31;

export function planHistoryRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock } = context;

  async function readPlan(
    member: Holder,
    id: string,
  ): Promise<{ book: Book; market: Market; plan: PlanRecord }> {
    const { book, market } = await readAccount(context, member.accountId, { recordId: id });
    return { book, market, plan: planIn(book, id) };
  }

  route(app, api.listPlanRuns, async ({ params: { id }, query, member }) => {
    await readPlan(member, id);
    const to = readCursor(DaySchema, query.cursor) ?? query.to;
    const runs = await runsBetween(db, member.accountId, id, { from: query.from, to }, query.limit + 1);
    return pageFrom(
      runs,
      query.limit,
      (run) => addDays(run.date, -1),
      (run) => run,
    );
  });

  route(app, api.getPlanCalendar, async ({ params: { id }, query: { day }, member }) => {
    const { book, market, plan } = await readPlan(member, id);
    const { calendar } = market;
    const from = firstOfMonth(day);
    const to = addDays(addMonths(from, 1), -1);
    refuseDistantDay(book, from);
    const days = Array.from({ length: MOST_DAYS_IN_MONTH }, (_, index) => addDays(from, index));
    const { terms } = listingOf(market, plan.fundCode);
    const turns = [...comingTurns(plan, calendar, terms, to)].filter(({ date }) => date >= from);
    return {
      runs: await runsBetween(db, member.accountId, id, { from, to }, MOST_DAYS_IN_MONTH),
      coming: turns.map((turn) => ({
        ...turn,
        nisaYear:
          plan.frame === "taxable" || turn.skipReason ? null : nisaYearOfRun(calendar, terms, turn.date),
      })),
      holidays: days.filter((each) => each <= to && !isWeekend(each) && !calendar.isOpen(each)),
    };
  });

  route(app, api.getPlanProgress, async ({ params: { id }, member }) => {
    const [{ book, market, plan }, purchases] = await Promise.all([
      readPlan(member, id),
      purchasesOf(db, member.accountId, id),
    ]);
    return progressOf(listingOf(market, plan.fundCode), purchases, book.account.through);
  });

  route(app, api.getWhatIf, async ({ params: { code }, query: { years, ...choices } }) => {
    const market = await marketFor(context, db, [code]);
    const listing = listingOf(market, code);
    const now = clock.now();
    const from = laterOf(addMonths(dayOf(now), -12 * years), listing.days[0] ?? "");
    const to = listing.days[lastKnownIndex(listing, now)] ?? addDays(from, -1);
    return whatIf(listing, market.calendar, { ...choices, from, to });
  });
}
