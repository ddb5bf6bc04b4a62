import { getAssets } from "@kotsubu/core/api/assets";
import { type Instrument, type InstrumentSort, listInstruments } from "@kotsubu/core/api/market";
import type { FlashListRef } from "@shopify/flash-list";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useApi, usePagedApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { PagedList } from "@/lib/components/PagedList";
import { Screen } from "@/lib/components/Screen";
import { SearchField } from "@/lib/components/SearchField";
import { Text } from "@/lib/components/Text";
import { UnderlineTabs } from "@/lib/components/UnderlineTabs";
import { Yen } from "@/lib/components/Yen";
import { numberText, signedPercentText } from "@/lib/i18n/numbers";
import { InstrumentRow } from "@/lib/instrument/InstrumentRow";
import { WatchPrices } from "@/lib/instrument/livePrices";
import { RowKey } from "@/lib/instrument/RowKey";
import { useInstrumentStrings } from "@/lib/instrument/strings";
import { useRoom } from "@/lib/instrument/useRoom";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { ChoiceChips } from "./ChoiceChips";
import { type Choices, type DiscoverTab, isRanking, NO_CHOICES, queryFor, searchTermOf } from "./choices";
import { NothingFound } from "./NothingFound";
import { useDiscoverStrings } from "./strings";

const PAGE_SIZE = 30;
const OTHER_TAB_SIZE = 10;

export function DiscoverScreen(): ReactNode {
  const t = useDiscoverStrings();
  const tab: DiscoverTab = useLocalSearchParams().tab === "shares" ? "shares" : "funds";
  const { cramped } = useRoom();
  const otherTab = tab === "funds" ? "shares" : "funds";
  const [typed, setTyped] = useState("");
  const q = searchTermOf(typed);
  const [chosen, setChosen] = useState({ funds: NO_CHOICES, shares: NO_CHOICES });
  const choices = chosen[tab];
  const choose = (next: Choices): void => setChosen({ ...chosen, [tab]: next });
  const query = queryFor(tab, choices, q);
  const results = usePagedApi(
    listInstruments,
    { query: { ...query, limit: PAGE_SIZE } },
    { keepPrevious: true, saved: !q },
  );
  const elsewhere = useApi(
    listInstruments,
    { query: { ...queryFor(otherTab, NO_CHOICES, q), limit: OTHER_TAB_SIZE } },
    { enabled: q !== undefined, saved: false },
  );
  const matchesElsewhere = q ? elsewhere.data : undefined;
  // Rows left from the last choice must not take the new one's ranks.
  const sort = results.isPlaceholderData ? undefined : query.sort;

  const list = useRef<FlashListRef<Instrument>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [tab, q]);

  function tabLabel(value: DiscoverTab): string {
    const label = t(`tab.${value}`);
    const total = value === otherTab && matchesElsewhere?.totalCount;
    return total ? t("counted", { label, total: numberText(total) }) : label;
  }

  function noteOn({ rankCount, fund }: Instrument, order: InstrumentSort | undefined): string | undefined {
    if (rankCount !== null && (order === "plans" || order === "bought" || order === "starred"))
      return t(`count.${order}`, { count: rankCount, amount: numberText(rankCount) });
    if (order !== "return" || !fund || fund.return1yPct === null) return undefined;
    return t("inAYear", { percent: signedPercentText(fund.return1yPct, 1) });
  }

  return (
    <Screen tab title={t("title")} scroll={false} headerRight={<Standing />}>
      <WatchPrices of={results.data} />
      <View style={styles.top}>
        <UnderlineTabs<DiscoverTab>
          label={t("kinds")}
          options={(["funds", "shares"] as const).map((value) => ({ value, label: tabLabel(value) }))}
          value={tab}
          onChange={(next) => router.setParams({ tab: next })}
        />
        <SearchField
          label={t("search")}
          placeholder={cramped ? undefined : t(`search.${tab}`)}
          onSearch={setTyped}
        />
      </View>
      <PagedList
        testID="results"
        listRef={list}
        query={results}
        keyOf={({ code }) => code}
        header={
          <View style={styles.header}>
            {!q && <ChoiceChips key={tab} tab={tab} choices={choices} onChange={choose} />}
            <RowKey of={results.data} />
          </View>
        }
        renderItem={(instrument, index) => (
          <InstrumentRow
            instrument={instrument}
            rank={sort && isRanking(sort) ? index + 1 : undefined}
            note={noteOn(instrument, sort)}
          />
        )}
        empty={
          <NothingFound
            searching={q !== undefined}
            otherTab={otherTab}
            elsewhere={matchesElsewhere?.items ?? []}
            choices={choices}
            onChange={choose}
          />
        }
      />
    </Screen>
  );
}

/** A holder's buying power, or a visitor's way in. */
function Standing(): ReactNode {
  const t = useDiscoverStrings();
  const words = useInstrumentStrings();
  const { signedIn, holder } = useSession();
  const { data: buyingPowerYen } = useApi(
    getAssets,
    {},
    { enabled: holder, select: (assets) => assets.buyingPowerYen },
  );
  if (!signedIn)
    return <Button kind="quiet" compact label={t("signIn")} onPress={() => router.push("/sign-in")} />;
  if (buyingPowerYen === undefined) return null;
  return (
    <View style={styles.standing}>
      <Text variant="micro" tone="quiet" maxScale={1.2}>
        {words("buyingPower")}
      </Text>
      <Yen value={buyingPowerYen} maxScale={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  header: { gap: space.xs, paddingTop: space.xs },
  standing: { alignItems: "flex-end", paddingRight: space.md },
});
