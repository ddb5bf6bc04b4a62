import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, space, usePalette } from "@/lib/theme";
import { Touch } from "./Touch";

interface CardProps extends Pick<ViewProps, "children" | "style" | "testID" | "aria-label"> {
  /** Holds rows, which bring their own space above and below. */
  rows?: boolean;
  onPress?: () => void;
}

export function Card({ rows, onPress, style, ...rest }: CardProps): ReactNode {
  const palette = usePalette();
  const frame = [
    styles.card,
    !rows && styles.roomy,
    { backgroundColor: palette.card, borderColor: palette.hairline },
    style,
  ];
  return onPress ? (
    <Touch feedback="dim" {...rest} onPress={() => onPress()} style={frame} />
  ) : (
    <View {...rest} style={frame} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, borderCurve: "continuous", paddingHorizontal: space.lg },
  roomy: { paddingVertical: space.lg, gap: space.sm },
});
