import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space, usePalette } from "@/lib/theme";
import { Text } from "./Text";

interface ValueRowProps {
  label: string;
  /** A string, or a `Yen` or `Change`. */
  value: ReactNode;
  /** Sits right after the label: an explainer's button, say. */
  beside?: ReactNode;
  note?: string;
  /** The bold total that ends a list. */
  strong?: boolean;
  last?: boolean;
  testID?: string;
}

export function ValueRow({
  label,
  value,
  beside,
  note,
  strong,
  last = strong,
  testID,
}: ValueRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View testID={testID} style={!last && { borderBottomWidth: 1, borderColor: palette.hairline }}>
      <View style={styles.line}>
        <View style={styles.label}>
          <Text tone={strong ? "main" : "quiet"} weight={strong ? "700" : "500"} style={styles.words}>
            {label}
          </Text>
          {beside}
        </View>
        <View style={styles.value}>
          {typeof value === "string" ? (
            <Text variant="label" weight={strong ? "700" : "600"} align="right" tabular>
              {value}
            </Text>
          ) : (
            value
          )}
        </View>
      </View>
      {note ? (
        <Text variant="caption" tone="quiet" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.target + space.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: space.lg,
  },
  label: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  words: { flexShrink: 1, paddingVertical: space.sm },
  value: { marginLeft: "auto", maxWidth: "100%", alignItems: "flex-end", paddingVertical: space.sm },
  note: { paddingBottom: space.md },
});
