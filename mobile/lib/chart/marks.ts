import type { Side } from "@kotsubu/core/api/money";
import type { PathProps } from "react-native-svg";
import type { Palette } from "@/lib/theme";
import type { ChartPoint, Layout } from "./geometry";
import { pointerPath } from "./paths";

/** The positions of the points on which the member bought and sold, ascending. */
export type Marks = Record<Side, readonly number[]>;

/** More pointers than this would hide the line that they sit on. */
export const MAX_POINTERS = 14;
const POINTER_GAP = 9;
// Wider than a long weekend on a year's chart, so that a daily plan reads as one unbroken band.
const BAND_GAP = 8;
const TICK_WIDTH = 1.5;

/** Joins ascending positions that lie within `gap` of the last into `[from, to]` spans. */
export function spansOf(xs: readonly number[], gap: number): [number, number][] {
  const spans: [number, number][] = [];
  for (const x of xs) {
    const last = spans.at(-1);
    if (last && x - last[1] <= gap) last[1] = x;
    else spans.push([x, x]);
  }
  return spans;
}

export function isBanded(indexes: readonly number[]): boolean {
  return indexes.length > MAX_POINTERS;
}

/** A band is drawn as a comb of ticks, so that it is not taken for an axis. */
export function marksPaint(side: Side, banded: boolean, palette: Palette): PathProps {
  if (!banded)
    return { fill: side === "buy" ? palette.main : palette.page, stroke: palette.main, strokeWidth: 1.25 };
  return {
    stroke: side === "buy" ? palette.second : palette.edge,
    strokeWidth: 6,
    strokeLinecap: "butt",
    strokeDasharray: [TICK_WIDTH, 2.5],
  };
}

/** One path for all of a side's trades: pointers on the line when they are few, or else a band at `bandY`. */
export function marksPath(
  indexes: readonly number[],
  side: Side,
  points: readonly ChartPoint[],
  { xs, yOf }: Layout,
  bandY: number,
): string {
  if (isBanded(indexes)) {
    return spansOf(
      indexes.map((index) => xs[index]!),
      BAND_GAP,
    )
      .map(([from, to]) => `M${from.toFixed(1)},${bandY}H${(to + TICK_WIDTH).toFixed(1)}`)
      .join("");
  }
  let path = "";
  let lastX = -Infinity;
  for (const index of indexes) {
    const x = xs[index]!;
    if (x - lastX < POINTER_GAP) continue;
    path += pointerPath(x, yOf(points[index]!.values[0]!), side);
    lastX = x;
  }
  return path;
}
