import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, usePalette } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";

/** The round mark over a centred message: green for `success`, and otherwise grey. */
export function IconDisc({ icon, success }: { icon: IconName; success?: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.disc, { backgroundColor: success ? palette.action : palette.fill }]}>
      <Icon name={icon} size={28} tone={success ? "onAction" : "second"} />
    </View>
  );
}

const DIAMETER = 64;

const styles = StyleSheet.create({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.sm,
    borderRadius: radius.pill,
  },
});
