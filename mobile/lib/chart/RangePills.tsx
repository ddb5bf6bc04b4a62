import type { ChartRange } from "@kotsubu/core/api/common";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { radius, size, space, usePalette } from "@/lib/theme";
import { useChartStrings } from "./strings";

export const SHARE_RANGES = ["1D", "1M", "3M", "1Y", "5Y"] as const;
/** For what has one value a day: funds and total assets. */
export const DAILY_RANGES = ["1M", "3M", "1Y", "5Y"] as const;

export interface RangeChoice<Range extends ChartRange> {
  options: readonly Range[];
  value: Range;
  onChange: (range: Range) => void;
}

/** `change` is the range's own, and colours the pills like its line. */
export function RangePills<Range extends ChartRange>({
  options,
  value,
  onChange,
  change = 0,
}: RangeChoice<Range> & { change?: number }): ReactNode {
  const t = useChartStrings();
  const tone = change > 0 ? "rise" : change < 0 ? "fall" : "main";
  return (
    <View role="radiogroup" aria-label={t("period")} style={styles.row}>
      {options.map((range) => (
        <Pill
          key={range}
          range={range}
          chosen={range === value}
          tone={tone}
          onChoose={onChange as PillProps["onChoose"]}
        />
      ))}
    </View>
  );
}

interface PillProps {
  range: ChartRange;
  chosen: boolean;
  tone: "rise" | "fall" | "main";
  onChoose: (range: ChartRange) => void;
}

const Pill = memo(function Pill({ range, chosen, tone, onChoose }: PillProps): ReactNode {
  const palette = usePalette();
  const t = useChartStrings();
  return (
    <Touch role="radio" aria-checked={chosen} onPress={() => onChoose(range)} style={styles.target}>
      <View style={[styles.pill, chosen && { backgroundColor: palette[tone] }]}>
        <Text variant="caption" weight="700" tone={chosen ? "page" : tone} maxScale={1.25}>
          {t(`range.${range}`)}
        </Text>
      </View>
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginTop: space.xs },
  target: { flex: 1, minHeight: size.target, alignItems: "center", justifyContent: "center" },
  pill: {
    width: "100%",
    maxWidth: 60,
    minHeight: size.chip,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
