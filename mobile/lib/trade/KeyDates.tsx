import type { Side } from "@kotsubu/core/api/money";
import type { Ticket } from "@kotsubu/core/api/orders";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { Explain } from "@/lib/explain/Explain";
import { useDates } from "@/lib/i18n/dates";
import { radius, space, usePalette } from "@/lib/theme";
import { useTradeStrings } from "./strings";

/** What happens after the order, from left to right. */
export function KeyDates({ ticket, side }: { ticket: Ticket; side: Side }): ReactNode {
  const palette = usePalette();
  const t = useTradeStrings();
  const dates = useDates();
  const { cancellable } = ticket;
  const deadline = dates.dayAndTime(ticket.acceptedAt);
  const steps = [
    cancellable ? [t("cancelUntil"), deadline] : [t("cancelling"), t("cannotCancel")],
    ticket.class === "fund"
      ? [t("pricedOn"), dates.weekdayAndDay(ticket.pricingDate)]
      : [t("fills"), t(cancellable ? "fillsLater" : "fillsNow")],
    [t(side === "buy" ? "settlesOn" : "usableFrom"), dates.weekdayAndDay(ticket.settlementDate)],
  ];
  return (
    <View testID="key-dates" style={[styles.strip, { backgroundColor: palette.fill }]}>
      <View style={styles.steps}>
        {steps.map(([label, when]) => (
          <View key={label} accessible style={styles.step}>
            <Text variant="micro" weight="500" tone="second">
              {label}
            </Text>
            <Text variant="caption" weight="700">
              {when}
            </Text>
          </View>
        ))}
      </View>
      <Explain term="settlement" figures={ticket} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderCurve: "continuous",
  },
  steps: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  step: { flexGrow: 1, maxWidth: "100%", gap: 2 },
});
