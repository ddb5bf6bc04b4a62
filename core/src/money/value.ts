import { UNITS_PER_NAV } from "../funds/units";
import type { AssetClass } from "../market/listing";
import { DECIMAL_SCALE, multiplyDivide, scaled, type Rounding } from "./exact";

/** How many units one price is for. */
export function priceBasisOf(assetClass: AssetClass): number {
  return assetClass === "fund" ? UNITS_PER_NAV : 1;
}

export function valueYen(
  assetClass: AssetClass,
  units: number,
  price: number,
  rounding: Rounding = "nearest",
): number {
  return multiplyDivide(units, scaled(price), priceBasisOf(assetClass) * DECIMAL_SCALE, rounding);
}

/** To two decimals, for display. */
export function averageCost(assetClass: AssetClass, costYen: number, units: number): number {
  return (
    multiplyDivide(costYen, priceBasisOf(assetClass) * 100 * DECIMAL_SCALE, scaled(units), "nearest") / 100
  );
}
