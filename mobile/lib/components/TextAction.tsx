import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { size } from "@/lib/theme";
import { Text } from "./Text";
import { Touch } from "./Touch";

export interface TextActionProps {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A few green words that act, for the end of a notice. */
export function TextAction({ label, onPress, style }: TextActionProps): ReactNode {
  return (
    <Touch feedback="dim" onPress={() => onPress()} style={[styles.action, style]}>
      <Text variant="caption" weight="700" tone="accent">
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: size.target, minWidth: size.target, maxWidth: "100%", justifyContent: "center" },
});
