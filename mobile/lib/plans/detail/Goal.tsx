import type { Plan } from "@kotsubu/core/api/plans";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gauge } from "@/lib/components/Gauge";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { space } from "@/lib/theme";
import { usePlanDetailStrings } from "./strings";

export function Goal({ plan: { goal, totalInvestedYen, nextRun } }: { plan: Plan }): ReactNode {
  const t = usePlanDetailStrings();
  const dates = useDates();
  const yen = usePrivateYen();
  if (!goal) return null;
  const undated = totalInvestedYen >= goal.targetYen ? "goalMet" : nextRun ? "goalFar" : "goalStopped";
  return (
    <Section title={t("goal")}>
      <View style={styles.body} testID="plan-goal">
        <Text variant="lead" weight="700">
          {goal.name}
        </Text>
        <Gauge fraction={totalInvestedYen / goal.targetYen} label={goal.name} />
        <Text variant="label">
          {t("goalProgress", { paid: yen(totalInvestedYen), target: yen(goal.targetYen) })}
        </Text>
        <Text variant="caption" tone="quiet">
          {goal.reachedOn ? t("goalOn", { day: dates.day(goal.reachedOn) }) : t(undated)}
        </Text>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
});
