import type { Plan } from "@kotsubu/core/api/plans";
import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { ListRow } from "@/lib/components/ListRow";
import { Loaded } from "@/lib/components/Loaded";
import { Section } from "@/lib/components/Section";
import { Yen } from "@/lib/components/Yen";
import { useCommonStrings } from "@/lib/i18n/strings";
import { CashWarning } from "@/lib/plans/outlook/CashWarning";
import type { Outlook } from "@/lib/plans/outlook/useOutlook";
import { usePlanStrings } from "@/lib/plans/strings";
import { hasFailed } from "@/lib/plans/usePlans";
import { usePlanWording } from "@/lib/plans/wording";
import { space } from "@/lib/theme";
import { useHomeStrings } from "./strings";

/** One plan opens by itself; several open their list. */
function openPlans(plans: Plan[] = []): void {
  if (plans.length === 1) router.push(`/plan/${plans[0]?.id}`);
  else router.navigate("/plans");
}

/** The next run of the member's running plans, and whatever threatens it. */
export function PlanNews({ plans, outlook }: { plans: Plan[]; outlook: UseQueryResult<Outlook> }): ReactNode {
  const t = useHomeStrings();
  const common = useCommonStrings();
  return (
    <Section title={t("nextRun")} action={{ label: common("seeAll"), onPress: openPlans }}>
      <View style={styles.news}>
        <Failures failed={plans.filter(hasFailed)} />
        <CashWarning />
        <Loaded query={outlook} secondary height={64}>
          {({ nextRun }) => <NextRun nextRun={nextRun} plans={plans} />}
        </Loaded>
      </View>
    </Section>
  );
}

function NextRun({ nextRun, plans }: Pick<Outlook, "nextRun"> & { plans: Plan[] }): ReactNode {
  const t = useHomeStrings();
  const { fundName, runDay } = usePlanWording();
  if (!nextRun)
    return (
      <ListRow
        icon="pause"
        title={t("noRun")}
        subtitle={t("noRunText")}
        last
        onPress={() => openPlans(plans)}
      />
    );
  const due = plans.filter((plan) => plan.nextRun === nextRun.date);
  const fund = due[0] && fundName(due[0]);
  return (
    <ListRow
      icon="repeat"
      title={runDay(nextRun.date)}
      subtitle={due.length > 1 ? t("alsoPlans", { fund, count: due.length - 1 }) : fund}
      right={<Yen value={nextRun.amountYen} variant="lead" weight="700" />}
      last
      testID="next-run"
      onPress={() => openPlans(due)}
    />
  );
}

function Failures({ failed }: { failed: Plan[] }): ReactNode {
  const t = usePlanStrings();
  const { fundName } = usePlanWording();
  const [first] = failed;
  if (!first?.warning) return null;
  const isAlone = failed.length === 1;
  return (
    <Banner
      kind="warning"
      title={isAlone ? t("lastRunFailed") : t("plansFailed", { count: failed.length })}
      text={isAlone ? `${fundName(first)}\n${t(`reason.${first.warning}`)}` : t("plansFailedText")}
      action={{ label: t("seeWhy"), onPress: () => openPlans(failed) }}
      testID="plan-failures"
    />
  );
}

const styles = StyleSheet.create({
  news: { gap: space.md },
});
