import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Choice, ChooserProps } from "@/lib/components/choice";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { radius, size, space, TYPE, typeStyle, usePalette } from "@/lib/theme";

const LONGEST_WORD_EMS = 5.8;

/** Outlined tiles side by side, each with a short second line. They stack when the text is large. */
export function TileChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChooserProps<Value, Choice<Value> & { hint: string }>): ReactNode {
  const palette = usePalette();
  const minWidth =
    LONGEST_WORD_EMS *
    (typeStyle("label").fontSize ?? 0) *
    Math.min(useWindowDimensions().fontScale, TYPE.label.maxScale);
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
            style={[styles.tile, { minWidth, borderColor: selected ? palette.main : palette.hairline }]}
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
    flexBasis: 0,
    minHeight: size.button,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderCurve: "continuous",
  },
});
