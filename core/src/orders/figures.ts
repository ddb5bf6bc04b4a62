import type { Side } from "../api/money";
import type { FeeSchedule } from "../api/orders";
import type { Terms } from "../market/listing";
import { multiplyDivide, percentOfYen } from "../money/exact";
import { valueYen } from "../money/value";
import type { Frame } from "../nisa/frames";
import type { RefusalCode } from "../refusal";
import { shareCommissionYen } from "../shares/fees";
import { taxCostYen, withholdingYen } from "../tax/withholding";

type FeeTerms = Pick<Terms, "class" | "unitSize" | "retentionPct">;

export interface Figures {
  grossYen: number;
  commissionYen: number;
  taxYen: number;
  gainYen: number | null;
}

export function totalYenOf(side: Side, { grossYen, commissionYen, taxYen }: Figures): number {
  return side === "buy" ? grossYen + commissionYen : grossYen - commissionYen - taxYen;
}

export function feeYen(
  terms: FeeTerms,
  fees: FeeSchedule,
  side: Side,
  units: number,
  grossYen: number,
): number {
  if (terms.class === "fund") return side === "buy" ? 0 : percentOfYen(grossYen, terms.retentionPct);
  return shareCommissionYen(fees, { side, quantity: units, unitSize: terms.unitSize, grossYen });
}

export function fundPurchase(amountYen: number): Figures {
  return { grossYen: amountYen, commissionYen: 0, taxYen: 0, gainYen: null };
}

export function sharePurchase(terms: FeeTerms, fees: FeeSchedule, quantity: number, price: number): Figures {
  const grossYen = valueYen(terms.class, quantity, price);
  return {
    grossYen,
    commissionYen: feeYen(terms, fees, "buy", quantity, grossYen),
    taxYen: 0,
    gainYen: null,
  };
}

export function sale(
  terms: FeeTerms,
  fees: FeeSchedule,
  held: { frame: Frame; units: number; costYen: number },
  taxYear: { gainYen: number; taxYen: number },
  units: number,
  price: number,
): Figures & { gainYen: number; bookCostYen: number } {
  const grossYen = valueYen(terms.class, units, price);
  const commissionYen = feeYen(terms, fees, "sell", units, grossYen);
  const proceedsYen = grossYen - commissionYen;
  const bookCostYen = multiplyDivide(held.costYen, units, held.units, "nearest");
  const isTaxed = held.frame === "taxable";
  const gainYen = proceedsYen - (isTaxed ? taxCostYen(terms.class, held, units) : bookCostYen);
  // Rounding can ask a yen more than a tiny sale brings in; the year's next sale makes it up.
  const taxYen = isTaxed ? Math.min(proceedsYen, withholdingYen(taxYear, gainYen)) : 0;
  return { grossYen, commissionYen, taxYen, gainYen, bookCostYen };
}

/** The allowance is checked before cash. `allowanceYen` is Infinity in the taxable account. */
export function purchaseRefusal(
  costYen: number,
  allowanceYen: number,
  buyingPowerYen: number,
): Extract<RefusalCode, "exceeds_nisa" | "insufficient_cash"> | null {
  if (costYen > allowanceYen) return "exceeds_nisa";
  return costYen > buyingPowerYen ? "insufficient_cash" : null;
}
