import { readAmount } from "@kotsubu/core/text/amount";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DepositScreen } from "@/lib/cash/DepositScreen";
import { useCashStrings } from "@/lib/cash/strings";
import { Gate } from "@/lib/session/Gate";

export default function DepositRoute(): ReactNode {
  const { amountYen } = useLocalSearchParams<{ amountYen?: string }>();
  return (
    <Gate need="trader" screen={{ title: useCashStrings()("deposit") }}>
      <DepositScreen suggestedYen={readAmount(String(amountYen)) ?? 0} />
    </Gate>
  );
}
