import type { Plan } from "@kotsubu/core/api/plans";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { Card } from "@/lib/components/Card";
import { ListRow } from "@/lib/components/ListRow";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useSession } from "@/lib/session/useSession";
import { CashWarning } from "../outlook/CashWarning";
import { useOutlook } from "../outlook/useOutlook";
import { usePlanStrings } from "../strings";
import { hasFailed, isRunning } from "../usePlans";
import { usePlanWording } from "../wording";
import { usePlanDetailStrings } from "./strings";

/** What the plan does next, and anything in its way. */
export function PlanStatus({ plan }: { plan: Plan }): ReactNode {
  const t = usePlanDetailStrings();
  const planWords = usePlanStrings();
  const yen = usePrivateYen();
  const { runDay } = usePlanWording();
  const { trader } = useSession();
  const { status, nextRun, skippedRun, resumeOn, pendingYen } = plan;
  return (
    <>
      <Card rows testID="plan-status">
        <View aria-live="polite">
          {pendingYen > 0 && (
            <ListRow
              icon="clock"
              title={t("pending", { amount: yen(pendingYen) })}
              subtitle={t("pendingText")}
            />
          )}
          {status === "cancelled" && (
            <ListRow
              icon="x-circle"
              title={planWords("status.cancelled")}
              subtitle={t("cancelledText")}
              last
            />
          )}
          {status === "paused" && (
            <ListRow
              icon="pause-circle"
              title={resumeOn ? t("pausedUntil", { day: runDay(resumeOn) }) : planWords("status.paused")}
              subtitle={t("pausedText")}
              last={!nextRun}
            />
          )}
          {skippedRun && <ListRow icon="skip-forward" title={t("skipped", { day: runDay(skippedRun) })} />}
          {nextRun && (
            <ListRow
              icon="calendar"
              title={t("nextRun", { day: runDay(nextRun) })}
              subtitle={t("nextRunText", { amount: yen(plan.nextAmountYen ?? plan.amountYen) })}
              last
            />
          )}
        </View>
      </Card>
      {hasFailed(plan) && <Failure plan={plan} />}
      {(nextRun || (!trader && isRunning(plan))) && <CashWarning />}
    </>
  );
}

function Failure({ plan: { warning, nextRun } }: { plan: Plan }): ReactNode {
  const t = usePlanDetailStrings();
  const planWords = usePlanStrings();
  const cash = useOutlook().data?.cash;
  if (!warning) return null;
  const isCovered = cash === null || (cash && nextRun && cash.runsOutOn > nextRun);
  const isMended = warning === "insufficient_cash" && isCovered;
  return (
    <Banner
      kind={isMended ? "info" : "warning"}
      title={planWords("lastRunFailed")}
      text={`${planWords(`reason.${warning}`)}\n${t(isMended ? "cashIsBack" : "stillActive")}`}
      testID="plan-failure"
    />
  );
}
