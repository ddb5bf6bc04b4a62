import type { Order } from "@kotsubu/core/api/orders";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconDisc } from "@/lib/components/IconDisc";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { space } from "@/lib/theme";
import { cameToNothing, useOrderSize } from "./describe";
import { useOrderStrings } from "./strings";

type FirstOrNot = Order & { isFirst: boolean };

function useWords(order: FirstOrNot): [headline: string, next: string] {
  const t = useOrderStrings();
  const dates = useDates();
  const own = usePrivateYen();
  const size = useOrderSize(order);
  const { status, side, isFirst } = order;
  const isFund = order.class === "fund";
  const pricingDay = dates.weekdayAndDay(order.pricingDate);

  if (status === "cancelled" || status === "rejected") {
    return [t(`headline.${status}`), t(side === "buy" ? "next.endedBuy" : "next.endedSell")];
  }
  if (status === "executed" && side === "buy") {
    return [t(isFirst ? "headline.firstDone" : "headline.buy"), t("next.bought", { size })];
  }
  if (status === "executed") {
    const proceeds = { total: own(order.totalYen), day: dates.weekdayAndDay(order.settlementDate) };
    return [t("headline.sell"), t(order.settled ? "next.soldAndSettled" : "next.sold", proceeds)];
  }
  if (order.waitingForPrice && isFund) {
    return [t("headline.waitingNav"), t("next.waiting", { day: pricingDay })];
  }
  const headline = order.waitingForPrice
    ? t("headline.waitingPrice")
    : t(isFirst ? "headline.firstOpen" : `headline.${status}`);
  if (isFund) return [headline, t("next.fund", { day: pricingDay })];
  const time = dates.dayAndTime(order.acceptedAt);
  return [headline, status === "pending" ? t("next.sharePending", { time }) : t("next.shareAccepted")];
}

/** What has happened to an order, and what happens next. */
export function OrderHeadline({ order }: { order: FirstOrNot }): ReactNode {
  const t = useOrderStrings();
  const errorText = useErrorText();
  const [headline, next] = useWords(order);
  const ended = cameToNothing(order);
  const priceRose =
    order.class !== "fund" && (order.reason === "insufficient_cash" || order.reason === "exceeds_nisa");
  const onCourse = !ended && !order.waitingForPrice;
  return (
    <View aria-live="polite" style={styles.block}>
      <IconDisc icon={onCourse ? "check" : ended ? "x" : "clock"} success={onCourse} />
      <Text role="heading" aria-level={2} variant="headline" align="center">
        {headline}
      </Text>
      {order.isFirst && onCourse && (
        <Text variant="label" align="center">
          {t("next.first")}
        </Text>
      )}
      {order.status === "rejected" && order.reason && (
        <Text variant="label" tone="danger" align="center">
          {priceRose ? t("next.priceRose", { reason: errorText(order.reason) }) : errorText(order.reason)}
        </Text>
      )}
      <Text tone="quiet" align="center">
        {next}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs, paddingBottom: space.lg },
});
