import type { ChartRange } from "@kotsubu/core/api/common";
import type { Favourite } from "@kotsubu/core/api/favourites";
import { movementBetween } from "@kotsubu/core/market/movement";
import { createContext, memo, type ReactNode, useContext } from "react";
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

interface Charts {
  range: ChartRange;
  pointsByCode: ReadonlyMap<string, Favourite["points"]>;
}

/** Handed past the list and the cards, so that another range draws only what it changes. */
export const FavouriteCharts = createContext<Charts>({ range: "1M", pointsByCode: new Map() });

interface FavouriteCardProps {
  favourite: Favourite;
  width: number;
}

export const FavouriteCard = memo(function FavouriteCard({
  favourite,
  width,
}: FavouriteCardProps): ReactNode {
  const nameOf = useInstrumentName();
  return (
    <Card
      testID={`favourite-${favourite.code}`}
      onPress={() => openInstrument(favourite)}
      style={[styles.card, { width }]}
    >
      <Text variant="caption" weight="600" style={styles.name}>
        {nameOf(favourite)}
      </Text>
      <OverRange favourite={favourite} width={width - 2 * PADDING - 2} />
    </Card>
  );
});

function OverRange({ favourite, width }: FavouriteCardProps): ReactNode {
  const t = useFavouriteStrings();
  const { range, pointsByCode } = useContext(FavouriteCharts);
  const price = usePriceNow(favourite);
  const { lastPrice } = price;
  const points = endingNow(chartPointsOf(pointsByCode.get(favourite.code) ?? []), range, price);
  const opening = openingOf(points, range, price.prevClose);
  return (
    <>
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
            width={width}
            height={CHART_HEIGHT}
          />
        ) : (
          <Text variant="caption" tone="quiet" align="center">
            {t(range === "1D" && favourite.fund ? "daily" : "noChart")}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: PADDING, paddingVertical: PADDING, gap: space.xs },
  name: { flexGrow: 1 },
  figures: { gap: 2 },
  chart: { minHeight: CHART_HEIGHT, justifyContent: "center" },
});
