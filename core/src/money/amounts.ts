import type { RefusalCode } from "../refusal";

export const MIN_FUND_YEN = 100;
export const MAX_AMOUNT_YEN = 10_000_000_000;
/** Keeps every sum far inside the range where a JavaScript number is exact. */
export const MAX_PAID_IN_YEN = 1_000_000_000_000;

function amountRefusal(amountYen: number, minimumYen: number, tooSmall: RefusalCode): RefusalCode | null {
  if (!Number.isInteger(amountYen)) return "amount_not_whole";
  if (amountYen < minimumYen) return tooSmall;
  return amountYen > MAX_AMOUNT_YEN ? "amount_too_large" : null;
}

export function fundAmountRefusal(amountYen: number): RefusalCode | null {
  return amountRefusal(amountYen, MIN_FUND_YEN, "below_minimum");
}

export function transferRefusal(amountYen: number): RefusalCode | null {
  return amountRefusal(amountYen, 1, "amount_not_positive");
}
