import { readAmount } from "@kotsubu/core/text/amount";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditPlanScreen } from "@/lib/plans/form/EditPlanScreen";
import { usePlanFormStrings } from "@/lib/plans/form/strings";
import { Gate } from "@/lib/session/Gate";

export default function EditPlanRoute(): ReactNode {
  const { id, amountYen } = useLocalSearchParams<{ id: string; amountYen?: string }>();
  return (
    <Gate need="trader" screen={{ title: usePlanFormStrings()("editTitle") }}>
      <EditPlanScreen id={id} suggestedYen={readAmount(String(amountYen)) ?? undefined} />
    </Gate>
  );
}
