import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Gate } from "@/lib/session/Gate";
import { useTradeStrings } from "@/lib/trade/strings";
import { OrderFlow } from "@/lib/trade/OrderFlow";

export default function TradeRoute(): ReactNode {
  const params = useLocalSearchParams<{ code: string; side?: string }>();
  const side = params.side === "sell" ? "sell" : "buy";
  return (
    <Gate need="trader" screen={{ title: useTradeStrings()(side), back: "close" }}>
      <OrderFlow key={`${params.code} ${side}`} code={params.code} side={side} />
    </Gate>
  );
}
