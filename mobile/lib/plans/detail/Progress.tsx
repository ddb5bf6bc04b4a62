import { getPlanProgress, type Plan } from "@kotsubu/core/api/plans";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { SavingsChart } from "@/lib/chart/SavingsChart";
import { Bleed } from "@/lib/components/Bleed";
import { IconDisc } from "@/lib/components/IconDisc";
import { Loaded } from "@/lib/components/Loaded";
import { Text } from "@/lib/components/Text";
import { numberText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { space } from "@/lib/theme";
import { usePlanDetailStrings } from "./strings";

/** Paid in against value, or word that there is nothing to draw yet. */
export function Progress({ plan }: { plan: Plan }): ReactNode {
  const t = usePlanDetailStrings();
  const yen = usePrivateYen();
  const hasBought = plan.runCount > 0;
  const progress = useApi(getPlanProgress, { params: { id: plan.id } }, { enabled: hasBought });
  if (!hasBought) return plan.status === "active" && plan.warning === null && <Ready />;
  return (
    <Bleed>
      <SavingsChart
        points={progress.data}
        label={t("value")}
        resting={{
          amountYen: plan.valueYen,
          changeYen: plan.gainYen,
          changePct: plan.gainPct,
          caption: t("paidInCaption", {
            amount: yen(plan.totalInvestedYen),
            count: plan.runCount,
            runs: numberText(plan.runCount),
          }),
        }}
        fallback={progress.error && <Loaded query={progress}>{() => null}</Loaded>}
        testID="plan-chart"
      />
    </Bleed>
  );
}

function Ready(): ReactNode {
  const t = usePlanDetailStrings();
  return (
    <View style={styles.ready}>
      <IconDisc icon="check" success />
      <Text variant="headline" align="center">
        {t("readyTitle")}
      </Text>
      <Text tone="quiet" align="center">
        {t("readyText")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ready: { gap: space.sm, paddingVertical: space.md },
});
