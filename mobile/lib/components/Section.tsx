import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "@/lib/theme";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface SectionProps {
  title: string;
  /** Sits right after the title: an explainer's button, say. */
  beside?: ReactNode;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, beside, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {beside}
        {action && (
          <Touch onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" tone="accent" maxScale={1.4}>
              {action.label}
            </Text>
          </Touch>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.hero },
  head: { minHeight: size.target, flexDirection: "row", alignItems: "center" },
  title: { flexShrink: 1 },
  action: {
    minHeight: size.target,
    minWidth: size.target,
    marginLeft: "auto",
    paddingLeft: space.md,
    justifyContent: "center",
    alignItems: "flex-end",
  },
});
