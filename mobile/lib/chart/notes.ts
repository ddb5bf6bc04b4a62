import type { ChartNote } from "./drawing";
import { type ChartPoint, extremesOf } from "./geometry";
import type { useChartStrings } from "./strings";

/** The labels of the first line's high and low, in that order. A flat line has none. */
export function highAndLow(
  points: readonly ChartPoint[],
  t: ReturnType<typeof useChartStrings>,
  format: (value: number) => string,
): ChartNote[] {
  const extremes = extremesOf(points);
  if (!extremes) return [];
  return (["high", "low"] as const).map((extreme) => ({
    index: extremes[extreme],
    text: t(extreme, { amount: format(points[extremes[extreme]]!.values[0]!) }),
    side: extreme === "high" ? "above" : "below",
  }));
}
