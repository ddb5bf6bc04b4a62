import type { FundFacts } from "../api/market";
import { addMonths, dayOf, type Day, type Instant } from "../calendar/day";
import { multiplyDivide, sumOf } from "../money/exact";
import type { Listing } from "./listing";
import { indexOnOrBefore } from "./prices";
import { seriesSince, type Series } from "./series";

/** What a fund's own history says about it. For display only: no amount depends on these. */
export type FundRecord = Pick<FundFacts, "riskLevel" | "worstFall" | "return1yPct">;

/** The yearly swing, as a standard deviation, at which each risk level above 1 starts. */
const RISK_STEPS = [0.05, 0.1, 0.15, 0.22];
const RISK_MONTHS = 60;
const MIN_DAYS_FOR_RISK = 60;
const DEALING_DAYS_A_YEAR = 245;

/** A distribution lowers the NAV and loses the holder nothing, so it is counted back in. */
function withDistributions(listing: Listing, now: Instant): Series {
  const { days, prices } = seriesSince(listing, listing.days[0] ?? dayOf(now), now);
  const paidOn = new Map<Day, number>();
  for (const action of listing.actions) {
    if (action.kind === "distribution") paidOn.set(action.day, action.yenPerBasis);
  }
  let growth = 1;
  return {
    days,
    prices: prices.map((nav, index) => nav * (growth *= 1 + (paidOn.get(days[index]!) ?? 0) / nav)),
  };
}

function riskLevelOf({ days, prices }: Series, today: Day): number | null {
  const recent = prices.slice(indexOnOrBefore(days, addMonths(today, -RISK_MONTHS)) + 1);
  if (recent.length < MIN_DAYS_FOR_RISK) return null;
  const moves = recent.slice(1).map((price, index) => Math.log(price / recent[index]!));
  const mean = sumOf(moves, (move) => move) / moves.length;
  const variance = sumOf(moves, (move) => (move - mean) ** 2) / (moves.length - 1);
  const yearlySwing = Math.sqrt(variance * DEALING_DAYS_A_YEAR);
  return 1 + RISK_STEPS.filter((step) => yearlySwing >= step).length;
}

function worstFallOf({ days, prices }: Series): FundRecord["worstFall"] {
  let worst: FundRecord["worstFall"] = null;
  let peak = 0;
  for (const [index, price] of prices.entries()) {
    if (price >= prices[peak]!) peak = index;
    const pct = (price / prices[peak]! - 1) * 100;
    if (pct < (worst?.pct ?? 0)) worst = { pct, from: days[peak]!, to: days[index]! };
  }
  return worst;
}

function yearReturnOf({ days, prices }: Series, today: Day): number | null {
  const start = indexOnOrBefore(days, addMonths(today, -12));
  return start < 0 || start === days.length - 1 ? null : (prices.at(-1)! / prices[start]! - 1) * 100;
}

export function fundRecordOf(listing: Listing, now: Instant): FundRecord {
  const series = withDistributions(listing, now);
  const today = dayOf(now);
  return {
    riskLevel: riskLevelOf(series, today),
    worstFall: worstFallOf(series),
    return1yPct: yearReturnOf(series, today),
  };
}

/** Trust fees are quoted to five decimals, as in 0.05775%. Rounded up, so that no fee reads as ¥0. */
export function trustFeeYenPer10000(trustFeePct: number): number {
  return multiplyDivide(Math.round(trustFeePct * 1_000_000), 10_000, 100_000_000, "up");
}
