import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, usePalette } from "@/lib/theme";

interface DiscProps extends Pick<ViewProps, "children" | "style"> {
  diameter: number;
  /** In the action colour, where it is otherwise grey. */
  filled?: boolean;
}

/** A round ground for an icon. */
export function Disc({ diameter, filled, style, children }: DiscProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = filled ? palette.action : palette.fill;
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
