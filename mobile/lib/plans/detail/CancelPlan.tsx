import { cancelPlan, type Plan } from "@kotsubu/core/api/plans";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useApiMutation } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { showToast } from "@/lib/components/Toast";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { isRunning } from "../usePlans";
import { keepPlan } from "./keepPlan";
import { usePlanDetailStrings } from "./strings";

export function CancelPlan({ plan }: { plan: Plan }): ReactNode {
  const t = usePlanDetailStrings();
  const { trader } = useSession();
  const [asking, setAsking] = useState(false);
  const cancel = useApiMutation(cancelPlan, {
    onSuccess: (cancelled) => {
      keepPlan(cancelled);
      setAsking(false);
      showToast(t("cancelled"));
    },
  });
  return (
    <>
      {trader && isRunning(plan) && (
        <Button kind="danger" label={t("cancel")} onPress={() => setAsking(true)} style={styles.button} />
      )}
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        onClosed={cancel.reset}
        title={t("cancelTitle")}
        message={t("cancelText")}
        confirmLabel={t("cancel")}
        cancelLabel={t("keep")}
        destructive
        needsServer
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate({ params: { id: plan.id } })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: space.hero },
});
