import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { queryClient } from "@/lib/api/cache";
import { forgetSavedCache } from "@/lib/api/savedCache";
import { EmptyState } from "@/lib/components/EmptyState";
import { space } from "@/lib/theme";
import { Themed } from "@/lib/theme/Themed";
import { useFaultStrings } from "./strings";

/** Stands in for the whole app, providers included, when drawing it has failed. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useFaultStrings();

  // A cached reply may be the cause, and would fail again after every restart.
  function reload(): void {
    queryClient.clear();
    forgetSavedCache();
    void retry();
  }

  return (
    <Themed>
      <View role="main" style={styles.page}>
        <EmptyState
          icon="alert-circle"
          title={t("crashed")}
          text={t("crashedText")}
          action={{ label: t("reload"), onPress: reload }}
        />
      </View>
    </Themed>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: space.gutter },
});
