import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Disc } from "@/lib/components/Disc";
import { Icon, type IconName } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { TextAction, type TextActionProps } from "@/lib/components/TextAction";
import { space, usePalette } from "@/lib/theme";

export interface MilestoneProps {
  icon: IconName;
  title: string;
  lines: string[];
  warns?: boolean;
  action?: TextActionProps;
}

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
        <Disc diameter={36}>
          <Icon name={icon} size={16} tone={warns ? "danger" : "second"} />
        </Disc>
        {!last && <View style={[styles.line, { backgroundColor: palette.hairline }]} />}
      </View>
      <View style={[styles.words, action && styles.withAction]}>
        <Text variant="label">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" tone="quiet">
            {line}
          </Text>
        ))}
        {action && <TextAction {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 1 },
  words: { flex: 1, gap: space.xs, paddingTop: 7, paddingBottom: space.gutter },
  withAction: { paddingBottom: space.xs },
  action: { alignSelf: "flex-start", marginTop: -space.xs },
});
