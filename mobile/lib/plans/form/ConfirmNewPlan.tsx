import type { createPlan } from "@kotsubu/core/api/plans";
import { type ReactNode, useState } from "react";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { Loaded } from "@/lib/components/Loaded";
import { Text } from "@/lib/components/Text";
import { yenText } from "@/lib/i18n/numbers";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { RetryPrompt } from "@/lib/send/RetryPrompt";
import type { BodyOf, Sender } from "@/lib/send/useSendOnce";
import { ProspectusCheck } from "@/lib/trade/ProspectusCheck";
import { usePlanWording } from "../wording";
import { Cautions } from "./Cautions";
import { choicesOf } from "./fields";
import { Review } from "./Review";
import { usePlanFormStrings } from "./strings";
import type { PlanForm } from "./usePlanForm";

interface ConfirmNewPlanProps {
  planForm: PlanForm;
  fundCode: string;
  fundName: string;
  sender: Sender<BodyOf<typeof createPlan>>;
}

/** The inside of the confirm sheet. */
export function ConfirmNewPlan({ planForm, fundCode, fundName, sender }: ConfirmNewPlanProps): ReactNode {
  const t = usePlanFormStrings();
  const errorText = useErrorText();
  const { terms } = usePlanWording();
  const [acknowledged, setAcknowledged] = useState(false);
  const { fields, preview } = planForm;
  const { unconfirmed } = sender;

  if (unconfirmed) {
    const fund = unconfirmed.fundCode === fundCode ? fundName : unconfirmed.fundCode;
    return (
      <RetryPrompt sender={sender}>
        <Text>{t("restated", { fund, terms: terms(unconfirmed, yenText(unconfirmed.amountYen)) })}</Text>
      </RetryPrompt>
    );
  }
  if (!preview.data) return <Loaded query={preview}>{() => null}</Loaded>;

  const choices = choicesOf(fields);
  const { account, startDate } = fields;
  const { prospectusAcknowledged, refusal } = preview.data;
  return (
    <>
      <Review fundName={fundName} choices={choices} preview={preview.data} isNew />
      <Cautions planForm={planForm} inSheet />
      {!prospectusAcknowledged && (
        <ProspectusCheck code={fundCode} value={acknowledged} onChange={setAcknowledged} />
      )}
      {sender.error && <Banner kind="warning" text={errorText(sender.error)} />}
      <Button
        label={t("confirm")}
        needsServer
        busy={sender.isSending || preview.isPlaceholderData}
        disabled={!prospectusAcknowledged && !acknowledged}
        disabledReason={refusal ? errorText(refusal) : undefined}
        onPress={() =>
          sender.send({ ...choices, fundCode, account, startDate, acceptProspectus: acknowledged })
        }
      />
    </>
  );
}
