import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/lib/theme";

/** Runs its child from edge to edge of a padded screen. */
export function Bleed({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.bleed}>{children}</View>;
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter },
});
