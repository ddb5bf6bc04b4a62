export type Rounding = "down" | "up" | "nearest";

/** Prices and percentages have at most four decimals, so this scale makes them whole. */
export const DECIMAL_SCALE = 10_000;

export function scaled(decimal: number): number {
  return Math.round(decimal * DECIMAL_SCALE);
}

/** `first × second ÷ divisor` for whole numbers of 0 or more, with no rounding but the one asked for. */
export function multiplyDivide(first: number, second: number, divisor: number, rounding: Rounding): number {
  const product = first * second;
  let quotient: number;
  let remainder: number;
  if (Number.isSafeInteger(product)) {
    remainder = product % divisor;
    quotient = (product - remainder) / divisor;
  } else {
    const wide = BigInt(first) * BigInt(second);
    remainder = Number(wide % BigInt(divisor));
    quotient = Number(wide / BigInt(divisor));
  }
  const roundsUp = rounding === "up" ? remainder > 0 : rounding === "nearest" && remainder * 2 >= divisor;
  return roundsUp ? quotient + 1 : quotient;
}

/** Fees and taxes round down. */
export function percentOfYen(amountYen: number, percent: number): number {
  return multiplyDivide(amountYen, scaled(percent), 100 * DECIMAL_SCALE, "down");
}

/** A gain over the money it was made on. For display only. */
export function gainPercent(gainYen: number, baseYen: number): number {
  return baseYen > 0 ? (gainYen * 100) / baseYen : 0;
}

export function sumOf<Item>(items: Iterable<Item>, amountOf: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += amountOf(item);
  return total;
}
