import { type Dividend, listDividends, listTransfers } from "@kotsubu/core/api/assets";
import { listOrders } from "@kotsubu/core/api/orders";
import { type ReactNode, useState } from "react";
import { usePagedApi } from "@/lib/api/hooks";
import { useCashStrings } from "@/lib/cash/strings";
import { ListRow } from "@/lib/components/ListRow";
import { Yen } from "@/lib/components/Yen";
import { useDates } from "@/lib/i18n/dates";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { OrderListing } from "@/lib/order/OrderListing";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { CardList } from "./CardList";
import { DividendSheet } from "./DividendSheet";
import type { Period } from "./period";
import { useHistoryStrings } from "./strings";

interface ListProps {
  days: Omit<Period, "name">;
  empty: ReactNode;
}

export function TradeList({ days, empty }: ListProps): ReactNode {
  return (
    <CardList
      query={usePagedApi(listOrders, { query: days })}
      keyOf={(order) => order.id}
      renderRow={(order, last) => <OrderListing order={order} last={last} />}
      empty={empty}
    />
  );
}

export function DividendList({ days, empty }: ListProps): ReactNode {
  const t = useHistoryStrings();
  const dates = useDates();
  const nameOf = useInstrumentName();
  const frames = useFrameStrings();
  const own = usePrivateYen();
  const [detail, setDetail] = useState<{ dividend: Dividend; open: boolean }>();

  function summaryOf({ kind, account, paidOn, grossYen, taxYen }: Dividend): string {
    const facts = [t(kind), frames(account), dates.day(paidOn)].join(" · ");
    return taxYen === 0 ? facts : `${facts}\n${t("grossAndTax", { gross: own(grossYen), tax: own(taxYen) })}`;
  }

  return (
    <>
      <CardList
        query={usePagedApi(listDividends, { query: days })}
        keyOf={(dividend) => dividend.id}
        renderRow={(dividend, last) => (
          <ListRow
            title={nameOf(dividend)}
            subtitle={summaryOf(dividend)}
            last={last}
            right={<Yen signed tone="accent" value={dividend.amountYen} />}
            onPress={() => setDetail({ dividend, open: true })}
          />
        )}
        empty={empty}
      />
      {detail && <DividendSheet {...detail} onClose={() => setDetail({ ...detail, open: false })} />}
    </>
  );
}

export function TransferList({ days, empty }: ListProps): ReactNode {
  const t = useCashStrings();
  const dates = useDates();
  return (
    <CardList
      query={usePagedApi(listTransfers, { query: days })}
      keyOf={(transfer) => String(transfer.id)}
      renderRow={({ kind, date, amountYen }, last) => (
        <ListRow
          testID="transfer-row"
          last={last}
          title={t(kind)}
          subtitle={dates.day(date)}
          right={
            <Yen
              signed={kind === "deposit"}
              tone={kind === "deposit" ? "accent" : "main"}
              value={amountYen}
            />
          }
        />
      )}
      empty={empty}
    />
  );
}
