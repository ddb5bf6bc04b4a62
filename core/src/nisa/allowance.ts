import type { NisaFrame } from "./frames";
import { nisaLimitsIn } from "./limits";

/** A settlement year's purchases, open orders included, and the book cost that its sales give back. */
export interface NisaYear {
  year: number;
  tsumitateYen: number;
  growthYen: number;
  tsumitateFreedYen: number;
  growthFreedYen: number;
}

export const USED = { tsumitate: "tsumitateYen", growth: "growthYen" } as const;
export const FREED = { tsumitate: "tsumitateFreedYen", growth: "growthFreedYen" } as const;

export function annualUsedYen(years: readonly NisaYear[], frame: NisaFrame, year: number): number {
  return years.find((each) => each.year === year)?.[USED[frame]] ?? 0;
}

/** A sale counts only from the year after it. */
export function lifetimeUsedYen(
  years: readonly NisaYear[],
  year: number,
): Record<NisaFrame | "total", number> {
  let tsumitate = 0;
  let growth = 0;
  for (const each of years) {
    tsumitate += each.tsumitateYen - (each.year < year ? each.tsumitateFreedYen : 0);
    growth += each.growthYen - (each.year < year ? each.growthFreedYen : 0);
  }
  return { tsumitate, growth, total: tsumitate + growth };
}

export function remainingAllowanceYen(years: readonly NisaYear[], frame: NisaFrame, year: number): number {
  const limits = nisaLimitsIn(year);
  // Late in December some orders already count next year, when this year's sales have given their room back.
  const thisYear = lifetimeUsedYen(
    years.filter((each) => each.year <= year),
    year,
  );
  const nextYear = lifetimeUsedYen(years, year + 1);
  const remainingYen = Math.min(
    limits.annualYen[frame] - annualUsedYen(years, frame, year),
    limits.lifetimeYen - Math.max(thisYear.total, nextYear.total),
    frame === "growth" ? limits.lifetimeGrowthYen - Math.max(thisYear.growth, nextYear.growth) : Infinity,
  );
  return Math.max(0, remainingYen);
}
