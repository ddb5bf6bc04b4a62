import { getInstrument, type InstrumentDetail } from "@kotsubu/core/api/market";
import { createPlan, type Plan } from "@kotsubu/core/api/plans";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";
import { useApi } from "@/lib/api/hooks";
import { LeaveGuard } from "@/lib/components/LeaveGuard";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { Sheet } from "@/lib/components/Sheet";
import { FundPicker } from "@/lib/discover/FundPicker";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { useSendOnce } from "@/lib/send/useSendOnce";
import { useSession } from "@/lib/session/useSession";
import { keepPlan } from "../detail/keepPlan";
import { ConfirmNewPlan } from "./ConfirmNewPlan";
import { fieldsOf } from "./fields";
import { FormPage } from "./FormPage";
import { FundLine } from "./FundLine";
import { StartChoices } from "./StartChoices";
import { usePlanFormStrings } from "./strings";
import { usePlanForm } from "./usePlanForm";

/** Where another screen, such as a what-if, has already chosen. */
export type Suggestion = Partial<Pick<Plan, "amountYen" | "frequency">>;

export function ChooseFundScreen(): ReactNode {
  return (
    <Screen title={usePlanFormStrings()("chooseFund")} scroll={false}>
      <FundPicker onPick={({ code }) => router.push(`/plan/new?code=${code}`)} />
    </Screen>
  );
}

export function NewPlanScreen({ code, suggestion }: { code: string; suggestion: Suggestion }): ReactNode {
  const t = usePlanFormStrings();
  const fund = useApi(getInstrument, { params: { code } });
  if (fund.data) return <NewPlan fund={fund.data} suggestion={suggestion} />;
  return (
    <Screen title={t("newTitle")}>
      <Loaded query={fund}>{() => null}</Loaded>
    </Screen>
  );
}

/** Going back from the new plan should show it in the list, not the steps that made it. */
function showCreated({ id }: Plan): void {
  router.dismissTo("/plans");
  router.push(`/plan/${id}`);
}

function NewPlan({ fund, suggestion }: { fund: InstrumentDetail; suggestion: Suggestion }): ReactNode {
  const t = usePlanFormStrings();
  const fundName = useInstrumentName()(fund);
  const suitsNisa = useSession().link?.nisaOpen && (fund.tsumitate || fund.growth);
  const planForm = usePlanForm(fieldsOf({ ...suggestion, account: suitsNisa ? "nisa" : "taxable" }), {
    fundCode: fund.code,
  });
  const { dirtyFields: changed } = useFormState({ control: planForm.form.control });
  const hasTyped =
    changed.amountYen ||
    changed.goalName ||
    changed.goalTarget ||
    changed.bonusAmount ||
    changed.stepUpAmount;
  const [created, setCreated] = useState<Plan>();
  const sender = useSendOnce(createPlan, {
    slot: "plan",
    onSent: (plan) => {
      keepPlan(plan);
      setCreated(plan);
    },
  });
  const [reviewing, setReviewing] = useState(sender.unconfirmed !== null);

  return (
    <>
      <FormPage
        planForm={planForm}
        title={t("newTitle")}
        fund={<FundLine code={fund.code} />}
        review={{ label: t("review"), onValid: () => setReviewing(true) }}
      >
        <StartChoices {...planForm} />
      </FormPage>
      <Sheet
        open={reviewing && !created}
        onClose={() => setReviewing(false)}
        onClosed={() => (created ? showCreated(created) : sender.clearError())}
        locked={sender.isSending}
        title={t("confirmTitle")}
      >
        <ConfirmNewPlan planForm={planForm} fundCode={fund.code} fundName={fundName} sender={sender} />
      </Sheet>
      <LeaveGuard active={Boolean(hasTyped) && !created} />
    </>
  );
}
