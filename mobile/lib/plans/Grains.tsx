import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { usePalette } from "@/lib/theme";

const COLUMNS = 14;
const ROWS = 7;
const PITCH = 24;

const GRAINS = Array.from({ length: COLUMNS * ROWS }, (_, index) => {
  const [column, level] = [Math.floor(index / ROWS), index % ROWS];
  return { column, level, height: Math.floor((column * ROWS) / COLUMNS) };
});

/** Payments piling up. The slope is straight, since a curve would promise a gain. */
export function Grains(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ aspectRatio: COLUMNS / ROWS }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${COLUMNS * PITCH} ${ROWS * PITCH}`}>
        {GRAINS.map(({ column, level, height }, index) => (
          <Circle
            key={index}
            cx={(column + 0.5) * PITCH}
            cy={(ROWS - level - 0.5) * PITCH}
            r={level > height ? 1.5 : 8}
            fill={level === height ? palette.action : palette.hairline}
          />
        ))}
      </Svg>
    </View>
  );
}
