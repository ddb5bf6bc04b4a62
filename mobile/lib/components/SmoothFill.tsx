import { memo, type ReactNode, useMemo, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import { getSvgPath } from "react-native-figma-squircle";
import Svg, { Path } from "react-native-svg";

/** Fills its parent with a squircle. The library's own view measures just once, and so misses a resize. */
export const SmoothFill = memo(function SmoothFill({
  color,
  cornerRadius,
}: {
  color: string;
  cornerRadius: number;
}): ReactNode {
  const [box, setBox] = useState<LayoutRectangle>();
  const outline = useMemo(
    () =>
      box?.width && getSvgPath({ width: box.width, height: box.height, cornerRadius, cornerSmoothing: 1 }),
    [box, cornerRadius],
  );
  return (
    <View
      aria-hidden
      style={[styles.behind, { borderRadius: cornerRadius + 2, backgroundColor: color }]}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
    >
      {box && outline ? (
        <Svg width={box.width} height={box.height}>
          <Path fill={color} d={outline} />
        </Svg>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  behind: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
});
