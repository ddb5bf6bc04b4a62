import { dayOf } from "@kotsubu/core/calendar/day";
import { marketClosesAt, marketOpensAt } from "@kotsubu/core/calendar/hours";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { space } from "@/lib/theme";
import type { Drawing } from "./drawing";
import { useChartStrings } from "./strings";

/** The real dates at a chart's two ends. It keeps its height while empty, so that nothing jumps on loading. */
export const Axis = memo(function Axis({ drawing }: { drawing: Drawing | undefined }): ReactNode {
  const t = useChartStrings();
  const dates = useDates();
  const first = drawing?.points[0];
  const last = drawing?.points.at(-1);
  let labels = [" "];
  if (first && last) {
    const day = dayOf(last.at);
    if (drawing?.session)
      labels = [dates.dayAndTime(marketOpensAt(day)), t("lunch"), dates.time(marketClosesAt(day))];
    else labels = [first === last ? t("firstDay") : dates.day(first.at), dates.day(last.at)];
  }
  return (
    <View style={styles.row} testID="chart-dates">
      {labels.map((label, position) => (
        <Text
          key={position}
          variant="micro"
          tone="quiet"
          maxScale={1.25}
          align={position === 0 ? "left" : position === labels.length - 1 ? "right" : "center"}
          style={[styles.start, undefined, styles.afternoon][position]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 21, flexDirection: "row", gap: space.sm, paddingTop: space.xs },
  start: { flex: 1 },
  // The afternoon session is the longer, so this puts the middle label under the break.
  afternoon: { flex: 1.4 },
});
