import { listInbox, MAX_UNREAD_COUNT } from "@kotsubu/core/api/inbox";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { IconButton } from "@/lib/components/IconButton";
import { radius, usePalette } from "@/lib/theme";
import { useInboxStrings } from "./strings";
import { useInboxUpdates } from "./useInboxUpdates";

export function Bell(): ReactNode {
  const t = useInboxStrings();
  const palette = usePalette();
  const unreadCount = useApi(listInbox, { query: { limit: 1 } }).data?.unreadCount ?? 0;
  useInboxUpdates();
  const unread = unreadCount < MAX_UNREAD_COUNT ? unreadCount : `${MAX_UNREAD_COUNT - 1}+`;
  return (
    <IconButton
      icon="bell"
      label={unreadCount > 0 ? t("bellUnread", { unread }) : t("title")}
      onPress={() => router.push("/inbox")}
    >
      {unreadCount > 0 && (
        <View style={[styles.mark, { backgroundColor: palette.series[0], borderColor: palette.page }]} />
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
