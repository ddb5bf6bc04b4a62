import type { Order } from "@kotsubu/core/api/orders";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow } from "@/lib/components/ListRow";
import { Tag } from "@/lib/components/Tag";
import { Yen } from "@/lib/components/Yen";
import { useDates } from "@/lib/i18n/dates";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { cameToNothing } from "./describe";
import { useOrderStrings } from "./strings";

export function OrderListing({ order, last }: { order: Order; last?: boolean }): ReactNode {
  const t = useOrderStrings();
  const frames = useFrameStrings();
  const nameOf = useInstrumentName();
  const dates = useDates();
  const { origin, side, status } = order;
  const moneyIn = side === "sell" && status === "executed";
  const kind = t(origin === "order" ? side : `origin.${origin}`);
  return (
    <ListRow
      testID="order-row"
      title={nameOf(order)}
      subtitle={[kind, frames(order.account), dates.day(order.createdAt)].join(" · ")}
      right={
        <>
          <Yen
            value={order.totalYen}
            signed={moneyIn}
            tone={moneyIn ? "accent" : cameToNothing(order) ? "quiet" : "main"}
          />
          {status !== "executed" && (
            <Tag label={t(`status.${status}`)} tone={status === "rejected" ? "danger" : "second"} />
          )}
        </>
      }
      last={last}
      onPress={() => router.push(`/order/${order.id}`)}
    />
  );
}
