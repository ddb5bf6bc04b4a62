import type { Plan } from "@kotsubu/core/api/plans";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/lib/components/Tag";
import { space } from "@/lib/theme";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { usePlanStrings } from "./strings";

export function PlanTags({ plan }: { plan: Plan }): ReactNode {
  const t = usePlanStrings();
  const frameName = useFrameStrings();
  return (
    <View style={styles.tags}>
      <Tag label={t(`status.${plan.status}`)} tone={plan.status === "active" ? "accent" : "second"} />
      <Tag label={frameName(plan.frame)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs + 2 },
});
