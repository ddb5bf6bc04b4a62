import { type ReactNode, useCallback, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Skeleton } from "@/lib/components/Skeleton";
import { Text } from "@/lib/components/Text";
import { radius, size, space, usePalette } from "@/lib/theme";
import { Axis } from "./Axis";
import type { Drawing } from "./drawing";
import { type Layout, layOut } from "./geometry";
import { Legend } from "./Legend";
import { Plot } from "./Plot";
import { Scrubber } from "./Scrubber";
import { useChartStrings } from "./strings";

interface ChartProps {
  /** Undefined while it loads. */
  drawing: Drawing | undefined;
  /** The figures over the chart, for the scrubbed point or, given null, at rest. */
  heading: (index: number | null) => ReactNode;
  /** A point in words, for a screen reader. */
  describe: (index: number) => string;
  /** Takes the plot's place when there is no drawing: a failure and its retry, say. */
  fallback?: ReactNode;
  /** Goes between the dates and the legend. */
  controls?: ReactNode;
  height?: number;
  testID?: string;
}

const NOTE_ROOM = 32;
const MAX_SHARE_OF_HEIGHT = 0.3;

/**
 * The one chart. It runs from edge to edge and brings its own gutters. The scrubbed point is its own
 * state, so a drag draws the heading and the cursor again and nothing else.
 */
export function Chart({
  drawing,
  heading,
  describe,
  fallback,
  controls,
  height: fullHeight = 240,
  testID,
}: ChartProps): ReactNode {
  const t = useChartStrings();
  const window = useWindowDimensions();
  // On a short phone the range pills stay near the fold.
  const height = Math.min(fullHeight, Math.round(window.height * MAX_SHARE_OF_HEIGHT));
  // Starting from the window's width saves waiting for a layout pass.
  const pageWidth = Math.min(window.width, size.page);
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const width = measuredWidth ?? pageWidth;
  const [scrubbed, setScrubbed] = useState<{ index: number; headingHeight: number }>();
  // Held while scrubbing, so that a shorter caption cannot move the chart under the finger.
  const headingHeight = useRef(0);
  const scrub = useCallback(
    (index: number | null) =>
      setScrubbed(index === null ? undefined : { index, headingHeight: headingHeight.current }),
    [],
  );
  const layout = useMemo(() => {
    const box = { left: 0, right: width - space.gutter, top: NOTE_ROOM, bottom: height - NOTE_ROOM };
    return drawing?.points.length ? layOut(drawing.points, box, drawing) : undefined;
  }, [drawing, width, height]);
  const index = layout && scrubbed && scrubbed.index < layout.xs.length ? scrubbed.index : null;

  return (
    <View
      testID={testID}
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.width > 0 && nativeEvent.layout.width !== width)
          setMeasuredWidth(nativeEvent.layout.width);
      }}
    >
      <View
        onLayout={({ nativeEvent }) => (headingHeight.current = nativeEvent.layout.height)}
        style={[styles.gutters, { minHeight: scrubbed?.headingHeight }]}
      >
        {heading(index)}
      </View>
      {drawing && layout ? (
        <Scrubber
          xs={layout.xs}
          index={index}
          onScrub={scrub}
          label={drawing.summary}
          valueText={describe(index ?? layout.xs.length - 1)}
          style={[styles.plot, { height }]}
        >
          <Plot drawing={drawing} layout={layout} width={width} height={height} />
          {index !== null && <Cursor drawing={drawing} layout={layout} index={index} />}
        </Scrubber>
      ) : (
        <View style={[styles.gutters, styles.blank, { minHeight: height }]}>
          {drawing ? (
            <Text tone="quiet" align="center">
              {t("empty")}
            </Text>
          ) : (
            (fallback ?? <Skeleton height={height - NOTE_ROOM} />)
          )}
        </View>
      )}
      <View style={styles.gutters}>
        <Axis drawing={drawing} />
        {controls}
        {drawing && layout && <Legend drawing={drawing} layout={layout} />}
      </View>
    </View>
  );
}

function Cursor({ drawing, layout, index }: { drawing: Drawing; layout: Layout; index: number }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.cursor, { left: layout.xs[index], backgroundColor: palette.edge }]}>
      {drawing.points[index]!.values.map((value, line) => (
        <View
          key={line}
          style={[
            styles.dot,
            {
              top: layout.yOf(value),
              backgroundColor: drawing.lines[line]!.color,
              borderColor: palette.page,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: space.gutter },
  plot: { overflow: "hidden", outlineOffset: -2 },
  blank: { justifyContent: "center" },
  cursor: { position: "absolute", top: space.sm, bottom: 0, width: 1, pointerEvents: "none" },
  dot: {
    position: "absolute",
    width: 13,
    height: 13,
    marginLeft: -6,
    marginTop: -6.5 - space.sm,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
