import type { Side } from "@kotsubu/core/api/money";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "@/lib/components/Text";
import { space, usePalette } from "@/lib/theme";
import { type ChartLine, DASHES, type Drawing } from "./drawing";
import type { Layout } from "./geometry";
import { isBanded, marksPaint } from "./marks";
import { pointerPath } from "./paths";
import { isInView } from "./Plot";
import { useChartStrings } from "./strings";

const STROKE = "M2,7H20";

function Swatch({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={22} height={14} strokeLinecap="round" strokeLinejoin="round">
        {children}
      </Svg>
    </View>
  );
}

export const LineSwatch = memo(function LineSwatch({ color, pattern = "solid" }: ChartLine): ReactNode {
  return (
    <Swatch>
      <Path d={STROKE} stroke={color} strokeWidth={2.25} strokeDasharray={DASHES[pattern]} />
    </Swatch>
  );
});

const MarkSwatch = memo(function MarkSwatch({ side, banded }: { side: Side; banded: boolean }): ReactNode {
  return (
    <Swatch>
      <Path
        d={banded ? STROKE : pointerPath(11, side === "buy" ? 0 : 14, side)}
        {...marksPaint(side, banded, usePalette())}
      />
    </Swatch>
  );
});

/** Names the lines and marks that need a name. */
export const Legend = memo(function Legend({
  drawing,
  layout,
}: {
  drawing: Drawing;
  layout: Layout;
}): ReactNode {
  const palette = usePalette();
  const t = useChartStrings();
  const { lines, marks, level } = drawing;
  const entries: [label: string, swatch: ReactNode][] = [];
  for (const line of lines)
    if (line.label) entries.push([line.label, <LineSwatch key={line.label} {...line} />]);
  for (const side of ["buy", "sell"] as const) {
    if (!marks?.[side].length) continue;
    entries.push([t(`marks.${side}`), <MarkSwatch key={side} side={side} banded={isBanded(marks[side])} />]);
  }
  if (level) {
    const beyond = t(layout.yOf(level.value) < 0 ? "aboveChart" : "belowChart", { label: level.label });
    entries.push([
      isInView(level.value, layout) ? level.label : beyond,
      <LineSwatch key="level" color={palette.second} pattern="dashed" />,
    ]);
  }
  if (entries.length === 0) return null;
  return (
    <View style={styles.legend} testID="chart-legend">
      {entries.map(([label, swatch]) => (
        <View key={label} style={styles.entry}>
          {swatch}
          <Text variant="caption" tone="quiet" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.lg,
    rowGap: space.xs,
    paddingTop: space.sm,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: space.xs, maxWidth: "100%" },
  label: { flexShrink: 1 },
});
