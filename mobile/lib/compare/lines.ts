import type { ChartLine } from "@/lib/chart/drawing";
import type { Palette } from "@/lib/theme";

export const MAX_COMPARED = 3;

/** None takes a colour of rise or fall, and each has a pattern of its own. */
export function comparedLines(palette: Palette): ChartLine[] {
  return [
    { color: palette.main, pattern: "solid" },
    { color: palette.series[3]!, pattern: "dashed" },
    { color: palette.series[4]!, pattern: "dotted" },
  ];
}
