import { getAssets, type Holding } from "@kotsubu/core/api/assets";
import { gainPercent, sumOf } from "@kotsubu/core/money/exact";
import { useApi } from "@/lib/api/hooks";
import { useSession } from "@/lib/session/useSession";

export interface OwnPosition {
  /** One for each frame that holds it. */
  holdings: Holding[];
  quantity: number;
  costYen: number;
  valueYen: number;
  gainYen: number;
  gainPct: number;
  avgCost: number;
}

function together(holdings: Holding[]): OwnPosition | undefined {
  const quantity = sumOf(holdings, (holding) => holding.quantity);
  if (quantity === 0) return undefined;
  const costYen = sumOf(holdings, (holding) => holding.costYen);
  const gainYen = sumOf(holdings, (holding) => holding.gainYen);
  const avgCost = sumOf(holdings, (holding) => holding.avgCost * holding.quantity) / quantity;
  return {
    holdings,
    quantity,
    costYen,
    gainYen,
    gainPct: gainPercent(gainYen, costYen),
    valueYen: sumOf(holdings, (holding) => holding.marketValueYen),
    // For display: tax uses each frame's own average. A fund's is in whole yen, like its NAV.
    avgCost: Number(avgCost.toFixed(holdings[0]!.class === "fund" ? 0 : 2)),
  };
}

/** What the member holds of an instrument, over all frames. */
export function useOwnPosition(code: string): OwnPosition | undefined {
  const { holder } = useSession();
  return useApi(
    getAssets,
    {},
    {
      enabled: holder,
      select: ({ holdings }) => together(holdings.filter((holding) => holding.code === code)),
    },
  ).data;
}
