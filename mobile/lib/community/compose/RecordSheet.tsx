import type { Subject } from "@kotsubu/core/api/community";
import { listOrders } from "@kotsubu/core/api/orders";
import { listPlans } from "@kotsubu/core/api/plans";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { type PagedQuery, usePagedApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { ListRow } from "@/lib/components/ListRow";
import { Loaded } from "@/lib/components/Loaded";
import { Segments } from "@/lib/components/Segments";
import { Sheet, type SheetProps } from "@/lib/components/Sheet";
import { Text } from "@/lib/components/Text";
import { Yen } from "@/lib/components/Yen";
import { useDates } from "@/lib/i18n/dates";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { cameToNothing } from "@/lib/order/describe";
import { usePostStrings } from "../post/strings";
import { useComposeStrings } from "./strings";

const PAGE = { query: { limit: 10 } };
const LISTS = ["trades", "plans"] as const;

type OnPick = (record: Pick<Subject, "tradeId" | "planId">) => void;

/** Chooses one of the member's own orders or plans. */
export function RecordSheet({
  onPick,
  ...sheet
}: Pick<SheetProps, "open" | "onClose"> & { onPick: OnPick }): ReactNode {
  const t = useComposeStrings();
  const [list, setList] = useState<(typeof LISTS)[number]>("trades");
  return (
    <Sheet {...sheet} title={t("attach")}>
      <Segments
        label={t("attach")}
        options={LISTS.map((value) => ({ value, label: t(value) }))}
        value={list}
        onChange={setList}
      />
      {list === "trades" ? <Trades onPick={onPick} /> : <Plans onPick={onPick} />}
    </Sheet>
  );
}

function Records<Item>({
  query,
  none,
  rowOf,
}: {
  query: PagedQuery<Item>;
  none: string;
  rowOf: (item: Item) => ReactNode;
}): ReactNode {
  const t = useComposeStrings();
  return (
    <Loaded query={query} secondary>
      {(items) => (
        <View>
          {items.some(rowOf) ? items.map(rowOf) : <Text tone="quiet">{none}</Text>}
          {query.hasNextPage && (
            <Button
              kind="quiet"
              label={t("more")}
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </View>
      )}
    </Loaded>
  );
}

function Trades({ onPick }: { onPick: OnPick }): ReactNode {
  const t = usePostStrings();
  const nameOf = useInstrumentName();
  const dates = useDates();
  return (
    <Records
      query={usePagedApi(listOrders, PAGE)}
      none={useComposeStrings()("none.trades")}
      rowOf={(order) =>
        !cameToNothing(order) && (
          <ListRow
            key={order.id}
            title={nameOf(order)}
            subtitle={`${t(`${order.status === "executed" ? "trade" : "open"}.${order.side}`)} · ${dates.day(order.createdAt)}`}
            right={<Yen value={order.grossYen} />}
            onPress={() => onPick({ tradeId: order.id })}
          />
        )
      }
    />
  );
}

function Plans({ onPick }: { onPick: OnPick }): ReactNode {
  const t = usePostStrings();
  const nameOf = useInstrumentName();
  return (
    <Records
      query={usePagedApi(listPlans, PAGE)}
      none={useComposeStrings()("none.plans")}
      rowOf={(plan) => (
        <ListRow
          key={plan.id}
          title={nameOf({ name: plan.fundName, nameEn: plan.fundNameEn })}
          subtitle={t(`plan.${plan.frequency}`)}
          right={<Yen value={plan.amountYen} />}
          onPress={() => onPick({ planId: plan.id })}
        />
      )}
    />
  );
}
