import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { radius, space, usePalette } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TextAction, type TextActionProps } from "./TextAction";

interface BannerProps {
  text: string;
  title?: string;
  /** A `warning` is announced when it appears. */
  kind?: "info" | "warning";
  icon?: IconName;
  action?: TextActionProps;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Banner({ text, title, kind = "info", icon, action, style, testID }: BannerProps): ReactNode {
  const warns = kind === "warning";
  return (
    <View
      role={warns ? "alert" : undefined}
      testID={testID}
      style={[styles.banner, { backgroundColor: usePalette().fill }, style]}
    >
      <Icon name={icon ?? (warns ? "alert-circle" : "info")} size={18} tone={warns ? "danger" : "quiet"} />
      <View style={styles.body}>
        <View style={styles.words}>
          {title ? (
            <Text variant="caption" weight="700">
              {title}
            </Text>
          ) : null}
          <Text variant="caption" tone="second">
            {text}
          </Text>
        </View>
        {action && <TextAction {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    borderCurve: "continuous",
  },
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: space.md },
});
