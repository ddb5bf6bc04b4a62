import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size, space, usePalette } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

export interface Shortcut {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** The one that is filled. */
  primary?: boolean;
  disabled?: boolean;
}

/** A row of round buttons, each named underneath. */
export function Shortcuts({ shortcuts }: { shortcuts: Shortcut[] }): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {shortcuts.map(({ icon, label, onPress, primary, disabled }, place) => {
        const filled = primary && !disabled;
        return (
          // Keyed by place, so that focus stays on a button whose action flips.
          <Touch
            key={place}
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.shortcut}
          >
            <View style={[styles.disc, { backgroundColor: filled ? palette.action : palette.fill }]}>
              <Icon name={icon} size={21} tone={filled ? "onAction" : disabled ? "quiet" : "main"} />
            </View>
            <Text
              variant="caption"
              weight="600"
              tone={disabled ? "quiet" : "main"}
              align="center"
              maxScale={1.25}
              style={styles.label}
            >
              {label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -space.sm },
  shortcut: { flex: 1, alignItems: "center", gap: space.sm },
  disc: {
    width: size.button,
    height: size.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  label: { maxWidth: "100%" },
});
