import { type Dividend, listDividends, listTransfers } from "@kotsubu/core/api/assets";
import { listOrders } from "@kotsubu/core/api/orders";
import { type ReactNode, useState } from "react";
import { usePagedApi } from "@/lib/api/hooks";
import { useCashStrings } from "@/lib/cash/strings";
import { ListRow } from "@/lib/components/ListRow";
import { PagedList } from "@/lib/components/PagedList";
import { Yen } from "@/lib/components/Yen";
import { useDates } from "@/lib/i18n/dates";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { OrderListing } from "@/lib/order/OrderListing";
import { DividendSheet } from "./DividendSheet";
import type { Period } from "./period";
import { useHistoryStrings } from "./strings";

interface ListProps {
  days: Omit<Period, "name">;
  empty: ReactNode;
}

export function TradeList({ days, empty }: ListProps): ReactNode {
  return (
    <PagedList
      query={usePagedApi(listOrders, { query: days })}
      keyOf={(order) => order.id}
      renderItem={(order) => <OrderListing order={order} />}
      empty={empty}
    />
  );
}

export function DividendList({ days, empty }: ListProps): ReactNode {
  const t = useHistoryStrings();
  const dates = useDates();
  const nameOf = useInstrumentName();
  const own = usePrivateYen();
  const [detail, setDetail] = useState<{ dividend: Dividend; open: boolean }>();
  return (
    <>
      <PagedList
        query={usePagedApi(listDividends, { query: days })}
        keyOf={(dividend) => dividend.id}
        renderItem={(dividend) => (
          <ListRow
            title={nameOf(dividend)}
            subtitle={`${t(dividend.kind)} · ${dates.day(dividend.paidOn)}\n${t("grossAndTax", {
              gross: own(dividend.grossYen),
              tax: own(dividend.taxYen),
            })}`}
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
    <PagedList
      query={usePagedApi(listTransfers, { query: days })}
      keyOf={(transfer) => String(transfer.id)}
      renderItem={({ kind, date, amountYen }) => (
        <ListRow
          testID="transfer-row"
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
