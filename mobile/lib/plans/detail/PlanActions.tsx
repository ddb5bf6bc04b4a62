import { type Plan, resumePlan, skipRun } from "@kotsubu/core/api/plans";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { useOnline } from "@/lib/api/online";
import { Banner } from "@/lib/components/Banner";
import { type Shortcut, Shortcuts } from "@/lib/components/Shortcuts";
import { showToast } from "@/lib/components/Toast";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useSession } from "@/lib/session/useSession";
import { keepPlan } from "./keepPlan";
import { PauseDialog } from "./PauseDialog";
import { usePlanDetailStrings } from "./strings";

export function PlanActions({ plan }: { plan: Plan }): ReactNode {
  const t = usePlanDetailStrings();
  const errorText = useErrorText();
  const online = useOnline();
  const { trader } = useSession();
  const [pausing, setPausing] = useState(false);
  const [error, setError] = useState<unknown>();
  const reporting = { onMutate: () => setError(undefined), onError: setError };
  const skip = useApiMutation(skipRun, { ...reporting, onSuccess: keepPlan });
  const resume = useApiMutation(resumePlan, {
    ...reporting,
    onSuccess: (resumed) => {
      keepPlan(resumed);
      showToast(t("resumed"));
    },
  });

  const params = { id: plan.id };
  const disabled = !online || !trader || skip.isPending || resume.isPending;
  const isSkipping = plan.skippedRun !== null;
  const changes: Shortcut[] = [
    { icon: "edit-2", label: t("edit"), disabled, onPress: () => router.push(`/plan/${plan.id}/edit`) },
    {
      icon: isSkipping ? "rotate-ccw" : "skip-forward",
      label: t(isSkipping ? "undoSkip" : "skip"),
      disabled: disabled || plan.status !== "active",
      onPress: () => skip.mutate({ params, body: { skip: !isSkipping } }),
    },
    plan.status === "paused"
      ? {
          icon: "play",
          label: t("resume"),
          primary: true,
          disabled,
          onPress: () => resume.mutate({ params }),
        }
      : { icon: "pause", label: t("pause"), disabled, onPress: () => setPausing(true) },
  ];
  const restart: Shortcut = {
    icon: "plus",
    label: t("startAgain"),
    onPress: () => router.push(`/plan/new?code=${plan.fundCode}`),
  };
  const memo: Shortcut = {
    icon: "file-text",
    label: t("memo"),
    onPress: () => router.push(`/compose?kind=memo&planId=${plan.id}`),
  };
  const problem = online ? error : "offline";

  return (
    <>
      <Shortcuts shortcuts={[...(plan.status === "cancelled" ? [restart] : changes), memo]} />
      {problem ? <Banner kind="warning" text={errorText(problem)} /> : null}
      <PauseDialog planId={plan.id} open={pausing} onClose={() => setPausing(false)} />
    </>
  );
}
