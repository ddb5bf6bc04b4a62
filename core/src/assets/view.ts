import type { Assets, Holding } from "../api/assets";
import { buyingPowerOf, listingOf, todayOf, type Book, type Market } from "../book/book";
import type { HoldingRecord, OutsideHolding, SnapshotRecord } from "../book/records";
import { marketValueYen, totalAssetsYen, totalPaidInYen } from "../book/valuation";
import { dayOf, isoOf, laterOf, yearOf, type Day, type Instant } from "../calendar/day";
import { namesOf } from "../market/listing";
import { latestPrice } from "../market/prices";
import { gainPercent } from "../money/exact";
import { averageCost } from "../money/value";
import { annualUsedYen, lifetimeUsedYen, remainingAllowanceYen } from "../nisa/allowance";
import { NISA_FRAMES, taxAccountOf } from "../nisa/frames";
import { nisaLimitsIn } from "../nisa/limits";

type Valued = Pick<Holding, "class" | "quantity" | "costYen" | "marketValueYen">;

function withGain(valued: Valued): Valued & Pick<Holding, "avgCost" | "gainYen" | "gainPct"> {
  const gainYen = valued.marketValueYen - valued.costYen;
  const avgCost = averageCost(valued.class, valued.costYen, valued.quantity);
  return { ...valued, avgCost, gainYen, gainPct: gainPercent(gainYen, valued.costYen) };
}

function viewHolding(market: Market, holding: HoldingRecord, userId: string, now: Instant): Holding {
  const { code, frame, units, costYen } = holding;
  const listing = listingOf(market, code);
  const known = latestPrice(listing, now);
  return {
    ...withGain({
      class: listing.terms.class,
      quantity: units,
      costYen,
      marketValueYen: marketValueYen(listing, units, now),
    }),
    userId,
    code,
    ...namesOf(listing.terms),
    account: taxAccountOf(frame),
    frame,
    lastPrice: known?.price ?? null,
    valuedAt: known && isoOf(known.at),
    principal: listing.terms.class === "fund" ? holding.principal : null,
    reinvest: holding.reinvest,
    viewOnly: false,
  };
}

function viewOutside(holding: OutsideHolding, userId: string): Holding {
  const { code, quantity, costYen, valueYen } = holding;
  return {
    ...withGain({ class: holding.class, quantity, costYen, marketValueYen: valueYen }),
    userId,
    code,
    ...namesOf(holding),
    account: "taxable",
    frame: "taxable",
    lastPrice: null,
    valuedAt: isoOf(holding.valuedAt),
    principal: null,
    reinvest: false,
    viewOnly: true,
  };
}

/** Funds are priced at night, so until then a saver's change is still that of the business day before. */
function changeDateOf(market: Market, holdings: Holding[], today: Day): Day {
  const latest = market.calendar.onOrBefore(today);
  if (holdings.length === 0) return latest;
  const priced = holdings.map(({ valuedAt }) => (valuedAt ? dayOf(Date.parse(valuedAt)) : ""));
  return priced.reduce(laterOf, market.calendar.shift(today, -1));
}

/** `recent` holds at least the last two snapshots, oldest first. */
export function viewAssets(book: Book, market: Market, recent: SnapshotRecord[], userId: string): Assets {
  const { account, years } = book;
  const now = account.through;
  const year = yearOf(todayOf(book));
  const holdings = [
    ...book.holdings
      .filter(({ units }) => units > 0)
      .map((holding) => viewHolding(market, holding, userId, now)),
    ...(account.outside ?? []).map((holding) => viewOutside(holding, userId)),
  ].sort((first, second) => second.marketValueYen - first.marketValueYen);

  const totalYen = totalAssetsYen(book, market, now);
  const paidInYen = totalPaidInYen(book);
  const changeDate = changeDateOf(market, holdings, todayOf(book));
  const base = recent.filter(({ date }) => date < changeDate).at(-1) ?? { totalYen: 0, paidInYen: 0 };
  const addedYen = paidInYen - base.paidInYen;
  const dayChangeYen = totalYen - base.totalYen - addedYen;

  const lifetimeYen = lifetimeUsedYen(years, year).total;
  const usesNextYear = NISA_FRAMES.some((frame) => annualUsedYen(years, frame, year + 1) > 0);
  return {
    asOf: isoOf(now),
    totalYen,
    dayChangeYen,
    dayChangePct: gainPercent(dayChangeYen, base.totalYen + Math.max(0, addedYen)),
    changeDate,
    paidInYen,
    gainYen: totalYen - paidInYen,
    gainPct: gainPercent(totalYen - paidInYen, account.peakPaidInYen),
    buyingPowerYen: buyingPowerOf(book),
    heldYen: account.heldYen,
    incomingYen: account.incomingYen,
    holdings,
    nisa: (usesNextYear ? [year, year + 1] : [year]).flatMap((shown) =>
      NISA_FRAMES.map((frame) => ({
        frame,
        year: shown,
        usedYen: annualUsedYen(years, frame, shown),
        limitYen: nisaLimitsIn(shown).annualYen[frame],
        remainingYen: remainingAllowanceYen(years, frame, shown),
      })),
    ),
    nisaLifetime: {
      usedYen: lifetimeYen,
      limitYen: nisaLimitsIn(year).lifetimeYen,
      returningNextYearYen: lifetimeYen - lifetimeUsedYen(years, year + 1).total,
    },
  };
}
