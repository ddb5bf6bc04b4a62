import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size, space, usePalette } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch, type TouchProps } from "./Touch";

interface ChipProps extends Omit<TouchProps, "children"> {
  label: string;
  icon?: IconName;
  /** Left out for a chip that just does something. */
  selected?: boolean;
}

/** A 32-high pill inside a 44-high target. */
export function Chip({ label, icon, selected, style, ...rest }: ChipProps): ReactNode {
  const palette = usePalette();
  const tone = selected ? "page" : rest.disabled ? "quiet" : "second";
  return (
    <Touch
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      {...rest}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, { backgroundColor: selected ? palette.main : palette.fill }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="caption" weight="600" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, maxWidth: "100%", justifyContent: "center" },
  pill: {
    minHeight: size.chip,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
