import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, usePalette } from "@/lib/theme";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  last?: boolean;
}

/** The whole row is the switch, so the target is as wide as the screen. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  const on = row.disabled ? palette.quiet : palette.action;
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      tone={row.disabled ? "quiet" : "main"}
      onPress={() => onChange(!value)}
      end={
        <View
          style={[
            styles.track,
            value
              ? { backgroundColor: on, borderColor: on, alignItems: "flex-end" }
              : { backgroundColor: palette.fill, borderColor: palette.edge },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: value ? palette.page : palette.edge }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderWidth: 1, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
