import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "@/lib/theme";
import { Disc } from "./Disc";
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
            <Disc diameter={size.button} filled={filled}>
              <Icon name={icon} size={21} tone={filled ? "onAction" : disabled ? "quiet" : "main"} />
            </Disc>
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
  label: { maxWidth: "100%" },
});
