import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Text } from "@/lib/components/Text";
import { space, usePalette } from "@/lib/theme";
import { MARK_GRAINS } from "./mark";

export function Wordmark(): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Svg aria-hidden width={26} height={26} viewBox="0 0 100 100">
        {MARK_GRAINS.map((grain) => (
          <Circle key={grain.r} {...grain} fill={palette.action} />
        ))}
      </Svg>
      <Text variant="heading" maxScale={1.2}>
        Kotsubu
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
