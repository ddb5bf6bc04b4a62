import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { space } from "@/lib/theme";
import { Grains } from "./Grains";
import { usePlanStrings } from "./strings";

const POINTS = ["small", "nisa", "free"] as const;

/** What a plan is, for someone who has none. The children are the way to start. */
export function PlanInvitation({ children }: { children: ReactNode }): ReactNode {
  const t = usePlanStrings();
  return (
    <View style={styles.frame}>
      <Grains />
      <View style={styles.group}>
        <Text role="heading" aria-level={2} variant="headline">
          {t("emptyTitle")}
        </Text>
        <Text tone="quiet">{t("emptyText")}</Text>
      </View>
      <View style={styles.group}>
        {POINTS.map((point) => (
          <View key={point} style={styles.point}>
            <Icon name="check" size={18} tone="accent" />
            <Text style={styles.words}>{t(`point.${point}`)}</Text>
          </View>
        ))}
      </View>
      <View style={styles.group}>
        {children}
        <Text variant="caption" tone="quiet" align="center">
          {t("risk")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.gutter, paddingTop: space.md },
  group: { gap: space.sm },
  point: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
