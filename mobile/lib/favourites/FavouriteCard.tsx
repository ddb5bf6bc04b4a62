import type { ChartRange } from "@kotsubu/core/api/common";
import type { Favourite } from "@kotsubu/core/api/favourites";
import { movementBetween } from "@kotsubu/core/market/movement";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MiniChart } from "@/lib/chart/MiniChart";
import { Card } from "@/lib/components/Card";
import { Change } from "@/lib/components/Change";
import { Text } from "@/lib/components/Text";
import { Yen } from "@/lib/components/Yen";
import { usePriceNow } from "@/lib/instrument/livePrices";
import { openInstrument } from "@/lib/instrument/openInstrument";
import { chartPointsOf, endingNow, openingOf } from "@/lib/instrument/priceHistory";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { space } from "@/lib/theme";
import { useFavouriteStrings } from "./strings";

const CHART_HEIGHT = 56;
const PADDING = space.md;

interface FavouriteCardProps {
  favourite: Favourite;
  range: ChartRange;
  width: number;
}

export const FavouriteCard = memo(function FavouriteCard({
  favourite,
  range,
  width,
}: FavouriteCardProps): ReactNode {
  const t = useFavouriteStrings();
  const nameOf = useInstrumentName();
  const price = usePriceNow(favourite);
  const { lastPrice } = price;
  const points = endingNow(chartPointsOf(favourite.points), range, price);
  const opening = openingOf(points, range, price.prevClose);
  return (
    <Card
      testID={`favourite-${favourite.code}`}
      onPress={() => openInstrument(favourite)}
      style={[styles.card, { width }]}
    >
      <Text variant="caption" weight="600" style={styles.name}>
        {nameOf(favourite)}
      </Text>
      <View style={styles.figures}>
        {lastPrice !== null && <Yen value={lastPrice} variant="lead" weight="700" public />}
        {lastPrice !== null && opening !== undefined && (
          <Change percent={movementBetween(opening, lastPrice).changePct} variant="caption" public />
        )}
      </View>
      <View style={styles.chart}>
        {points.length > 0 ? (
          <MiniChart
            values={points.map(({ values }) => values[0]!)}
            opening={opening}
            width={width - 2 * PADDING - 2}
            height={CHART_HEIGHT}
          />
        ) : (
          <Text variant="caption" tone="quiet" align="center">
            {t(range === "1D" && favourite.fund ? "daily" : "noChart")}
          </Text>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: PADDING, paddingVertical: PADDING, gap: space.xs },
  name: { flexGrow: 1 },
  figures: { gap: 2 },
  chart: { minHeight: CHART_HEIGHT, justifyContent: "center" },
});
