import { type Favourite, MAX_FAVOURITES } from "@kotsubu/core/api/favourites";
import { FlashList } from "@shopify/flash-list";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { usePullToRefresh } from "@/lib/components/usePullToRefresh";
import { useInstrumentStrings } from "@/lib/instrument/strings";
import { useRoom } from "@/lib/instrument/useRoom";
import { space } from "@/lib/theme";
import { FavouriteCard } from "./FavouriteCard";
import { useFavouriteStrings } from "./strings";

const ROOM_FOR_TWO = 300;
const GAP = space.sm;

interface FavouriteGridProps {
  favourites: Favourite[];
  onRefresh: () => unknown;
}

export const FavouriteGrid = memo(function FavouriteGrid({
  favourites,
  onRefresh,
}: FavouriteGridProps): ReactNode {
  const t = useFavouriteStrings();
  const words = useInstrumentStrings();
  const { pageWidth, textRoom } = useRoom();
  const refreshControl = usePullToRefresh(onRefresh);
  const columns = textRoom >= ROOM_FOR_TWO ? 2 : 1;
  const cardWidth = (pageWidth - 2 * space.gutter + GAP) / columns - GAP;
  // The list's own columns keep a row's old height when a taller card moves into it.
  const rows = Array.from({ length: Math.ceil(favourites.length / columns) }, (_, row) =>
    favourites.slice(row * columns, (row + 1) * columns),
  );
  const used = t("used", { count: favourites.length, limit: MAX_FAVOURITES });
  return (
    <FlashList
      key={columns}
      data={rows}
      drawDistance={100}
      keyExtractor={(row) => row[0]!.code}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((favourite, column) => (
            <View key={column} style={styles.cell}>
              <FavouriteCard favourite={favourite} width={cardWidth} />
            </View>
          ))}
        </View>
      )}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={
        <Text variant="micro" weight="500" tone="quiet" style={styles.count}>
          {favourites.some(({ practice }) => practice) ? `${used} · ${words("practicePrices")}` : used}
        </Text>
      }
    />
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.gutter - GAP / 2, paddingBottom: space.hero },
  row: { flexDirection: "row" },
  cell: { padding: GAP / 2 },
  count: { padding: GAP / 2 },
});
