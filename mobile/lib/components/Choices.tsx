import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, usePalette } from "@/lib/theme";
import type { Choice, ChooserProps } from "./choice";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

type Described<Value> = Choice<Value> & { hint?: string; disabled?: boolean };

/** One of several outlined rows, each with room for a line of explanation. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
}: ChooserProps<Value, Described<Value>>): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            disabled={option.disabled}
            title={option.label}
            subtitle={option.hint}
            tone={option.disabled ? "quiet" : "main"}
            end={<Icon name={selected ? "check-circle" : "circle"} tone={selected ? "accent" : "quiet"} />}
            last
            onPress={() => onChange(option.value)}
            style={[styles.choice, { borderColor: selected ? palette.main : palette.hairline }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  choice: {
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderCurve: "continuous",
    paddingHorizontal: space.lg,
  },
});
