import type { Plan } from "@kotsubu/core/api/plans";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/lib/components/Card";
import { Icon } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { numberText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { space, usePalette } from "@/lib/theme";
import { Figures } from "./Figures";
import { PlanTags } from "./PlanTags";
import { usePlanStrings } from "./strings";
import { hasFailed } from "./usePlans";
import { usePlanWording } from "./wording";

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const t = usePlanStrings();
  const { fundName, terms, runDay } = usePlanWording();
  const yen = usePrivateYen();
  const palette = usePalette();
  return (
    <Card testID="plan-card" onPress={() => router.push(`/plan/${plan.id}`)} style={styles.card}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="lead" weight="700">
            {fundName(plan)}
          </Text>
          <Text tone="second">{terms(plan, yen(plan.amountYen))}</Text>
        </View>
        <Icon name="chevron-right" size={18} tone="quiet" />
      </View>
      <PlanTags plan={plan} />
      {hasFailed(plan) && plan.warning && (
        <View style={styles.line}>
          <Icon name="alert-triangle" size={16} tone="danger" />
          <Text variant="caption" tone="danger" style={styles.words}>
            {`${t("lastRunFailed")}\n${t(`reason.${plan.warning}`)}`}
          </Text>
        </View>
      )}
      <View style={[styles.figures, { borderColor: palette.hairline }]}>
        <Figures
          figures={[
            { label: t("nextRun"), value: plan.nextRun ? runDay(plan.nextRun) : t("none") },
            { label: t("invested"), value: yen(plan.totalInvestedYen) },
            { label: t("runs"), value: numberText(plan.runCount) },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
  figures: { marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1 },
});
