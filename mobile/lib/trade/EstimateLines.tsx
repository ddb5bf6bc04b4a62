import type { OrderDraft, Ticket } from "@kotsubu/core/api/orders";
import { type Estimate, mostThatFits } from "@kotsubu/core/orders/estimate";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/Button";
import { Text } from "@/lib/components/Text";
import { Explain } from "@/lib/explain/Explain";
import { yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { FactLine } from "@/lib/keypad/FactLine";
import { useSizeText } from "@/lib/keypad/useSizeText";
import { size, space } from "@/lib/theme";
import { type Entry, orderedIn } from "./entry";
import { useTradeStrings } from "./strings";

interface EstimateLinesProps {
  ticket: Ticket;
  draft: OrderDraft;
  estimate: Estimate;
  onChange: (changes: Partial<Entry>) => void;
}

function useHeadline({ ticket, draft, estimate }: EstimateLinesProps): string {
  const t = useTradeStrings();
  const sizeText = useSizeText();
  const own = usePrivateYen();
  const { units } = estimate;
  const total = yenText(estimate.totalYen);
  const fee = yenText(estimate.commissionYen);
  if (draft.side === "sell") {
    if (units !== null) return t("line.sell", { total });
    if (draft.amountYen === undefined || ticket.blocked) return t("hint.sell");
    const mostYen = mostThatFits(ticket, draft);
    return mostYen > 0 ? t("hint.sellUpTo", { amount: own(mostYen) }) : t("hint.sellAll");
  }
  if (ticket.class === "fund") {
    return units === null ? t("hint.fund") : t("line.fund", { units: sizeText(units, "units"), fee });
  }
  if (units !== null) return t("line.share", { total, fee });
  const { percent, minimumYen } = ticket.fees.buyBelowUnit;
  const startsFree = ticket.unitSize > 1 && percent === 0 && minimumYen === 0;
  return startsFree ? t("hint.share", { unit: sizeText(ticket.unitSize, "shares") }) : t("hint.anyShare");
}

/** Under the big amount: what it comes to, and what there is to spend or else the ways to make it fit. */
export function EstimateLines(props: EstimateLinesProps): ReactNode {
  const t = useTradeStrings();
  const own = usePrivateYen();
  const headline = useHeadline(props);
  const { ticket, draft, estimate } = props;
  const { commissionYen, taxYen, gainYen } = estimate;
  const deductions = t(taxYen < 0 ? "deductionsRefund" : "deductions", {
    fee: yenText(commissionYen),
    tax: yenText(Math.abs(taxYen)),
  });
  return (
    <>
      <Text testID="estimate" variant="label" tone="second" align="center">
        {headline}
      </Text>
      {isTooMuch(estimate) ? (
        <Remedies {...props} />
      ) : draft.side === "buy" ? (
        <FactLine text={t("buyingPower", { amount: own(ticket.buyingPowerYen) })}>
          <Explain term="buyingPower" figures={ticket} />
        </FactLine>
      ) : (
        <FactLine text={gainYen === null ? "" : deductions}>
          {gainYen !== null && <Explain term="tax" figures={{ gainYen, taxYen }} />}
        </FactLine>
      )}
    </>
  );
}

export function isTooMuch({ refusal }: Estimate): boolean {
  return ["exceeds_nisa", "insufficient_cash", "exceeds_holding", "amount_too_large"].includes(refusal ?? "");
}

function Remedies({ ticket, draft, estimate, onChange }: EstimateLinesProps): ReactNode {
  const t = useTradeStrings();
  const sizeText = useSizeText();
  const measure = orderedIn(ticket);
  const most = draft.side === "buy" ? mostThatFits(ticket, draft) : 0;
  const shortfallYen = estimate.totalYen - ticket.buyingPowerYen;
  const offer = (label: string, onPress: () => void): ReactNode => (
    <Button kind="quiet" compact label={label} onPress={onPress} />
  );
  return (
    <View style={styles.remedies}>
      {most > 0 && offer(t("most", { size: sizeText(most, measure) }), () => onChange({ size: most }))}
      {draft.side === "sell" && offer(t("sellAll"), () => onChange({ all: true }))}
      {estimate.refusal === "exceeds_nisa" && offer(t("useTaxable"), () => onChange({ frame: "taxable" }))}
      {estimate.refusal === "insufficient_cash" &&
        offer(t("depositShortfall", { amount: yenText(shortfallYen) }), () =>
          router.push(`/deposit?amountYen=${shortfallYen}`),
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  remedies: {
    minHeight: size.target,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginHorizontal: -space.lg,
  },
});
