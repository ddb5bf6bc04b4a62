import type { Order } from "@kotsubu/core/api/orders";
import type { ReactNode } from "react";
import { Card } from "@/lib/components/Card";
import { Section } from "@/lib/components/Section";
import { ValueRow } from "@/lib/components/ValueRow";
import { Explain } from "@/lib/explain/Explain";
import { yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useOrderSize } from "./describe";
import { useOrderStrings } from "./strings";
import { SumRows } from "./SumRows";

export function Receipt({ order }: { order: Order }): ReactNode {
  const t = useOrderStrings();
  const own = usePrivateYen();
  const size = useOrderSize(order);
  const { fillPrice, units } = order;
  const executed = order.status === "executed";
  const formula =
    order.class !== "fund" ? "sum.shares" : order.side === "buy" ? "sum.fundBuy" : "sum.fundSell";
  const working =
    fillPrice === null
      ? undefined
      : t(formula, { size, price: yenText(fillPrice), gross: own(order.grossYen) });
  const boughtUnits = formula === "sum.fundBuy";
  return (
    <Section title={t(executed ? "receipt" : "breakdown")}>
      <Card rows testID="receipt">
        {boughtUnits && units && fillPrice ? (
          <ValueRow
            label={t("units")}
            beside={<Explain term="units" figures={{ units, nav: fillPrice }} />}
            value={size}
            note={working}
          />
        ) : null}
        <SumRows
          sum={order}
          stage={executed ? "executed" : "open"}
          working={boughtUnits ? undefined : working}
        />
      </Card>
    </Section>
  );
}
