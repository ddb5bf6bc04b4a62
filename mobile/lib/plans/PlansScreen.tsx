import type { Plan } from "@kotsubu/core/api/plans";
import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { refresh } from "@/lib/api/cache";
import { Button } from "@/lib/components/Button";
import { Change } from "@/lib/components/Change";
import { IconButton } from "@/lib/components/IconButton";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { Yen } from "@/lib/components/Yen";
import { TimeJump } from "@/lib/demo/TimeJump";
import { useCommonStrings } from "@/lib/i18n/strings";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { AccountButtons } from "@/lib/session/AccountButtons";
import { Gate } from "@/lib/session/Gate";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { FiguresNote } from "./FiguresNote";
import { Figures } from "./Figures";
import { CashWarning } from "./outlook/CashWarning";
import { LookAhead } from "./outlook/LookAhead";
import { type Outlook, useOutlook } from "./outlook/useOutlook";
import { PlanCard } from "./PlanCard";
import { PlanInvitation } from "./PlanInvitation";
import { usePlanStrings } from "./strings";
import { isRunning, usePlans } from "./usePlans";

function startPlan(): void {
  router.push("/plan/new");
}

export function PlansScreen(): ReactNode {
  const t = usePlanStrings();
  const { signedIn, user, holder } = useSession();
  const plans = usePlans();
  const outlook = useOutlook();
  const isOutsider = !signedIn || (user !== undefined && !holder);
  return (
    <Screen
      tab
      title={useCommonStrings()("tab.plans")}
      headerRight={
        <>
          <TimeJump />
          {plans.data?.length ? <IconButton icon="plus" label={t("start")} onPress={startPlan} /> : null}
        </>
      }
      onRefresh={refresh}
    >
      {isOutsider ? (
        <PlanInvitation>
          <AccountButtons />
        </PlanInvitation>
      ) : (
        <Gate need="holder">
          <Loaded query={plans}>
            {(items) =>
              items.length > 0 ? (
                <Overview plans={items} outlook={outlook} />
              ) : (
                <PlanInvitation>
                  <Button label={t("start")} onPress={startPlan} />
                </PlanInvitation>
              )
            }
          </Loaded>
          {plans.hasNextPage && (
            <Button
              kind="quiet"
              label={t("showMore")}
              busy={plans.isFetchingNextPage}
              onPress={plans.fetchNextPage}
            />
          )}
        </Gate>
      )}
    </Screen>
  );
}

function Overview({ plans, outlook }: { plans: Plan[]; outlook: UseQueryResult<Outlook> }): ReactNode {
  const t = usePlanStrings();
  const running = ["active", "paused"].flatMap((status) => plans.filter((plan) => plan.status === status));
  const ended = plans.filter((plan) => !isRunning(plan));
  const cardOf = (plan: Plan): ReactNode => <PlanCard key={plan.id} plan={plan} />;
  return (
    <>
      <View style={styles.top}>
        <Loaded query={outlook} secondary height={160}>
          {(totals) => <Totals outlook={totals} />}
        </Loaded>
        <FiguresNote plans={plans} />
        <CashWarning />
      </View>
      {running.length > 0 ? (
        <Section title={t("yourPlans")}>{running.map(cardOf)}</Section>
      ) : (
        <Button label={t("start")} onPress={startPlan} style={styles.restart} />
      )}
      {outlook.data && <LookAhead outlook={outlook.data} plans={running} />}
      {ended.length > 0 && <Section title={t("ended")}>{ended.map(cardOf)}</Section>}
    </>
  );
}

function Totals({ outlook }: { outlook: Outlook }): ReactNode {
  const t = usePlanStrings();
  const yen = usePrivateYen();
  return (
    <>
      <View>
        <Text tone="quiet">{t("totalValue")}</Text>
        <Yen value={outlook.valueYen} variant="display" testID="plans-value" />
        {outlook.totalInvestedYen > 0 && (
          <Change yen={outlook.gainYen} percent={outlook.gainPct} period={t("sinceStart")} />
        )}
      </View>
      <Figures
        large
        figures={[
          { label: t("invested"), value: yen(outlook.totalInvestedYen), testID: "plans-invested" },
          { label: t("perMonth"), value: yen(outlook.monthlyYen) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.gutter, paddingTop: space.sm },
  restart: { marginTop: space.hero },
});
