import { getApplication } from "@kotsubu/core/api/application";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { EmptyState } from "@/lib/components/EmptyState";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { Gate } from "@/lib/session/Gate";
import { useSessionStrings } from "@/lib/session/strings";
import { useSession } from "@/lib/session/useSession";
import { ApplicationCard } from "./ApplicationCard";
import { ApplicationSteps } from "./ApplicationSteps";
import { useApplyStrings } from "./strings";
import { isAwaitingDecision } from "./useCurrentApplication";

export function ApplyScreen(): ReactNode {
  const t = useApplyStrings();
  return (
    <Gate need="member" screen={{ title: t("title") }}>
      <OwnApplication />
    </Gate>
  );
}

function OwnApplication(): ReactNode {
  const t = useApplyStrings();
  const session = useSessionStrings();
  const { holder } = useSession();
  // Personal details are neither written to the phone nor kept once the screen closes.
  const query = useApi(getApplication, {}, { saved: false, gcTime: 0 });
  const application = query.data?.application;
  const home = <Button label={t("home")} onPress={() => router.dismissTo("/")} />;

  if (holder || application?.status === "approved") {
    const link = <Button label={session("linkAccount")} onPress={() => router.replace("/link")} />;
    return (
      <Screen title={t("title")} footer={holder ? home : link}>
        <EmptyState icon="check-circle" title={t("haveAccount")} text={holder ? undefined : t("linkAgain")} />
      </Screen>
    );
  }
  if (application === undefined || isAwaitingDecision(application)) {
    return (
      <Screen title={t("title")} footer={application && home}>
        <Loaded query={query}>{() => <ApplicationCard />}</Loaded>
      </Screen>
    );
  }
  return <ApplicationSteps draft={application} />;
}
