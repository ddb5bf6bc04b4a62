import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "@/lib/theme";
import { Chip } from "./Chip";
import type { ChooserProps } from "./choice";

/** One of several chips. They scroll from edge to edge of a padded screen, unless they `wrap`. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChooserProps<Value> & { wrap?: boolean }): ReactNode {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap ? styles.wrap : styles.gutters]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  row: { flexDirection: "row", columnGap: space.sm },
  wrap: { flexWrap: "wrap" },
  gutters: { paddingHorizontal: space.gutter },
});
