import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space, usePalette } from "@/lib/theme";
import type { ChooserProps } from "./choice";
import { Text } from "./Text";
import { Touch } from "./Touch";

export function UnderlineTabs<Value>({ label, options, value, onChange }: ChooserProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="tablist" aria-label={label} style={[styles.row, { borderColor: palette.hairline }]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            feedback="dim"
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: selected ? palette.main : "transparent" }]}
          >
            <Text
              variant="label"
              weight={selected ? "700" : "600"}
              tone={selected ? "main" : "quiet"}
              align="center"
              maxScale={1.5}
            >
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.hero, borderBottomWidth: 1 },
  tab: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: "center",
    borderBottomWidth: 2,
    marginBottom: -1,
  },
});
