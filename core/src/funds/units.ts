import { DECIMAL_SCALE, multiplyDivide, scaled } from "../money/exact";

/** A NAV is the price of this many units. */
export const UNITS_PER_NAV = 10_000;

export function fundValueYen(units: number, nav: number): number {
  return multiplyDivide(units, scaled(nav), UNITS_PER_NAV * DECIMAL_SCALE, "nearest");
}

/** Firms differ here. This way fits every SBI and Rakuten statement that we have checked. */
export function unitsFor(amountYen: number, nav: number): number {
  const units = multiplyDivide(amountYen, UNITS_PER_NAV * DECIMAL_SCALE, scaled(nav), "down");
  return fundValueYen(units, nav) < amountYen ? units + 1 : units;
}
