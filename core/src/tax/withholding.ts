import type { AssetClass } from "../market/listing";
import { multiplyDivide, percentOfYen } from "../money/exact";
import { priceBasisOf, valueYen } from "../money/value";

const NATIONAL_TAX_PERCENT = 15.315;
const LOCAL_TAX_PERCENT = 5;

export function taxOnYen(incomeYen: number): number {
  return percentOfYen(incomeYen, NATIONAL_TAX_PERCENT) + percentOfYen(incomeYen, LOCAL_TAX_PERCENT);
}

/** The cost of the units sold, as the tax office counts it: the average is first rounded up to the yen. */
export function taxCostYen(
  assetClass: AssetClass,
  held: { units: number; costYen: number },
  soldUnits: number,
): number {
  const average = multiplyDivide(held.costYen, priceBasisOf(assetClass), held.units, "up");
  return valueYen(assetClass, soldUnits, average, "up");
}

/** What to withhold so that the year's tax matches its net gain. Below zero is a refund. */
export function withholdingYen(yearSoFar: { gainYen: number; taxYen: number }, gainYen: number): number {
  return taxOnYen(Math.max(0, yearSoFar.gainYen + gainYen)) - yearSoFar.taxYen;
}
