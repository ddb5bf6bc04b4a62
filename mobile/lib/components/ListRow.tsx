import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space, type Tone, usePalette } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch, type TouchProps } from "./Touch";

interface ListRowProps extends Omit<TouchProps, "children" | "onPress"> {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  left?: ReactNode;
  /** Stacked at the right, or under the title when there is no room. A string is shown quietly. */
  right?: ReactNode;
  /** A mark or control at the far end. A row that opens something and has no `right` gets a chevron. */
  end?: ReactNode;
  tone?: Tone;
  /** Leaves out the hairline below. */
  last?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  left,
  right,
  end,
  tone,
  last,
  onPress,
  style,
  ...rest
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const frame = [styles.row, !last && { borderBottomWidth: 1, borderColor: palette.hairline }, style];
  const opens = onPress !== undefined && (right === undefined || typeof right === "string");
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : left}
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          {typeof subtitle === "string" ? (
            <Text variant="caption" tone="quiet">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {right ? (
          <View style={styles.right}>
            {typeof right === "string" ? <Text tone="quiet">{right}</Text> : right}
          </View>
        ) : null}
      </View>
      {end === undefined ? opens && <Icon name="chevron-right" size={18} tone="quiet" /> : end}
    </>
  );
  if (!onPress)
    return (
      <View style={frame} testID={rest.testID}>
        {content}
      </View>
    );
  return (
    <Touch feedback="dim" {...rest} onPress={() => onPress()} style={frame}>
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
  },
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: 2 },
  right: { alignItems: "flex-end", gap: 2, marginLeft: "auto", maxWidth: "100%" },
});
