import { getStanding } from "@kotsubu/core/api/people";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { Banner } from "@/lib/components/Banner";
import { space } from "@/lib/theme";
import { useSafetyStrings } from "./strings";

/** Tells a member that they are suspended or their profile is hidden, and where to ask about it. */
export function StandingNotice(): ReactNode {
  const t = useSafetyStrings();
  const standing = useApi(getStanding, {}).data;
  if (!standing?.suspended && !standing?.profileHidden) return null;
  return (
    <Banner
      kind="warning"
      text={t(standing.suspended ? "youAreSuspended" : "yourProfileIsHidden")}
      action={{ label: t("termsAndContact"), onPress: () => router.push("/community/terms") }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.md },
});
