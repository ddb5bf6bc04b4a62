import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "@/lib/components/EmptyState";
import { Screen } from "@/lib/components/Screen";
import { useFaultStrings } from "./strings";

export function NotFoundScreen(): ReactNode {
  const t = useFaultStrings();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t("notFound")}
        text={t("notFoundText")}
        action={{ label: t("goHome"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
