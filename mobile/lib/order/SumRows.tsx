import type { Order } from "@kotsubu/core/api/orders";
import type { ReactNode } from "react";
import { ValueRow } from "@/lib/components/ValueRow";
import { Yen } from "@/lib/components/Yen";
import { Explain } from "@/lib/explain/Explain";
import { yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useOrderStrings } from "./strings";

interface SumRowsProps {
  sum: Pick<Order, "side" | "class" | "grossYen" | "commissionYen" | "taxYen" | "gainYen" | "totalYen">;
  stage: "draft" | "open" | "executed";
  /** How the first figure was reached. */
  working?: string;
  feeNote?: string;
}

/** From the price to what leaves or reaches cash: the same rows before an order and on its receipt. */
export function SumRows({ sum, stage, working, feeNote }: SumRowsProps): ReactNode {
  const t = useOrderStrings();
  const own = usePrivateYen();
  const { side, commissionYen, taxYen, gainYen } = sum;
  const isFund = sum.class === "fund";
  const sells = side === "sell";
  // Nobody should have to confirm a figure that they cannot see.
  const shown = stage === "draft";
  const fundSaleFee = commissionYen > 0 ? "retentionFee" : "sellingFee";
  const fee = isFund ? (sells ? fundSaleFee : "purchaseFee") : "commission";
  const openTotal = isFund && !sells ? "total.buyFixed" : (`total.${side}Estimate` as const);
  return (
    <>
      {/* A fund is bought for exactly its total. */}
      {(sells || !isFund) && (
        <ValueRow
          label={t(sells ? "proceeds" : "amount")}
          value={<Yen public={shown} value={sum.grossYen} />}
          note={working}
        />
      )}
      <ValueRow
        testID="fee"
        label={t(fee)}
        value={<Yen public={shown} value={sells ? -commissionYen : commissionYen} />}
        note={fee === "retentionFee" ? t("retentionNote") : feeNote}
      />
      {sells && (
        <ValueRow
          testID="tax"
          label={t(taxYen < 0 ? "taxRefund" : "tax")}
          beside={<Explain term="tax" figures={{ gainYen: gainYen ?? 0, taxYen }} />}
          value={<Yen public={shown} signed value={-taxYen} />}
          note={gainYen === null ? undefined : t("gain", { gain: (shown ? yenText : own)(gainYen) })}
        />
      )}
      <ValueRow
        strong
        testID="total"
        label={t(stage === "executed" ? `total.${side}` : openTotal)}
        value={<Yen public={shown} variant="heading" value={sum.totalYen} />}
      />
    </>
  );
}
