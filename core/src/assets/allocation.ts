import type { Assets, Holding } from "../api/assets";
import { ASSET_CLASSES, type AssetClass } from "../market/listing";
import { gainPercent, sumOf } from "../money/exact";

export interface ClassTotal {
  class: AssetClass;
  holdings: Holding[];
  valueYen: number;
}

export interface Slice {
  kind: AssetClass | "cash";
  valueYen: number;
  percent: number;
}

/** The classes that are held, in their usual order, each with its largest holding first. */
export function byClass(holdings: readonly Holding[]): ClassTotal[] {
  return ASSET_CLASSES.map((assetClass) => {
    const held = holdings
      .filter((holding) => holding.class === assetClass)
      .sort((first, second) => second.marketValueYen - first.marketValueYen);
    return { class: assetClass, holdings: held, valueYen: sumOf(held, (each) => each.marketValueYen) };
  }).filter((total) => total.holdings.length > 0);
}

/** What the holdings have gained since they were bought. Gains already taken by a sale are not in it. */
export function unrealised(
  holdings: readonly Holding[],
): Record<"costYen" | "valueYen" | "gainYen" | "gainPct", number> {
  const costYen = sumOf(holdings, (holding) => holding.costYen);
  const valueYen = sumOf(holdings, (holding) => holding.marketValueYen);
  return {
    costYen,
    valueYen,
    gainYen: valueYen - costYen,
    gainPct: gainPercent(valueYen - costYen, costYen),
  };
}

/** Slices that add up to total assets. Cash takes in holds and proceeds on their way. */
export function allocationOf(
  assets: Pick<Assets, "holdings" | "buyingPowerYen" | "heldYen" | "incomingYen">,
): Slice[] {
  const parts = [
    ...byClass(assets.holdings).map((total) => ({ kind: total.class, valueYen: total.valueYen })),
    { kind: "cash" as const, valueYen: assets.buyingPowerYen + assets.heldYen + assets.incomingYen },
  ].filter((part) => part.valueYen > 0);
  const totalYen = sumOf(parts, (part) => part.valueYen);
  return parts.map((part) => ({ ...part, percent: (part.valueYen * 100) / totalYen }));
}
