import { editPlan, getPlan, type Plan } from "@kotsubu/core/api/plans";
import { type ReactNode, useState } from "react";
import { useApi, useApiMutation } from "@/lib/api/hooks";
import { Banner } from "@/lib/components/Banner";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { goBack } from "@/lib/components/goBack";
import { LeaveGuard } from "@/lib/components/LeaveGuard";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { showToast } from "@/lib/components/Toast";
import { keepPlan } from "../detail/keepPlan";
import { usePlanWording } from "../wording";
import { changesBetween, choicesOf, fieldsOf } from "./fields";
import { FormPage } from "./FormPage";
import { FundLine } from "./FundLine";
import { Review } from "./Review";
import { usePlanFormStrings } from "./strings";
import { usePlanForm } from "./usePlanForm";

export function EditPlanScreen({ id, suggestedYen }: { id: string; suggestedYen?: number }): ReactNode {
  const t = usePlanFormStrings();
  const plan = useApi(getPlan, { params: { id } });
  if (plan.data) return <EditPlan plan={plan.data} suggestedYen={suggestedYen} />;
  return (
    <Screen title={t("editTitle")}>
      <Loaded query={plan}>{() => null}</Loaded>
    </Screen>
  );
}

function EditPlan({ plan, suggestedYen }: { plan: Plan; suggestedYen?: number }): ReactNode {
  const t = usePlanFormStrings();
  const { fundName } = usePlanWording();
  const [original] = useState(() => fieldsOf(plan));
  const initial = { ...original, amountYen: suggestedYen ?? original.amountYen };
  const planForm = usePlanForm(initial, { fundCode: plan.fundCode, planId: plan.id });
  const [reviewing, setReviewing] = useState(false);
  const edit = useApiMutation(editPlan, {
    onSuccess: (edited) => {
      keepPlan(edited);
      showToast(t("saved"));
    },
  });
  const { preview } = planForm;
  const choices = choicesOf(planForm.fields);
  const changes = changesBetween(choicesOf(original), choices);
  const hasChanged = Object.keys(changes).length > 0;
  const isTouched = Object.keys(changesBetween(choicesOf(initial), choices)).length > 0;
  const pauseNote = plan.nextRun === null && <Banner icon="pause" text={t("staysPaused")} />;

  return (
    <>
      <FormPage
        planForm={planForm}
        title={t("editTitle")}
        fund={<FundLine code={plan.fundCode} />}
        review={{ label: t("reviewChanges"), disabled: !hasChanged, onValid: () => setReviewing(true) }}
      >
        {pauseNote}
      </FormPage>
      <ConfirmDialog
        open={reviewing && !edit.isSuccess}
        onClose={() => setReviewing(false)}
        onClosed={edit.isSuccess ? goBack : edit.reset}
        title={t("editConfirmTitle")}
        confirmLabel={t("save")}
        needsServer
        busy={edit.isPending || preview.isPlaceholderData}
        error={edit.error}
        onConfirm={() => edit.mutate({ params: { id: plan.id }, body: changes })}
      >
        {preview.data && <Review fundName={fundName(plan)} choices={choices} preview={preview.data} />}
        {pauseNote}
      </ConfirmDialog>
      <LeaveGuard active={isTouched && !edit.isSuccess} />
    </>
  );
}
