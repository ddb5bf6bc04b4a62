import type { OrderDraft, Ticket } from "@kotsubu/core/api/orders";
import { estimateOrder } from "@kotsubu/core/orders/estimate";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { yenText } from "@/lib/i18n/numbers";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { useSizeText } from "@/lib/keypad/useSizeText";
import { usePlans } from "@/lib/plans/usePlans";
import { countedIn } from "./entry";
import { KeyDates } from "./KeyDates";
import { ProspectusCheck } from "./ProspectusCheck";
import { ReviewRows } from "./ReviewRows";
import { useTradeStrings } from "./strings";
import { useDraftText } from "./useDraftText";

interface ReviewProps {
  ticket: Ticket;
  draft: OrderDraft;
  busy: boolean;
  failure: unknown;
  onConfirm: (acceptProspectus: boolean) => void;
}

/** The inside of the confirm sheet. */
export function Review({ ticket, draft, busy, failure, onConfirm }: ReviewProps): ReactNode {
  const t = useTradeStrings();
  const dates = useDates();
  const errorText = useErrorText();
  const nameOf = useInstrumentName();
  const size = useDraftText(draft);
  const sizeText = useSizeText();
  const [acknowledged, setAcknowledged] = useState(false);
  const estimate = estimateOrder(ticket, draft);
  const isFund = ticket.class === "fund";
  const buys = draft.side === "buy";
  const needsProspectus = isFund && buys && !ticket.prospectusAcknowledged;
  const obstacle = estimate.refusal ?? (needsProspectus && !acknowledged ? "prospectus_required" : null);
  return (
    <>
      <View>
        <Text variant="title" maxScale={1} tabular>
          {draft.all && estimate.units
            ? t("allOf", { size: sizeText(estimate.units, countedIn(ticket)) })
            : size}
        </Text>
        <Text tone="second">{nameOf(ticket)}</Text>
      </View>
      <KeyDates ticket={ticket} side={draft.side} />
      <ReviewRows ticket={ticket} draft={draft} estimate={estimate} />
      <Text variant="caption" tone="quiet">
        {t(`promise.${isFund ? "fund" : "share"}${buys ? "Buy" : "Sell"}`, {
          total: yenText(estimate.totalYen),
          day: dates.shortDay(ticket.pricingDate),
        })}
      </Text>
      {isFund && !buys && <PlanGoesOn code={ticket.code} />}
      {needsProspectus && (
        <ProspectusCheck code={ticket.code} value={acknowledged} onChange={setAcknowledged} />
      )}
      {failure && !obstacle ? <Banner kind="warning" text={errorText(failure)} /> : null}
      <Button
        label={t(`place.${draft.side}`)}
        needsServer
        busy={busy}
        disabledReason={obstacle ? errorText(obstacle) : undefined}
        onPress={() => onConfirm(acknowledged)}
      />
    </>
  );
}

function PlanGoesOn({ code }: { code: string }): ReactNode {
  const t = useTradeStrings();
  const hasPlan = usePlans(code).data?.some(({ status }) => status === "active");
  return hasPlan && <Banner icon="repeat" text={t("planGoesOn")} />;
}
