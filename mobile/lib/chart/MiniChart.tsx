import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { usePalette } from "@/lib/theme";
import { DASHES, lineColorOf } from "./drawing";
import { verticalScale } from "./geometry";
import { linePath } from "./paths";

interface MiniChartProps {
  /** Oldest first, evenly spaced. */
  values: readonly number[];
  width?: number;
  height?: number;
  /** Colours the line, where the figure beside it is not the line's own change. */
  change?: number;
  /** Draws a dotted line at this value. */
  opening?: number;
  /** Rings one point, such as the day of a trade. */
  markIndex?: number;
}

/** The chart's small form, for rows and cards. It is decoration: the figures beside it say the same. */
export const MiniChart = memo(function MiniChart({
  values,
  width = 56,
  height = 24,
  change,
  opening,
  markIndex,
}: MiniChartProps): ReactNode {
  const palette = usePalette();
  const inset = markIndex === undefined ? 2 : 5;
  const box = { left: inset, right: width - inset, top: inset, bottom: height - inset };
  const drawn = values.length === 1 ? [...values, ...values] : values;
  const xs = drawn.map((_, index) => box.left + ((box.right - box.left) * index) / (drawn.length - 1));
  const yOf = verticalScale(opening === undefined ? drawn : [opening, ...drawn], box);
  const color = lineColorOf(change ?? (drawn.at(-1) ?? 0) - (opening ?? drawn[0] ?? 0), palette);
  const marked = markIndex === undefined ? undefined : drawn[markIndex];
  return (
    <View aria-hidden testID="mini-chart">
      <Svg width={width} height={height} fill="none" strokeLinecap="round" strokeLinejoin="round">
        {opening !== undefined && (
          <Path d={`M0,${yOf(opening)}H${width}`} stroke={palette.edge} strokeDasharray={DASHES.dotted} />
        )}
        <Path d={linePath(drawn, { box, xs, yOf })} stroke={color} strokeWidth={1.5} />
        {marked !== undefined && (
          <Circle
            cx={xs[markIndex!]}
            cy={yOf(marked)}
            r={3.5}
            fill={palette.page}
            stroke={palette.main}
            strokeWidth={1.5}
          />
        )}
      </Svg>
    </View>
  );
});
