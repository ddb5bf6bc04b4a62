import type { ReactNode } from "react";
import { Pressable, StyleSheet, type ViewStyle } from "react-native";
import { PRESSED, type PressSurfaceProps, SHOWN_AT_ONCE } from "./pressed";

/** On the web `Animated` renders at every frame, just when the tap's own work is waiting. A transition does not. */
export function PressSurface({ dims, style, ...rest }: PressSurfaceProps): ReactNode {
  return (
    <Pressable
      {...SHOWN_AT_ONCE}
      {...rest}
      style={({ pressed }) => [
        style,
        !dims && styles.springy,
        pressed && (dims ? styles.dimmed : styles.shrunk),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  springy: {
    transform: "scale(1)",
    transitionProperty: "transform",
    transitionDuration: "150ms",
    transitionTimingFunction: "cubic-bezier(0.3, 0.9, 0.4, 1.05)",
  } as ViewStyle,
  shrunk: { transform: `scale(${PRESSED.scale})` },
  dimmed: { opacity: PRESSED.opacity },
});
