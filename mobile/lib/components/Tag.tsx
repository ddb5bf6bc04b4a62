import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, type Tone, usePalette } from "@/lib/theme";
import { Text } from "./Text";

/** A small status label, such as "NISA" or "Paused". */
export function Tag({ label, tone = "second" }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: usePalette().fill }]}>
      <Text variant="micro" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
});
