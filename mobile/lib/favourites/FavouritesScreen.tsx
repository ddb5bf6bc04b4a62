import type { ChartRange } from "@kotsubu/core/api/common";
import { listFavourites, MAX_FAVOURITES } from "@kotsubu/core/api/favourites";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { queryClient, queryKeyOf } from "@/lib/api/cache";
import { call } from "@/lib/api/call";
import { useApi } from "@/lib/api/hooks";
import { RangePills, SHARE_RANGES } from "@/lib/chart/RangePills";
import { IconButton } from "@/lib/components/IconButton";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { StaleNotice } from "@/lib/components/StaleNotice";
import { Text } from "@/lib/components/Text";
import { usePullToRefresh } from "@/lib/components/usePullToRefresh";
import { WatchPrices } from "@/lib/instrument/livePrices";
import { useInstrumentStrings } from "@/lib/instrument/strings";
import { useRoom } from "@/lib/instrument/useRoom";
import { Gate } from "@/lib/session/Gate";
import { space } from "@/lib/theme";
import { FavouriteCard } from "./FavouriteCard";
import { NoFavourites } from "./NoFavourites";
import { useFavouriteStrings } from "./strings";

const ROOM_FOR_TWO = 300;
const GAP = space.sm;

export function FavouritesScreen(): ReactNode {
  const title = useFavouriteStrings()("title");
  return (
    <Gate need="member" screen={{ title }}>
      <AllCharts />
    </Gate>
  );
}

/** One after another, so that parsing them never holds up a frame for long. */
async function prefetchRanges(): Promise<void> {
  for (const range of SHARE_RANGES) {
    const parts = { query: { range } };
    await queryClient.prefetchQuery({
      queryKey: queryKeyOf(listFavourites, parts),
      queryFn: () => call(listFavourites, parts),
      meta: { saved: false },
    });
  }
}

function AllCharts(): ReactNode {
  const t = useFavouriteStrings();
  const words = useInstrumentStrings();
  const { pageWidth, textRoom } = useRoom();
  const [range, setRange] = useState<ChartRange>("1M");
  const query = useApi(listFavourites, { query: { range } }, { keepPrevious: true });
  // While another range loads, the cards still show the last one.
  const [drawnRange, setDrawnRange] = useState(range);
  if (!query.isPlaceholderData && drawnRange !== range) setDrawnRange(range);
  const refreshControl = usePullToRefresh(query.refetch);
  const items = query.data?.items ?? [];
  const hasItems = items.length > 0;
  const columns = textRoom >= ROOM_FOR_TWO ? 2 : 1;
  const cardWidth = (pageWidth - 2 * space.gutter + GAP) / columns - GAP;
  const used = t("used", { count: items.length, limit: MAX_FAVOURITES });

  useEffect(() => {
    if (hasItems) void prefetchRanges();
  }, [hasItems]);

  return (
    <Screen
      title={t("title")}
      scroll={false}
      headerRight={<IconButton icon="bell" label={words("alerts")} onPress={() => router.push("/alerts")} />}
    >
      <WatchPrices of={items} />
      <View style={styles.top}>
        {(hasItems || query.isError) && (
          <RangePills options={SHARE_RANGES} value={range} onChange={setRange} />
        )}
        <StaleNotice query={query} />
      </View>
      <FlashList
        key={columns}
        data={items}
        numColumns={columns}
        drawDistance={100}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <FavouriteCard favourite={item} range={drawnRange} width={cardWidth} />
          </View>
        )}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.grid}
        style={query.isPlaceholderData ? styles.waiting : undefined}
        ListHeaderComponent={
          hasItems ? (
            <Text variant="micro" weight="500" tone="quiet" style={styles.count}>
              {items.some(({ practice }) => practice) ? `${used} · ${words("practicePrices")}` : used}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <Loaded query={query} secondary>
            {() => <NoFavourites />}
          </Loaded>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.gutter },
  grid: { paddingHorizontal: space.gutter - GAP / 2, paddingBottom: space.hero },
  cell: { flexGrow: 1, padding: GAP / 2 },
  count: { padding: GAP / 2 },
  waiting: { opacity: 0.5 },
});
