import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OrderScreen } from "@/lib/order/OrderScreen";
import { useOrderStrings } from "@/lib/order/strings";
import { Gate } from "@/lib/session/Gate";

export default function OrderRoute(): ReactNode {
  const { id, placed } = useLocalSearchParams<{ id: string; placed?: string }>();
  return (
    <Gate need="holder" screen={{ title: useOrderStrings()("title") }}>
      <OrderScreen id={id} justPlaced={placed !== undefined} />
    </Gate>
  );
}
