import type { FundFacts } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ValueRow } from "@/lib/components/ValueRow";
import { percentText, yenText } from "@/lib/i18n/numbers";
import { useFundStrings } from "./fundStrings";

/** All that a fund costs. `explainer` sits beside the trust fee. */
export function FundFees({ fund, explainer }: { fund: FundFacts; explainer?: ReactNode }): ReactNode {
  const t = useFundStrings();
  const { trustFeePct, trustFeeYenPer10000, retentionPct } = fund;
  return (
    <View>
      <ValueRow label={t("purchaseFee")} value={yenText(fund.purchaseFeeYen)} />
      <ValueRow
        label={t("trustFee")}
        beside={explainer}
        value={
          trustFeeYenPer10000 === null
            ? t("unknown")
            : t("trustFeeValue", { amount: yenText(trustFeeYenPer10000) })
        }
        note={trustFeePct === null ? undefined : t("trustFeeNote", { percent: percentText(trustFeePct) })}
      />
      <ValueRow
        label={t("sellingFee")}
        value={retentionPct > 0 ? percentText(retentionPct) : yenText(0)}
        last
      />
    </View>
  );
}
