import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Choice, ChooserProps } from "@/lib/components/choice";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { radius, size, space, usePalette } from "@/lib/theme";

/** Outlined tiles side by side, each with a short second line. They stack when the text is large. */
export function TileChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChooserProps<Value, Choice<Value> & { hint: string }>): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, { borderColor: selected ? palette.main : palette.hairline }]}
          >
            <Text variant="label" tone={selected ? "main" : "quiet"} align="center">
              {option.label}
            </Text>
            <Text variant="micro" weight="500" tone="quiet" align="center">
              {option.hint}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    maxWidth: "100%",
    minHeight: size.button,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderCurve: "continuous",
  },
});
