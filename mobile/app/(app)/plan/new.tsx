import { FrequencySchema } from "@kotsubu/core/api/plans";
import { readAmount } from "@kotsubu/core/text/amount";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChooseFundScreen, NewPlanScreen } from "@/lib/plans/form/NewPlanScreen";
import { usePlanFormStrings } from "@/lib/plans/form/strings";
import { Gate } from "@/lib/session/Gate";

export default function NewPlanRoute(): ReactNode {
  const { code, amountYen, frequency } = useLocalSearchParams<{
    code?: string;
    amountYen?: string;
    frequency?: string;
  }>();
  const suggestion = {
    amountYen: readAmount(String(amountYen)) ?? undefined,
    frequency: FrequencySchema.safeParse(frequency).data,
  };
  return (
    <Gate need="trader" screen={{ title: usePlanFormStrings()("newTitle") }}>
      {code ? <NewPlanScreen key={code} code={code} suggestion={suggestion} /> : <ChooseFundScreen />}
    </Gate>
  );
}
