import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { space } from "@/lib/theme";

interface Figure {
  label: string;
  value: string;
  testID?: string;
}

/** Labelled figures side by side, which wrap when there is no room. */
export function Figures({ figures, large }: { figures: Figure[]; large?: boolean }): ReactNode {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, testID }, place) => (
        <View
          key={label}
          style={[styles.figure, large ? styles.half : place < figures.length - 1 && styles.column]}
        >
          <Text variant="caption" tone="quiet">
            {label}
          </Text>
          <Text variant={large ? "heading" : "label"} tabular testID={testID}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, rowGap: space.sm },
  figure: { flexGrow: 1, maxWidth: "100%", gap: 2 },
  // Wide enough for most values, so that the columns of stacked cards line up.
  column: { minWidth: "35%", flexGrow: 0 },
  half: { minWidth: "45%" },
});
