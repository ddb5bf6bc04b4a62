import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/lib/theme";
import { Disc } from "./Disc";
import { Icon, type IconName } from "./Icon";

/** The round mark over a centred message: green for `success`, and otherwise grey. */
export function IconDisc({ icon, success }: { icon: IconName; success?: boolean }): ReactNode {
  return (
    <Disc diameter={64} filled={success} style={styles.disc}>
      <Icon name={icon} size={28} tone={success ? "onAction" : "second"} />
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: "center", marginBottom: space.sm },
});
