import type { Side } from "../api/money";
import type { FeeSchedule } from "../api/orders";
import { percentOfYen } from "../money/exact";

export function shareCommissionYen(
  fees: FeeSchedule,
  trade: { side: Side; quantity: number; unitSize: number; grossYen: number },
): number {
  const belowUnit = trade.side === "buy" ? fees.buyBelowUnit : fees.sellBelowUnit;
  const fee = trade.quantity < trade.unitSize ? belowUnit : fees.standard;
  return Math.min(trade.grossYen, Math.max(fee.minimumYen, percentOfYen(trade.grossYen, fee.percent)));
}
