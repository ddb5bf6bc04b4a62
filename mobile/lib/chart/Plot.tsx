import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { Text } from "@/lib/components/Text";
import { space, usePalette } from "@/lib/theme";
import { type ChartNote, DASHES, type Drawing } from "./drawing";
import type { Layout } from "./geometry";
import { isBanded, marksPaint, marksPath } from "./marks";
import { linePath } from "./paths";

interface PlotProps {
  drawing: Drawing;
  layout: Layout;
  width: number;
  height: number;
}

const NOTE_GAP = 5;
const POINTER_ROOM = 8;

/** Whether a level falls where the plot can show it. It never stretches the scale, which would flatten the line. */
export function isInView(value: number, { yOf, box }: Layout): boolean {
  const y = yOf(value);
  return y >= box.top - space.lg && y <= box.bottom + space.lg;
}

/** All of a chart that stays still while it is scrubbed. */
export const Plot = memo(function Plot({ drawing, layout, width, height }: PlotProps): ReactNode {
  const palette = usePalette();
  const { points, lines, opening, notes = [], marks, level } = drawing;
  const { xs, yOf, lunch } = layout;
  const yAt = (index: number, line = 0): number => yOf(points[index]!.values[line]!);
  const across = (value: number): string => `M0,${yOf(value).toFixed(1)}H${width}`;
  const lastIndex = points.length - 1;
  const backToFront = lines.map((line, position) => ({ ...line, position })).reverse();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={width} height={height} fill="none" strokeLinecap="round" strokeLinejoin="round">
        {lunch && (
          <Rect
            x={lunch.fromX}
            width={lunch.toX - lunch.fromX}
            y={space.lg}
            height={height - space.lg}
            fill={palette.fill}
          />
        )}
        {opening !== undefined && (
          <Path d={across(opening)} stroke={palette.edge} strokeWidth={1.5} strokeDasharray={DASHES.dotted} />
        )}
        {level && isInView(level.value, layout) && (
          <Path
            d={across(level.value)}
            stroke={palette.second}
            strokeDasharray={DASHES.dashed}
            testID="chart-level"
          />
        )}
        {backToFront.map(({ color, pattern = "solid", position }) => (
          <Path
            key={position}
            testID={`chart-line-${position}`}
            d={linePath(
              points.map(({ values }) => values[position]!),
              layout,
            )}
            stroke={color}
            strokeWidth={pattern === "dotted" ? 2.25 : 1.75}
            strokeDasharray={DASHES[pattern]}
          />
        ))}
        {backToFront.map(({ color, position }) => (
          <Circle key={position} cx={xs[lastIndex]} cy={yAt(lastIndex, position)} r={3.5} fill={color} />
        ))}
        {(["buy", "sell"] as const).map((side) =>
          marks?.[side].length ? (
            <Path
              key={side}
              testID={`chart-marks-${side}`}
              d={marksPath(marks[side], side, points, layout, side === "buy" ? height - 4 : 6)}
              {...marksPaint(side, isBanded(marks[side]), palette)}
            />
          ) : null,
        )}
        {notes.map(({ index, ringed }) =>
          ringed ? (
            <Circle
              key={index}
              cx={xs[index]}
              cy={yAt(index)}
              r={5}
              stroke={palette.main}
              strokeWidth={1.5}
            />
          ) : null,
        )}
      </Svg>
      {notes.map((note, order) => {
        const nearby = marks?.[note.side === "above" ? "sell" : "buy"] ?? [];
        const crowded = note.ringed || (nearby.length > 0 && !isBanded(nearby));
        const gap = NOTE_GAP + (crowded ? POINTER_ROOM : 0);
        const y = yAt(note.index);
        const place = note.side === "above" ? { bottom: height - y + gap } : { top: y + gap };
        return <Note key={order} note={note} share={xs[note.index]! / width} place={place} />;
      })}
    </View>
  );
});

// Spacers in the point's own proportion keep the label over it and inside the screen, with no measuring.
function Note({ note, share, place }: { note: ChartNote; share: number; place: object }): ReactNode {
  return (
    <View style={[styles.note, place]}>
      <View style={{ flexGrow: share }} />
      <Text
        variant="micro"
        tone={note.ringed ? "main" : "quiet"}
        maxScale={1.25}
        tabular
        style={{ backgroundColor: usePalette().page }}
      >
        {note.text}
      </Text>
      <View style={{ flexGrow: 1 - share }} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  note: { position: "absolute", left: space.gutter, right: space.sm, flexDirection: "row" },
});
