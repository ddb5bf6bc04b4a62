import type { Ticket } from "@kotsubu/core/api/orders";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { Explain } from "@/lib/explain/Explain";
import { useDates } from "@/lib/i18n/dates";
import { yenText } from "@/lib/i18n/numbers";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { space } from "@/lib/theme";
import { useTradeStrings } from "./strings";

/** What is being traded, and its latest price. */
export function TicketHead({ ticket }: { ticket: Ticket }): ReactNode {
  const t = useTradeStrings();
  const dates = useDates();
  const nameOf = useInstrumentName();
  const { lastPrice: price, priceDate } = ticket;
  const isFund = ticket.class === "fund";
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="lead" weight="700" maxScale={1.4}>
          {nameOf(ticket)}
        </Text>
        <Text variant="caption" tone="quiet">
          {price === null || priceDate === null
            ? t("noPrice")
            : t(isFund ? "nav" : "price", { price: yenText(price), day: dates.shortDay(priceDate) })}
        </Text>
      </View>
      {isFund ? (
        <Explain term="nav" figures={price === null ? undefined : { nav: price }} />
      ) : (
        <Explain term="marketOrder" figures={price === null ? undefined : { price }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -space.md, marginBottom: space.md },
  words: { flex: 1 },
});
