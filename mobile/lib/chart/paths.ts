import { keptIndexes } from "@kotsubu/core/market/thinning";
import type { Layout } from "./geometry";

// A peak and a trough to every three points of width is as much as a thin line can show.
const POINTS_PER_WIDTH = 2 / 3;

/** An SVG path through `values`, thinned to what its width can show. */
export function linePath(values: readonly number[], { xs, yOf, box }: Omit<Layout, "lunch">): string {
  const tenths = (position: number): number => Math.round(position * 10) / 10;
  return keptIndexes(values, Math.ceil((box.right - box.left) * POINTS_PER_WIDTH))
    .map((index, order) => `${order === 0 ? "M" : "L"}${tenths(xs[index]!)},${tenths(yOf(values[index]!))}`)
    .join("");
}

/** A small triangle with its tip on a point: under the line for a buy, over it for a sale. */
export function pointerPath(x: number, y: number, side: "buy" | "sell"): string {
  const away = side === "buy" ? 1 : -1;
  return `M${x.toFixed(1)},${(y + away * 3).toFixed(1)}l4.5,${away * 8}h-9z`;
}
