import type { Palette } from "@/lib/theme";
import type { ChartPoint } from "./geometry";
import type { Marks } from "./marks";

export interface ChartLine {
  color: string;
  /** Tells lines apart without their colour. */
  pattern?: keyof typeof DASHES;
  /** Names it in the legend. */
  label?: string;
}

/** A label beside a point of the first line. */
export interface ChartNote {
  index: number;
  text: string;
  side: "above" | "below";
  ringed?: boolean;
}

/** Everything that a chart draws. Memoise it: the plot is drawn again only when it changes. */
export interface Drawing {
  /** Oldest first. */
  points: readonly ChartPoint[];
  lines: readonly ChartLine[];
  /** The points lie within one trading day, whose hours span the width. */
  session?: boolean;
  /** The value that the period's change is measured from. */
  opening?: number;
  notes?: readonly ChartNote[];
  marks?: Marks;
  /** A level of the member's own, such as their average cost. */
  level?: { value: number; label: string };
  /** The chart in words, for a screen reader. */
  summary: string;
}

export const DASHES = { solid: undefined, dashed: "6 5", dotted: "0.1 4.5" } as const;

export function lineColorOf(change: number, palette: Palette): string {
  return change > 0 ? palette.riseLine : change < 0 ? palette.fallLine : palette.edge;
}
