import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow } from "@/lib/components/ListRow";
import { Section } from "@/lib/components/Section";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { usePlanStrings } from "./strings";
import { hasFailed, isRunning, usePlans } from "./usePlans";
import { usePlanWording } from "./wording";

/** The member's running plans in one fund; nothing if there are none. */
export function FundPlans({ code }: { code: string }): ReactNode {
  const t = usePlanStrings();
  const { terms, runDay } = usePlanWording();
  const yen = usePrivateYen();
  const plans = usePlans(code).data?.filter(isRunning) ?? [];
  if (plans.length === 0) return null;
  return (
    <Section title={t("yourPlans")}>
      {plans.map((plan, index) => (
        <ListRow
          key={plan.id}
          icon={hasFailed(plan) ? "alert-triangle" : plan.status === "paused" ? "pause" : "repeat"}
          title={terms(plan, yen(plan.amountYen))}
          subtitle={[
            hasFailed(plan) ? t("lastRunFailed") : t(`status.${plan.status}`),
            plan.nextRun && `${t("nextRun")} ${runDay(plan.nextRun)}`,
          ]
            .filter(Boolean)
            .join(" · ")}
          last={index === plans.length - 1}
          onPress={() => router.push(`/plan/${plan.id}`)}
        />
      ))}
    </Section>
  );
}
