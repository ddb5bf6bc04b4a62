import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HistoryScreen } from "@/lib/history/HistoryScreen";
import { useHistoryStrings } from "@/lib/history/strings";
import { Gate } from "@/lib/session/Gate";

export default function HistoryRoute(): ReactNode {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return (
    <Gate need="holder" screen={{ title: useHistoryStrings()("title") }}>
      <HistoryScreen firstTab={tab} />
    </Gate>
  );
}
