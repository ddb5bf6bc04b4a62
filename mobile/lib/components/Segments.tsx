import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size, space, usePalette } from "@/lib/theme";
import type { ChooserProps } from "./choice";
import { Text } from "./Text";
import { Touch } from "./Touch";

/** A segmented control, for two or three short choices. */
export function Segments<Value>({ label, options, value, onChange }: ChooserProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.fill }]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                selected && { backgroundColor: palette.page, borderColor: palette.edge },
              ]}
            >
              <Text variant="label" tone={selected ? "main" : "quiet"} align="center" maxScale={1.4}>
                {option.label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.md + 3, borderCurve: "continuous" },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: "auto",
    minWidth: "28%",
    minHeight: size.target,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.md,
    borderCurve: "continuous",
  },
});
