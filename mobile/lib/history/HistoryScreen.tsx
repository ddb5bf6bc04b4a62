import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/lib/components/EmptyState";
import { Screen } from "@/lib/components/Screen";
import { Segments } from "@/lib/components/Segments";
import { space } from "@/lib/theme";
import { NamedDividend } from "./DividendSheet";
import { DividendList, TradeList, TransferList } from "./lists";
import { ALL_TIME } from "./period";
import { PeriodFilter } from "./PeriodFilter";
import { useHistoryStrings } from "./strings";

const TABS = ["trades", "dividends", "cash"] as const;
const LISTS = { trades: TradeList, dividends: DividendList, cash: TransferList };

interface HistoryScreenProps {
  firstTab?: string;
  dividendId?: string;
}

export function HistoryScreen({ firstTab, dividendId }: HistoryScreenProps): ReactNode {
  const t = useHistoryStrings();
  const [tab, setTab] = useState(TABS.find((name) => name === firstTab) ?? "trades");
  const [period, setPeriod] = useState(ALL_TIME);
  const { from, to } = period;
  const List = LISTS[tab];
  const empty =
    from || to ? (
      <EmptyState
        icon="calendar"
        title={t("emptyPeriod")}
        action={{ label: t("showAll"), onPress: () => setPeriod(ALL_TIME) }}
      />
    ) : (
      <EmptyState icon="clock" title={t(`${tab}.empty`)} text={t(`${tab}.emptyText`)} />
    );
  return (
    <Screen title={t("title")} scroll={false}>
      <View style={styles.filters}>
        <Segments
          label={t("kind")}
          options={TABS.map((name) => ({ value: name, label: t(name) }))}
          value={tab}
          onChange={setTab}
        />
        <PeriodFilter period={period} onChange={setPeriod} />
      </View>
      <List days={{ from, to }} empty={empty} />
      {dividendId ? <NamedDividend id={dividendId} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
