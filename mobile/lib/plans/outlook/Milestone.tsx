import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { radius, size, space, usePalette } from "@/lib/theme";

export interface MilestoneProps {
  icon: IconName;
  title: string;
  lines: string[];
  warns?: boolean;
  action?: { label: string; onPress: () => void };
}

const DISC = 36;

/** One stop on the look-ahead's line. */
export function Milestone({
  icon,
  title,
  lines,
  warns,
  action,
  last,
}: MilestoneProps & { last: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.stop} testID="milestone">
      <View style={styles.rail}>
        <View style={[styles.disc, { backgroundColor: palette.fill }]}>
          <Icon name={icon} size={16} tone={warns ? "danger" : "second"} />
        </View>
        {!last && <View style={[styles.line, { backgroundColor: palette.hairline }]} />}
      </View>
      <View style={[styles.words, action && styles.withAction]}>
        <Text variant="label">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" tone="quiet">
            {line}
          </Text>
        ))}
        {action && (
          <Touch feedback="dim" onPress={action.onPress} style={styles.action}>
            <Text variant="caption" weight="700" tone="accent">
              {action.label}
            </Text>
          </Touch>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: 1 },
  words: { flex: 1, gap: space.xs, paddingTop: 7, paddingBottom: space.gutter },
  withAction: { paddingBottom: space.xs },
  action: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: "100%",
    alignSelf: "flex-start",
    justifyContent: "center",
    marginTop: -space.xs,
  },
});
