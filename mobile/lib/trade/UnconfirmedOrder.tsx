import { getQuote, type OrderDraft } from "@kotsubu/core/api/orders";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { Card } from "@/lib/components/Card";
import { ListRow } from "@/lib/components/ListRow";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { useFrameStrings } from "./frameStrings";
import { useTradeStrings } from "./strings";
import { useDraftText } from "./useDraftText";

/** What a retry would send. It may be for another instrument than the one that was opened. */
export function UnconfirmedOrder({ order }: { order: OrderDraft & { code: string } }): ReactNode {
  const t = useTradeStrings();
  const frames = useFrameStrings();
  const nameOf = useInstrumentName();
  const size = useDraftText(order);
  const { data: ticket } = useApi(getQuote, { params: { code: order.code }, query: { side: order.side } });
  return (
    <Card rows>
      <ListRow
        title={ticket ? nameOf(ticket) : order.code}
        subtitle={[t(order.side), size, frames(order.frame ?? order.account)].join(" · ")}
      />
      <ListRow icon="clock" title={t("seeHistory")} last onPress={() => router.push("/history")} />
    </Card>
  );
}
