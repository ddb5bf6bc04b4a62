import type { ChartRange } from "@kotsubu/core/api/common";
import type { PriceNow, PricePoint } from "@kotsubu/core/api/market";
import type { Side } from "@kotsubu/core/api/money";
import { addDays, type Day, DAY_MS, dayOf, instantOf } from "@kotsubu/core/calendar/day";
import { indexOnOrBefore } from "@kotsubu/core/market/prices";
import { rangeStart } from "@kotsubu/core/calendar/range";
import type { ChartPoint } from "@/lib/chart/geometry";
import type { Marks } from "@/lib/chart/marks";

// The longest closure, Golden Week, can put a range's first price this far from its first day.
const SLACK_DAYS = 10;

export function chartPointsOf(prices: readonly PricePoint[]): ChartPoint[] {
  return prices.map(({ ts, price }) => ({ at: Date.parse(ts), values: [price] }));
}

/** Ends a history on the price in the hero, so that the line and the figure never disagree. */
export function endingNow(
  points: readonly ChartPoint[],
  range: ChartRange,
  { lastPrice, updatedAt }: Pick<PriceNow, "lastPrice" | "updatedAt">,
): readonly ChartPoint[] {
  const last = points.at(-1);
  if (!last || lastPrice === null || updatedAt === null) return points;
  const now = { at: Date.parse(updatedAt), values: [lastPrice] };
  if (now.at < last.at) return points;
  const sameDay = dayOf(now.at) === dayOf(last.at);
  if (range === "1D" && !sameDay) return [now];
  const replaces = range === "1D" ? now.at === last.at : sameDay;
  return [...(replaces ? points.slice(0, -1) : points), now];
}

/** What a range's change is measured from. A day's is the previous close, as on every price board. */
export function openingOf(
  points: readonly ChartPoint[],
  range: ChartRange,
  prevClose: number | null,
): number | undefined {
  return (range === "1D" ? prevClose : null) ?? points[0]?.values[0];
}

/** Whether a history begins about when its range does, so that "a year ago" is true of its first price. */
export function fillsRange(firstDay: Day, range: ChartRange, today: Day): boolean {
  if (range === "1D") return true;
  const start = rangeStart(range, today);
  return firstDay >= addDays(start, -SLACK_DAYS) && firstDay <= addDays(start, SLACK_DAYS);
}

/** Puts each trade on its day's point. Trades outside the history are left off. */
export function marksOf(points: readonly ChartPoint[], trades: readonly { date: Day; side: Side }[]): Marks {
  const instants = points.map(({ at }) => at);
  const lastDay = points.length > 0 ? dayOf(instants.at(-1)!) : "";
  const indexesOf = (side: Side): number[] =>
    trades
      .filter((trade) => trade.side === side && trade.date <= lastDay)
      .map(({ date }) => indexOnOrBefore(instants, instantOf(date) + DAY_MS - 1))
      .filter((index) => index >= 0)
      .sort((first, second) => first - second);
  return { buy: indexesOf("buy"), sell: indexesOf("sell") };
}
