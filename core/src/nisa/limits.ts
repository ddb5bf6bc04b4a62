import { yearOf, type Day } from "../calendar/day";
import type { NisaFrame } from "./frames";

export interface NisaLimits {
  fromYear: number;
  annualYen: Record<NisaFrame, number>;
  lifetimeYen: number;
  lifetimeGrowthYen: number;
}

/** Oldest first. Years before the first row take its limits too. */
const LIMITS: [NisaLimits, ...NisaLimits[]] = [
  {
    fromYear: 2024,
    annualYen: { tsumitate: 1_200_000, growth: 2_400_000 },
    lifetimeYen: 18_000_000,
    lifetimeGrowthYen: 12_000_000,
  },
];

export function nisaLimitsIn(year: number): NisaLimits {
  return LIMITS.reduce((inForce, limits) => (limits.fromYear <= year ? limits : inForce));
}

/** NISA needs age 18 on 1 January. */
export function firstNisaYear(birthDate: Day): number {
  return yearOf(birthDate) + (birthDate.endsWith("-01-01") ? 18 : 19);
}
