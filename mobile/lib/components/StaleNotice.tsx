import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { refresh } from "@/lib/api/cache";
import { useOnline } from "@/lib/api/online";
import { useDates } from "@/lib/i18n/dates";
import { useCommonStrings } from "@/lib/i18n/strings";
import { space } from "@/lib/theme";
import { Banner } from "./Banner";

/** Says how old the figures on screen are, while they cannot be refreshed. */
export function StaleNotice({
  query,
}: {
  query: Pick<UseQueryResult, "dataUpdatedAt" | "error">;
}): ReactNode {
  const t = useCommonStrings();
  const dates = useDates();
  const offline = !useOnline() || query.error?.code === "offline";
  if (query.dataUpdatedAt === 0 || (!offline && !query.error)) return null;
  return (
    <Banner
      icon={offline ? "wifi-off" : "alert-circle"}
      title={t(offline ? "offline" : "refreshFailed")}
      text={t("lastUpdated", { time: dates.dayAndTime(query.dataUpdatedAt) })}
      action={{ label: t("retry"), onPress: () => void refresh() }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: space.sm },
});
