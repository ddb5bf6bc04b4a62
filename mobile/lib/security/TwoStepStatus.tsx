import { getMembership } from "@kotsubu/core/api/auth";
import { listSessions, turnOffTwoStep } from "@kotsubu/core/api/security";
import { type ReactNode, useState } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { EmptyState } from "@/lib/components/EmptyState";
import { Screen } from "@/lib/components/Screen";
import { showToast } from "@/lib/components/Toast";
import { ProofDialog } from "@/lib/session/ProofDialog";
import { useSecurityStrings } from "./strings";

export function TwoStepStatus({ recoveryCodesLeft }: { recoveryCodesLeft: number }): ReactNode {
  const t = useSecurityStrings();
  const [asking, setAsking] = useState(false);
  const request = useApiMutation(turnOffTwoStep, {
    refreshes: [getMembership, listSessions],
    onSuccess: () => showToast(t("turnedOff")),
  });
  return (
    <Screen
      title={t("twoStep")}
      footer={<Button kind="outline" label={t("turnOff")} onPress={() => setAsking(true)} />}
    >
      <EmptyState icon="shield" success title={t("isOn")} text={t("isOnText", { left: recoveryCodesLeft })} />
      <ProofDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t("turnOffTitle")}
        message={t("turnOffText")}
        confirmLabel={t("turnOff")}
        request={request}
      />
    </Screen>
  );
}
