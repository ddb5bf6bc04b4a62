import type { ChartRange } from "@kotsubu/core/api/common";
import { type Favourite, listFavourites } from "@kotsubu/core/api/favourites";
import { router } from "expo-router";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { queryClient, queryKeyOf } from "@/lib/api/cache";
import { call } from "@/lib/api/call";
import { useApi } from "@/lib/api/hooks";
import { RangePills, SHARE_RANGES } from "@/lib/chart/RangePills";
import { IconButton } from "@/lib/components/IconButton";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { StaleNotice } from "@/lib/components/StaleNotice";
import { usePullToRefresh } from "@/lib/components/usePullToRefresh";
import { WatchPrices } from "@/lib/instrument/livePrices";
import { useInstrumentStrings } from "@/lib/instrument/strings";
import { Gate } from "@/lib/session/Gate";
import { space } from "@/lib/theme";
import { FavouriteCharts } from "./FavouriteCard";
import { FavouriteGrid } from "./FavouriteGrid";
import { NoFavourites } from "./NoFavourites";
import { useFavouriteStrings } from "./strings";

const NONE: Favourite[] = [];

const codesOf = (favourites: Favourite[]): string => favourites.map(({ code }) => code).join();

export function FavouritesScreen(): ReactNode {
  const title = useFavouriteStrings()("title");
  const words = useInstrumentStrings();
  return (
    <Gate need="member" screen={{ title }}>
      <Screen
        title={title}
        scroll={false}
        headerRight={
          <IconButton icon="bell" label={words("alerts")} onPress={() => router.push("/alerts")} />
        }
      >
        <AllCharts />
      </Screen>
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
  const [range, setRange] = useState<ChartRange>("1M");
  const query = useApi(listFavourites, { query: { range } }, { keepPrevious: true });
  // While another range loads, the cards still show the last one.
  const [drawnRange, setDrawnRange] = useState(range);
  if (!query.isPlaceholderData && drawnRange !== range) setDrawnRange(range);
  const refreshControl = usePullToRefresh(query.refetch);
  const items = query.data?.items ?? NONE;
  const hasItems = items.length > 0;
  // Every range lists the same favourites, and the cards follow live prices by themselves.
  const [listed, setListed] = useState(items);
  if (codesOf(listed) !== codesOf(items)) setListed(items);
  const charts = useMemo(
    () => ({ range: drawnRange, pointsByCode: new Map(items.map(({ code, points }) => [code, points])) }),
    [drawnRange, items],
  );

  useEffect(() => {
    if (hasItems) void prefetchRanges();
  }, [hasItems]);

  return (
    <>
      <WatchPrices of={listed} />
      <View style={styles.top}>
        {(hasItems || query.isError) && (
          <RangePills options={SHARE_RANGES} value={range} onChange={setRange} />
        )}
        <StaleNotice query={query} />
      </View>
      <View style={[styles.fill, query.isPlaceholderData && styles.waiting]}>
        {hasItems ? (
          <FavouriteCharts value={charts}>
            <FavouriteGrid favourites={listed} onRefresh={query.refetch} />
          </FavouriteCharts>
        ) : (
          <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.empty}>
            <Loaded query={query} secondary>
              {() => <NoFavourites />}
            </Loaded>
          </ScrollView>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.gutter },
  fill: { flex: 1 },
  empty: { paddingHorizontal: space.gutter - space.xs, paddingBottom: space.hero },
  waiting: { opacity: 0.5 },
});
