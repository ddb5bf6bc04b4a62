import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCommonStrings } from "@/lib/i18n/strings";
import { size, space } from "@/lib/theme";
import { goBack } from "./goBack";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface ScreenHeaderProps {
  title?: string;
  /** A tab's screen: a large title, and no way back. */
  tab?: boolean;
  /** `close` for a task that is left rather than stepped out of. */
  back?: "arrow" | "close" | "none";
  onBack?: () => void;
  /** Takes the title's place. */
  headerContent?: ReactNode;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  tab,
  back = tab ? "none" : "arrow",
  onBack = goBack,
  headerContent,
  headerRight,
}: ScreenHeaderProps): ReactNode {
  const t = useCommonStrings();
  if (back === "none" && !title && !headerContent && !headerRight) return null;
  return (
    <View style={[styles.bar, back === "none" && styles.inset]}>
      {back !== "none" && (
        <IconButton
          icon={back === "close" ? "x" : "arrow-left"}
          label={t(back === "close" ? "close" : "back")}
          onPress={() => onBack()}
        />
      )}
      <View style={styles.middle}>
        {headerContent ??
          (title ? (
            <Text
              role="heading"
              aria-level={1}
              variant={tab ? "title" : "heading"}
              maxScale={tab ? 1.1 : 1.3}
            >
              {title}
            </Text>
          ) : null)}
      </View>
      {headerRight ? <View style={styles.actions}>{headerRight}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  inset: { paddingLeft: space.gutter },
  middle: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", maxWidth: "60%" },
});
