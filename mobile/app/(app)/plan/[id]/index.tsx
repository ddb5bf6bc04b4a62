import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlanScreen } from "@/lib/plans/detail/PlanScreen";

export default function PlanRoute(): ReactNode {
  return <PlanScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
