import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HistoryScreen } from "@/lib/history/HistoryScreen";
import { useHistoryStrings } from "@/lib/history/strings";
import { Gate } from "@/lib/session/Gate";

export default function HistoryRoute(): ReactNode {
  const { tab, dividend } = useLocalSearchParams<{ tab?: string; dividend?: string }>();
  return (
    <Gate need="holder" screen={{ title: useHistoryStrings()("title") }}>
      <HistoryScreen firstTab={tab} dividendId={dividend} />
    </Gate>
  );
}
