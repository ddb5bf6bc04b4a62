import type { PricePoint } from "@kotsubu/core/api/market";
import { dayOf, instantOf, laterOf } from "@kotsubu/core/calendar/day";
import { movementBetween } from "@kotsubu/core/market/movement";
import { indexOnOrBefore } from "@kotsubu/core/market/prices";
import type { ChartPoint } from "@/lib/chart/geometry";

/**
 * Each history's percentage change since the first day that all of them have, so that a young fund is
 * not set against an older one's longer run. A day that one lacks takes its last known price.
 */
export function sideBySide(histories: readonly (readonly PricePoint[])[]): ChartPoint[] {
  if (histories.some((history) => history.length === 0)) return [];
  const daysOfEach = histories.map((history) => history.map(({ ts }) => dayOf(Date.parse(ts))));
  const start = daysOfEach.map((days) => days[0]!).reduce(laterOf);
  const priceOn = (line: number, day: string): number =>
    histories[line]![indexOnOrBefore(daysOfEach[line]!, day)]!.price;
  const openings = histories.map((_, line) => priceOn(line, start));
  return [...new Set(daysOfEach.flat())]
    .filter((day) => day >= start)
    .sort()
    .map((day) => ({
      at: instantOf(day),
      values: openings.map((opening, line) => movementBetween(opening, priceOn(line, day)).changePct),
    }));
}
