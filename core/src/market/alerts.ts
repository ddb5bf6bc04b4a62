import { multiplyDivide, scaled } from "../money/exact";
import type { RefusalCode } from "../refusal";

const STEPS_PER_PERCENT = 10;
const MAX_THRESHOLD_PCT = 50;

export function thresholdRefusal(thresholdPct: number): RefusalCode | null {
  const isOnAStep = Math.round(thresholdPct * STEPS_PER_PERCENT) / STEPS_PER_PERCENT === thresholdPct;
  return isOnAStep && thresholdPct > 0 && thresholdPct <= MAX_THRESHOLD_PCT ? null : "threshold_invalid";
}

/** A move fires every threshold up to this one. It is exact: 102 to 107.1 reaches 5. */
export function highestThresholdReached(lastPrice: number, prevClose: number): number {
  const move = Math.abs(scaled(lastPrice) - scaled(prevClose));
  return multiplyDivide(move, 100 * STEPS_PER_PERCENT, scaled(prevClose), "down") / STEPS_PER_PERCENT;
}
