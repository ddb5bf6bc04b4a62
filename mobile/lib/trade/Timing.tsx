import type { Ticket } from "@kotsubu/core/api/orders";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { useDates } from "@/lib/i18n/dates";
import { space } from "@/lib/theme";
import { useTradeStrings } from "./strings";

/** When an order placed now would trade. */
export const Timing = memo(function Timing({ ticket }: { ticket: Ticket }): ReactNode {
  const t = useTradeStrings();
  const dates = useDates();
  const situation = ticket.class === "fund" ? "fund" : ticket.cancellable ? "closed" : "open";
  const text = t(`timing.${situation}`, {
    priced: dates.weekdayAndDay(ticket.pricingDate),
    deadline: dates.dayAndTime(ticket.acceptedAt),
  });
  return <Banner icon="clock" text={text} style={styles.banner} />;
});

const styles = StyleSheet.create({
  banner: { marginTop: space.sm },
});
